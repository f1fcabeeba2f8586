import pytest

from tests.factories import create_auth_headers, create_user
from tests.helpers import get_error
from tests.notifications.factories import create_subscriber
from tests.notifications.helpers import patch_preferences

DEFAULTS = {
    "push": True,
    "email": False,
    "sms": False,
    "whatsapp": False,
    "onMine": True,
    "onFollowed": True,
    "nearbyRadiusKm": 0,
}


def test_new_user_has_the_defaults(client):
    response = client.get("/me/alerts", headers=create_auth_headers(create_user()))

    assert response.json() == DEFAULTS


def test_patch_keeps_the_other_fields(client):
    user = create_user()
    patch_preferences(client, user, nearbyRadiusKm=5)

    response = patch_preferences(client, user, onMine=False)

    assert response.json() == DEFAULTS | {"nearbyRadiusKm": 5, "onMine": False}


def test_null_field_changes_nothing(client):
    assert patch_preferences(client, create_user(), push=None).json() == DEFAULTS


@pytest.mark.parametrize("channel", ["email", "sms", "whatsapp"])
def test_channel_needs_a_verified_contact(client, channel):
    response = patch_preferences(client, create_user(), **{channel: True})

    assert get_error(response) == (409, "contact_not_verified")


def test_unavailable_channel_cannot_be_turned_on(client, settings):
    settings.whatsapp_webhook_url = None

    response = patch_preferences(client, create_subscriber(), whatsapp=True)

    assert get_error(response) == (409, "channel_unavailable")


def test_unavailable_channel_can_be_turned_off(client, settings):
    settings.whatsapp_webhook_url = None

    response = patch_preferences(client, create_subscriber(whatsapp=True), whatsapp=False)

    assert response.json()["whatsapp"] is False


@pytest.mark.parametrize("radius_km", [-1, 2, 100, "far"])
def test_unknown_radius_is_refused(client, radius_km):
    response = patch_preferences(client, create_user(), nearbyRadiusKm=radius_km)

    assert get_error(response) == (422, "validation_failed")
