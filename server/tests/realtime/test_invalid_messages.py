from uuid import uuid4

import pytest

from dawuro.realtime.schemas import MAX_SUBSCRIBED_REPORTS

EXPECTED_CLOSE = {"type": "websocket.close", "code": 1008, "reason": "invalid message"}


@pytest.mark.parametrize("text", ["", "ping", "[]", '{"type": "shout"}', '{"type": "subscribe"}'])
def test_malformed_message_closes_the_socket(socket, text):
    socket.send_text(text)

    assert socket.receive() == EXPECTED_CLOSE


def test_binary_message_closes_the_socket(socket):
    socket.send_bytes(b'{"type": "ping"}')

    assert socket.receive() == EXPECTED_CLOSE


def test_subscription_over_the_limit_closes_the_socket(socket):
    report_ids = [str(uuid4()) for _ in range(MAX_SUBSCRIBED_REPORTS + 1)]

    socket.send_json({"type": "subscribe", "reportIds": report_ids, "newReports": False})

    assert socket.receive() == EXPECTED_CLOSE
