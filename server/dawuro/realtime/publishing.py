"""Announces changes to every API process.

PostgreSQL delivers a NOTIFY only if its transaction commits. Payloads hold ids only: clients
read the content over HTTP, where the visibility rule applies.
"""

from collections.abc import Iterable
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

NOTIFY_EACH = text(
    "SELECT count(pg_notify(:channel, payload)) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


class NotifyChannel(StrEnum):
    REPORT_CHANGED = auto()
    REPORT_CREATED = auto()
    NOTIFICATION_CREATED = auto()


def publish_report_changed(session: Session, report_id: UUID) -> None:
    """Announce any change to a report or its timeline, hiding and deletion included."""
    send_payloads(session, NotifyChannel.REPORT_CHANGED, [str(report_id)])


def publish_report_created(session: Session) -> None:
    """Announce that there is a new report, without saying which."""
    send_payloads(session, NotifyChannel.REPORT_CREATED, [""])


def publish_notifications(session: Session, id_pairs: Iterable[tuple[UUID, UUID]]) -> None:
    """Announce each (user_id, notification_id) to that user's connections."""
    payloads = [f"{user_id} {notification_id}" for user_id, notification_id in id_pairs]
    send_payloads(session, NotifyChannel.NOTIFICATION_CREATED, payloads)


def send_payloads(session: Session, channel: NotifyChannel, payloads: list[str]) -> None:
    session.execute(NOTIFY_EACH, {"channel": channel.value, "payloads": payloads})
