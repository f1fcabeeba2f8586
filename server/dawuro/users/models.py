from datetime import datetime
from enum import StrEnum, auto

from geoalchemy2 import WKBElement
from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from dawuro.models import Base, CreatedAt, UuidPrimaryKey, build_enum_type, build_point_column

ANONYMOUS_AUTHOR_NAME = "Community member"


class ContactKind(StrEnum):
    EMAIL = auto()
    PHONE = auto()


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("char_length(display_name) BETWEEN 2 AND 40", name="display_name_length"),
        CheckConstraint("num_nonnulls(email, phone_e164) > 0", name="has_contact"),
        CheckConstraint("email IS NOT NULL OR NOT email_verified", name="verified_email_exists"),
        CheckConstraint("phone_e164 ~ '^[+]233[0-9]{9}$'", name="phone_format"),
        CheckConstraint("num_nulls(home_area, home_lat, home_lng) IN (0, 3)", name="home_complete"),
        Index(None, "home_point", postgresql_using="gist"),
        Index(None, "deletion_requested_at", postgresql_where="deletion_requested_at IS NOT NULL"),
    )

    # Also the authentication subject: the `sub` claim of the user's access tokens.
    id: Mapped[UuidPrimaryKey]
    display_name: Mapped[str]
    sign_up_contact: Mapped[ContactKind] = mapped_column(build_enum_type(ContactKind))
    # Stored in lower case.
    email: Mapped[str | None] = mapped_column(unique=True)
    email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    # Stored only once it is verified.
    phone_e164: Mapped[str | None] = mapped_column(unique=True)

    home_area: Mapped[str | None]
    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    home_point: Mapped[WKBElement] = build_point_column("home_lat", "home_lng")

    is_moderator: Mapped[bool] = mapped_column(default=False)
    is_suspended: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    deletion_requested_at: Mapped[datetime | None]
