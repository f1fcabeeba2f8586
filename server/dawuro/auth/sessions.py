"""Starts, refreshes and ends sessions, however the user proved who they are."""

from datetime import timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from dawuro.auth.models import AuthSession
from dawuro.auth.schemas import SessionResponse, UserResponse
from dawuro.auth.tokens import decode_token, encode_token
from dawuro.clock import get_current_time
from dawuro.errors import ApiError, ErrorCode
from dawuro.users.models import User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_IDLE_TIMEOUT = timedelta(days=60)
ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"

# Built once, because every signed-in request runs it.
SELECT_SESSION_USER = (
    select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))
)


class SessionClaims(BaseModel):
    sid: UUID
    sub: UUID
    generation: int


def start_session(session: Session, user: User) -> SessionResponse:
    require_account_not_deleted(user)
    auth_session = AuthSession(user=user, expires_at=get_current_time() + SESSION_IDLE_TIMEOUT)
    session.add(auth_session)
    session.flush()
    return build_session_response(auth_session)


def refresh_session(session: Session, refresh_token: str) -> SessionResponse:
    """Rotate the tokens.

    The previous refresh token works until its successor is used, so that a client can repeat a
    refresh whose response was lost.
    """
    claims = decode_token(refresh_token, REFRESH_AUDIENCE, SessionClaims)
    if claims is None:
        raise ApiError(ErrorCode.INVALID_REFRESH_TOKEN, "refreshToken is invalid")

    now = get_current_time()
    auth_session = session.scalar(
        select(AuthSession)
        .where(
            AuthSession.id == claims.sid,
            AuthSession.generation <= claims.generation + 1,
            AuthSession.expires_at > now,
        )
        .with_for_update(key_share=True)
    )
    if auth_session is None:
        # This answer tells the account's other phones to erase its drafts and files.
        if user := session.get(User, claims.sub):
            require_account_not_deleted(user)
        raise ApiError(ErrorCode.INVALID_REFRESH_TOKEN, "refreshToken is expired or revoked")
    require_account_not_deleted(auth_session.user)
    auth_session.generation = claims.generation + 1
    auth_session.expires_at = now + SESSION_IDLE_TIMEOUT
    return build_session_response(auth_session)


def end_session(session: Session, refresh_token: str) -> None:
    claims = decode_token(refresh_token, REFRESH_AUDIENCE, SessionClaims)
    if claims is not None:
        session.execute(delete(AuthSession).where(AuthSession.id == claims.sid))


def end_all_sessions(session: Session, user: User) -> None:
    session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))


def get_auth_session_id(access_token: str) -> UUID:
    claims = decode_token(access_token, ACCESS_AUDIENCE, SessionClaims)
    if claims is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "access token is invalid or expired")
    return claims.sid


def authenticate_user(session: Session, access_token: str) -> User:
    user = session.scalars(
        SELECT_SESSION_USER, {"auth_session_id": get_auth_session_id(access_token)}
    ).one_or_none()
    if user is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "session has ended")
    require_account_not_deleted(user)
    return user


def require_account_not_deleted(user: User) -> None:
    if user.deletion_requested_at is not None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "account is deleted")


def build_session_response(auth_session: AuthSession) -> SessionResponse:
    claims = SessionClaims(
        sid=auth_session.id, sub=auth_session.user_id, generation=auth_session.generation
    )
    access_expires_at = get_current_time() + ACCESS_TOKEN_LIFETIME
    return SessionResponse(
        access_token=encode_token(claims, ACCESS_AUDIENCE, access_expires_at),
        refresh_token=encode_token(claims, REFRESH_AUDIENCE),
        user=UserResponse.from_user(auth_session.user),
    )
