from fastapi import APIRouter, status
from sqlalchemy import select

from dawuro.database import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=status.HTTP_204_NO_CONTENT)
def check_health(session: DatabaseSession) -> None:
    """Answer 204 when the database answers."""
    session.execute(select(1))
