from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawuro.reports.models import Report


def lock_reports(session: Session, report_ids: Sequence[UUID]) -> None:
    """Lock in id order, so that two transactions that lock the same reports cannot deadlock."""
    session.execute(
        select(Report.id)
        .where(Report.id.in_(report_ids))
        .order_by(Report.id)
        .with_for_update(key_share=True)
    )
