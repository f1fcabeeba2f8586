"""Describes the target of a log entry or a suspension, which may have been deleted since."""

from typing import TypeVar

from sqlalchemy import Select, case
from sqlalchemy.orm import Session

from dawuro.activity.models import ReportUpdate
from dawuro.moderation.models import TargetColumns, TargetType
from dawuro.moderation.schemas import TargetReference
from dawuro.reports.models import Report
from dawuro.reports.visibility import is_content_available

Record = TypeVar("Record", bound=TargetColumns)


def load_with_references(
    session: Session, model: type[Record], statement: Select[tuple[Record]]
) -> list[tuple[Record, TargetReference]]:
    """Run `statement`, which selects `model`, and pair each row with a reference to its target."""
    text = case((model.target_type == TargetType.REPORT, Report.title), else_=ReportUpdate.text)
    rows = session.execute(
        statement.add_columns(text, is_content_available())
        .outerjoin(Report, Report.id == model.report_id)
        .outerjoin(ReportUpdate, ReportUpdate.id == model.update_id)
    )
    return [
        (record, build_reference(record, text, is_available=is_available))
        for record, text, is_available in rows
    ]


def build_reference(
    record: TargetColumns, text: str | None, *, is_available: bool
) -> TargetReference:
    target_id = record.report_id if record.target_type is TargetType.REPORT else record.update_id
    is_shown = is_available and target_id is not None
    return TargetReference(
        target_type=record.target_type,
        report_number=record.report_number,
        target_id=target_id if is_shown else None,
        report_id=record.report_id if is_shown else None,
        text=text if is_shown else None,
    )
