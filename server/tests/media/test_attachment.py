from uuid import uuid4

import pytest

from tests.activity.helpers import post_update
from tests.factories import create_auth_headers, create_media, create_user
from tests.helpers import get_error
from tests.reports.helpers import build_report_body

REPORT_ID = uuid4()


def create_media_ids(uploader, kinds, report_id=REPORT_ID):
    rows = [
        create_media(uploader, report_id, kind=kind, duration_s=None if kind == "photo" else 5)
        for kind in kinds
    ]
    return [str(media.id) for media in rows]


def post_report_with_media(client, author, media_ids):
    body = build_report_body(REPORT_ID, media_ids)
    return client.post("/reports", json=body, headers=create_auth_headers(author))


@pytest.mark.parametrize("kinds", [["photo"] * 4, ["video"], ["audio"]])
def test_report_has_its_media_in_the_order_of_media_ids(client, author, kinds):
    media_ids = create_media_ids(author, kinds)[::-1]

    response = post_report_with_media(client, author, media_ids)

    assert [media["id"] for media in response.json()["media"]] == media_ids


@pytest.mark.parametrize("photo_count", [0, 5])
def test_report_needs_one_to_four_photos(client, author, photo_count):
    media_ids = create_media_ids(author, ["photo"] * photo_count)

    response = post_report_with_media(client, author, media_ids)

    assert get_error(response) == (422, "invalid_media_set")


@pytest.mark.parametrize("kinds", [["photo", "video"], ["video", "video"], ["audio", "photo"]])
def test_recording_cannot_be_combined_with_other_media(client, author, kinds):
    media_ids = create_media_ids(author, kinds)

    response = post_report_with_media(client, author, media_ids)

    assert get_error(response) == (422, "invalid_media_set")


def test_repeated_media_id_is_refused(client, author):
    media_ids = create_media_ids(author, ["photo"]) * 2

    response = post_report_with_media(client, author, media_ids)

    assert get_error(response) == (422, "invalid_media_set")


def test_media_of_another_user_is_not_found(client, author):
    media_ids = create_media_ids(create_user(), ["photo"])

    assert get_error(post_report_with_media(client, author, media_ids)) == (422, "media_not_found")


def test_media_uploaded_for_another_report_is_not_found(client, author):
    media_ids = create_media_ids(author, ["photo"], report_id=uuid4())

    assert get_error(post_report_with_media(client, author, media_ids)) == (422, "media_not_found")


def test_update_cannot_have_a_video(client, report, author):
    [media_id] = create_media_ids(author, ["video"], report.id)

    response = post_update(client, report, author, mediaId=media_id)

    assert get_error(response) == (422, "invalid_media_set")


def test_update_cannot_take_the_photo_of_its_report(client, report, author):
    response = post_update(client, report, author, mediaId=str(report.cover_media_id))

    assert get_error(response) == (422, "invalid_media_set")
