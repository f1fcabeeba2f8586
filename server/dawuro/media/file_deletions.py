from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from dawuro.clock import get_current_time
from dawuro.media.storage import delete_files
from dawuro.models import Base


class FileDeletion(Base):
    """Files that no media row refers to.

    A trigger inserts one for each deleted media row, cascades included. An upload inserts one
    before it writes, so that the files of an interrupted upload are removed too.
    """

    __tablename__ = "file_deletions"

    storage_key: Mapped[UUID] = mapped_column(primary_key=True)
    keep_until: Mapped[datetime | None] = mapped_column(index=True)


def process_file_deletions(session: Session, max_count: int) -> int:
    """Delete the files of up to `max_count` due rows, and return the row count."""
    is_due = or_(FileDeletion.keep_until.is_(None), FileDeletion.keep_until <= get_current_time())
    storage_keys = session.scalars(
        select(FileDeletion.storage_key)
        .where(is_due)
        .limit(max_count)
        .with_for_update(skip_locked=True)
    ).all()
    for storage_key in storage_keys:
        delete_files(storage_key)
    session.execute(delete(FileDeletion).where(FileDeletion.storage_key.in_(storage_keys)))
    return len(storage_keys)
