"""The privacy policy, the terms, and account deletion for people without the app."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from dawuro.database import DatabaseSession
from dawuro.errors import ApiError, ErrorCode
from dawuro.pages.rendering import render_page
from dawuro.privacy.deletion import PURGE_DELAY, request_deletion
from dawuro.users.contacts import parse_contact
from dawuro.verification.codes import CodeScope, get_code_account, send_account_code, verify_code
from dawuro.verification.dependencies import ClientIp
from dawuro.verification.messages import CodePurpose
from dawuro.verification.schemas import normalize_code

router = APIRouter(include_in_schema=False)

FormField = Annotated[str, Form()]


@router.get("/privacy")
async def show_privacy_policy() -> HTMLResponse:
    return render_privacy_page("privacy.html")


@router.get("/terms")
async def show_terms() -> HTMLResponse:
    return render_privacy_page("terms.html")


@router.get("/delete-account")
@router.get("/delete-account/confirm")
async def show_deletion_form() -> HTMLResponse:
    return render_privacy_page("delete_account.html")


@router.post("/delete-account")
def request_deletion_code(
    session: DatabaseSession, client_ip: ClientIp, contact: FormField = ""
) -> HTMLResponse:
    try:
        send_account_code(session, parse_scope(contact), client_ip)
    except ApiError as error:
        session.rollback()
        # After a reload or a double tap, the code that was already sent needs its field.
        may_have_code = error.code in (ErrorCode.CODE_RESEND_TOO_SOON, ErrorCode.CODE_LIMIT_REACHED)
        template_name = "delete_account_code.html" if may_have_code else "delete_account.html"
        return render_privacy_page(template_name, contact, error)
    return render_privacy_page("delete_account_code.html", contact)


@router.post("/delete-account/confirm")
def confirm_deletion(
    session: DatabaseSession, contact: FormField = "", code: FormField = ""
) -> HTMLResponse:
    try:
        scope = parse_scope(contact)
        # The code is not consumed, so that a double tap or a reload gets the same page.
        verify_code(session, scope, parse_code(code))
        user = get_code_account(session, scope)
    except ApiError as error:
        session.rollback()
        return render_privacy_page("delete_account_code.html", contact, error)
    if user.deletion_requested_at is None:
        request_deletion(session, user)
    return render_privacy_page("delete_account_done.html")


def parse_scope(contact: str) -> CodeScope:
    try:
        return CodeScope(parse_contact(contact), CodePurpose.DELETE_ACCOUNT)
    except ValueError:
        message = "contact is not an email address or a Ghana mobile number"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message) from None


def parse_code(code: str) -> str:
    try:
        return normalize_code(code)
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_CODE, str(error)) from None


def render_privacy_page(
    template_name: str, contact: str = "", error: ApiError | None = None
) -> HTMLResponse:
    context = {"purge_delay_days": PURGE_DELAY.days, "contact": contact, "error": error}
    return render_page(template_name, context, error.status_code if error else HTTPStatus.OK)
