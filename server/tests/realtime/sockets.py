from contextlib import contextmanager
from uuid import uuid4

from dawuro.database import open_transaction
from dawuro.realtime.publishing import publish_report_changed
from tests.factories import create_tokens
from tests.notifications.helpers import register_device


def receive_events_until(socket, last_event):
    return list(iter(socket.receive_json, last_event))


def send_message(socket, **message):
    """Send `message`, wait until it has taken effect, and return the events received meanwhile."""
    socket.send_json(message)
    socket.send_json({"type": "ping"})
    return receive_events_until(socket, {"type": "pong"})


def authenticate_socket(socket, access_token):
    return send_message(socket, type="authenticate", accessToken=access_token)


def register_for_push(client, socket, user):
    register_device(client, user)
    authenticate_socket(socket, create_tokens(user).access_token)


@contextmanager
def record_events(socket, report_ids=(), new_reports=False):
    """Yield a list that, after the block, holds every event that the block caused.

    Notifications arrive in commit order, so a sentinel event marks the end without a timeout.
    """
    sentinel_id = uuid4()
    subscribed_ids = [str(report_id) for report_id in (*report_ids, sentinel_id)]
    send_message(socket, type="subscribe", reportIds=subscribed_ids, newReports=new_reports)
    events = []
    yield events
    with open_transaction() as session:
        publish_report_changed(session, sentinel_id)
    events += receive_events_until(socket, {"type": "report_changed", "reportId": str(sentinel_id)})
