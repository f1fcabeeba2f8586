from sqlalchemy import delete, text

from dawuro.database import open_transaction
from dawuro.notifications.sending import claim_next_delivery
from dawuro.notifications.tasks import fan_out_events, send_alerts
from dawuro.reports.models import Report
from tests.factories import create_report
from tests.helpers import reload_row
from tests.notifications.factories import create_comment_with_event, create_follower


def test_report_is_deleted_while_its_alert_is_being_sent(session):
    report = create_report()
    create_follower(report, email=True)
    create_comment_with_event(report)
    fan_out_events()
    assert claim_next_delivery(session, "email") is not None

    with open_transaction() as deletion_session:
        deletion_session.execute(text("SET LOCAL lock_timeout = '1s'"))
        deletion_session.execute(delete(Report))

    assert reload_row(report) is None


def test_second_worker_does_not_wait_on_a_busy_gateway(sender, monkeypatch):
    calls = []

    def start_second_worker_during_send(message):
        calls.append("send started")
        send_alerts("email")
        calls.append("send finished")

    report = create_report()
    for _ in range(2):
        create_follower(report, email=True)
    create_comment_with_event(report)
    fan_out_events()
    monkeypatch.setattr(sender, "send_message", start_second_worker_during_send)

    send_alerts("email")

    assert calls == ["send started", "send finished"] * 2


def test_failing_channel_does_not_stop_the_others(sender, run_tasks):
    sender.errors["sms"] = TimeoutError()
    report = create_report()
    create_follower(report, sms=True, email=True)
    create_comment_with_event(report)

    run_tasks()

    assert [message.channel for message in sender.messages] == ["email"]
