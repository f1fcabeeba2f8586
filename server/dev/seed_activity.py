"""Confirmations, follows, timelines and resolutions for the sample reports.

Rows are written directly, because the services would stamp the current time and send alerts.
"""

import csv
import random
from collections.abc import Sequence
from datetime import datetime, timedelta
from pathlib import Path

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import Session

from dawuro.activity.confirmations import ACKNOWLEDGEMENT_CONFIRM_COUNT
from dawuro.activity.models import Confirmation, Follow, ReportUpdate, UpdateKind
from dawuro.activity.status import apply_status
from dawuro.clock import get_current_time
from dawuro.media.attachment import attach_update_photo
from dawuro.reports.models import Report, ReportCategory, ReportStatus
from dawuro.users.models import User
from dev.seed_media import upload_illustration

TEXTS_PATH = Path(__file__).with_suffix(".csv")
MAX_ACTIVITY_DAYS = 16
MAX_PARTICIPANT_COUNT = 13
# A younger report has too few confirmations to be acknowledged.
MIN_ACKNOWLEDGED_AGE = timedelta(hours=3)
MIN_PROGRESS_AGE = timedelta(days=2)
RESOLVED_PROBABILITY = 0.35


class SampleTexts(BaseModel):
    first_comment: str
    second_comment: str
    progress: str
    resolution: str


def seed_activity(session: Session) -> None:
    with TEXTS_PATH.open(encoding="utf-8") as texts_file:
        texts_by_category = {
            row["category"]: SampleTexts.model_validate(row) for row in csv.DictReader(texts_file)
        }
    generator = random.Random(1)
    residents = session.scalars(select(User).where(~User.is_moderator).order_by(User.email)).all()
    for report in session.scalars(select(Report).order_by(Report.created_at)).all():
        seed_report_activity(
            session, report, residents, texts_by_category[report.category], generator
        )
    session.flush()


def seed_report_activity(
    session: Session,
    report: Report,
    residents: Sequence[User],
    texts: SampleTexts,
    generator: random.Random,
) -> None:
    age = get_current_time() - report.created_at
    activity_span = min(age, timedelta(days=generator.uniform(2, MAX_ACTIVITY_DAYS)))

    def get_time(fraction: float) -> datetime:
        return report.created_at + activity_span * fraction

    max_count = (
        MAX_PARTICIPANT_COUNT if age > MIN_ACKNOWLEDGED_AGE else ACKNOWLEDGEMENT_CONFIRM_COUNT - 1
    )
    neighbours = [user for user in residents if user.id != report.author_id]
    participants = generator.sample(neighbours, round(generator.triangular(0, max_count, 2)))

    add_reactions(session, report, participants, get_time(0.05))
    comments = [(texts.first_comment, get_time(0.1)), (texts.second_comment, get_time(0.4))]
    for author, (text, time) in zip(participants, comments, strict=False):
        add_update(session, report, author, UpdateKind.COMMENT, text, time)
    if report.confirm_count >= ACKNOWLEDGEMENT_CONFIRM_COUNT:
        session.add(apply_status(report, ReportStatus.ACKNOWLEDGED_BY_COMMUNITY, get_time(0.25)))

    if participants and age > MIN_PROGRESS_AGE:
        add_update(
            session, report, participants[-1], UpdateKind.PROGRESS, texts.progress, get_time(0.7)
        )
        # Only roads have an After illustration.
        if report.category is ReportCategory.ROAD or generator.random() < RESOLVED_PROBABILITY:
            add_resolution(session, report, texts.resolution, get_time(0.9))


def add_reactions(session: Session, report: Report, users: list[User], time: datetime) -> None:
    """Have each of `users` confirm the report, and every second one follow it."""
    followers = users[::2]
    session.add_all(
        Confirmation(report_id=report.id, user_id=user.id, created_at=time) for user in users
    )
    session.add_all(
        Follow(report_id=report.id, user_id=user.id, created_at=time) for user in followers
    )
    report.confirm_count = len(users)
    report.follower_count = len(followers)


def add_update(
    session: Session, report: Report, author: User, kind: UpdateKind, text: str, time: datetime
) -> None:
    session.add(
        ReportUpdate(
            report_id=report.id, author_id=author.id, kind=kind, text=text, created_at=time
        )
    )


def add_resolution(session: Session, report: Report, text: str, time: datetime) -> None:
    update = apply_status(report, ReportStatus.RESOLVED, time)
    update.author_id = report.author_id
    update.text = text
    session.add(update)
    if report.category is ReportCategory.ROAD:
        photo = upload_illustration(session, report.author, report.id, "road_resolved.jpg")
        attach_update_photo(session, update, photo.id, report.author)
