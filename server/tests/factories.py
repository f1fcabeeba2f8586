"""Each factory commits its row and returns it. Keyword arguments override the model's columns."""

from itertools import count
from uuid import uuid4

from dawuro.activity.models import Confirmation, Follow, ReportUpdate, UpdateKind
from dawuro.auth.passwords import hash_password
from dawuro.auth.sessions import start_session
from dawuro.blocks.models import Block
from dawuro.database import open_transaction
from dawuro.media.models import Media, MediaKind
from dawuro.reports.models import LocationSource, Report, ReportCategory
from dawuro.users.models import ContactKind, User
from tests.helpers import insert_row, update_row

PASSWORD = "correct horse battery"
PASSWORD_HASH = hash_password(PASSWORD)
PHONE = "+233241234567"
KANESHIE = {"lat": 5.5717, "lng": -0.2369}

user_numbers = count(1)


def create_user(**overrides):
    number = next(user_numbers)
    defaults = {
        "display_name": f"Resident {number}",
        "email": f"resident{number}@example.com",
        "password_hash": PASSWORD_HASH,
        "sign_up_contact": ContactKind.EMAIL,
    }
    return insert_row(User(**defaults | overrides))


def create_tokens(user):
    with open_transaction() as session:
        return start_session(session, session.get(User, user.id))


def build_auth_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


def create_auth_headers(user):
    """Sign `user` in with a token that expires after 15 minutes. None is a guest."""
    return build_auth_headers(create_tokens(user).access_token) if user else {}


def create_media(uploader, target_report_id, **overrides):
    """Create an unattached media row, without files."""
    defaults = {"kind": MediaKind.PHOTO, "byte_count": 1000}
    return insert_row(
        Media(uploader_id=uploader.id, target_report_id=target_report_id, **defaults | overrides)
    )


def create_report(author=None, **overrides):
    """Create a report with one media row, whose id is `cover_media_id`."""
    author = author or create_user()
    defaults = {
        "category": ReportCategory.FLOODING,
        "title": "Market road under water",
        "location_source": LocationSource.GPS,
        "area_name": "Kaneshie, Accra",
        "cover_media_id": uuid4(),
        "cover_kind": MediaKind.PHOTO,
        **KANESHIE,
    }
    report = insert_row(Report(author_id=author.id, **defaults | overrides))
    create_media(
        author,
        report.id,
        id=report.cover_media_id,
        report_id=report.id,
        kind=report.cover_kind,
        duration_s=report.cover_duration_s,
    )
    return report


def create_update(report, author=None, **overrides):
    defaults = {
        "author_id": (author or create_user()).id,
        "kind": UpdateKind.COMMENT,
        "text": "Still flooded this morning.",
    }
    return insert_row(ReportUpdate(report_id=report.id, **defaults | overrides))


def create_confirmation(report, user):
    update_row(report, confirm_count=Report.confirm_count + 1)
    return insert_row(Confirmation(report_id=report.id, user_id=user.id))


def create_follow(report, user):
    update_row(report, follower_count=Report.follower_count + 1)
    return insert_row(Follow(report_id=report.id, user_id=user.id))


def create_block(blocker, **target):
    """`target` is `blocked_user_id` or `blocked_report_id`."""
    return insert_row(Block(blocker_id=blocker.id, **target))
