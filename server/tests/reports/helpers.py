from datetime import timedelta
from uuid import uuid4

from dawuro.clock import get_current_time
from tests.factories import KANESHIE, create_media

METRES_PER_DEGREE_OF_LATITUDE = 111_195


def build_report_body(report_id, media_ids, **overrides):
    defaults = {"category": "flooding", "title": "Market road under water", "locationSource": "gps"}
    return {"id": str(report_id), "mediaIds": media_ids, **defaults, **KANESHIE, **overrides}


def prepare_report_body(author, **overrides):
    """Create one media row and return the body of the report that publishes it."""
    report_id = overrides.pop("id", uuid4())
    return build_report_body(report_id, [str(create_media(author, report_id).id)], **overrides)


def get_lat_north_of_kaneshie(distance_m):
    return KANESHIE["lat"] + distance_m / METRES_PER_DEGREE_OF_LATITUDE


def get_titles(response):
    return [item["title"] for item in response.raise_for_status().json()["items"]]


def get_past_time(**duration):
    return get_current_time() - timedelta(**duration)
