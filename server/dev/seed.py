"""Sample data for development. Every person and report in it is fictional."""

import csv
import random
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from pydantic import BaseModel
from sqlalchemy.orm import Session

from dawuro.auth.passwords import hash_password
from dawuro.clock import get_current_time
from dawuro.media.attachment import attach_report_media
from dawuro.places.service import search_places
from dawuro.reports.models import LocationSource, Report, ReportCategory
from dawuro.users.models import ContactKind, User
from dev.seed_activity import seed_activity
from dev.seed_media import upload_illustration
from dev.seed_moderation import seed_moderation
from dev.seed_notifications import seed_notifications

PASSWORD = "dawuro-dev-password"
REPORTS_PATH = Path(__file__).with_name("seed_reports.csv")
ACCOUNT_AGE = timedelta(days=180)
# About 330 m.
MAX_OFFSET_DEGREES = 0.003

# The local part of the email address, the display name and the home area.
RESIDENTS = (
    ("ama", "Ama Mensah", "Kaneshie"),
    ("kofi", "Kofi Asante", "Mataheko"),
    ("moderator", "Nana Adjei", "Osu"),
    ("abena", "Abena O.", "Bubuashie"),
    ("adwoa", "Adwoa Sarpong", "Abura"),
    ("akosua", "Akosua B.", "Suame"),
    ("efua", "Efua M.", "Darkuman"),
    ("ekow", "Ekow Baiden", "Effiakuma"),
    ("esi", "Esi Quansah", "Alajo"),
    ("fuseini", "Fuseini A.", "Sakasaka"),
    ("ibrahim", "Ibrahim Musah", "Nima"),
    ("kwame", "Kwame D.", "Achimota"),
    ("mawuli", "Mawuli K.", "Weija"),
    ("naa", "Naa Lamptey", "Jamestown"),
    ("selorm", "Selorm T.", "Madina"),
    ("yaw", "Yaw Boakye", "Bantama"),
)


class SampleReport(BaseModel):
    age_hours: float
    place: str
    author: str
    anonymous: bool
    category: ReportCategory
    illustrations: str
    title: str
    description: str


def seed_database(session: Session) -> None:
    users_by_login = seed_users(session)
    generator = random.Random(1)
    with REPORTS_PATH.open(encoding="utf-8") as reports_file:
        for row in csv.DictReader(reports_file):
            sample = SampleReport.model_validate(row)
            seed_report(session, sample, users_by_login[sample.author], generator)
    seed_activity(session)
    seed_moderation(session)
    seed_notifications(session)


def seed_users(session: Session) -> dict[str, User]:
    password_hash = hash_password(PASSWORD)
    users_by_login = {}
    for login, display_name, place_name in RESIDENTS:
        home = search_places(session, place_name)[0]
        users_by_login[login] = User(
            display_name=display_name,
            sign_up_contact=ContactKind.EMAIL,
            email=f"{login}@example.com",
            email_verified=True,
            password_hash=password_hash,
            home_area=home.area_name,
            home_lat=home.lat,
            home_lng=home.lng,
            is_moderator=login == "moderator",
            created_at=get_current_time() - ACCOUNT_AGE,
        )
    session.add_all(users_by_login.values())
    session.flush()
    return users_by_login


def seed_report(
    session: Session, sample: SampleReport, author: User, generator: random.Random
) -> None:
    place = search_places(session, sample.place)[0]
    created_at = get_current_time() - timedelta(hours=sample.age_hours)
    report = Report(
        id=uuid4(),
        author_id=author.id,
        anonymous=sample.anonymous,
        category=sample.category,
        title=sample.title,
        description=sample.description,
        lat=round(place.lat + generator.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES), 5),
        lng=round(place.lng + generator.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES), 5),
        accuracy_m=generator.randint(5, 30),
        location_source=LocationSource.GPS,
        area_name=place.area_name,
        created_at=created_at,
        updated_at=created_at,
    )
    media_ids = [
        upload_illustration(session, author, report.id, file_name).id
        for file_name in sample.illustrations.split()
    ]
    attach_report_media(session, report, media_ids)
