from datetime import timedelta
from uuid import uuid4

import pytest

from dawuro.reports.models import ReportStatus
from tests.factories import create_auth_headers, create_update, create_user
from tests.helpers import get_error, update_row
from tests.media.files import create_audio, create_photo, create_video
from tests.media.helpers import add_report_media, post_media, publish_media


@pytest.fixture
def hidden_photo(client, report, author):
    photo = add_report_media(client, report, author)
    hide_report(report)
    return photo


def hide_report(report):
    update_row(report, status=ReportStatus.HIDDEN, previous_status=ReportStatus.OPEN)


def get_status_codes(client, media):
    return [client.get(media[field]).status_code for field in ("remoteUrl", "thumbUrl")]


def fetch_signed_media(client, report, media, viewer):
    detail = client.get(f"/reports/{report.id}", headers=create_auth_headers(viewer)).json()
    return next(item for item in detail["media"] if item["id"] == media["id"])


@pytest.mark.parametrize(
    ("kind", "create_file", "expected_type"),
    [
        ("photo", create_photo, "image/jpeg"),
        ("video", create_video, "video/mp4"),
        ("audio", create_audio, "audio/mp4"),
    ],
)
def test_content_type_matches_the_kind(client, kind, create_file, expected_type):
    media = publish_media(client, create_file(), kind)

    assert client.get(media["remoteUrl"]).headers["Content-Type"] == expected_type


def test_bytes_is_the_size_of_the_download(client):
    media = publish_media(client)

    assert len(client.get(media["remoteUrl"]).content) == media["bytes"]


def test_range_request_returns_that_range(client):
    url = publish_media(client, create_video(), "video")["remoteUrl"]

    response = client.get(url, headers={"Range": "bytes=100-1099"})

    assert (response.status_code, response.content) == (206, client.get(url).content[100:1100])


def test_thumbnail_is_cached_by_the_client_only(client):
    response = client.get(publish_media(client)["thumbUrl"])

    assert response.headers["Cache-Control"] == "private, max-age=2592000, immutable"


def test_unknown_media_is_not_found(client):
    assert get_error(client.get(f"/media/{uuid4()}.jpg")) == (404, "not_found")


def test_extension_of_another_kind_is_not_found(client):
    media = publish_media(client)

    assert get_error(client.get(f"/media/{media['id']}.mp4")) == (404, "not_found")


def test_unattached_media_is_not_found(client):
    assert get_status_codes(client, post_media(client).json()) == [404, 404]


def test_media_of_a_hidden_report_is_not_found(client, hidden_photo):
    assert get_status_codes(client, hidden_photo) == [404, 404]


def test_media_of_a_deleted_accounts_report_is_not_found(client, report, author):
    photo = add_report_media(client, report, author)

    update_row(report, is_author_deleted=True)

    assert get_status_codes(client, photo) == [404, 404]


@pytest.mark.parametrize(("hidden", "expected_status"), [(False, 200), (True, 404)])
def test_update_photo_is_served_unless_the_update_is_hidden(
    client, report, author, hidden, expected_status
):
    update = create_update(report, author, hidden=hidden)

    photo = add_report_media(client, report, author, update=update)

    assert get_status_codes(client, photo) == [expected_status] * 2


def test_author_loads_hidden_media_through_signed_urls(client, report, author, hidden_photo):
    signed_photo = fetch_signed_media(client, report, hidden_photo, author)

    assert get_status_codes(client, signed_photo) == [200, 200]


def test_moderator_loads_hidden_media_through_signed_urls(client, report, hidden_photo):
    signed_photo = fetch_signed_media(client, report, hidden_photo, create_user(is_moderator=True))

    assert get_status_codes(client, signed_photo) == [200, 200]


def test_signed_url_expires_within_20_minutes(client, report, author, hidden_photo, time_machine):
    signed_photo = fetch_signed_media(client, report, hidden_photo, author)

    time_machine.move_to(timedelta(minutes=20))

    assert get_status_codes(client, signed_photo) == [404, 404]


def test_signed_url_is_invalid_when_the_moderator_is_revoked(client, report, hidden_photo):
    moderator = create_user(is_moderator=True)
    signed_photo = fetch_signed_media(client, report, hidden_photo, moderator)

    update_row(moderator, is_moderator=False)

    assert get_status_codes(client, signed_photo) == [404, 404]


def test_token_is_valid_for_one_media_id(client, report, author, hidden_photo):
    other_photo = add_report_media(client, report, author)
    signed_url = fetch_signed_media(client, report, hidden_photo, author)["remoteUrl"]

    response = client.get(signed_url.replace(hidden_photo["id"], other_photo["id"]))

    assert get_error(response) == (404, "not_found")
