from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from sqlalchemy import delete

from dawuro.database import create_session, open_transaction
from dawuro.media.models import MediaKind
from dawuro.media.processing import process_media
from dawuro.media.schemas import MediaUploadFields
from dawuro.media.tasks import expire_unattached_media, remove_unreferenced_files
from dawuro.media.uploads import store_upload
from dawuro.reports.models import Report
from dawuro.users.models import User
from tests.factories import create_user
from tests.media.files import create_photo
from tests.media.helpers import list_stored_files, post_media, publish_media


def interrupt_upload_before_commit():
    fields = MediaUploadFields(id=uuid4(), report_id=uuid4(), kind=MediaKind.PHOTO, order=0)
    processed = process_media(BytesIO(create_photo()), MediaKind.PHOTO)
    with create_session() as session:
        store_upload(session, create_user(), fields, processed)


@pytest.mark.parametrize("parent_model", [Report, User])
def test_cascading_delete_removes_the_files(client, settings, parent_model):
    publish_media(client)
    with open_transaction() as session:
        session.execute(delete(parent_model))

    remove_unreferenced_files()

    assert list_stored_files(settings) == []


@pytest.mark.parametrize(("age_hours", "expected_file_count"), [(71, 2), (73, 0)])
def test_unattached_media_expires_after_72_hours(
    client, settings, time_machine, run_tasks, age_hours, expected_file_count
):
    post_media(client)
    time_machine.move_to(timedelta(hours=age_hours))

    expire_unattached_media()
    run_tasks()

    assert len(list_stored_files(settings)) == expected_file_count


def test_attached_media_does_not_expire(client, time_machine, run_tasks):
    media = publish_media(client)
    time_machine.move_to(timedelta(days=30))

    expire_unattached_media()
    run_tasks()

    assert client.get(media["remoteUrl"]).status_code == 200


def test_pending_removal_keeps_the_files_of_a_new_upload_with_the_same_id(
    client, settings, time_machine, run_tasks
):
    user, fields = create_user(), {"id": uuid4(), "reportId": uuid4()}
    post_media(client, user, **fields)
    time_machine.move_to(timedelta(hours=73))
    expire_unattached_media()

    post_media(client, user, **fields)
    run_tasks()

    assert len(list_stored_files(settings)) == 2


@pytest.mark.parametrize(("age_minutes", "expected_file_count"), [(1, 2), (61, 0)])
def test_files_of_an_interrupted_upload_are_removed_after_an_hour(
    settings, time_machine, age_minutes, expected_file_count
):
    interrupt_upload_before_commit()
    time_machine.move_to(timedelta(minutes=age_minutes))

    remove_unreferenced_files()

    assert len(list_stored_files(settings)) == expected_file_count
