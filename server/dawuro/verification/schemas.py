import re
from typing import Annotated

from pydantic import AfterValidator

from dawuro.auth.schemas import Email, Password, SessionResponse
from dawuro.schemas import Schema
from dawuro.users.contacts import Contact, Phone
from dawuro.users.models import ContactKind
from dawuro.verification.codes import CODE_DIGIT_COUNT


def normalize_code(text: str) -> str:
    """Return the digits in `text`, or raise ValueError. A malformed code is not an attempt."""
    digits = re.sub(r"[^0-9]", "", text)
    if len(digits) != CODE_DIGIT_COUNT:
        raise ValueError(f"code has {len(digits)} digits, expected {CODE_DIGIT_COUNT}")
    return digits


Code = Annotated[str, AfterValidator(normalize_code)]


class PhoneRequest(Schema):
    phone: Phone

    @property
    def contact(self) -> Contact:
        return Contact(ContactKind.PHONE, self.phone)


class EmailRequest(Schema):
    email: Email

    @property
    def contact(self) -> Contact:
        return Contact(ContactKind.EMAIL, self.email)


class VerifyPhoneRequest(PhoneRequest):
    code: Code


class VerifyEmailRequest(EmailRequest):
    code: Code


class ResetPasswordRequest(VerifyEmailRequest):
    password: Password


class PhoneSessionResponse(SessionResponse):
    is_new_user: bool
