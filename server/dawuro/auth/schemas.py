import re
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from dawuro.geometry import Point
from dawuro.schemas import (
    Schema,
    Trimmed,
    collapse_whitespace,
    reject_unstorable_text,
)
from dawuro.users.models import ANONYMOUS_AUTHOR_NAME, ContactKind, User


def extract_alphanumerics(text: str) -> str:
    return re.sub("[^a-z0-9]", "", text.lower())


def reject_reserved_name(display_name: str) -> str:
    if extract_alphanumerics(display_name) == extract_alphanumerics(ANONYMOUS_AUTHOR_NAME):
        raise ValueError(f"displayName {display_name!r} is reserved for anonymous authors")
    return display_name


Email = Annotated[EmailStr, AfterValidator(str.lower), Trimmed]
Password = Annotated[
    str, Field(min_length=8, max_length=128), BeforeValidator(reject_unstorable_text)
]
DisplayName = Annotated[
    str,
    Field(min_length=2, max_length=40),
    AfterValidator(collapse_whitespace),
    AfterValidator(reject_reserved_name),
    Trimmed,
]


class SignUpRequest(Schema):
    email: Email
    password: Password
    display_name: DisplayName


class SignInRequest(Schema):
    email: Email
    # No minimum length: a short password is a wrong password.
    password: Annotated[str, Field(max_length=128), BeforeValidator(reject_unstorable_text)]


class RefreshTokenRequest(Schema):
    refresh_token: str


class UserResponse(Schema):
    """A user's own account. It is never sent to anyone else."""

    id: UUID
    display_name: str
    sign_up_contact: ContactKind
    email: str | None
    email_verified: bool
    phone_e164: str | None
    phone_verified: bool
    home_area: str | None
    home_point: Point | None
    is_moderator: bool
    is_suspended: bool
    created_at: datetime

    @classmethod
    def from_user(cls, user: User) -> Self:
        home_point = None
        if user.home_lat is not None and user.home_lng is not None:
            home_point = Point(lat=user.home_lat, lng=user.home_lng)
        return cls(
            id=user.id,
            display_name=user.display_name,
            sign_up_contact=user.sign_up_contact,
            email=user.email,
            email_verified=user.email_verified,
            phone_e164=user.phone_e164,
            phone_verified=user.phone_e164 is not None,
            home_area=user.home_area,
            home_point=home_point,
            is_moderator=user.is_moderator,
            is_suspended=user.is_suspended,
            created_at=user.created_at,
        )


class SessionResponse(Schema):
    access_token: str
    refresh_token: str
    user: UserResponse
