"""Video and poster files. Their names are content hashes, so a stored file never changes."""

import hashlib
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from flask import current_app
from PIL import Image, ImageOps
from werkzeug.datastructures import FileStorage

from evenday.exercises.errors import ContentError

VIDEO_SUFFIX = ".mp4"
POSTER_SUFFIX = ".jpg"
MAX_VIDEO_BYTES = 200 * 1024 * 1024
MAX_POSTER_SIZE = (1280, 1280)
BOX_HEADER_BYTES = 8


def get_media_directory() -> Path:
    return Path(current_app.instance_path) / "media"


def store_video(video_path: Path, poster_path: Path) -> str:
    """Validate both files, copy them into the media directory and return the video id."""
    _validate_video(video_path)
    poster = _encode_poster(poster_path)
    with video_path.open("rb") as video:
        digest = hashlib.file_digest(video, "sha256")
        digest.update(poster)
        video_id = digest.hexdigest()
        video.seek(0)
        _save_file(video, video_id + VIDEO_SUFFIX)
    _save_file(BytesIO(poster), video_id + POSTER_SUFFIX)
    return video_id


def _save_file(stream: BinaryIO, file_name: str) -> None:
    directory = get_media_directory()
    directory.mkdir(exist_ok=True)
    partial_path = directory / f"{file_name}.partial"
    FileStorage(stream).save(partial_path)
    partial_path.replace(directory / file_name)


def _validate_video(path: Path) -> None:
    """Check the size and the top-level MP4 boxes of `path`. The codec is not checked."""
    file_size = path.stat().st_size
    if file_size > MAX_VIDEO_BYTES:
        raise ContentError(f"video {path} is larger than {MAX_VIDEO_BYTES} bytes")
    box_types = set()
    offset = 0
    with path.open("rb") as video:
        while offset < file_size:
            video.seek(offset)
            box_size = int.from_bytes(video.read(4))
            box_types.add(video.read(4))
            # Size 1 means that a 64-bit size follows; size 0 extends to the end of the file.
            if box_size == 1:
                box_size = int.from_bytes(video.read(8))
            offset = offset + max(box_size, BOX_HEADER_BYTES) if box_size else file_size
    if offset != file_size or not box_types >= {b"ftyp", b"moov", b"mdat"}:
        raise ContentError(f"video {path} is not a complete MP4 file")


def _encode_poster(path: Path) -> bytes:
    """Return the image at `path` as an upright JPEG without EXIF data."""
    try:
        with Image.open(path) as image:
            poster = ImageOps.exif_transpose(image).convert("RGB")
    except (OSError, Image.DecompressionBombError) as error:
        raise ContentError(f"poster {path} is not a readable image: {error}") from error
    poster.thumbnail(MAX_POSTER_SIZE)
    output = BytesIO()
    poster.save(output, "JPEG", quality=85)
    return output.getvalue()
