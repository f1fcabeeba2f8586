from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from dawuro.activity.models import ReportUpdate
from dawuro.moderation.models import ModerationAction, ModerationActionKind
from dawuro.users.models import User


def select_resolution_ids(moderator: User) -> Select[tuple[UUID | None]]:
    """Select the ids of the updates with which `moderator` resolved other people's reports.

    Those updates have no author, so only the action log links them to their writer.
    """
    return select(ModerationAction.update_id).where(
        ModerationAction.moderator_id == moderator.id,
        ModerationAction.kind == ModerationActionKind.RESOLVE,
    )


def is_update_written_by(user: User) -> ColumnElement[bool]:
    authored_ids = select(ReportUpdate.id).where(ReportUpdate.author_id == user.id)
    return ReportUpdate.id.in_(authored_ids.union_all(select_resolution_ids(user)))
