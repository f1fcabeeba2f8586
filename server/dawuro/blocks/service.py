from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session

from dawuro.blocks.models import Block
from dawuro.blocks.schemas import BlockPage, BlockResponse
from dawuro.errors import ApiError, ErrorCode
from dawuro.limits.service import lock_user
from dawuro.moderation.schemas import TargetRequest
from dawuro.moderation.targets import get_other_author_id, lock_public_target
from dawuro.paging import PageQuery, select_page
from dawuro.users.models import User


def block_author(session: Session, blocker: User, request: TargetRequest) -> BlockResponse:
    lock_user(session, blocker)
    target = lock_public_target(session, request.target_type, request.target_id)
    author_id = get_other_author_id(target, blocker)
    if target.is_anonymous:
        columns = {"blocker_id": blocker.id, "blocked_report_id": target.report.id}
    else:
        columns = {"blocker_id": blocker.id, "blocked_user_id": author_id}

    block = session.scalar(select(Block).filter_by(**columns)) or Block(**columns)
    session.add(block)
    session.flush()
    row = session.execute(select_blocks(blocker).where(Block.id == block.id)).one()
    return BlockResponse.model_validate(row)


def list_blocks(session: Session, blocker: User, paging: PageQuery) -> BlockPage:
    statement = select_blocks(blocker).order_by(Block.created_at.desc(), Block.id)
    rows = session.execute(select_page(statement, Block.created_at, paging))
    return BlockPage.from_items([BlockResponse.model_validate(row) for row in rows], paging)


def delete_block(session: Session, blocker: User, block_id: UUID) -> None:
    deleted_id = session.scalar(
        delete(Block).filter_by(id=block_id, blocker_id=blocker.id).returning(Block.id)
    )
    if deleted_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"block {block_id} not found")


def select_blocks(blocker: User) -> Select[tuple[UUID, str, datetime]]:
    return (
        select(Block.id, User.display_name, Block.created_at)
        .outerjoin(User, User.id == Block.blocked_user_id)
        .where(Block.blocker_id == blocker.id, User.deletion_requested_at.is_(None))
    )
