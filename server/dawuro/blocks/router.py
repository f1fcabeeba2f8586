from uuid import UUID

from fastapi import APIRouter, status

from dawuro.auth.dependencies import CurrentUser
from dawuro.blocks import service
from dawuro.blocks.schemas import BlockPage, BlockResponse
from dawuro.database import DatabaseSession
from dawuro.moderation.schemas import TargetRequest
from dawuro.paging import Paging

router = APIRouter(tags=["blocks"])


@router.get("/me/blocks")
def list_blocks(session: DatabaseSession, user: CurrentUser, paging: Paging) -> BlockPage:
    """List the caller's blocks, newest first."""
    return service.list_blocks(session, user, paging)


@router.post("/me/blocks", status_code=status.HTTP_201_CREATED)
def block_author(session: DatabaseSession, user: CurrentUser, body: TargetRequest) -> BlockResponse:
    """Hide the author's named content from the caller, or only the report if it is anonymous.

    A repeat returns the existing block.
    """
    return service.block_author(session, user, body)


@router.delete("/me/blocks/{id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_block(session: DatabaseSession, user: CurrentUser, id: UUID) -> None:
    service.delete_block(session, user, id)
