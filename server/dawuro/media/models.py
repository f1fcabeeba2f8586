from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dawuro.models import Base, CreatedAt, UuidPrimaryKey, build_enum_type
from dawuro.users.models import User


class MediaKind(StrEnum):
    PHOTO = auto()
    VIDEO = auto()
    AUDIO = auto()


class Media(Base):
    """An uploaded file.

    It is unattached while `report_id` is NULL. An update's photo has both `report_id` and
    `update_id`.
    """

    __tablename__ = "media"
    __table_args__ = (
        CheckConstraint("report_id = target_report_id", name="attached_to_target"),
        CheckConstraint("update_id IS NULL OR report_id IS NOT NULL", name="update_has_report"),
        CheckConstraint("(kind = 'photo') = (duration_s IS NULL)", name="duration_matches_kind"),
        CheckConstraint("byte_count > 0", name="not_empty"),
        Index(None, "update_id", unique=True, postgresql_where="update_id IS NOT NULL"),
        Index("ix_media_unattached", "created_at", postgresql_where="report_id IS NULL"),
    )

    id: Mapped[UuidPrimaryKey]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # The reportId of the upload. That report may not exist yet, so it is not a foreign key.
    target_report_id: Mapped[UUID]
    report_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), index=True
    )
    update_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("report_updates.id", ondelete="CASCADE")
    )
    # Names the files. A client can reuse an expired id while the old files await deletion.
    storage_key: Mapped[UUID] = mapped_column(default=uuid4)
    kind: Mapped[MediaKind] = mapped_column(build_enum_type(MediaKind))
    order: Mapped[int] = mapped_column(default=0)
    byte_count: Mapped[int]
    duration_s: Mapped[float | None]
    created_at: Mapped[CreatedAt]
