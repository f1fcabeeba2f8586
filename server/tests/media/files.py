"""Builds small media files in memory."""

import struct
from fractions import Fraction
from io import BytesIO
from random import Random

import av
from PIL import ExifTags, Image

LOCATION = "+05.5717-000.2369/"
AUDIO_SAMPLE_RATE = 8000


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def create_photo(size=(40, 20), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "teal"), image_format, **options)


def create_noise_image(size):
    width, height = size
    return Image.frombytes("RGB", size, Random(0).randbytes(width * height * 3))


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (5.0, 34.0, 18.0),
    }
    return exif


def create_video(duration_s=2, codec="h264", container_format="mp4", rotation=0):
    """Return a 64x32 video of one frame a second, with audio, a location and a title."""
    output = BytesIO()
    with av.open(output, "w", container_format) as container:
        container.metadata.update(location=LOCATION, title="Private title")
        video = container.add_stream(codec, rate=1, width=64, height=32)
        video.set_display_rotation(rotation)
        audio = container.add_stream("aac", rate=AUDIO_SAMPLE_RATE, layout="mono")
        for index in range(duration_s):
            frame = av.VideoFrame.from_image(Image.new("RGB", (64, 32), "teal"))
            frame.pts = index
            container.mux(video.encode(frame))
        container.mux(video.drain())
        encode_silence(container, audio, duration_s=1)
    return output.getvalue()


def encode_box(box_type, payload):
    return struct.pack(">I4s", 8 + len(payload), box_type) + payload


def create_video_with_cover_art():
    """Return a video whose first stream is a 10x50 cover picture."""
    jpeg_type_and_locale = struct.pack(">II", 13, 0)
    cover = encode_box(b"covr", encode_box(b"data", jpeg_type_and_locale + create_photo((10, 50))))
    handler = encode_box(b"hdlr", bytes(8) + b"mdirappl" + bytes(9))
    metadata = encode_box(b"meta", bytes(4) + handler + encode_box(b"ilst", cover))
    # `moov` is the file's last box, and `head` ends with its 4-byte size.
    head, _, movie_payload = create_video().rpartition(b"moov")
    return head[:-4] + encode_box(b"moov", encode_box(b"udta", metadata) + movie_payload)


def create_audio(duration_s=2, codec="aac", container_format="ipod"):
    output = BytesIO()
    with av.open(output, "w", container_format) as container:
        container.metadata.update(title="Private title")
        audio = container.add_stream(codec, rate=AUDIO_SAMPLE_RATE, layout="mono")
        encode_silence(container, audio, duration_s)
    return output.getvalue()


def encode_silence(container, stream, duration_s):
    frame = av.AudioFrame("s16", "mono", duration_s * AUDIO_SAMPLE_RATE)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = AUDIO_SAMPLE_RATE
    frame.time_base = Fraction(1, AUDIO_SAMPLE_RATE)
    frame.pts = 0
    container.mux([*stream.encode(frame), *stream.drain()])
