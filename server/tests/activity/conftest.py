import pytest

from tests.factories import create_report, create_user


@pytest.fixture
def author():
    return create_user(display_name="Abena Owusu")


@pytest.fixture
def neighbour():
    return create_user(display_name="Kofi Annor")


@pytest.fixture
def moderator():
    return create_user(display_name="Efua Mensah", is_moderator=True)


@pytest.fixture
def report(author):
    return create_report(author)


@pytest.fixture
def socket(client, monkeypatch):
    monkeypatch.setattr("dawuro.realtime.hub.REPORT_EVENT_INTERVAL_S", 0)
    monkeypatch.setattr("dawuro.realtime.hub.NEW_REPORTS_EVENT_INTERVAL_S", 0)
    with client.websocket_connect("/realtime") as socket:
        yield socket
