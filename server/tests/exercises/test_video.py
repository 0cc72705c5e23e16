from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.exercises.support import POSTER_PATH, VIDEO_PATH, build_record, list_values
from tests.support.api import get_error

VIDEO = VIDEO_PATH.read_bytes()
EXIF_ROTATE_90 = 6


@pytest.fixture(autouse=True)
def _import_exercise(publisher):
    publisher.import_records(build_record())


@pytest.fixture
def video_url(publisher, device):
    publisher.attach_video()
    return get_video_url(device)


def get_video_url(device):
    return f"/exercises/videos/{list_values(device, 'videoId')[0]}"


def test_video_is_served_without_a_token(client, video_url):
    response = client.get(video_url, buffered=True)

    assert (response.mimetype, response.data) == ("video/mp4", VIDEO)


@pytest.mark.parametrize(
    ("byte_range", "start", "end"),
    [("0-1", 0, 1), ("1000-", 1000, len(VIDEO) - 1), ("-10", len(VIDEO) - 10, len(VIDEO) - 1)],
)
def test_range_request_gets_only_those_bytes(client, video_url, byte_range, start, end):
    response = client.get(video_url, headers={"Range": f"bytes={byte_range}"}, buffered=True)

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes {start}-{end}/{len(VIDEO)}"
    assert response.data == VIDEO[start : end + 1]


def test_range_beyond_the_file_gets_416(client, video_url):
    response = client.get(video_url, headers={"Range": f"bytes={len(VIDEO)}-"})

    assert response.status_code == 416


@pytest.mark.parametrize("path", ["missing", "missing/poster", "..%2Fevenday.db", "%00"])
def test_unknown_media_gets_404(client, path):
    assert get_error(client.get(f"/exercises/videos/{path}")) == (404, "not_found")


def test_attaching_the_same_video_twice_increments_the_version_once(publisher, device):
    publisher.attach_video()
    publisher.attach_video()

    assert list_values(device, "version") == [2]


def test_text_update_keeps_the_video(publisher, device, video_url):
    publisher.import_records(build_record(title="New"))

    assert get_video_url(device) == video_url


def test_new_poster_changes_the_url(publisher, device, video_url, tmp_path):
    Image.new("RGBA", (16, 9)).save(tmp_path / "poster.png")

    publisher.attach_video(poster=tmp_path / "poster.png")

    assert get_video_url(device) != video_url


def test_photo_becomes_an_upright_scaled_poster_without_exif(publisher, device, client, tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = EXIF_ROTATE_90
    Image.new("RGB", (1440, 2560)).save(tmp_path / "photo.jpg", exif=exif)

    publisher.attach_video(poster=tmp_path / "photo.jpg")

    response = client.get(f"{get_video_url(device)}/poster", buffered=True)
    poster = Image.open(BytesIO(response.data))
    assert (poster.format, poster.size, dict(poster.getexif())) == ("JPEG", (1280, 720), {})


@pytest.mark.parametrize(
    "content", [b"", POSTER_PATH.read_bytes(), VIDEO[:-1]], ids=["empty", "image", "truncated"]
)
def test_invalid_video_is_rejected(publisher, device, tmp_path, content):
    (tmp_path / "video.mp4").write_bytes(content)

    result = publisher.attach_video(video=tmp_path / "video.mp4")

    assert "is not a complete MP4 file" in result.output
    assert list_values(device, "videoId") == [None]


def test_oversized_video_is_rejected(publisher, monkeypatch):
    monkeypatch.setattr("evenday.exercises.media.MAX_VIDEO_BYTES", 1000)

    assert "is larger than 1000 bytes" in publisher.attach_video().output


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({"poster": VIDEO_PATH}, "is not a readable image"),
        ({"exercise_id": "missing"}, "no exercise has the id 'missing'"),
    ],
)
def test_rejected_attachment_stores_no_file(publisher, tmp_path, arguments, expected_message):
    result = publisher.attach_video(**arguments)

    assert expected_message in result.output
    assert not (tmp_path / "media").exists()
