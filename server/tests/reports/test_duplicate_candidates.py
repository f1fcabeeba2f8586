import pytest

from dawuro.reports.models import ReportStatus
from tests.factories import KANESHIE, create_report
from tests.reports.helpers import get_past_time, get_titles

METRES_PER_DEGREE = 111_195


def offset_lat(distance_m):
    return KANESHIE["lat"] + distance_m / METRES_PER_DEGREE


def list_candidate_titles(client):
    params = {"category": "flooding", **KANESHIE}
    return get_titles(client.get("/reports/duplicate-candidates", params=params))


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        ({"lat": offset_lat(99)}, 1),
        ({"lat": offset_lat(101)}, 0),
        ({"created_at": get_past_time(days=13)}, 1),
        ({"created_at": get_past_time(days=14, minutes=1)}, 0),
        ({"category": "road"}, 0),
        ({"status": ReportStatus.ACKNOWLEDGED_BY_COMMUNITY}, 1),
        ({"status": ReportStatus.RESOLVED}, 0),
        ({"status": ReportStatus.DUPLICATE}, 0),
        ({"is_author_deleted": True}, 0),
    ],
)
def test_candidate_is_near_recent_unresolved_and_of_the_category(client, overrides, expected_count):
    create_report(**overrides)

    assert len(list_candidate_titles(client)) == expected_count


def test_three_nearest_candidates_are_returned(client):
    for distance_m in (30, 10, 40, 20):
        create_report(title=f"{distance_m} m away", lat=offset_lat(distance_m))

    assert list_candidate_titles(client) == ["10 m away", "20 m away", "30 m away"]
