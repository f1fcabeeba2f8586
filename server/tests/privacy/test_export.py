from functools import reduce
from operator import getitem

import pytest
from sqlalchemy import select

from dawuro.activity.models import ReportUpdate
from dawuro.reports.models import ReportStatus
from tests.activity.helpers import post_action
from tests.factories import (
    create_auth_headers,
    create_media,
    create_report,
    create_update,
    create_user,
)
from tests.helpers import update_row
from tests.media.helpers import add_report_media
from tests.moderation.helpers import moderate_target
from tests.privacy.helpers import list_user_columns

SECTION_BY_TABLE = {
    "alert_deliveries": "alerts.deliveries",
    "alert_preferences": "alerts.preferences",
    "auth_sessions": "sessions",
    "blocks": "blocks",
    "confirmations": "confirmations",
    "flags": "moderation.flags",
    "follows": "follows",
    "limit_usages": "limitUsages",
    "media": "media",
    "moderation_actions": "moderation.actions",
    "notifications": "alerts.notifications",
    "push_tokens": "alerts.pushTokens",
    # An event names its actor only until its fan-out, and adds nothing to their update.
    "report_events": "updates",
    "report_updates": "updates",
    "reports": "reports",
    "suspensions": "moderation.suspensions",
    "users": "account",
    "verification_codes": "codeRequests",
}


def get_export(client, user):
    return client.get("/me/export", headers=create_auth_headers(user)).raise_for_status()


def test_every_table_that_refers_to_users_has_a_section():
    assert {column.table.name for column in list_user_columns()} <= SECTION_BY_TABLE.keys()


def test_export_fills_every_section(client, active_user):
    export = get_export(client, active_user).json()

    empty_sections = [
        path for path in SECTION_BY_TABLE.values() if not reduce(getitem, path.split("."), export)
    ]

    assert empty_sections == []


def test_export_holds_no_rows_of_other_users(client, active_user):
    export = get_export(client, create_user()).json()

    sections = export | export["alerts"] | export["moderation"]
    filled_lists = [name for name, rows in sections.items() if isinstance(rows, list) and rows]
    assert filled_lists == ["sessions"]


def test_export_does_not_identify_other_users(client, active_user, moderator):
    export_text = get_export(client, active_user).text

    assert str(moderator.id) not in export_text
    assert moderator.display_name not in export_text


def test_export_holds_the_note_of_a_moderator_resolution(client):
    moderator = create_user(is_moderator=True)
    post_action(
        client, create_report(), moderator, "resolve", text="Cleared today."
    ).raise_for_status()

    [update] = get_export(client, moderator).json()["updates"]

    assert update["text"] == "Cleared today."


def list_actions_on_posts(client, user):
    actions = get_export(client, user).json()["moderation"]["actionsOnPosts"]
    return [(action["kind"], action["targetType"]) for action in actions]


def test_export_holds_moderators_actions_on_own_posts(client, moderator):
    user = create_user()
    moderate_target(client, create_report(user), moderator, "hide")
    moderate_target(client, create_update(create_report(), user), moderator, "hide")

    assert list_actions_on_posts(client, user) == [("hide", "report"), ("hide", "update")]


def test_export_holds_an_action_on_own_resolution_note(client, moderator, session):
    resolver = create_user(is_moderator=True)
    post_action(client, create_report(), resolver, "resolve", text="Cleared today.")
    moderate_target(client, session.scalars(select(ReportUpdate)).one(), moderator, "hide")

    assert list_actions_on_posts(client, resolver) == [("hide", "update")]


def test_export_omits_actions_on_other_users_comments(client, moderator):
    user = create_user()
    comment = create_update(create_report(user), create_user())
    moderate_target(client, comment, moderator, "hide").raise_for_status()

    assert list_actions_on_posts(client, user) == []


def test_export_omits_the_password_hash(client):
    user = create_user()

    assert user.password_hash not in get_export(client, user).text


@pytest.mark.parametrize("is_hidden", [False, True])
def test_exported_media_url_loads(client, is_hidden):
    user, report = create_user(), create_report()
    add_report_media(client, report, user, update=create_update(report, user, hidden=is_hidden))

    [media] = get_export(client, user).json()["media"]

    assert client.get(media["url"]).headers["content-type"] == "image/jpeg"


def test_exported_photo_on_another_users_hidden_report_loads(client):
    user, report = create_user(), create_report()
    add_report_media(client, report, user, update=create_update(report, user))
    update_row(report, status=ReportStatus.HIDDEN)

    [media] = get_export(client, user).json()["media"]

    assert client.get(media["url"]).headers["content-type"] == "image/jpeg"


def test_unattached_upload_has_no_url(client):
    user = create_user()
    create_media(user, create_report().id)

    assert [media["url"] for media in get_export(client, user).json()["media"]] == [None]


def test_photo_on_a_deleted_accounts_report_has_no_url(client):
    user, report = create_user(), create_report()
    add_report_media(client, report, user, update=create_update(report, user))
    update_row(report, is_author_deleted=True)

    assert [media["url"] for media in get_export(client, user).json()["media"]] == [None]
