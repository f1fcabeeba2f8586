"""Everything that is stored about a user, except secrets and other people's identities."""

from sqlalchemy import Executable, or_, select
from sqlalchemy.orm import Session

from dawuro.activity.models import Confirmation, Follow, ReportUpdate
from dawuro.auth.models import AuthSession
from dawuro.auth.schemas import UserResponse
from dawuro.blocks.models import Block
from dawuro.clock import get_current_time
from dawuro.limits.models import LimitUsage
from dawuro.media.models import Media
from dawuro.media.urls import build_media_url
from dawuro.moderation.export import export_moderation_data
from dawuro.notifications.export import export_alert_data
from dawuro.privacy.authorship import is_update_written_by
from dawuro.privacy.schemas import AccountExport, ExportedMedia
from dawuro.reports.models import Report
from dawuro.settings import get_settings
from dawuro.users.models import User
from dawuro.verification.codes import is_code_of_user
from dawuro.verification.models import VerificationCode


def build_account_export(session: Session, user: User) -> AccountExport:
    statements: dict[str, Executable] = {
        "sessions": select(AuthSession).where(AuthSession.user_id == user.id),
        "code_requests": select(VerificationCode).where(is_code_of_user(user)),
        "limit_usages": select(LimitUsage).where(LimitUsage.user_id == user.id),
        "reports": select(Report).where(Report.author_id == user.id).order_by(Report.created_at),
        "updates": select(ReportUpdate)
        .where(is_update_written_by(user))
        .order_by(ReportUpdate.sequence_number),
        "confirmations": select(Confirmation).where(Confirmation.user_id == user.id),
        "follows": select(Follow).where(Follow.user_id == user.id),
        "blocks": select(Block).where(Block.blocker_id == user.id),
    }
    return AccountExport.model_validate(
        {
            "exported_at": get_current_time(),
            "account": UserResponse.from_user(user),
            "media": export_media(session, user),
            "alerts": export_alert_data(session, user),
            "moderation": export_moderation_data(session, user),
            **{name: session.scalars(statement).all() for name, statement in statements.items()},
        }
    )


def export_media(session: Session, user: User) -> list[ExportedMedia]:
    is_media_hidden = or_(~Report.is_public, ReportUpdate.hidden)
    is_media_served = Media.report_id.is_not(None) & ~Report.is_author_deleted
    rows = session.execute(
        select(Media, is_media_hidden, is_media_served)
        .outerjoin(Report, Report.id == Media.report_id)
        .outerjoin(ReportUpdate, ReportUpdate.id == Media.update_id)
        .where(Media.uploader_id == user.id)
        .order_by(Media.created_at)
    )
    base_url = get_settings().public_base_url
    return [
        ExportedMedia(
            id=media.id,
            report_id=media.report_id,
            update_id=media.update_id,
            kind=media.kind,
            byte_count=media.byte_count,
            duration_s=media.duration_s,
            created_at=media.created_at,
            url=(
                base_url + build_media_url(media.id, media.kind, user if is_hidden else None)
                if is_served
                else None
            ),
        )
        for media, is_hidden, is_served in rows
    ]
