import pytest

from dawuro.realtime import hub, listener


@pytest.fixture(autouse=True)
def no_delays(monkeypatch):
    monkeypatch.setattr(hub, "REPORT_EVENT_INTERVAL_S", 0)
    monkeypatch.setattr(hub, "NEW_REPORTS_EVENT_INTERVAL_S", 0)
    monkeypatch.setattr(listener, "RECONNECT_DELAY_S", 0)


@pytest.fixture
def socket(client):
    with client.websocket_connect("/realtime") as socket:
        yield socket
