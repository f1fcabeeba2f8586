"""Behaviour that every route shares."""

import errno
import json
from unittest.mock import Mock
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from dawuro.database import get_engine
from dawuro.main import create_app
from dawuro.users.models import User
from tests.auth.helpers import SIGN_UP_BODY, sign_up
from tests.factories import create_auth_headers, create_report, create_user
from tests.helpers import count_rows, get_error, run_concurrent_calls

OVERSIZED_BODY = b" " * (64 * 1024 + 1)


def post_raw_json(client, content):
    return client.post(
        "/auth/signup", content=content, headers={"Content-Type": "application/json"}
    )


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_check_answers_204(client, method):
    assert client.request(method, "/health").status_code == 204


@pytest.mark.parametrize("accept", ["*/*", "application/json, text/plain, */*"])
def test_unknown_path_has_an_error_code(client, accept):
    assert get_error(client.get("/unknown", headers={"Accept": accept})) == (404, "not_found")


@pytest.mark.parametrize("path", ["/unknown", "/r/", "/r/12/34", f"/reports/{UUID(int=0)}"])
def test_browser_gets_a_404_page_for_an_unknown_path(client, path):
    response = client.get(path, headers={"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"})

    assert response.status_code == 404
    assert "<h1>We cannot find this page</h1>" in response.text


def test_unsupported_method_has_an_error_code(client):
    assert get_error(client.put("/reports")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", json.dumps(SIGN_UP_BODY | {"displayName": "Ama\ud83c"})],
)
def test_malformed_body_fails_validation(client, content):
    assert get_error(post_raw_json(client, content)) == (422, "validation_failed")


def test_oversized_body_is_refused(client):
    assert get_error(post_raw_json(client, OVERSIZED_BODY)) == (413, "request_too_large")


def test_oversized_chunked_body_is_refused(client):
    assert get_error(post_raw_json(client, iter([OVERSIZED_BODY]))) == (413, "request_too_large")


def test_json_is_compressed(client):
    response = client.get(f"/reports/{create_report().id}")

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("https://app.example", True), ("https://other.example", False)]
)
def test_cors_allows_only_the_configured_origins(settings, origin, is_allowed):
    settings.cors_origins = ["https://app.example"]

    response = TestClient(create_app()).get("/unknown", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_connection_lost_at_commit_answers_503_and_stores_nothing(client):
    def drop_connection(connection):
        connection.connection.dbapi_connection.close()

    event.listen(get_engine(), "commit", drop_connection, once=True)

    response = sign_up(client)

    assert get_error(response) == (503, "service_unavailable")
    assert count_rows(User) == 0


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [(PoolTimeoutError(), 503), (OSError(errno.ENOSPC, ""), 503), (RuntimeError(), 500)],
)
def test_browser_gets_a_page_for_a_server_error(monkeypatch, error, expected_status):
    monkeypatch.setattr("dawuro.pages.shared_report.find_public_report", Mock(side_effect=error))
    client = TestClient(create_app(), raise_server_exceptions=False)

    response = client.get("/r/1", headers={"Accept": "text/html"})

    assert response.status_code == expected_status
    assert "<h1>Something went wrong</h1>" in response.text


def test_full_disk_answers_503(client, monkeypatch):
    monkeypatch.setattr("dawuro.auth.service.sign_up", Mock(side_effect=OSError(errno.ENOSPC, "")))

    assert get_error(sign_up(client)) == (503, "service_unavailable")


def test_more_requests_than_threads_and_connections_all_complete(client):
    # /health holds its connection between worker threads, so it deadlocks without the semaphore.
    responses = run_concurrent_calls(client.get, ["/health"] * 100)

    assert {response.status_code for response in responses} == {204}


@pytest.mark.parametrize(
    "path", ["/me", "/me/export", "/reports", "/privacy", "/r/{report_number}"]
)
def test_response_forbids_caching(client, path):
    url = path.format(report_number=create_report().report_number)

    response = client.get(url, headers=create_auth_headers(create_user())).raise_for_status()

    assert response.headers["cache-control"] == "no-store"
