"""The email addresses and phone numbers at which users are reached."""

from dataclasses import dataclass
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from dawuro.auth.schemas import Email
from dawuro.messaging.channels import Channel
from dawuro.users.models import ContactKind, User

GHANA_REGION_CODE = "GH"

email_adapter: TypeAdapter[str] = TypeAdapter(Email)


@dataclass(frozen=True)
class Contact:
    kind: ContactKind
    # A lower-case email address, or a phone number in E.164 format.
    address: str

    @property
    def channel(self) -> Channel:
        return Channel.EMAIL if self.kind is ContactKind.EMAIL else Channel.SMS


def normalize_phone(text: str) -> str:
    """Return the Ghana mobile number in `text` in E.164 format, or raise ValueError."""
    try:
        number = phonenumbers.parse(text, GHANA_REGION_CODE)
    except phonenumbers.NumberParseException:
        raise ValueError("value is not a phone number") from None
    is_mobile = phonenumbers.number_type(number) == phonenumbers.PhoneNumberType.MOBILE
    if not (is_mobile and phonenumbers.is_valid_number_for_region(number, GHANA_REGION_CODE)):
        raise ValueError("value is not a Ghana mobile number")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


Phone = Annotated[str, AfterValidator(normalize_phone)]


def parse_contact(text: str) -> Contact:
    """Parse an email address or a Ghana mobile number, or raise ValueError."""
    if "@" in text:
        return Contact(ContactKind.EMAIL, email_adapter.validate_python(text))
    return Contact(ContactKind.PHONE, normalize_phone(text))


def list_contacts(user: User) -> list[Contact]:
    """Return the contacts of `user`, the sign-up contact first."""
    addresses = {ContactKind.EMAIL: user.email, ContactKind.PHONE: user.phone_e164}
    contacts = [Contact(kind, address) for kind, address in addresses.items() if address]
    return sorted(contacts, key=lambda contact: contact.kind is not user.sign_up_contact)


def find_contact_holder(session: Session, contact: Contact) -> User | None:
    """Lock and return the account that holds `contact`, verified or not."""
    column = User.email if contact.kind is ContactKind.EMAIL else User.phone_e164
    return session.scalar(
        select(User).where(column == contact.address).with_for_update(key_share=True)
    )


def is_sign_in_contact(user: User, contact: Contact) -> bool:
    """Return whether a code sent to `contact`, which `user` holds, gives control of the account.

    An unverified email may be a mistyped address of a stranger, so it counts only for an account
    that has no phone.
    """
    return contact.kind is ContactKind.PHONE or user.email_verified or user.phone_e164 is None


def find_user_by_sign_in_contact(session: Session, contact: Contact) -> User | None:
    user = find_contact_holder(session, contact)
    return user if user and is_sign_in_contact(user, contact) else None
