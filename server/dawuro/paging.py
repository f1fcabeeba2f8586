"""Offset paging over the rows that existed when the first page was read."""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Generic, Self, TypeVar

from fastapi import Query
from pydantic import AwareDatetime, Field
from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from dawuro.clock import get_current_time
from dawuro.schemas import Schema

PAGE_SIZE = 20
# The extra row shows whether another page exists, without a count.
PAGE_FETCH_SIZE = PAGE_SIZE + 1
MAX_PAGE = 500

Item = TypeVar("Item")
Columns = TypeVar("Columns", bound=tuple[object, ...])


class PageQuery(Schema):
    page: int = Field(default=1, ge=1, le=MAX_PAGE)
    created_before: AwareDatetime = Field(
        default_factory=get_current_time,
        description="The first page's `createdBefore`, so that new rows do not shift later pages.",
    )

    @property
    def offset(self) -> int:
        return (self.page - 1) * PAGE_SIZE


Paging = Annotated[PageQuery, Query()]


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_page: int | None
    created_before: datetime

    @classmethod
    def from_items(cls, items: Sequence[Item], paging: PageQuery) -> Self:
        """Build the page from every row that a `select_page` statement returned."""
        has_next_page = len(items) > PAGE_SIZE and paging.page < MAX_PAGE
        return cls(
            items=list(items[:PAGE_SIZE]),
            next_page=paging.page + 1 if has_next_page else None,
            created_before=paging.created_before,
        )


def select_page(
    statement: Select[Columns], created_at: InstrumentedAttribute[datetime], paging: PageQuery
) -> Select[Columns]:
    """Restrict `statement`, which must have a total order, to the requested page."""
    return (
        statement.where(created_at <= paging.created_before)
        .offset(paging.offset)
        .limit(PAGE_FETCH_SIZE)
    )
