from datetime import timedelta

import pytest

from dawuro.reports.models import ReportStatus
from tests.activity.helpers import patch_report
from tests.factories import create_report
from tests.helpers import get_error, reload_row, update_row

TUMU = {"lat": 10.88, "lng": -1.98}


@pytest.mark.parametrize(
    "changes",
    [{"title": "Ɛkwan no asɛe 🌊"}, {"description": ""}, {"category": "road"}],
    ids=["title", "description", "category"],
)
def test_edit_changes_only_given_field(client, author, changes):
    original = {"title": "Flooded road", "description": "Knee deep.", "category": "flooding"}

    detail = patch_report(client, create_report(author, **original), author, **changes).json()

    assert {field: detail[field] for field in original} == original | changes


def test_new_point_gets_its_area_name(client, report, author):
    assert patch_report(client, report, author, **TUMU).json()["areaName"] == "Tumu"


def test_new_point_does_not_keep_gps_accuracy(client, author):
    detail = patch_report(client, create_report(author, accuracy_m=12), author, **TUMU).json()

    assert (detail["locationSource"], detail["accuracyM"]) == ("manual", None)


def test_point_outside_ghana_refuses_whole_edit(client, report, author):
    response = patch_report(client, report, author, title="New title", lat=51.5, lng=0)

    assert get_error(response) == (422, "outside_ghana")
    assert reload_row(report).title == report.title


@pytest.mark.parametrize(
    "changes", [{"title": " abc "}, {"category": "noise"}, {"lat": 5.6}, {"accuracyM": 5}]
)
def test_invalid_edit_is_refused(client, report, author, changes):
    assert get_error(patch_report(client, report, author, **changes)) == (422, "validation_failed")


def test_edit_cannot_set_status(client, report, author):
    assert patch_report(client, report, author, status="resolved").json()["status"] == "open"


@pytest.mark.parametrize("user_fixture", ["neighbour", "moderator"])
def test_only_author_can_edit(client, report, request, user_fixture):
    response = patch_report(client, report, request.getfixturevalue(user_fixture), anonymous=True)

    assert get_error(response) == (403, "forbidden")


def test_edit_is_accepted_until_24_hours(client, report, author, time_machine):
    time_machine.move_to(timedelta(hours=23, minutes=59))

    assert patch_report(client, report, author, title="New title").status_code == 200


@pytest.mark.parametrize(
    "changes",
    [{"title": "New title"}, {"anonymous": False}, {"anonymous": True, "title": "New title"}],
)
def test_edit_is_refused_after_24_hours(client, report, author, time_machine, changes):
    time_machine.move_to(timedelta(hours=24, seconds=1))

    assert get_error(patch_report(client, report, author, **changes)) == (403, "edit_window_closed")


def test_hidden_report_cannot_be_edited(client, report, author):
    update_row(report, status=ReportStatus.HIDDEN)

    response = patch_report(client, report, author, title="New title")

    assert get_error(response) == (409, "invalid_status")


def test_suspended_author_cannot_edit(client, report, author):
    update_row(author, is_suspended=True)

    response = patch_report(client, report, author, title="New title")

    assert get_error(response) == (403, "account_suspended")


def test_no_restriction_prevents_hiding_name(client, report, author, time_machine):
    update_row(report, status=ReportStatus.HIDDEN)
    update_row(author, is_suspended=True)
    time_machine.move_to(timedelta(days=3))

    detail = patch_report(client, report, author, anonymous=True).json()

    assert detail["authorName"] == "Community member"
