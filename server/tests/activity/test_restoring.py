import pytest

from dawuro.activity.status import change_report_status, restore_report_status
from dawuro.errors import ApiError
from dawuro.reports.models import Report, ReportStatus
from tests.factories import create_report


@pytest.fixture
def resolved_report(session, report):
    resolved_report = session.get(Report, report.id)
    change_report_status(session, resolved_report, ReportStatus.RESOLVED, actor=None)
    session.commit()
    return resolved_report


def test_restored_report_keeps_its_resolution(session, resolved_report):
    resolved_at = resolved_report.resolved_at
    change_report_status(session, resolved_report, ReportStatus.HIDDEN, actor=None)

    restore_report_status(session, resolved_report, actor=None)

    assert (resolved_report.status, resolved_report.resolved_at) == ("resolved", resolved_at)


def test_hidden_duplicate_is_restored_one_step_at_a_time(session, resolved_report):
    resolved_report.duplicate_of_id = create_report().id
    change_report_status(session, resolved_report, ReportStatus.DUPLICATE, actor=None)
    change_report_status(session, resolved_report, ReportStatus.HIDDEN, actor=None)

    restore_report_status(session, resolved_report, actor=None)
    first_status = resolved_report.status
    restore_report_status(session, resolved_report, actor=None)

    assert (first_status, resolved_report.status) == ("duplicate", "resolved")


def test_unmoderated_report_cannot_be_restored(session, resolved_report):
    with pytest.raises(ApiError, match="report status is resolved, expected hidden or duplicate"):
        restore_report_status(session, resolved_report, actor=None)
