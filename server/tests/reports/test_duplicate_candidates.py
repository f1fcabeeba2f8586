import pytest

from dawuro.reports.models import ReportStatus
from tests.factories import KANESHIE, create_report
from tests.reports.helpers import get_lat_north_of_kaneshie, get_past_time, get_titles


def list_candidate_titles(client):
    params = {"category": "flooding", **KANESHIE}
    return get_titles(client.get("/reports/duplicate-candidates", params=params))


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        ({"lat": get_lat_north_of_kaneshie(99)}, 1),
        ({"lat": get_lat_north_of_kaneshie(101)}, 0),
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
        create_report(title=f"{distance_m} m away", lat=get_lat_north_of_kaneshie(distance_m))

    assert list_candidate_titles(client) == ["10 m away", "20 m away", "30 m away"]
