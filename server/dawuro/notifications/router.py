from uuid import UUID

from fastapi import APIRouter, status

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
def get_alert_preferences(session: DatabaseSession, user: CurrentUser) -> AlertPreferencesResponse:
    return preferences.get_preferences(session, user.id)


@router.patch("/me/alerts")
def update_alert_preferences(
    session: DatabaseSession, user: CurrentUser, body: UpdateAlertPreferencesRequest
) -> AlertPreferencesResponse:
    return preferences.update_preferences(session, user, body)


@router.post("/me/push-token", status_code=status.HTTP_204_NO_CONTENT)
def save_push_token(
    session: DatabaseSession, user: CurrentUser, access_token: AccessToken, body: PushTokenRequest
) -> None:
    """The token is deleted when the session ends."""
    push_tokens.save_token(session, user, get_auth_session_id(access_token), body)


@router.delete("/me/push-token", status_code=status.HTTP_204_NO_CONTENT)
def delete_push_token(
    session: DatabaseSession, user: CurrentUser, body: DeletePushTokenRequest
) -> None:
    push_tokens.delete_token(session, user, body.token)


@router.get("/me/notifications")
def list_notifications(
    session: DatabaseSession, user: CurrentUser, paging: Paging
) -> NotificationPage:
    return inbox.load_page(session, user, paging)


@router.get("/me/notifications/unread-count")
def count_unread_notifications(session: DatabaseSession, user: CurrentUser) -> UnreadCountResponse:
    return UnreadCountResponse(unread_count=inbox.count_unread_notifications(session, user))


@router.post("/me/notifications/read", status_code=status.HTTP_204_NO_CONTENT)
def mark_notifications_read(
    session: DatabaseSession, user: CurrentUser, body: MarkNotificationsReadRequest | None = None
) -> None:
    inbox.mark_notifications_read(session, user, body.report_id if body else None)


@router.get("/me/notifications/{id}")
def get_notification(session: DatabaseSession, user: CurrentUser, id: UUID) -> NotificationResponse:
    return inbox.get_notification(session, user, id)
