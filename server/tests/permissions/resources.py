"""Each function creates a row that belongs to `owner`, in the state that a route requires."""

from functools import partial

from dawuro.clock import get_current_time
from dawuro.media.storage import write_files
from dawuro.moderation.models import FlagState, ModerationCase, Suspension, TargetType
from dawuro.notifications.models import EventKind, Notification, ReportEvent
from dawuro.reports.models import ReportStatus
from tests.factories import create_block, create_media, create_report, create_update, create_user
from tests.helpers import insert_row

create_hidden_report = partial(create_report, status=ReportStatus.HIDDEN)
create_resolved_report = partial(create_report, status=ReportStatus.RESOLVED)


def create_comment(owner, hidden=False):
    return create_update(create_report(owner), owner, hidden=hidden)


def create_hidden_comment(owner):
    return create_comment(owner, hidden=True)


def create_flagged_report(owner):
    report = create_report(owner)
    create_pending_case(report_id=report.id)
    return report


def create_flagged_comment(owner):
    comment = create_comment(owner)
    create_pending_case(report_id=comment.report_id, update_id=comment.id)
    return comment


def create_pending_case(**target):
    state = {"state": FlagState.PENDING, "state_changed_at": get_current_time()}
    return insert_row(ModerationCase(**target, **state))


def create_photo_file(owner):
    report = create_report(owner)
    photo = create_media(owner, report.id, report_id=report.id)
    write_files(photo.storage_key, b"content", b"thumbnail")
    return photo


def create_notification(owner):
    event = ReportEvent(kind=EventKind.NEW_REPORT, report_id=create_report().id)
    return insert_row(
        Notification(event=event, user_id=owner.id, distance_m=0, created_at=get_current_time())
    )


def create_own_block(owner):
    return create_block(owner, blocked_user_id=create_user().id)


def create_suspension(owner):
    return insert_row(Suspension(user_id=owner.id, target_type=TargetType.REPORT, report_number=1))
