import pytest

from dawuro.reports.models import ReportStatus
from tests.factories import KANESHIE, create_auth_headers, create_report
from tests.reports.helpers import get_lat_north_of_kaneshie, get_past_time, get_titles


def get_candidates(client, headers=None):
    params = {"category": "flooding", **KANESHIE}
    return client.get("/reports/duplicate-candidates", params=params, headers=headers)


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

    assert len(get_titles(get_candidates(client))) == expected_count


def test_three_nearest_candidates_are_returned(client):
    for distance_m in (30, 10, 40, 20):
        create_report(title=f"{distance_m} m away", lat=get_lat_north_of_kaneshie(distance_m))

    assert get_titles(get_candidates(client)) == ["10 m away", "20 m away", "30 m away"]


def test_only_the_callers_own_candidate_has_is_author(client, author):
    create_report(author, lat=get_lat_north_of_kaneshie(10))
    create_report(lat=get_lat_north_of_kaneshie(20))

    candidates = get_candidates(client, create_auth_headers(author)).json()["items"]

    assert [candidate["isAuthor"] for candidate in candidates] == [True, False]
