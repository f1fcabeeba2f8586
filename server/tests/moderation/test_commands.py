import pytest
from typer.testing import CliRunner

from dawuro.cli import app
from dawuro.clock import get_current_time
from tests.factories import PHONE, create_auth_headers, create_user
from tests.helpers import get_error, reload_row


def run_command(*arguments):
    return CliRunner().invoke(app, arguments)


@pytest.mark.parametrize("contact", [" Ama@Example.com ", "024 123 4567", PHONE])
def test_grant_finds_the_account_by_any_spelling_of_its_contact(contact):
    user = create_user(email="ama@example.com", phone_e164=PHONE)

    run_command("grant-moderator", contact)

    assert reload_row(user).is_moderator


@pytest.mark.parametrize("is_verified", [True, False])
def test_grant_warns_only_about_an_unverified_email(is_verified):
    user = create_user(email_verified=is_verified)

    result = run_command("grant-moderator", user.email)

    assert ("is not verified" in result.stderr) is not is_verified


def test_revocation_applies_to_an_existing_session(client, moderator):
    headers = create_auth_headers(moderator)

    run_command("revoke-moderator", moderator.email)

    assert get_error(client.get("/moderation/flags", headers=headers)) == (403, "forbidden")


@pytest.mark.parametrize(
    ("contact", "expected_message"),
    [
        ("nobody@example.com", "No account has the email nobody@example.com."),
        ("deleted@example.com", "No account has the email deleted@example.com."),
        ("Ama", "'Ama' is not an email address or a Ghana mobile number."),
    ],
)
def test_unusable_contact_fails_with_one_line(contact, expected_message):
    create_user(email="deleted@example.com", deletion_requested_at=get_current_time())

    result = run_command("grant-moderator", contact)

    assert (result.exit_code, result.stderr) == (1, f"{expected_message}\n")
