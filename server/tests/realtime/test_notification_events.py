from datetime import timedelta
from uuid import uuid4

from dawuro.database import open_transaction
from dawuro.realtime.publishing import publish_notifications
from tests.auth.helpers import sign_out
from tests.factories import create_tokens, create_user
from tests.realtime.sockets import authenticate_socket, record_events

NOTIFICATION_ID = uuid4()


def record_notification_events(socket, recipient):
    other_pairs = [(uuid4(), uuid4()) for _ in range(300)]
    with record_events(socket) as events, open_transaction() as session:
        publish_notifications(session, [*other_pairs, (recipient.id, NOTIFICATION_ID)])
    return events


def test_user_receives_only_their_own_notification(socket):
    user = create_user()
    authenticate_socket(socket, create_tokens(user).access_token)

    events = record_notification_events(socket, user)

    assert events == [{"type": "notification", "notificationId": str(NOTIFICATION_ID)}]


def test_guest_receives_no_notification(socket):
    assert record_notification_events(socket, create_user()) == []


def test_subscribing_to_a_user_id_yields_no_notification(socket):
    user = create_user()

    with record_events(socket, [user.id]) as events, open_transaction() as session:
        publish_notifications(session, [(user.id, NOTIFICATION_ID)])

    assert events == []


def test_sign_out_stops_notifications_on_an_open_socket(client, socket):
    user = create_user()
    tokens = create_tokens(user)
    authenticate_socket(socket, tokens.access_token)

    sign_out(client, tokens.refresh_token)

    assert record_notification_events(socket, user) == []


def test_authenticating_as_another_user_stops_the_first_users_notifications(socket):
    first_user = create_user()
    authenticate_socket(socket, create_tokens(first_user).access_token)

    authenticate_socket(socket, create_tokens(create_user()).access_token)

    assert record_notification_events(socket, first_user) == []


def test_expired_token_is_refused(socket, time_machine):
    access_token = create_tokens(create_user()).access_token
    time_machine.move_to(timedelta(minutes=16))

    assert authenticate_socket(socket, access_token) == [{"type": "unauthenticated"}]
