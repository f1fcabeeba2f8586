"""Video and audio packets are copied into a new MP4, which drops all metadata."""

from dataclasses import dataclass
from tempfile import NamedTemporaryFile
from typing import BinaryIO

import av
from av.container import InputContainer
from av.stream import Disposition, Stream
from av.video.stream import VideoStream
from PIL import Image

from dawuro.errors import DISK_FULL_ERRNOS, ApiError, ErrorCode
from dawuro.media.limits import check_byte_count, check_duration, check_pixel_count
from dawuro.media.models import MediaKind

# The codecs that both Android and iOS play.
SUPPORTED_CODECS = ("h264", "hevc", "mpeg4", "aac")
# Above a 62 s video at 240 frames a second, with its audio.
MAX_PACKET_COUNT = 30_000
# faststart lets playback begin during the download; bitexact omits the muxer's version tag.
MUXER_OPTIONS = {"movflags": "+faststart", "fflags": "+bitexact"}


@dataclass(frozen=True)
class Recording:
    content: bytes
    duration_s: float
    poster: Image.Image | None


@dataclass
class StreamTiming:
    """In units of the stream's time base."""

    end_pts: int = 0
    # An iPhone video can have packets with pts < dts, which the muxer rejects.
    dts_offset: int = 0


def remux_recording(file: BinaryIO, kind: MediaKind) -> Recording:
    try:
        timings, duration_s = measure_streams(file, kind)
        check_duration(kind, duration_s)
        poster = decode_poster(file) if kind is MediaKind.VIDEO else None
        return Recording(copy_streams(file, timings), duration_s, poster)
    except (av.FFmpegError, ValueError) as error:
        if isinstance(error, OSError) and error.errno in DISK_FULL_ERRNOS:
            raise
        message = "file is not a complete MP4, MOV or M4A file"
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, message) from error


def open_container(file: BinaryIO) -> InputContainer:
    file.seek(0)
    # Without `format`, FFmpeg would also accept images and playlists.
    return av.open(file, "r", format="mp4")


def list_video_streams(container: InputContainer) -> list[VideoStream]:
    """Omit cover art, which FFmpeg also presents as a video stream."""
    return [
        stream
        for stream in container.streams.video
        if Disposition.attached_pic not in stream.disposition
    ]


def select_streams(container: InputContainer, kind: MediaKind) -> list[Stream]:
    """Return the first video and audio streams. Other streams can hold a GPS track."""
    streams: list[Stream] = [*list_video_streams(container)[:1], *container.streams.audio[:1]]
    if not streams or streams[0].type != kind.value:
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, f"file content does not match kind {kind}")
    for stream in streams:
        if stream.name not in SUPPORTED_CODECS:
            message = f"codec {stream.name} is not one of {', '.join(SUPPORTED_CODECS)}"
            raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, message)
    return streams


def measure_streams(file: BinaryIO, kind: MediaKind) -> tuple[dict[int, StreamTiming], float]:
    """Return the timing by stream index and the duration in seconds.

    Both come from the packets, because a header can state any duration.
    """
    with open_container(file) as container:
        streams = select_streams(container, kind)
        timings = {stream.index: StreamTiming() for stream in streams}
        byte_count = 0
        for packet_count, packet in enumerate(container.demux(*streams), start=1):
            if packet.is_corrupt or packet_count > MAX_PACKET_COUNT:
                message = f"file is truncated or has over {MAX_PACKET_COUNT} packets"
                raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, message)
            # Samples can overlap in the file, so their total can exceed the file's size.
            byte_count += packet.size
            check_byte_count(kind, byte_count)
            if packet.pts is not None and packet.dts is not None:
                timing = timings[packet.stream_index]
                timing.end_pts = max(timing.end_pts, packet.pts + (packet.duration or 0))
                timing.dts_offset = max(timing.dts_offset, packet.dts - packet.pts)

        duration_s = max(
            float(timings[stream.index].end_pts * stream.time_base) for stream in streams
        )
        if duration_s == 0:
            raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, "file has no packets")
        return timings, round(duration_s, 2)


def decode_poster(file: BinaryIO) -> Image.Image:
    """Return the first frame, upright."""
    with open_container(file) as container:
        stream = list_video_streams(container)[0]
        check_pixel_count(stream.codec_context.width, stream.codec_context.height)
        stream.codec_context.thread_count = 1
        frame = next(container.decode(stream), None)
        if frame is None:
            raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, "video has no decodable frame")
        return frame.to_image().rotate(frame.rotation, expand=True)


def copy_streams(file: BinaryIO, timings: dict[int, StreamTiming]) -> bytes:
    # faststart reopens the output by its path, so it cannot be a buffer.
    with open_container(file) as source, NamedTemporaryFile() as output_file:
        with av.open(output_file.name, "w", "mp4", container_options=MUXER_OPTIONS) as output:
            output_streams = {
                index: output.add_stream_from_template(source.streams[index]) for index in timings
            }
            for stream in output.streams.video:
                if stream.codec_context.codec.canonical_name == "hevc":
                    # iOS does not play the muxer's default tag, hev1.
                    stream.codec_context.codec_tag = "hvc1"
            for packet in source.demux(*timings):
                if packet.dts is not None:
                    packet.dts -= timings[packet.stream_index].dts_offset
                    packet.stream = output_streams[packet.stream_index]
                    output.mux(packet)
        return output_file.read()
