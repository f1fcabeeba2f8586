import pytest

from tests.factories import KANESHIE, create_auth_headers, create_user
from tests.helpers import get_error, reload_row

HOME = {"homeArea": "Kaneshie, Accra", "homePoint": KANESHIE}


def get_profile(client, user):
    return client.get("/me", headers=create_auth_headers(user)).json()


def update_profile(client, user, body):
    return client.patch("/me", json=body, headers=create_auth_headers(user))


def test_display_name_is_trimmed_and_stored(client):
    user = create_user()

    update_profile(client, user, {"displayName": " Ama Ɔwusu 🌊 "})

    assert get_profile(client, user)["displayName"] == "Ama Ɔwusu 🌊"


def test_display_name_is_stored_as_one_line(client):
    response = update_profile(client, create_user(), {"displayName": "Ama \n Owusu"})

    assert response.json()["displayName"] == "Ama Owusu"


@pytest.mark.parametrize("display_name", ["A", "   ", "A" * 41])
def test_display_name_has_two_to_forty_characters(client, display_name):
    response = update_profile(client, create_user(), {"displayName": display_name})

    assert list(response.json()["fieldErrors"]) == ["displayName"]


@pytest.mark.parametrize("character", ["\u200b", "\x07", "\ufe0f", "\u3164"])
def test_display_name_of_only_invisible_characters_is_refused(client, character):
    response = update_profile(client, create_user(), {"displayName": character * 2})

    assert list(response.json()["fieldErrors"]) == ["displayName"]


@pytest.mark.parametrize(
    "display_name", ["Community member", " community  MEMBER ", "Community member\ufe0f"]
)
def test_anonymous_author_name_is_refused(client, display_name):
    response = update_profile(client, create_user(), {"displayName": display_name})

    assert list(response.json()["fieldErrors"]) == ["displayName"]


def test_name_with_a_district_number_is_not_reserved(client):
    response = update_profile(client, create_user(), {"displayName": "Community 25 Member"})

    assert response.status_code == 200


def test_area_is_stored(client):
    user = create_user()

    update_profile(client, user, HOME)

    assert get_profile(client, user).items() >= HOME.items()


def test_omitted_area_is_kept(client):
    user = create_user()
    update_profile(client, user, HOME)

    profile = update_profile(client, user, {"displayName": "Ama"}).json()

    assert profile.items() >= HOME.items()


def test_null_area_is_removed(client):
    user = create_user()
    update_profile(client, user, HOME)

    profile = update_profile(client, user, {"homeArea": None, "homePoint": None}).json()

    assert (profile["homeArea"], profile["homePoint"]) == (None, None)


@pytest.mark.parametrize("field_name", HOME)
def test_area_needs_both_its_name_and_its_point(client, field_name):
    response = update_profile(client, create_user(), {field_name: HOME[field_name]})

    assert get_error(response) == (422, "validation_failed")


def test_area_must_be_in_ghana(client):
    body = {"homeArea": "London", "homePoint": {"lat": 51.5, "lng": 0}}

    assert get_error(update_profile(client, create_user(), body)) == (422, "outside_ghana")


def test_role_and_verification_cannot_be_set(client):
    user = create_user()

    update_profile(client, user, {"isModerator": True, "emailVerified": True})

    stored_user = reload_row(user)
    assert (stored_user.is_moderator, stored_user.email_verified) == (False, False)


def test_suspended_user_cannot_change_their_name(client):
    response = update_profile(client, create_user(is_suspended=True), {"displayName": "New name"})

    assert get_error(response) == (403, "account_suspended")


def test_suspended_user_can_change_their_area(client):
    assert update_profile(client, create_user(is_suspended=True), HOME).status_code == 200
