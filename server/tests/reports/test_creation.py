from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete

from dawuro.media.models import Media
from dawuro.notifications.models import ReportEvent
from dawuro.reports.models import Report
from tests.factories import create_auth_headers, create_report, create_user
from tests.helpers import count_rows, get_error, run_concurrent_calls
from tests.reports.helpers import prepare_report_body


def post_report(client, author, body=None, **overrides):
    body = body or prepare_report_body(author, **overrides)
    return client.post("/reports", json=body, headers=create_auth_headers(author))


def exhaust_report_limit(client, author):
    for _ in range(10):
        post_report(client, author).raise_for_status()


def test_new_report_is_open(client, author):
    response = post_report(client, author)

    assert (response.status_code, response.json()["status"]) == (201, "open")


def test_new_report_is_listed_for_guests(client, author):
    report_id = post_report(client, author).json()["id"]

    assert [item["id"] for item in client.get("/reports").json()["items"]] == [report_id]


def test_area_name_comes_from_the_point(client, author):
    response = post_report(client, author, areaName="Somewhere else")

    assert response.json()["areaName"] == "Kaneshie, Accra"


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Ɛkwan no asɛe 🌊", "Ɛkwan no asɛe 🌊"),
        ("  Choked gutter\n", "Choked gutter"),
        ("<b>Flood</b>'; --", "<b>Flood</b>'; --"),
        ("🌊" * 80, "🌊" * 80),
    ],
)
def test_title_is_trimmed_and_otherwise_unchanged(client, author, title, expected):
    report_id = post_report(client, author, title=title).json()["id"]

    assert client.get(f"/reports/{report_id}").json()["title"] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " four "),
        ("title", "x" * 81),
        ("description", "x" * 1001),
        ("description", "a\x00b"),
        ("category", "earthquake"),
        ("lat", 91),
        ("lng", "NaN"),
        ("accuracyM", -1),
        ("mediaIds", ["not-a-uuid"]),
    ],
)
def test_invalid_field_is_named(client, author, field, value):
    response = post_report(client, author, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == [field]


@pytest.mark.parametrize(("lat", "lng"), [(51.5, 0), (4.49, 0), (11.21, 0), (6, -3.31), (6, 1.31)])
def test_point_outside_ghana_is_refused(client, author, lat, lng):
    assert get_error(post_report(client, author, lat=lat, lng=lng)) == (422, "outside_ghana")


@pytest.mark.parametrize(("lat", "lng"), [(4.5, -3.3), (11.2, 1.3)])
def test_corners_of_the_bounding_box_are_inside_ghana(client, author, lat, lng):
    assert post_report(client, author, lat=lat, lng=lng).status_code == 201


def test_refused_report_is_rolled_back(client, author):
    body = prepare_report_body(author)
    body["mediaIds"].append(str(uuid4()))

    response = post_report(client, author, body)

    assert get_error(response) == (422, "media_not_found")
    assert count_rows(Report) == count_rows(Media, Media.report_id.is_not(None)) == 0


def test_simultaneous_repeats_make_one_report_and_one_alert(client, author):
    bodies = [prepare_report_body(author)] * 12

    responses = run_concurrent_calls(lambda body: post_report(client, author, body), bodies)

    assert {response.status_code for response in responses} == {201}
    assert count_rows(Report) == count_rows(ReportEvent) == 1


def test_id_of_another_users_report_is_a_conflict(client, author):
    assert get_error(post_report(client, author, id=create_report().id)) == (409, "id_conflict")


def test_one_of_several_users_racing_for_an_id_gets_it(client):
    report_id = uuid4()
    authors = [create_user() for _ in range(4)]

    responses = run_concurrent_calls(
        lambda author: post_report(client, author, id=report_id), authors
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 3}


def test_exactly_ten_of_twenty_simultaneous_reports_are_created(client, author):
    bodies = [prepare_report_body(author) for _ in range(20)]

    responses = run_concurrent_calls(lambda body: post_report(client, author, body), bodies)

    assert Counter(map(get_error, responses)) == {
        (201, None): 10,
        (429, "report_limit_reached"): 10,
    }
    assert count_rows(Report) == 10


def test_repeat_succeeds_at_the_limit(client, author):
    bodies = [prepare_report_body(author) for _ in range(10)]
    for body in bodies:
        post_report(client, author, body)

    assert post_report(client, author, bodies[-1]).status_code == 201


def test_deleted_reports_still_count_against_the_limit(client, session, author):
    exhaust_report_limit(client, author)
    session.execute(delete(Report))
    session.commit()

    assert get_error(post_report(client, author)) == (429, "report_limit_reached")


def test_limit_ends_after_24_hours(client, author, time_machine):
    exhaust_report_limit(client, author)

    time_machine.move_to(timedelta(hours=24))

    assert post_report(client, author).status_code == 201
