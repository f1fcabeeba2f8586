"""Account deletion: the request hides the account, and the purge erases it later."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from dawuro.activity.editing import delete_report, restore_duplicates
from dawuro.activity.models import Confirmation, Follow, ReportUpdate
from dawuro.activity.updates import erase_note_and_photo
from dawuro.auth.sessions import end_all_sessions
from dawuro.clock import get_current_time
from dawuro.limits.service import lock_user
from dawuro.media.tasks import enqueue_file_removal
from dawuro.messaging.channels import get_available_channels
from dawuro.messaging.content import MessageContent
from dawuro.messaging.service import queue_message
from dawuro.moderation.flags import delete_user_flags
from dawuro.privacy.authorship import is_update_written_by, select_resolution_ids
from dawuro.realtime.publishing import publish_report_changed
from dawuro.reports.models import Report
from dawuro.settings import get_settings
from dawuro.users.contacts import list_contacts
from dawuro.users.models import User
from dawuro.verification.codes import is_code_of_user
from dawuro.verification.models import VerificationCode

PURGE_DELAY = timedelta(days=7)


def request_deletion(session: Session, user: User) -> None:
    """Hide the account and its content, end its sessions and send the confirmation."""
    lock_user(session, user)
    user.deletion_requested_at = get_current_time()
    hide_content(session, user)
    erase_resolution_notes(session, user)
    end_all_sessions(session, user)
    send_confirmation(session, user, purge_at=user.deletion_requested_at + PURGE_DELAY)


def hide_content(session: Session, user: User) -> None:
    own_report_ids = session.scalars(
        update(Report)
        .where(Report.author_id == user.id)
        .values(is_author_deleted=True)
        .returning(Report.id)
    ).all()
    for report_id in own_report_ids:
        restore_duplicates(session, report_id)
    # The visibility rule hides a deleted author's updates, so they need only the live event.
    commented_report_ids = session.scalars(
        select(ReportUpdate.report_id).where(is_update_written_by(user))
    )
    for report_id in {*own_report_ids, *commented_report_ids}:
        publish_report_changed(session, report_id)


def erase_resolution_notes(session: Session, user: User) -> None:
    """Erase a moderator's notes and photos, which the visibility rule cannot attribute to them."""
    resolutions = select(ReportUpdate).where(ReportUpdate.id.in_(select_resolution_ids(user)))
    for resolution in session.scalars(resolutions).all():
        erase_note_and_photo(session, resolution)


def send_confirmation(session: Session, user: User, purge_at: datetime) -> None:
    """Send to the first reachable contact. A server without gateways still deletes accounts."""
    settings = get_settings()
    for contact in list_contacts(user):
        if contact.channel in get_available_channels(settings):
            content = build_confirmation_message(purge_at)
            queue_message(session, settings, contact.channel, contact.address, content)
            return


def build_confirmation_message(purge_at: datetime) -> MessageContent:
    summary = (
        "Your reports and comments are hidden now. "
        f"All your data will be erased on {purge_at.day} {purge_at:%B %Y}."
    )
    return MessageContent(
        subject="Your Dawuro account has been deleted",
        heading="Your account has been deleted",
        paragraphs=[summary, "After that, you are welcome to sign up again with this address."],
        short_text=f"Your Dawuro account has been deleted. {summary}",
    )


def purge_report(session: Session, report_id: UUID) -> None:
    report = session.get(Report, report_id, with_for_update=True)
    if report is not None:
        delete_report(session, report)


def purge_user(session: Session, user_id: UUID) -> None:
    """Delete the user, and by cascade every row that refers to them."""
    # The lock keeps a second worker from decrementing the counts again.
    user = session.get(User, user_id, with_for_update=True)
    if user is None:
        return
    session.execute(
        update(Report)
        .where(Report.id == Confirmation.report_id, Confirmation.user_id == user_id)
        .values(confirm_count=Report.confirm_count - 1)
    )
    session.execute(
        update(Report)
        .where(Report.id == Follow.report_id, Follow.user_id == user_id)
        .values(follower_count=Report.follower_count - 1)
    )
    delete_user_flags(session, user_id)
    session.execute(delete(VerificationCode).where(is_code_of_user(user)))
    session.execute(delete(User).where(User.id == user_id))
    enqueue_file_removal(session)
