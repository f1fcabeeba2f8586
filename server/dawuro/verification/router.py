from fastapi import APIRouter, status

from dawuro.auth.dependencies import CurrentUser
from dawuro.auth.schemas import SessionResponse, UserResponse
from dawuro.database import DatabaseSession
from dawuro.verification import service
from dawuro.verification.codes import CodeScope, send_account_code, send_code
from dawuro.verification.dependencies import ClientIp
from dawuro.verification.messages import CodePurpose
from dawuro.verification.schemas import (
    EmailRequest,
    PhoneRequest,
    PhoneSessionResponse,
    ResetPasswordRequest,
    VerifyEmailRequest,
    VerifyPhoneRequest,
)

router = APIRouter(tags=["verification"])


@router.post("/auth/phone/request", status_code=status.HTTP_204_NO_CONTENT)
def request_sign_in_code(session: DatabaseSession, client_ip: ClientIp, body: PhoneRequest) -> None:
    send_code(session, CodeScope(body.contact, CodePurpose.SIGN_IN), client_ip)


@router.post("/auth/phone/verify")
def sign_in_with_phone(session: DatabaseSession, body: VerifyPhoneRequest) -> PhoneSessionResponse:
    """Sign in. The first sign-in of a phone number creates its account."""
    return service.sign_in_with_phone(session, body)


@router.post("/auth/password/request", status_code=status.HTTP_204_NO_CONTENT)
def request_password_reset(
    session: DatabaseSession, client_ip: ClientIp, body: EmailRequest
) -> None:
    """Email a code. An address without an account answers 204 too, and gets no message."""
    send_account_code(session, CodeScope(body.contact, CodePurpose.RESET_PASSWORD), client_ip)


@router.post("/auth/password/reset")
def reset_password(session: DatabaseSession, body: ResetPasswordRequest) -> SessionResponse:
    """Set the password, verify the email, end every session and start a new one."""
    return service.reset_password(session, body)


@router.post("/me/phone/request", status_code=status.HTTP_204_NO_CONTENT)
def request_phone_verification(
    session: DatabaseSession, user: CurrentUser, client_ip: ClientIp, body: PhoneRequest
) -> None:
    send_code(session, CodeScope(body.contact, CodePurpose.VERIFY_PHONE, user.id), client_ip)


@router.post("/me/phone/verify")
def verify_phone(
    session: DatabaseSession, user: CurrentUser, body: VerifyPhoneRequest
) -> UserResponse:
    service.verify_phone(session, user, body)
    return UserResponse.from_user(user)


@router.post("/me/email/request", status_code=status.HTTP_204_NO_CONTENT)
def request_email_verification(
    session: DatabaseSession, user: CurrentUser, client_ip: ClientIp, body: EmailRequest
) -> None:
    send_code(session, CodeScope(body.contact, CodePurpose.VERIFY_EMAIL, user.id), client_ip)


@router.post("/me/email/verify")
def verify_email(
    session: DatabaseSession, user: CurrentUser, body: VerifyEmailRequest
) -> UserResponse:
    service.verify_email(session, user, body)
    return UserResponse.from_user(user)
