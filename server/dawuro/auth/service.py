"""Sign-up and sign-in with an email address and a password."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawuro.auth.passwords import hash_password, verify_password
from dawuro.auth.schemas import SessionResponse, SignInRequest, SignUpRequest
from dawuro.auth.sessions import start_session
from dawuro.errors import ApiError, ErrorCode
from dawuro.limits.service import RateLimit, consume_limit
from dawuro.users.models import ContactKind, User

FAILED_SIGN_IN_LIMIT = RateLimit(
    action="failed_sign_in",
    max_count=10,
    window=timedelta(minutes=10),
    error_code=ErrorCode.SIGN_IN_LOCKED,
)


def sign_up(session: Session, request: SignUpRequest) -> SessionResponse:
    user = session.scalar(
        insert(User)
        .values(
            email=request.email,
            password_hash=hash_password(request.password),
            display_name=request.display_name,
            sign_up_contact=ContactKind.EMAIL,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "email belongs to an existing account")
    return start_session(session, user)


def sign_in(session: Session, request: SignInRequest) -> SessionResponse:
    # The row lock makes parallel attempts count serially.
    user = session.scalar(
        select(User).where(User.email == request.email).with_for_update(key_share=True)
    )
    invalid_credentials = ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    if user is None:
        raise invalid_credentials

    attempt = consume_limit(session, user, FAILED_SIGN_IN_LIMIT)
    if not verify_password(request.password, user.password_hash):
        # Raising rolls back, and the failed attempt must stay counted.
        session.commit()
        raise invalid_credentials
    # A correct password is not counted: the row is still unflushed, so this discards it.
    session.expunge(attempt)
    return start_session(session, user)
