from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawuro.errors import ApiError, ErrorCode
from dawuro.messaging.channels import Channel, get_alert_channels
from dawuro.notifications.models import AlertPreferences
from dawuro.notifications.schemas import AlertPreferencesResponse, UpdateAlertPreferencesRequest
from dawuro.settings import get_settings
from dawuro.users.models import User

DEFAULT_PREFERENCES = AlertPreferencesResponse(
    push=True,
    email=False,
    sms=False,
    whatsapp=False,
    on_mine=True,
    on_followed=True,
    nearby_radius_km=0,
)


def get_preferences(session: Session, user_id: UUID) -> AlertPreferencesResponse:
    row = session.get(AlertPreferences, user_id)
    return AlertPreferencesResponse.model_validate(row) if row else DEFAULT_PREFERENCES


def update_preferences(
    session: Session, user: User, request: UpdateAlertPreferencesRequest
) -> AlertPreferencesResponse:
    changes = request.model_dump(exclude_none=True, by_alias=False)
    if not changes:
        return get_preferences(session, user.id)
    for channel in Channel:
        if changes.get(channel):
            require_usable_channel(user, channel)

    row = session.scalar(
        insert(AlertPreferences)
        .values(user_id=user.id, **DEFAULT_PREFERENCES.model_dump(by_alias=False) | changes)
        .on_conflict_do_update(index_elements=[AlertPreferences.user_id], set_=changes)
        .returning(AlertPreferences)
    )
    return AlertPreferencesResponse.model_validate(row)


def require_usable_channel(user: User, channel: Channel) -> None:
    if channel not in get_alert_channels(get_settings()):
        raise ApiError(ErrorCode.CHANNEL_UNAVAILABLE, f"this server sends no {channel} alerts")
    is_verified = user.email_verified if channel == Channel.EMAIL else user.phone_e164 is not None
    if not is_verified:
        raise ApiError(ErrorCode.CONTACT_NOT_VERIFIED, f"{channel} requires a verified contact")
