import logging

import httpx
import pytest
from sqlalchemy.exc import IntegrityError
from uvicorn.logging import AccessFormatter

from dawuro.background import celery_app
from tests.factories import create_report, create_user

EMAIL = "private@example.com"

logger = logging.getLogger(__name__)


@pytest.fixture(autouse=True)
def capture_app_logs(client, caplog):
    """`client` creates the app, which installs the log record factory."""
    caplog.set_level(logging.INFO)


def test_access_log_omits_the_query_string(caplog):
    logging.getLogger("uvicorn.access").info(
        '%s - "%s %s HTTP/%s" %d', "127.0.0.1:1", "GET", "/reports?lat=5.57&lng=-0.23", "1.1", 200
    )

    line = AccessFormatter("%(request_line)s", use_colors=False).format(caplog.records[0])

    assert line == "GET /reports HTTP/1.1"


def test_unique_violation_names_the_constraint_but_not_the_value(caplog):
    create_user(email=EMAIL)
    with pytest.raises(IntegrityError) as raised:
        create_user(email=EMAIL)

    logger.error("request failed", exc_info=raised.value)

    assert "violates unique constraint" in caplog.text
    assert EMAIL not in caplog.text


def test_check_violation_omits_the_failing_row(caplog):
    lat = 51.5074
    with pytest.raises(IntegrityError) as raised:
        create_report(lat=lat)

    logger.error("request failed: %s", raised.value)

    assert "in_ghana" in caplog.text
    assert str(lat) not in caplog.text


def test_traceback_keeps_its_frames_and_causes_but_not_their_messages(caplog):
    with pytest.raises(RuntimeError) as raised:
        raise RuntimeError(EMAIL) from KeyError(EMAIL)

    logger.error("request failed", exc_info=raised.value)

    assert __file__ in caplog.text
    assert "\nKeyError\n" in caplog.text
    assert EMAIL not in caplog.text


def test_failed_task_omits_the_exception_message(caplog):
    @celery_app.task
    def reject_recipient(recipient):
        raise ValueError(recipient)

    reject_recipient.apply([EMAIL])

    assert "ValueError" in caplog.text
    assert EMAIL not in caplog.text


def test_credential_in_a_gateway_url_is_not_logged(caplog):
    transport = httpx.MockTransport(lambda request: httpx.Response(202))

    httpx.Client(transport=transport).post("https://gateway.invalid/sms?api_key=secret")

    assert caplog.text == ""
