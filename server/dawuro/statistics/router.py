from typing import Annotated

from fastapi import APIRouter, Query

from dawuro.auth.dependencies import OptionalUser
from dawuro.database import DatabaseSession
from dawuro.statistics import service
from dawuro.statistics.schemas import StatisticsQuery, StatisticsResponse

router = APIRouter(tags=["statistics"])


@router.get("/statistics")
def get_statistics(
    session: DatabaseSession, viewer: OptionalUser, query: Annotated[StatisticsQuery, Query()]
) -> StatisticsResponse:
    return service.compute_statistics(session, query, viewer)
