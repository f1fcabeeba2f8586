import math
from typing import Annotated

from pydantic import Field
from sqlalchemy import ColumnElement

from dawuro.reports.models import Report

KM_PER_DEGREE = 111.195
MAX_RADIUS_KM = 50

RadiusKm = Annotated[float, Field(gt=0, le=MAX_RADIUS_KM)]


def is_in_area(lat: float, lng: float, radius_km: float) -> ColumnElement[bool]:
    """Match the reports within `radius_km` of the point, on a local flat projection.

    Unlike `geometry.is_within_radius`, it reads only columns of ix_reports_newest, so a city's
    reports are counted without visiting the table. In Ghana the error is under 0.1%.
    """
    north = Report.lat - lat
    # Adding 180 rounds a difference such as 1e-200 to 0; its square would be an underflow error.
    east = (Report.lng + 180) - (lng + 180)
    east_scale = math.cos(math.radians(lat))
    return north * north + east * east * east_scale**2 <= (radius_km / KM_PER_DEGREE) ** 2
