import errno
import os
import tempfile
from unittest.mock import ANY, Mock
from uuid import uuid4

import pytest

from dawuro.media.limits import MAX_UNATTACHED_BYTES, MAX_UNATTACHED_COUNT
from dawuro.media.models import Media
from tests.factories import create_media, create_report, create_user
from tests.helpers import count_rows, get_error, run_concurrent_calls
from tests.media.helpers import list_stored_files, post_media


@pytest.fixture
def full_disk(monkeypatch):
    raise_enospc = Mock(side_effect=OSError(errno.ENOSPC, "no space"))
    monkeypatch.setattr(os, "fsync", raise_enospc)
    monkeypatch.setattr(tempfile.SpooledTemporaryFile, "rollover", raise_enospc)


def test_upload_returns_relative_urls_with_extensions(client):
    media_id = uuid4()

    response = post_media(client, id=media_id, order=2)

    assert response.json() == {
        "id": str(media_id),
        "kind": "photo",
        "remoteUrl": f"/media/{media_id}.jpg",
        "thumbUrl": f"/media/{media_id}/thumb.jpg",
        "durationS": None,
        "bytes": ANY,
        "order": 2,
    }


@pytest.mark.parametrize(
    ("name", "value"),
    [("id", "../secret"), ("reportId", "1"), ("kind", "document"), ("order", -1), ("order", 4)],
)
def test_invalid_field_is_named_in_the_error(client, name, value):
    response = post_media(client, **{name: value})

    assert list(response.json()["fieldErrors"]) == [name]


def test_repeated_upload_returns_the_first_response(client):
    user, fields = create_user(), {"id": uuid4(), "reportId": uuid4()}
    first_response = post_media(client, user, **fields)

    second_response = post_media(client, user, **fields)

    assert second_response.raise_for_status().json() == first_response.json()


def test_concurrent_repeats_store_one_photo_and_one_thumbnail(client, settings):
    fields = {"id": uuid4(), "reportId": uuid4()}

    run_concurrent_calls(
        lambda user: post_media(client, user, **fields).raise_for_status(), [create_user()] * 3
    )

    assert len(list_stored_files(settings)) == 2


def test_id_of_another_users_upload_is_a_conflict(client):
    media = create_media(create_user(), uuid4())

    response = post_media(client, id=media.id, reportId=media.target_report_id)

    assert get_error(response) == (409, "id_conflict")


def test_id_of_an_upload_for_another_report_is_a_conflict(client):
    user = create_user()
    media = create_media(user, uuid4())

    assert get_error(post_media(client, user, id=media.id)) == (409, "id_conflict")


def test_unattached_file_count_is_limited(client):
    user = create_user()
    for _ in range(MAX_UNATTACHED_COUNT):
        create_media(user, uuid4())

    assert get_error(post_media(client, user)) == (429, "upload_limit_reached")


def test_unattached_byte_count_is_limited(client):
    user = create_user()
    create_media(user, uuid4(), byte_count=MAX_UNATTACHED_BYTES)

    assert get_error(post_media(client, user)) == (429, "upload_limit_reached")


def test_attached_media_does_not_count_against_the_limit(client):
    user = create_user()
    report = create_report(user)
    create_media(user, report.id, report_id=report.id, byte_count=MAX_UNATTACHED_BYTES)

    assert post_media(client, user).status_code == 201


@pytest.mark.usefixtures("full_disk")
def test_full_disk_answers_503(client):
    assert get_error(post_media(client)) == (503, "service_unavailable")


@pytest.mark.usefixtures("full_disk")
def test_full_disk_while_spooling_a_body_over_1_mb_answers_503(client):
    response = post_media(client, content=bytes(1_500_000))

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.usefixtures("full_disk")
def test_failed_write_leaves_no_row_and_no_file(client, settings):
    post_media(client)

    assert (count_rows(Media), list_stored_files(settings)) == (0, [])
