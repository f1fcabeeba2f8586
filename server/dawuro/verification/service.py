"""What each kind of code authorizes."""

from sqlalchemy import delete
from sqlalchemy.orm import Session

from dawuro.auth.passwords import hash_password
from dawuro.auth.schemas import SessionResponse
from dawuro.auth.service import FAILED_SIGN_IN_LIMIT
from dawuro.auth.sessions import end_all_sessions, start_session
from dawuro.limits.models import LimitUsage
from dawuro.users.contacts import find_contact_holder
from dawuro.users.models import ContactKind, User
from dawuro.users.service import set_verified_email, set_verified_phone
from dawuro.verification.codes import CodeScope, consume_code, get_code_account
from dawuro.verification.messages import CodePurpose
from dawuro.verification.schemas import (
    PhoneSessionResponse,
    ResetPasswordRequest,
    VerifyEmailRequest,
    VerifyPhoneRequest,
)

DEFAULT_DISPLAY_NAME = "Resident"


def sign_in_with_phone(session: Session, request: VerifyPhoneRequest) -> PhoneSessionResponse:
    consume_code(session, CodeScope(request.contact, CodePurpose.SIGN_IN), request.code)
    existing_user = find_contact_holder(session, request.contact)
    user = existing_user or User(
        display_name=DEFAULT_DISPLAY_NAME,
        sign_up_contact=ContactKind.PHONE,
        phone_e164=request.phone,
    )
    session.add(user)
    tokens = start_session(session, user)
    return PhoneSessionResponse(**dict(tokens), is_new_user=existing_user is None)


def reset_password(session: Session, request: ResetPasswordRequest) -> SessionResponse:
    scope = CodeScope(request.contact, CodePurpose.RESET_PASSWORD)
    consume_code(session, scope, request.code)
    user = get_code_account(session, scope)
    user.password_hash = hash_password(request.password)
    user.email_verified = True
    session.execute(
        delete(LimitUsage).where(
            LimitUsage.user_id == user.id, LimitUsage.action == FAILED_SIGN_IN_LIMIT.action
        )
    )
    end_all_sessions(session, user)
    return start_session(session, user)


def verify_phone(session: Session, user: User, request: VerifyPhoneRequest) -> None:
    scope = CodeScope(request.contact, CodePurpose.VERIFY_PHONE, user.id)
    consume_code(session, scope, request.code)
    set_verified_phone(session, user, request.contact)


def verify_email(session: Session, user: User, request: VerifyEmailRequest) -> None:
    scope = CodeScope(request.contact, CodePurpose.VERIFY_EMAIL, user.id)
    consume_code(session, scope, request.code)
    set_verified_email(session, user, request.contact)
