from sqlalchemy.orm import Session

from dawuro.errors import ApiError, ErrorCode
from dawuro.geometry import Point, require_inside_ghana
from dawuro.users.contacts import Contact, find_contact_holder, is_sign_in_contact
from dawuro.users.models import ContactKind, User
from dawuro.users.schemas import UpdateProfileRequest


def update_profile(user: User, request: UpdateProfileRequest) -> None:
    if request.display_name is not None:
        set_display_name(user, request.display_name)
    if request.model_fields_set & {"home_area", "home_point"}:
        set_home(user, request.home_area, request.home_point)


def set_display_name(user: User, display_name: str) -> None:
    # The name appears on the user's earlier posts, so changing it publishes text.
    if user.is_suspended and display_name != user.display_name:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, "a suspended account cannot change displayName")
    user.display_name = display_name


def set_home(user: User, area_name: str | None, point: Point | None) -> None:
    if point is None:
        user.home_area = user.home_lat = user.home_lng = None
        return
    require_inside_ghana(point.lat, point.lng)
    user.home_area, user.home_lat, user.home_lng = area_name, point.lat, point.lng


def set_verified_phone(session: Session, user: User, contact: Contact) -> None:
    if find_contact_holder(session, contact) not in (None, user):
        raise ApiError(ErrorCode.PHONE_TAKEN, "phone belongs to another account")
    user.phone_e164 = contact.address


def set_verified_email(session: Session, user: User, contact: Contact) -> None:
    """Store the email, taking it from an account that never verified it and has a phone."""
    holder = find_contact_holder(session, contact)
    if holder is not None and holder is not user:
        if is_sign_in_contact(holder, contact):
            raise ApiError(ErrorCode.EMAIL_TAKEN, "email belongs to another account")
        holder.email = None
        holder.sign_up_contact = ContactKind.PHONE
        # The unique constraint needs this UPDATE to run before the next one.
        session.flush()
    user.email = contact.address
    user.email_verified = True
