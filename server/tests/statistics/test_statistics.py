from datetime import datetime, timedelta

import pytest

from dawuro.clock import get_current_time
from tests.factories import KANESHIE, create_auth_headers, create_block, create_report, create_user
from tests.helpers import get_error
from tests.reports.helpers import get_past_time


def get_statistics(client, headers=None, **params):
    response = client.get("/statistics", params=KANESHIE | params, headers=headers)
    assert response.status_code == 200
    return response.json()


def create_resolved_report(created_days_ago, resolved_days_ago):
    return create_report(
        status="resolved",
        created_at=get_past_time(days=created_days_ago),
        resolved_at=get_past_time(days=resolved_days_ago),
    )


def test_area_without_reports_has_empty_figures(client):
    statistics = get_statistics(client)

    assert (statistics["reportCount"], statistics["resolvedCount"]) == (0, 0)
    assert statistics["medianResolutionS"] is None
    assert statistics["categories"] == statistics["mostConfirmed"] == []


def test_counts_reported_and_resolved(client):
    create_report()
    create_report(status="acknowledged_by_community")
    create_resolved_report(3, 1)

    statistics = get_statistics(client)

    assert (statistics["reportCount"], statistics["resolvedCount"]) == (3, 1)


@pytest.mark.parametrize(("days", "expected"), [(7, 1), (30, 2), (90, 3)])
def test_counts_only_reports_created_in_the_period(client, days, expected):
    for age in (6.9, 29.9, 89.9, 90.1):
        create_resolved_report(age, 1)

    statistics = get_statistics(client, days=days)

    assert statistics["reportCount"] == statistics["resolvedCount"] == expected


@pytest.mark.parametrize(
    ("lat_offset", "lng_offset", "expected"),
    [(0.0445, 0, 1), (0.0455, 0, 0), (0, -0.0447, 1), (0, -0.0457, 0), (0.04, 0.04, 0)],
)
def test_area_is_a_circle(client, lat_offset, lng_offset, expected):
    create_report(lat=KANESHIE["lat"] + lat_offset, lng=KANESHIE["lng"] + lng_offset)

    assert get_statistics(client, radiusKm=5)["reportCount"] == expected


@pytest.mark.parametrize(
    "columns", [{"status": "hidden"}, {"status": "duplicate"}, {"is_author_deleted": True}]
)
def test_omits_reports_that_explore_omits(client, columns):
    create_report(**columns)

    assert get_statistics(client)["reportCount"] == 0


def test_resolution_time_is_the_median(client):
    for age in (1, 2, 4, 25):
        create_resolved_report(age, 0)

    median_s = get_statistics(client)["medianResolutionS"]

    assert median_s == pytest.approx(timedelta(days=3).total_seconds(), abs=1)


def test_report_is_charted_on_the_days_of_its_creation_and_resolution(client):
    create_resolved_report(5.5, 0.5)

    buckets = get_statistics(client, days=7)["buckets"]

    assert [bucket["reportCount"] for bucket in buckets] == [0, 1, 0, 0, 0, 0, 0]
    assert [bucket["resolvedCount"] for bucket in buckets] == [0, 0, 0, 0, 0, 0, 1]


@pytest.mark.parametrize(("days", "expected"), [(7, (1, 7)), (30, (1, 30)), (90, (7, 13))])
def test_bucket_length_follows_the_period(client, days, expected):
    statistics = get_statistics(client, days=days)

    assert (statistics["bucketDays"], len(statistics["buckets"])) == expected


def test_first_week_starts_with_the_period(client):
    starts_at = get_statistics(client, days=90)["buckets"][0]["startsAt"]

    assert (get_current_time() - datetime.fromisoformat(starts_at)).days == 90


def test_categories_are_ranked_by_count(client):
    for category in ("road", "drainage", "drainage"):
        create_report(category=category)

    assert get_statistics(client)["categories"] == [
        {"category": "drainage", "reportCount": 2},
        {"category": "road", "reportCount": 1},
    ]


def test_lists_the_three_most_confirmed_unresolved_reports(client):
    create_report(confirm_count=9, status="resolved", resolved_at=get_current_time())
    for confirm_count in (2, 4, 1, 3):
        create_report(confirm_count=confirm_count)

    reports = get_statistics(client)["mostConfirmed"]

    assert [report["confirmCount"] for report in reports] == [4, 3, 2]


def test_blocked_report_is_counted_but_not_listed(client):
    viewer = create_user()
    create_block(viewer, blocked_report_id=create_report(confirm_count=1).id)

    statistics = get_statistics(client, create_auth_headers(viewer))

    assert (statistics["reportCount"], statistics["mostConfirmed"]) == (1, [])


@pytest.mark.parametrize(
    "params", [{"days": 0}, {"days": 91}, {"radiusKm": 0}, {"radiusKm": 51}, {"lat": "nan"}]
)
def test_out_of_range_parameter_is_refused(client, params):
    response = client.get("/statistics", params=KANESHIE | params)

    assert get_error(response) == (422, "validation_failed")


def test_longitude_whose_square_underflows_is_counted(client):
    create_report(lng=1e-200)

    assert get_statistics(client, lng=0)["reportCount"] == 1
