from fastapi import APIRouter, status

from dawuro.auth import service, sessions
from dawuro.auth.schemas import RefreshTokenRequest, SessionResponse, SignInRequest, SignUpRequest
from dawuro.database import DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=status.HTTP_201_CREATED)
def sign_up(session: DatabaseSession, body: SignUpRequest) -> SessionResponse:
    return service.sign_up(session, body)


@router.post("/login")
def sign_in(session: DatabaseSession, body: SignInRequest) -> SessionResponse:
    return service.sign_in(session, body)


@router.post("/refresh")
def refresh_session(session: DatabaseSession, body: RefreshTokenRequest) -> SessionResponse:
    """Exchange the refresh token for new tokens. Safe to repeat if the response is lost."""
    return sessions.refresh_session(session, body.refresh_token)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
def sign_out(session: DatabaseSession, body: RefreshTokenRequest) -> None:
    """End the session. A session that has already ended answers 204 too."""
    sessions.end_session(session, body.refresh_token)
