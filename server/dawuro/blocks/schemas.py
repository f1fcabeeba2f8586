from datetime import datetime
from uuid import UUID

from pydantic import Field

from dawuro.paging import Page
from dawuro.schemas import Schema


class BlockResponse(Schema):
    """It omits the block's target, because the author may have made that anonymous since."""

    id: UUID
    display_name: str | None = Field(description="Null for a block of one anonymous report.")
    created_at: datetime


class BlockPage(Page[BlockResponse]):
    pass
