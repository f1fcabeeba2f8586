from datetime import timedelta

import pytest
from sqlalchemy import delete

from dawuro.activity.models import Follow
from dawuro.clock import get_current_time
from dawuro.notifications import tasks
from dawuro.reports.models import Report
from tests.factories import create_block, create_report, create_user
from tests.helpers import update_row
from tests.notifications.factories import (
    change_status,
    create_comment_with_event,
    create_follower,
    create_report_with_event,
    create_subscriber,
)
from tests.notifications.helpers import get_headlines, patch_preferences

ALL_CHANNELS = {"email": True, "sms": True, "whatsapp": True}


def test_each_enabled_channel_gets_one_message(run_tasks, sent_messages):
    report = create_report()
    follower = create_follower(report, email=True, whatsapp=True)
    create_comment_with_event(report)

    run_tasks()

    assert sorted((message.channel, message.recipient) for message in sent_messages) == [
        ("email", follower.email),
        ("whatsapp", follower.phone_e164),
    ]


@pytest.mark.parametrize("channel", ALL_CHANNELS)
def test_alert_links_to_its_report(run_tasks, sent_messages, channel):
    report = create_report()
    create_follower(report, **{channel: True})
    create_comment_with_event(report)

    run_tasks()

    assert f"https://dawuro.example/r/{report.report_number}" in sent_messages[0].text


def test_email_about_a_hidden_report_points_to_the_app(run_tasks, sent_messages):
    change_status(create_report(create_subscriber(email=True)), "hidden")

    run_tasks()

    assert "under My Reports" in sent_messages[0].text


@pytest.mark.parametrize("is_hidden", [False, True])
def test_resolution_alert_quotes_its_note_unless_hidden(run_tasks, sent_messages, is_hidden):
    resolution = change_status(create_report(create_subscriber(email=True)), "resolved")
    update_row(resolution, text="Drained.", hidden=is_hidden)

    run_tasks()

    [message] = sent_messages
    assert ("Drained." in repr(message)) is not is_hidden


def test_server_without_gateways_only_lists_the_notification(
    client, settings, run_tasks, sent_messages
):
    settings.smtp_host = settings.sms_webhook_url = settings.whatsapp_webhook_url = None
    author = create_subscriber(**ALL_CHANNELS)
    create_comment_with_event(create_report(author))

    run_tasks()

    assert (get_headlines(client, author), sent_messages) == (["Kofi A. commented"], [])


class TestChangeBetweenFanOutAndSending:
    @pytest.fixture(autouse=True)
    def queued_alerts(self, sender):
        self.author = create_user(display_name="Ama O.")
        self.report = create_report(self.author)
        self.follower = create_follower(self.report, **ALL_CHANNELS)
        self.comment = create_comment_with_event(self.report, self.author)
        tasks.fan_out_events()

    @pytest.fixture
    def send_alerts(self, run_tasks, sent_messages):
        def send_alerts():
            run_tasks()
            return sent_messages

        return send_alerts

    def test_hidden_name_is_not_sent(self, send_alerts):
        update_row(self.report, anonymous=True)

        messages = send_alerts()

        assert len(messages) == 3
        assert "Ama O." not in repr(messages)

    def test_hidden_report_is_not_sent(self, send_alerts):
        update_row(self.report, status="hidden")

        assert send_alerts() == []

    def test_hidden_comment_is_not_sent(self, send_alerts):
        update_row(self.comment, hidden=True)

        assert send_alerts() == []

    def test_deleted_report_is_not_sent(self, send_alerts, session):
        session.execute(delete(Report))
        session.commit()

        assert send_alerts() == []

    def test_comment_of_a_blocked_author_is_not_sent(self, send_alerts):
        create_block(self.follower, blocked_user_id=self.author.id)

        assert send_alerts() == []

    def test_former_follower_gets_no_alert(self, send_alerts, session):
        session.execute(delete(Follow))
        session.commit()

        assert send_alerts() == []

    def test_deleted_account_gets_nothing(self, send_alerts):
        update_row(self.follower, deletion_requested_at=get_current_time())

        assert send_alerts() == []

    def test_channel_turned_off_gets_nothing(self, send_alerts, client):
        patch_preferences(client, self.follower, sms=False, whatsapp=False)

        assert [message.channel for message in send_alerts()] == ["email"]

    def test_unverified_email_gets_nothing(self, send_alerts):
        update_row(self.follower, email_verified=False)

        assert {message.channel for message in send_alerts()} == {"sms", "whatsapp"}


@pytest.mark.usefixtures("clock_at_noon")
def test_follower_alert_precedes_a_backlog_of_nearby_alerts(time_machine, run_tasks, sent_messages):
    for _ in range(3):
        create_subscriber(email=True, nearby_radius_km=5)
    report = create_report_with_event()
    follower = create_follower(report, email=True)
    time_machine.shift(timedelta(seconds=1))
    create_comment_with_event(report)

    run_tasks()

    assert sent_messages[0].recipient == follower.email
