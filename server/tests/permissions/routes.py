"""Who can call each route. A new route needs a row here."""

from collections.abc import Callable
from dataclasses import dataclass, field
from itertools import count
from typing import NamedTuple
from uuid import uuid4

from tests.factories import KANESHIE, PASSWORD, create_report, create_tokens
from tests.media.files import create_photo
from tests.moderation.helpers import build_target_body
from tests.notifications.helpers import PUSH_TOKEN_BODY
from tests.permissions.resources import (
    create_comment,
    create_flagged_comment,
    create_flagged_report,
    create_hidden_comment,
    create_hidden_report,
    create_notification,
    create_own_block,
    create_photo_file,
    create_resolved_report,
    create_suspension,
)
from tests.reports.helpers import prepare_report_body


class Outcomes(NamedTuple):
    """For each role, ALLOWED or the code of the refusal."""

    guest: str
    resident: str
    owner: str
    suspended_owner: str
    moderator: str


ALLOWED = "allowed"
NO_SESSION = "unauthenticated"
FORBIDDEN = "forbidden"
SUSPENDED = "account_suspended"

EVERYONE = Outcomes(ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
SIGNED_IN = Outcomes(NO_SESSION, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
POSTING = Outcomes(NO_SESSION, ALLOWED, ALLOWED, SUSPENDED, ALLOWED)
OWNER = Outcomes(NO_SESSION, FORBIDDEN, ALLOWED, ALLOWED, FORBIDDEN)
POSTING_OWNER = Outcomes(NO_SESSION, FORBIDDEN, ALLOWED, SUSPENDED, FORBIDDEN)
POSTING_OWNER_OR_MODERATOR = Outcomes(NO_SESSION, FORBIDDEN, ALLOWED, SUSPENDED, ALLOWED)
PRIVATE = Outcomes(NO_SESSION, "not_found", ALLOWED, ALLOWED, "not_found")
MODERATOR = Outcomes(NO_SESSION, FORBIDDEN, FORBIDDEN, FORBIDDEN, ALLOWED)
CONFIRMING = Outcomes(NO_SESSION, ALLOWED, "own_report", SUSPENDED, ALLOWED)
FLAGGING = Outcomes(NO_SESSION, ALLOWED, "own_content", SUSPENDED, ALLOWED)
BLOCKING = Outcomes(NO_SESSION, ALLOWED, "own_content", "own_content", ALLOWED)


@dataclass(frozen=True)
class Route:
    expected: Outcomes
    # Takes the owner, and creates the row whose id replaces {id}.
    create_resource: Callable | None = None
    # The JSON or form fields, or a function that takes the owner and returns them.
    body: dict | Callable | None = None
    query: dict = field(default_factory=dict)
    files: dict | None = None


phone_numbers = count(233_242_000_000)


def build_phone_body(owner):
    return {"phone": f"+{next(phone_numbers)}", "code": "000000"}


def build_email_body(owner):
    email = f"{uuid4().hex}@example.com"
    return {"email": email, "code": "000000", "password": PASSWORD, "displayName": "Resident"}


def build_sign_in_body(owner):
    return {"email": owner.email, "password": PASSWORD}


def build_refresh_body(owner):
    return {"refreshToken": create_tokens(owner).refresh_token}


def build_upload_body(owner):
    return {"id": str(uuid4()), "reportId": str(uuid4()), "kind": "photo", "order": "0"}


def build_comment_body(owner):
    return {"id": str(uuid4()), "kind": "comment", "text": "Still flooded."}


def build_report_target_body(owner):
    return build_target_body(create_report(owner))


def build_original_body(owner):
    return {"duplicateOfId": str(create_report(owner).id)}


FLAG = {"reason": "spam"}

ROUTES = {
    "GET /health": Route(EVERYONE),
    "GET /config": Route(EVERYONE),
    "POST /auth/signup": Route(EVERYONE, body=build_email_body),
    "POST /auth/login": Route(EVERYONE, body=build_sign_in_body),
    "POST /auth/refresh": Route(EVERYONE, body=build_refresh_body),
    "POST /auth/logout": Route(EVERYONE, body=build_refresh_body),
    "POST /auth/phone/request": Route(EVERYONE, body=build_phone_body),
    "POST /auth/phone/verify": Route(EVERYONE, body=build_phone_body),
    "POST /auth/password/request": Route(EVERYONE, body=build_email_body),
    "POST /auth/password/reset": Route(EVERYONE, body=build_email_body),
    "GET /me": Route(SIGNED_IN),
    "PATCH /me": Route(POSTING, body={"displayName": "New name"}),
    "DELETE /me": Route(SIGNED_IN),
    "GET /me/export": Route(SIGNED_IN),
    "POST /me/phone/request": Route(SIGNED_IN, body=build_phone_body),
    "POST /me/phone/verify": Route(SIGNED_IN, body=build_phone_body),
    "POST /me/email/request": Route(SIGNED_IN, body=build_email_body),
    "POST /me/email/verify": Route(SIGNED_IN, body=build_email_body),
    "GET /me/alerts": Route(SIGNED_IN),
    "PATCH /me/alerts": Route(SIGNED_IN, body={"push": False}),
    "POST /me/push-token": Route(SIGNED_IN, body=PUSH_TOKEN_BODY),
    "DELETE /me/push-token": Route(SIGNED_IN, body=PUSH_TOKEN_BODY),
    "GET /me/notifications": Route(SIGNED_IN),
    "GET /me/notifications/unread-count": Route(SIGNED_IN),
    "POST /me/notifications/read": Route(SIGNED_IN),
    "GET /me/notifications/{id}": Route(PRIVATE, create_notification),
    "GET /me/reports": Route(SIGNED_IN),
    "GET /me/following": Route(SIGNED_IN),
    "GET /me/blocks": Route(SIGNED_IN),
    "POST /me/blocks": Route(BLOCKING, body=build_report_target_body),
    "DELETE /me/blocks/{id}": Route(PRIVATE, create_own_block),
    "POST /media": Route(POSTING, body=build_upload_body, files={"file": create_photo()}),
    "GET /media/{id}.{extension}": Route(EVERYONE, create_photo_file),
    "GET /media/{id}/thumb.jpg": Route(EVERYONE, create_photo_file),
    # The body attaches the owner's upload, which nobody else can publish.
    "POST /reports": Route(
        Outcomes(NO_SESSION, "media_not_found", ALLOWED, SUSPENDED, "media_not_found"),
        body=prepare_report_body,
    ),
    "GET /reports": Route(EVERYONE),
    "GET /reports/map": Route(EVERYONE, query={"bbox": "-1,5,0,6", "zoom": 10}),
    "GET /reports/duplicate-candidates": Route(EVERYONE, query={"category": "road", **KANESHIE}),
    "GET /reports/export.csv": Route(EVERYONE),
    "GET /reports/export.geojson": Route(EVERYONE),
    "GET /reports/{id}": Route(EVERYONE, create_report),
    "PATCH /reports/{id}": Route(POSTING_OWNER, create_report, {"title": "A new title"}),
    "DELETE /reports/{id}": Route(OWNER, create_report),
    "POST /reports/{id}/resolve": Route(POSTING_OWNER_OR_MODERATOR, create_report),
    "POST /reports/{id}/reopen": Route(POSTING_OWNER, create_resolved_report),
    "POST /reports/{id}/confirm": Route(CONFIRMING, create_report),
    "POST /reports/{id}/follow": Route(SIGNED_IN, create_report),
    "DELETE /reports/{id}/follow": Route(SIGNED_IN, create_report),
    "POST /reports/{id}/flag": Route(FLAGGING, create_report, FLAG),
    "GET /reports/{id}/updates": Route(EVERYONE, create_report),
    "POST /reports/{id}/updates": Route(POSTING, create_report, build_comment_body),
    "GET /updates/{id}": Route(OWNER, create_comment),
    "DELETE /updates/{id}": Route(OWNER, create_comment),
    "POST /updates/{id}/flag": Route(FLAGGING, create_comment, FLAG),
    "GET /places/search": Route(EVERYONE, query={"q": "Kaneshie"}),
    "GET /places/reverse": Route(EVERYONE, query=KANESHIE),
    "GET /statistics": Route(EVERYONE, query=KANESHIE),
    "GET /moderation/flags": Route(MODERATOR),
    "GET /moderation/flags/count": Route(MODERATOR),
    "GET /moderation/actions": Route(MODERATOR),
    "POST /moderation/reports/{id}/hide": Route(MODERATOR, create_report),
    "POST /moderation/reports/{id}/restore": Route(MODERATOR, create_hidden_report),
    "POST /moderation/reports/{id}/dismiss": Route(MODERATOR, create_flagged_report),
    "POST /moderation/reports/{id}/duplicate": Route(MODERATOR, create_report, build_original_body),
    "POST /moderation/updates/{id}/hide": Route(MODERATOR, create_comment),
    "POST /moderation/updates/{id}/restore": Route(MODERATOR, create_hidden_comment),
    "POST /moderation/updates/{id}/dismiss": Route(MODERATOR, create_flagged_comment),
    "GET /moderation/suspensions": Route(MODERATOR),
    "POST /moderation/suspensions": Route(MODERATOR, body=build_report_target_body),
    "DELETE /moderation/suspensions/{id}": Route(MODERATOR, create_suspension),
}
