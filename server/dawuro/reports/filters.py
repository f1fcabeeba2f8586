"""The filters that the list, the map and the exports share."""

import math
from datetime import timedelta
from typing import Annotated

from pydantic import AfterValidator, Field
from sqlalchemy import ColumnElement

from dawuro.clock import get_current_time
from dawuro.geometry import WORLD_BOUNDS, BoundingBox, is_within_box
from dawuro.reports.models import Report, ReportCategory, ReportStatus, TileCount
from dawuro.reports.search import matches_search_text
from dawuro.schemas import Schema, Trimmed

MAX_DAYS = 90
# Fits the whole text that the app shares for a report.
MAX_SEARCH_LENGTH = 500

Conditions = list[ColumnElement[bool]]


def parse_bbox(text: str) -> BoundingBox:
    try:
        box = BoundingBox(*map(float, text.split(",")))
    except (TypeError, ValueError):
        raise ValueError("bbox must be four numbers: west,south,east,north") from None
    if not (all(map(math.isfinite, box)) and box.west <= box.east and box.south <= box.north):
        raise ValueError("bbox must be finite, with west <= east and south <= north")
    # A map that is zoomed far out reports edges beyond the globe.
    return box.clamp_to(WORLD_BOUNDS)


def validate_bbox(text: str) -> str:
    parse_bbox(text)
    return text


BboxText = Annotated[str, Field(description="west,south,east,north"), AfterValidator(validate_bbox)]


class ReportFilters(Schema):
    category: list[ReportCategory] = Field(default=[])
    status: list[ReportStatus] = Field(default=[], description="By default, all but duplicate.")
    days: int | None = Field(default=None, ge=1, le=MAX_DAYS)


class ReportSearchFilters(ReportFilters):
    bbox: BboxText | None = None
    q: Annotated[str, Field(max_length=MAX_SEARCH_LENGTH), Trimmed] = Field(
        default="", description="Words, a report number, a report id or a shared link."
    )


def build_category_and_status_conditions(
    filters: ReportFilters, model: type[Report] | type[TileCount]
) -> Conditions:
    conditions: Conditions = []
    if filters.status:
        # No hidden report is public, and looking for one would scan every report.
        conditions.append(model.status.in_(set(filters.status) - {ReportStatus.HIDDEN}))
    else:
        conditions.append(model.status != ReportStatus.DUPLICATE)
    if filters.category:
        conditions.append(model.category.in_(filters.category))
    return conditions


def build_filter_conditions(filters: ReportFilters) -> Conditions:
    conditions = build_category_and_status_conditions(filters, Report)
    if filters.days is not None:
        conditions.append(Report.created_at >= get_current_time() - timedelta(days=filters.days))
    return conditions


def build_search_conditions(filters: ReportSearchFilters) -> Conditions:
    """Build the conditions for `filters`. The caller adds the visibility rule."""
    conditions = build_filter_conditions(filters)
    if filters.bbox is not None:
        conditions.append(is_within_box(Report.point, parse_bbox(filters.bbox)))
    if filters.q:
        conditions.append(matches_search_text(filters.q, filters.category, filters.status))
    return conditions
