from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from dawuro.clock import get_current_time
from dawuro.moderation.models import ModerationAction, ModerationActionKind
from dawuro.moderation.references import load_with_references
from dawuro.moderation.schemas import ActionLogEntry, ActionLogPage, ActionSummary
from dawuro.moderation.targets import Target, build_target_columns
from dawuro.paging import PageQuery, select_page
from dawuro.users.models import User


def log_action(
    session: Session, kind: ModerationActionKind, target: Target, moderator: User
) -> ModerationAction:
    action = ModerationAction(
        kind=kind,
        moderator_id=moderator.id,
        created_at=get_current_time(),
        **build_target_columns(target),
    )
    session.add(action)
    return action


def list_actions(session: Session, paging: PageQuery) -> ActionLogPage:
    statement = (
        select(ModerationAction)
        .options(joinedload(ModerationAction.moderator))
        .order_by(ModerationAction.created_at.desc(), ModerationAction.id.desc())
    )
    rows = load_with_references(
        session, ModerationAction, select_page(statement, ModerationAction.created_at, paging)
    )
    entries = [
        ActionLogEntry(id=action.id, **dict(build_action_summary(action)), **dict(reference))
        for action, reference in rows
    ]
    return ActionLogPage.from_items(entries, paging)


def build_action_summary(action: ModerationAction) -> ActionSummary:
    moderator = action.moderator
    name = moderator.display_name if moderator and not moderator.deletion_requested_at else None
    return ActionSummary(kind=action.kind, moderator_name=name, created_at=action.created_at)
