import pytest

from dawuro.reports.models import ReportStatus
from tests.activity.helpers import get_timeline, post_action
from tests.factories import create_auth_headers, create_media, create_report
from tests.helpers import get_error, run_concurrent_calls


@pytest.fixture(params=["author", "moderator"])
def resolver(request):
    return request.getfixturevalue(request.param)


def test_resolving_sets_status_and_time(client, report, resolver):
    detail = post_action(client, report, resolver, "resolve").json()

    assert (detail["status"], detail["resolvedAt"]) == ("resolved", detail["updatedAt"])


def test_resolution_photo_is_in_detail(client, report, resolver):
    media_id = str(create_media(resolver, report.id).id)

    detail = post_action(client, report, resolver, "resolve", mediaId=media_id).json()

    assert detail["resolutionPhoto"]["id"] == media_id


@pytest.mark.parametrize(("text", "expected_text"), [(" Drained. ", "Drained."), (" ", None)])
def test_note_is_stored_trimmed(client, report, author, text, expected_text):
    post_action(client, report, author, "resolve", text=text)

    assert get_timeline(client, report)[0]["text"] == expected_text


def test_resolution_by_moderator_has_no_author(client, report, moderator):
    post_action(client, report, moderator, "resolve")

    assert get_timeline(client, report)[0]["authorName"] is None


def test_neighbour_cannot_resolve(client, report, neighbour):
    assert get_error(post_action(client, report, neighbour, "resolve")) == (403, "forbidden")


def test_report_stays_open_if_photo_is_another_users(client, report, author, neighbour):
    media_id = str(create_media(neighbour, report.id).id)

    response = post_action(client, report, author, "resolve", mediaId=media_id)

    assert get_error(response) == (422, "media_not_found")
    assert client.get(f"/reports/{report.id}").json()["status"] == "open"


def test_simultaneous_resolutions_make_one_entry(client, report, author, moderator):
    run_concurrent_calls(
        lambda headers: client.post(f"/reports/{report.id}/resolve", headers=headers),
        [create_auth_headers(author), create_auth_headers(moderator)] * 3,
    )

    assert len(get_timeline(client, report)) == 1


@pytest.mark.parametrize(
    ("action", "status"),
    [
        ("resolve", ReportStatus.RESOLVED),
        ("resolve", ReportStatus.HIDDEN),
        ("resolve", ReportStatus.DUPLICATE),
        ("reopen", ReportStatus.ACKNOWLEDGED_BY_COMMUNITY),
        ("reopen", ReportStatus.HIDDEN),
        ("reopen", ReportStatus.DUPLICATE),
    ],
)
def test_action_is_refused_in_wrong_status(client, author, action, status):
    response = post_action(client, create_report(author, status=status), author, action)

    assert get_error(response) == (409, "invalid_status")


def test_reopening_clears_resolution(client, report, author):
    post_action(client, report, author, "resolve")

    detail = post_action(client, report, author, "reopen").json()

    assert (detail["status"], detail["resolvedAt"]) == ("open", None)


def test_second_resolution_does_not_show_first_photo(client, report, author):
    post_action(client, report, author, "resolve", mediaId=str(create_media(author, report.id).id))
    post_action(client, report, author, "reopen")

    assert post_action(client, report, author, "resolve").json()["resolutionPhoto"] is None


def test_moderator_cannot_reopen(client, moderator):
    report = create_report(status=ReportStatus.RESOLVED)

    assert get_error(post_action(client, report, moderator, "reopen")) == (403, "forbidden")
