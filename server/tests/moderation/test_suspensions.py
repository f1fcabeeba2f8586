from dawuro.activity.models import UpdateKind
from dawuro.reports.models import ReportStatus
from tests.activity.helpers import delete_report, delete_update
from tests.factories import create_auth_headers, create_report, create_update, create_user
from tests.helpers import get_error, run_concurrent_calls
from tests.moderation.helpers import lift_suspension, list_items, suspend_author


def list_suspensions(client, moderator):
    return list_items(client, "/moderation/suspensions", moderator)


def is_suspended(client, user):
    return client.get("/me", headers=create_auth_headers(user)).json()["isSuspended"]


def test_suspension_applies_to_the_targets_author(client, target, author, moderator):
    suspend_author(client, target, moderator)

    assert is_suspended(client, author)


def test_suspension_leaves_the_content_visible(client, report, moderator):
    suspend_author(client, report, moderator).raise_for_status()

    assert client.get(f"/reports/{report.id}").status_code == 200


def test_suspension_is_listed_by_target_without_a_name(client, report, moderator):
    suspension = suspend_author(client, report, moderator).json()

    assert list_suspensions(client, moderator) == [
        {
            "id": suspension["id"],
            "targetType": "report",
            "targetId": str(report.id),
            "reportId": str(report.id),
            "reportNumber": report.report_number,
            "text": report.title,
            "createdAt": suspension["createdAt"],
        }
    ]


def test_already_suspended_author_gets_a_separate_suspension(client, report, author, moderator):
    suspend_author(client, report, moderator)

    response = suspend_author(client, create_report(author, anonymous=True), moderator)

    assert (response.status_code, len(list_suspensions(client, moderator))) == (201, 2)


def test_anonymous_author_who_is_a_moderator_is_not_revealed(client, moderator):
    report = create_report(create_user(is_moderator=True), anonymous=True)

    assert suspend_author(client, report, moderator).status_code == 201


def test_repeats_make_one_suspension(client, target, moderator):
    run_concurrent_calls(lambda _: suspend_author(client, target, moderator), range(3))

    assert len(list_suspensions(client, moderator)) == 1


def test_author_stays_suspended_until_each_suspension_is_lifted(
    client, report, comment, author, moderator
):
    suspensions = [suspend_author(client, target, moderator).json() for target in (report, comment)]

    states = []
    for suspension in suspensions:
        lift_suspension(client, suspension, moderator)
        states.append(is_suspended(client, author))

    assert states == [True, False]


def test_deleting_the_target_keeps_the_suspension(client, comment, author, moderator):
    suspend_author(client, comment, moderator)

    delete_update(client, comment.id, author)

    [suspension] = list_suspensions(client, moderator)
    assert (suspension["targetId"], suspension["text"]) == (None, None)
    assert is_suspended(client, author)


def test_suspension_of_a_deleted_report_can_be_lifted(client, report, author, moderator):
    suspension = suspend_author(client, report, moderator).json()
    delete_report(client, report, author)

    lift_suspension(client, suspension, moderator)

    assert not is_suspended(client, author)


def test_lifted_suspension_is_not_found(client, report, moderator):
    suspension = suspend_author(client, report, moderator).json()
    lift_suspension(client, suspension, moderator)

    assert get_error(lift_suspension(client, suspension, moderator)) == (404, "not_found")


def test_moderator_cannot_suspend_themselves(client, moderator):
    response = suspend_author(client, create_report(moderator), moderator)

    assert get_error(response) == (403, "own_content")


def test_moderator_cannot_lift_their_own_suspension(client, moderator):
    other_moderator = create_user(is_moderator=True)
    suspension = suspend_author(client, create_report(moderator), other_moderator).json()

    assert get_error(lift_suspension(client, suspension, moderator)) == (403, "own_content")


def test_update_without_an_author_is_refused(client, report, moderator):
    status_change = create_update(
        report, author_id=None, kind=UpdateKind.STATUS_CHANGE, new_status=ReportStatus.RESOLVED
    )

    assert get_error(suspend_author(client, status_change, moderator)) == (403, "forbidden")
