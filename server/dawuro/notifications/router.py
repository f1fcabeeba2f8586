from uuid import UUID

from fastapi import APIRouter

from dawuro.auth.dependencies import AccessToken, CurrentUser
from dawuro.auth.sessions import get_auth_session_id
from dawuro.database import DatabaseSession
from dawuro.notifications import inbox, preferences, push_tokens, unsubscribe
from dawuro.notifications.schemas import (
    AlertPreferencesResponse,
    DeletePushTokenRequest,
    MarkNotificationsReadRequest,
    NotificationPage,
    NotificationResponse,
    PushTokenRequest,
    UnreadCountResponse,
    UpdateAlertPreferencesRequest,
)
from dawuro.paging import Paging

router = APIRouter(tags=["notifications"])
router.include_router(unsubscribe.router)


@router.get("/me/alerts")
def get_alert_preferences(user: CurrentUser, session: DatabaseSession) -> AlertPreferencesResponse:
    return preferences.get_preferences(session, user.id)


@router.patch("/me/alerts")
def update_alert_preferences(
    request: UpdateAlertPreferencesRequest, user: CurrentUser, session: DatabaseSession
) -> AlertPreferencesResponse:
    return preferences.update_preferences(session, user, request)


@router.post("/me/push-token", status_code=204)
def save_push_token(
    request: PushTokenRequest,
    user: CurrentUser,
    access_token: AccessToken,
    session: DatabaseSession,
) -> None:
    """The token is deleted when the session ends."""
    push_tokens.save_token(session, user, get_auth_session_id(access_token), request)


@router.delete("/me/push-token", status_code=204)
def delete_push_token(
    request: DeletePushTokenRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    push_tokens.delete_token(session, user, request.token)


@router.get("/me/notifications")
def list_notifications(
    paging: Paging, user: CurrentUser, session: DatabaseSession
) -> NotificationPage:
    return inbox.load_page(session, user, paging)


@router.get("/me/notifications/unread-count")
def count_unread_notifications(user: CurrentUser, session: DatabaseSession) -> UnreadCountResponse:
    return UnreadCountResponse(unread_count=inbox.count_unread(session, user))


@router.post("/me/notifications/read", status_code=204)
def mark_notifications_read(
    user: CurrentUser, session: DatabaseSession, request: MarkNotificationsReadRequest | None = None
) -> None:
    inbox.mark_read(session, user, request.report_id if request else None)


@router.get("/me/notifications/{id}")
def get_notification(id: UUID, user: CurrentUser, session: DatabaseSession) -> NotificationResponse:
    return inbox.get_notification(session, user, id)
