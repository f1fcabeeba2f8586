from datetime import timedelta

import pytest
from sqlalchemy import select

from dawuro.database import create_session, open_transaction
from dawuro.errors import ApiError
from dawuro.messaging import tasks
from dawuro.messaging.channels import Channel
from dawuro.messaging.content import MessageContent
from dawuro.messaging.delivery import RETRY_DELAYS
from dawuro.messaging.models import OutgoingMessage
from dawuro.messaging.senders.base import SendError
from dawuro.messaging.service import queue_message
from dawuro.settings import get_settings
from tests.factories import PHONE
from tests.helpers import count_rows, run_concurrent_calls

pytestmark = pytest.mark.usefixtures("clock_at_noon")

NOTICE = MessageContent(subject="Deleted", heading="Deleted", short_text="Account deleted.")
CODE = MessageContent(subject="Code", heading="Code", short_text="Code 482913", code="482913")
NEW_CODE = MessageContent(subject="Code", heading="Code", short_text="Code 750164", code="750164")


def commit_message(content=CODE, channel=Channel.SMS):
    with open_transaction() as session:
        queue_message(session, get_settings(), channel, PHONE, content)


def get_queue_error_code(content=CODE, channel=Channel.SMS):
    try:
        commit_message(content, channel)
    except ApiError as error:
        return error.code
    return None


def test_message_is_sent_after_commit(run_tasks, sent_messages):
    commit_message()

    run_tasks()

    [message] = sent_messages
    assert (message.channel, message.recipient, message.text) == ("sms", PHONE, "Code 482913")


def test_rolled_back_message_is_not_sent(settings, run_beat_after, sent_messages):
    with create_session() as session:
        queue_message(session, settings, Channel.SMS, PHONE, CODE)
        session.rollback()

    run_beat_after(timedelta(seconds=10))

    assert sent_messages == []


def test_sent_message_is_erased(run_tasks, session):
    commit_message()

    run_tasks()

    message = session.scalars(select(OutgoingMessage)).one()
    assert (message.recipient, message.content_json) == ("", "")


def test_beat_sends_message_that_the_broker_lost(enqueued_tasks, run_beat_after, sent_messages):
    commit_message()
    enqueued_tasks.clear()

    run_beat_after(timedelta(seconds=10))

    assert len(sent_messages) == 1


def test_concurrent_workers_send_each_message_once(sent_messages):
    for _ in range(10):
        commit_message(NOTICE)

    run_concurrent_calls(tasks.send_queued_messages, ["sms"] * 4)

    assert len(sent_messages) == len({message.id for message in sent_messages}) == 10


def test_backlog_continues_in_a_new_task(monkeypatch, enqueued_tasks, sent_messages):
    monkeypatch.setattr("dawuro.messaging.delivery.MAX_TASK_DURATION_S", 0)
    commit_message(NOTICE)
    commit_message(NOTICE)
    enqueued_tasks.clear()

    tasks.send_queued_messages("sms")

    assert len(sent_messages) == 1
    assert list(enqueued_tasks) == [(tasks.send_queued_messages.name, ("sms",))]


def test_expired_code_is_not_sent(run_beat_after, sent_messages):
    commit_message()

    run_beat_after(timedelta(minutes=10))

    assert sent_messages == []


@pytest.mark.parametrize(("content", "is_retried"), [(CODE, False), (NOTICE, True)])
def test_new_code_cancels_the_retries_of_codes_only(
    sender, run_tasks, run_beat_after, content, is_retried
):
    sender.errors["sms"] = ConnectionRefusedError()
    commit_message(content)
    run_tasks()
    sender.errors.clear()
    commit_message(NEW_CODE)

    run_beat_after(timedelta(minutes=1))

    assert any(message.text == content.short_text for message in sender.messages) is is_retried


def test_code_replaced_during_its_attempt_is_not_retried(sender, monkeypatch, run_beat_after):
    def replace_code_and_time_out(message):
        commit_message(NEW_CODE)
        raise TimeoutError

    commit_message()
    with monkeypatch.context() as patch, open_transaction() as session:
        patch.setattr(sender, "send_message", replace_code_and_time_out)
        tasks.send_next_message(session, Channel.SMS)

    run_beat_after(timedelta(minutes=1))

    assert [message.text for message in sender.messages] == [NEW_CODE.short_text]


def test_undelivered_code_is_erased_when_it_expires(sender, run_tasks, run_beat_after, session):
    sender.errors["sms"] = ConnectionRefusedError()
    commit_message()
    run_tasks()

    for _ in range(10):
        run_beat_after(timedelta(minutes=1))

    message = session.scalars(select(OutgoingMessage)).one()
    assert (message.recipient, message.content_json) == ("", "")


@pytest.mark.parametrize(("elapsed_s", "sent_count"), [(9, 0), (10, 1)])
def test_temporary_failure_is_retried_after_its_delay(
    sender, run_tasks, run_beat_after, elapsed_s, sent_count
):
    sender.errors["sms"] = ConnectionRefusedError()
    commit_message()
    run_tasks()
    sender.errors.clear()

    run_beat_after(timedelta(seconds=elapsed_s))

    assert len(sender.messages) == sent_count


def test_retries_stop_after_the_last_delay(sender, run_tasks, run_beat_after, session):
    sender.errors["sms"] = SendError("HTTP status 503", is_permanent=False)
    commit_message(NOTICE)
    run_tasks()

    for delay in RETRY_DELAYS:
        run_beat_after(delay)

    message = session.scalars(select(OutgoingMessage)).one()
    assert (message.state, message.attempt_count) == ("failed", 7)


def test_permanent_failure_is_not_retried(sender, run_tasks, run_beat_after):
    sender.errors["sms"] = SendError("HTTP status 400", is_permanent=True)
    commit_message()
    run_tasks()
    sender.errors.clear()

    run_beat_after(timedelta(minutes=1))

    assert sender.messages == []


def test_failure_is_logged_without_contact_or_code(sender, run_tasks, caplog):
    sender.errors["sms"] = ValueError(f"cannot send {CODE.code} to {PHONE}")
    commit_message()

    run_tasks()

    assert "ValueError" in caplog.text
    assert PHONE not in caplog.text
    assert CODE.code not in caplog.text


def test_unconfigured_channel_is_refused(settings):
    settings.sms_webhook_url = None

    assert get_queue_error_code() == "channel_unavailable"


def test_daily_code_limit_holds_under_concurrent_requests(settings):
    settings.daily_code_limit = 2

    error_codes = run_concurrent_calls(get_queue_error_code, [CODE] * 5)

    assert error_codes.count("code_limit_reached") == 3


def test_daily_code_limit_resets_at_midnight(settings, time_machine):
    settings.daily_code_limit = 1
    commit_message()

    time_machine.shift(timedelta(hours=12))

    assert get_queue_error_code() is None


@pytest.mark.parametrize(("content", "channel"), [(CODE, Channel.EMAIL), (NOTICE, Channel.SMS)])
def test_daily_code_limit_applies_only_to_paid_codes(settings, content, channel):
    settings.daily_code_limit = 0

    assert get_queue_error_code(content, channel) is None


def test_old_message_is_deleted_even_if_unsent(time_machine):
    commit_message(NOTICE)
    time_machine.shift(timedelta(days=3))

    tasks.delete_old_messages()

    assert count_rows(OutgoingMessage) == 0
