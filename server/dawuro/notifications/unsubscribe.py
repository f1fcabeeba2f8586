"""The page behind the unsubscribe link of an alert email."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from pydantic import BaseModel
from sqlalchemy.orm import Session

from dawuro.auth.tokens import decode_token, encode_token
from dawuro.database import DatabaseSession
from dawuro.notifications.preferences import get_preferences, update_preferences
from dawuro.notifications.schemas import UpdateAlertPreferencesRequest
from dawuro.pages.rendering import render_page
from dawuro.settings import get_settings
from dawuro.users.models import User

TOKEN_AUDIENCE = "unsubscribe"
TEMPLATE_NAME = "unsubscribe.html"

router = APIRouter(include_in_schema=False)


class UnsubscribeClaims(BaseModel):
    sub: UUID


def build_unsubscribe_url(user_id: UUID) -> str:
    """Build a link that never expires, because people unsubscribe from old emails too."""
    token = encode_token(UnsubscribeClaims(sub=user_id), TOKEN_AUDIENCE)
    return f"{get_settings().public_base_url}/unsubscribe?token={token}"


@router.get("/unsubscribe")
def show_unsubscribe_page(session: DatabaseSession, token: str = "") -> HTMLResponse:
    """Change nothing, because mail scanners open every link."""
    user = find_user(session, token)
    if user is None:
        return render_invalid_link()
    state = "subscribed" if get_preferences(session, user.id).email else "unsubscribed"
    return render_page(TEMPLATE_NAME, {"state": state})


@router.post("/unsubscribe")
def unsubscribe_from_email(session: DatabaseSession, token: str = "") -> HTMLResponse:
    """Serve both the page's button and a mail client's one-click request (RFC 8058)."""
    user = find_user(session, token)
    if user is None:
        return render_invalid_link()
    update_preferences(session, user, UpdateAlertPreferencesRequest(email=False))
    return render_page(TEMPLATE_NAME, {"state": "unsubscribed"})


def find_user(session: Session, token: str) -> User | None:
    claims = decode_token(token, TOKEN_AUDIENCE, UnsubscribeClaims)
    return session.get(User, claims.sub) if claims else None


def render_invalid_link() -> HTMLResponse:
    return render_page(TEMPLATE_NAME, {"state": "invalid"}, HTTPStatus.NOT_FOUND)
