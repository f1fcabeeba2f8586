from dataclasses import replace

import pytest

from dawuro.activity.models import UpdateKind
from dawuro.moderation import flags
from dawuro.moderation.models import Flag, ModerationCase
from dawuro.reports.models import ReportStatus
from tests.factories import create_block, create_report, create_update, create_user
from tests.helpers import count_rows, get_error, run_concurrent_calls
from tests.moderation.helpers import flag_target, list_waiting_items, moderate_target


@pytest.mark.parametrize("reason", ["false_info", "offensive", "personal_data", "spam", "other"])
def test_flag_is_queued_with_its_reason(client, report, moderator, reason):
    flag_target(client, report, reason=reason)

    [item] = list_waiting_items(client, moderator)
    assert item["reasons"] == [{"reason": reason, "flagCount": 1}]


def test_unknown_reason_is_refused(client, report):
    assert get_error(flag_target(client, report, reason="boring")) == (422, "validation_failed")


def test_repeated_flag_succeeds_and_counts_once(client, target):
    resident = create_user()

    responses = run_concurrent_calls(lambda _: flag_target(client, target, resident), range(3))

    assert [response.status_code for response in responses] == [204, 204, 204]
    assert count_rows(Flag) == 1


def test_concurrent_first_flags_share_one_case(client, target):
    run_concurrent_calls(
        lambda user: flag_target(client, target, user), [create_user(), create_user()]
    )

    assert (count_rows(Flag), count_rows(ModerationCase)) == (2, 1)


def test_repeating_a_dismissed_flag_does_not_queue_it_again(client, report, moderator):
    resident = create_user()
    flag_target(client, report, resident).raise_for_status()
    moderate_target(client, report, moderator, "dismiss")

    flag_target(client, report, resident).raise_for_status()

    assert list_waiting_items(client, moderator) == []


def test_flag_does_not_hide_the_report(client, report):
    flag_target(client, report).raise_for_status()

    assert client.get(f"/reports/{report.id}").status_code == 200


def test_content_can_be_flagged_after_its_author_is_blocked(client, target, author):
    resident = create_user()
    create_block(resident, blocked_user_id=author.id)

    assert flag_target(client, target, resident).status_code == 204


def test_author_cannot_flag_own_content(client, target, author):
    assert get_error(flag_target(client, target, author)) == (403, "own_content")


def test_hidden_report_cannot_be_flagged(client):
    report = create_report(status=ReportStatus.HIDDEN)

    assert get_error(flag_target(client, report)) == (404, "not_found")


@pytest.mark.parametrize(("text", "expected_status"), [("Call 024 000 0000", 204), (None, 403)])
def test_status_change_can_be_flagged_only_with_a_note(client, report, text, expected_status):
    status_change = create_update(
        report, kind=UpdateKind.STATUS_CHANGE, new_status=ReportStatus.RESOLVED, text=text
    )

    assert flag_target(client, status_change).status_code == expected_status


def test_flag_past_the_daily_limit_is_refused(client, report, comment, monkeypatch):
    monkeypatch.setattr(flags, "FLAG_LIMIT", replace(flags.FLAG_LIMIT, max_count=1))
    resident = create_user()
    flag_target(client, comment, resident)

    assert get_error(flag_target(client, report, resident)) == (429, "flag_limit_reached")
