import struct
from io import BytesIO

import av
import pytest

from tests.helpers import get_error
from tests.media.files import (
    create_audio,
    create_photo,
    create_video,
    create_video_with_cover_art,
    decode_image,
)
from tests.media.helpers import post_media, publish_media

BYTES_PER_MB = 1_048_576
BRAND_TAGS = {"major_brand", "minor_version", "compatible_brands"}


def download_recording(client, content, kind="video"):
    return client.get(publish_media(client, content, kind)["remoteUrl"]).content


def overwrite_box_field(content, box_type, offset, value):
    """Replace the 32-bit integer at `offset` in the payload of the first `box_type` box."""
    start = content.index(box_type) + len(box_type) + offset
    return content[:start] + struct.pack(">i", value) + content[start + 4 :]


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("video", create_video(), id="mp4"),
        pytest.param("video", create_video(container_format="mov"), id="mov"),
        pytest.param("audio", create_audio(), id="m4a"),
    ],
)
def test_recording_is_served_without_metadata(client, kind, content):
    with av.open(BytesIO(download_recording(client, content, kind)), "r") as container:
        assert set(container.metadata) == BRAND_TAGS


def test_video_keeps_its_rotation(client):
    content = download_recording(client, create_video(rotation=-90))

    with av.open(BytesIO(content), "r") as container:
        assert next(container.decode(video=0)).rotation == -90


def test_cover_art_is_not_used_as_the_poster(client):
    media = publish_media(client, create_video_with_cover_art(), "video")

    assert decode_image(client.get(media["thumbUrl"]).content).size == (64, 32)


def test_video_keeps_its_audio(client):
    with av.open(BytesIO(download_recording(client, create_video())), "r") as container:
        assert [stream.type for stream in container.streams] == ["video", "audio"]


def test_hevc_video_has_the_codec_tag_that_ios_plays(client):
    content = download_recording(client, create_video(codec="hevc"))

    with av.open(BytesIO(content), "r") as container:
        assert container.streams.video[0].codec_context.codec_tag == "hvc1"


def test_video_index_precedes_its_samples(client):
    content = download_recording(client, create_video())

    assert content.index(b"moov") < content.index(b"mdat")


def test_video_whose_last_packet_has_pts_before_dts_is_accepted(client):
    video = create_video(duration_s=5)
    [entry_count] = struct.unpack_from(">I", video, video.index(b"ctts") + 8)
    content = overwrite_box_field(video, b"ctts", offset=4 + 8 * entry_count, value=-1000)

    assert post_media(client, content=content, kind="video").status_code == 201


def test_poster_of_rotated_video_is_upright(client):
    media = publish_media(client, create_video(rotation=-90), "video")

    assert decode_image(client.get(media["thumbUrl"]).content).size == (32, 64)


def test_voice_note_has_no_thumbnail(client):
    assert publish_media(client, create_audio(), "audio")["thumbUrl"] is None


def test_duration_is_measured_from_packets_not_from_the_header(client):
    content = overwrite_box_field(create_video(duration_s=5), b"mvhd", offset=16, value=1)
    content = overwrite_box_field(content, b"mdhd", offset=16, value=1)

    assert publish_media(client, content, "video")["durationS"] == 5


@pytest.mark.parametrize(
    ("kind", "create_file", "duration_s"),
    [("video", create_video, 62), ("audio", create_audio, 121)],
)
def test_duration_within_tolerance_is_accepted(client, kind, create_file, duration_s):
    assert post_media(client, content=create_file(duration_s), kind=kind).status_code == 201


@pytest.mark.parametrize(
    ("kind", "create_file", "duration_s"),
    [("video", create_video, 63), ("audio", create_audio, 123)],
)
def test_duration_past_tolerance_is_refused(client, kind, create_file, duration_s):
    response = post_media(client, content=create_file(duration_s), kind=kind)

    assert get_error(response) == (422, "media_too_long")


@pytest.mark.parametrize(("kind", "limit_mb"), [("video", 25), ("audio", 2)])
def test_recording_over_its_size_limit_is_refused(client, kind, limit_mb):
    response = post_media(client, content=bytes(limit_mb * BYTES_PER_MB + 1), kind=kind)

    assert get_error(response) == (413, "media_too_large")


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("video", b"", id="empty"),
        pytest.param("video", create_photo(), id="photo as video"),
        pytest.param("video", create_audio(), id="audio as video"),
        pytest.param("audio", create_video(), id="video as audio"),
        pytest.param("video", create_video(container_format="matroska"), id="matroska"),
        pytest.param("audio", create_audio(codec="alac"), id="unsupported codec"),
        pytest.param("video", create_video()[:500], id="no index"),
    ],
)
def test_unsupported_recording_is_refused(client, kind, content):
    assert get_error(post_media(client, content=content, kind=kind)) == (415, "unsupported_media")


def test_truncated_video_with_a_complete_index_is_refused(client):
    content = download_recording(client, create_video())[:-2]

    response = post_media(client, content=content, kind="video")

    assert get_error(response) == (415, "unsupported_media")
