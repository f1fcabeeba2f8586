from uuid import uuid4

import pytest
from sqlalchemy import text

from dawuro.database import open_transaction
from dawuro.realtime.listener import APPLICATION_NAME
from dawuro.realtime.publishing import publish_report_changed, publish_report_created
from tests.realtime.sockets import record_events, send_message

REPORT_ID = uuid4()


@pytest.fixture(autouse=True)
def remove_reconnect_delay(monkeypatch):
    monkeypatch.setattr("dawuro.realtime.listener.RECONNECT_DELAY_S", 0)


def test_subscriber_receives_only_the_id_of_a_changed_report(socket):
    with record_events(socket, [REPORT_ID]) as events, open_transaction() as session:
        publish_report_changed(session, REPORT_ID)

    assert events == [{"type": "report_changed", "reportId": str(REPORT_ID)}]


def test_subscriber_receives_nothing_about_other_reports(socket):
    with record_events(socket, [REPORT_ID]) as events, open_transaction() as session:
        publish_report_changed(session, uuid4())
        publish_report_created(session)

    assert events == []


def test_rolled_back_change_sends_no_event(socket, session):
    with record_events(socket, [REPORT_ID]) as events:
        publish_report_changed(session, REPORT_ID)
        session.rollback()

    assert events == []


def test_subscription_replaces_the_previous_one(socket):
    send_message(socket, type="subscribe", reportIds=[str(REPORT_ID)], newReports=False)

    with record_events(socket, report_ids=[]) as events, open_transaction() as session:
        publish_report_changed(session, REPORT_ID)

    assert events == []


def test_new_reports_event_names_no_report(socket):
    with record_events(socket, new_reports=True) as events, open_transaction() as session:
        publish_report_created(session)

    assert events == [{"type": "reports_created"}]


def terminate_listener_connection():
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    with open_transaction() as session:
        session.execute(statement, {"name": APPLICATION_NAME})


def test_subscriber_receives_resync_after_a_lost_database_connection(socket):
    send_message(socket, type="subscribe", reportIds=[str(REPORT_ID)], newReports=True)

    terminate_listener_connection()

    assert socket.receive_json() == {"type": "resync"}


def test_events_resume_after_a_lost_database_connection(socket):
    send_message(socket, type="subscribe", reportIds=[], newReports=True)
    terminate_listener_connection()
    socket.receive_json()

    with record_events(socket, [REPORT_ID]) as events, open_transaction() as session:
        publish_report_changed(session, REPORT_ID)

    assert events == [{"type": "report_changed", "reportId": str(REPORT_ID)}]
