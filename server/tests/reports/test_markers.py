import random

import pytest
from sqlalchemy import delete, update

from dawuro.reports.models import Report, ReportCategory, ReportStatus
from tests.factories import KANESHIE, create_report, create_user
from tests.helpers import count_rows, update_row
from tests.reports.helpers import get_past_time

GHANA_VIEW = {"bbox": "-3.3,4.5,1.3,11.2", "zoom": 6}
ACCRA_VIEW = {"bbox": "-0.3,5.5,-0.15,5.7", "zoom": 12}
STREET_VIEW = {"bbox": "-0.239,5.569,-0.235,5.574", "zoom": 17.5}
# Stored totals serve the first two views, and the reports table the others.
VIEWS = [GHANA_VIEW, ACCRA_VIEW, ACCRA_VIEW | {"days": 30}, STREET_VIEW]


def get_markers(client, view, **filters):
    return client.get("/reports/map", params=view | filters).raise_for_status().json()


def count_mapped_reports(client, view, **filters):
    markers = get_markers(client, view, **filters)
    return len(markers["pins"]) + sum(cluster["reportCount"] for cluster in markers["clusters"])


@pytest.mark.parametrize("view", VIEWS)
def test_single_report_is_a_pin(client, view):
    report = create_report()

    assert get_markers(client, view) == {
        "pins": [{"id": str(report.id), "category": "flooding", "status": "open", **KANESHIE}],
        "clusters": [],
    }


def test_cluster_is_at_the_centroid_of_its_reports(client):
    create_report(lat=5.57, lng=-0.23)
    create_report(lat=5.59, lng=-0.21)

    [cluster] = get_markers(client, GHANA_VIEW)["clusters"]

    assert (cluster["lat"], cluster["lng"], cluster["reportCount"]) == (5.58, -0.22, 2)


@pytest.mark.parametrize("view", VIEWS)
def test_three_reports_at_one_point_are_listed_by_their_clusters_bbox(client, view):
    expected_ids = {str(create_report().id) for _ in range(3)}
    [cluster] = get_markers(client, view)["clusters"]

    page = client.get("/reports", params={"bbox": ",".join(map(str, cluster["bbox"]))}).json()

    assert {item["id"] for item in page["items"]} == expected_ids


def test_report_outside_the_view_is_omitted(client):
    create_report(lat=6.69, lng=-1.62)

    assert count_mapped_reports(client, ACCRA_VIEW) == 0


@pytest.mark.parametrize("zoom", [0, 30])
def test_view_beyond_the_globe_counts_every_report_at_any_zoom(client, zoom):
    create_report(lat=4.5, lng=-3.3)
    create_report(lat=11.2, lng=1.3)

    assert count_mapped_reports(client, {"bbox": "-400,-120,400,120", "zoom": zoom}) == 2


@pytest.mark.parametrize("view", VIEWS)
def test_category_and_status_filters_apply(client, view):
    create_report(category="road", status=ReportStatus.RESOLVED)
    create_report(category="road")
    create_report(status=ReportStatus.RESOLVED)

    assert count_mapped_reports(client, view, category="road", status="resolved") == 1


def test_days_filter_applies(client):
    create_report()
    create_report(created_at=get_past_time(days=8))

    assert count_mapped_reports(client, GHANA_VIEW, days=7) == 1


@pytest.mark.parametrize(
    "change",
    [
        {"status": ReportStatus.HIDDEN},
        {"status": ReportStatus.DUPLICATE},
        {"is_author_deleted": True},
        {"lat": 9.4},
    ],
)
def test_cluster_of_two_becomes_a_pin_when_one_report_is_removed(client, change):
    remaining_report = create_report()

    update_row(create_report(), **change)

    assert [pin["id"] for pin in get_markers(client, ACCRA_VIEW)["pins"]] == [
        str(remaining_report.id)
    ]


def test_stored_totals_equal_a_direct_count_after_bulk_changes(client, session):
    generator, author = random.Random(1), create_user()
    for _ in range(30):
        create_report(
            author,
            lat=generator.uniform(5.5, 5.7),
            lng=generator.uniform(-0.3, -0.15),
            category=generator.choice(list(ReportCategory)),
        )

    session.execute(update(Report).where(Report.lat > 5.65).values(status=ReportStatus.HIDDEN))
    session.execute(update(Report).where(Report.lng > -0.2).values(lat=5.55, category="road"))
    session.execute(delete(Report).where(Report.lng < -0.28))
    session.commit()

    assert count_mapped_reports(client, ACCRA_VIEW) == count_rows(Report, Report.is_public)
