from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawuro.notifications.models import PushToken
from dawuro.notifications.schemas import PushTokenRequest
from dawuro.users.models import User


def save_token(
    session: Session, user: User, auth_session_id: UUID, request: PushTokenRequest
) -> None:
    """Store the token of one signed-in device, replacing its previous one."""
    device = {"token": request.token, "platform": request.platform}
    session.execute(
        insert(PushToken)
        .values(auth_session_id=auth_session_id, user_id=user.id, **device)
        .on_conflict_do_update(index_elements=[PushToken.auth_session_id], set_=device)
    )


def delete_token(session: Session, user: User, token: str) -> None:
    session.execute(delete(PushToken).where(PushToken.user_id == user.id, PushToken.token == token))
