from contextlib import suppress

from dawuro.auth.tasks import delete_expired_sessions
from dawuro.background import enqueue_after_commit, publish_task
from dawuro.database import open_transaction


def test_task_is_not_enqueued_before_the_commit(enqueued_tasks):
    with open_transaction() as session:
        enqueue_after_commit(session, delete_expired_sessions)

        assert not enqueued_tasks


def test_task_requested_twice_in_a_transaction_is_enqueued_once(enqueued_tasks):
    with open_transaction() as session:
        enqueue_after_commit(session, delete_expired_sessions)
        enqueue_after_commit(session, delete_expired_sessions)

    assert list(enqueued_tasks) == [(delete_expired_sessions.name, ())]


def test_task_of_a_rolled_back_transaction_is_dropped(session, enqueued_tasks):
    with suppress(ZeroDivisionError), session.begin():
        enqueue_after_commit(session, delete_expired_sessions)
        raise ZeroDivisionError

    session.commit()

    assert not enqueued_tasks


def test_broker_outage_is_logged_and_not_raised(monkeypatch, caplog):
    def refuse_connection(args):
        raise ConnectionRefusedError

    monkeypatch.setattr(delete_expired_sessions, "apply_async", refuse_connection)

    publish_task(delete_expired_sessions.name, ())

    assert "not published: ConnectionRefusedError" in caplog.text
