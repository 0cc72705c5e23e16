import json

import pytest

from evenday.exercises.import_file import MAX_FILE_BYTES
from tests.exercises.support import EXERCISE_ID, PACE, build_record, list_exercises, list_values


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"kind": "yoga"}, "kind: Input should be 'rehab'"),
        ({"title": "  "}, "title: String should have at least 1 character"),
        ({"title": "x" * 61}, "title: String should have at most 60 characters"),
        ({"title": "a\x00"}, "title: contains the non-printing character U+0000"),
        ({"title": "a\ud800"}, "title: contains the non-printing character U+D800"),
        ({"titel": "Rolls"}, "titel: Extra inputs are not permitted"),
        ({"durationMin": 3}, "durationMin: must be 2, because the steps total 120 s"),
        ({"cautions": []}, "cautions: List should have at least 1 item"),
        ({"steps": [{"text": "Rest."}]}, "steps.1.durationSec: Field required"),
        (
            {"steps": [{"text": "Breathe.", "durationSec": 115, "breathingPace": PACE}]},
            "steps.1.durationSec: must be a multiple of the 10 s breathing cycle",
        ),
        (
            {"source": {"publisher": "Example", "url": "http://example.com"}},
            "source.url: URL scheme should be 'https'",
        ),
    ],
)
def test_error_names_the_record_and_field(publisher, overrides, expected_message):
    result = publisher.import_records(build_record(id="valid"), build_record(**overrides))

    assert result.exit_code == 1
    assert f"record 2 ('{EXERCISE_ID}'), field {expected_message}" in result.output


def test_every_invalid_record_is_reported(publisher):
    result = publisher.import_records(build_record(id="Not An Id"), "text")

    assert "record 1 ('Not An Id'), field id" in result.output
    assert "record 2: Input should be a valid dictionary" in result.output


def test_invalid_file_changes_nothing(publisher, device):
    publisher.import_records(build_record())
    expected = list_exercises(device)

    publisher.import_records(build_record(title="New"), build_record(id="b", kind="yoga"))

    assert list_exercises(device) == expected


def test_duplicate_id_is_rejected(publisher):
    result = publisher.import_records(build_record(), build_record(title="Other"))

    assert f"id '{EXERCISE_ID}' is used by more than one record" in result.output


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"", "has 0 bytes", id="empty file"),
        pytest.param(b'[\n{"id" "a"}]', "line 2 column 7", id="syntax error"),
        pytest.param(b"// draft", "near '// draft'", id="comment"),
        pytest.param(b"[]", "one or more records", id="empty array"),
        pytest.param(b'{"id": "a"}', "must contain a JSON array", id="object"),
        pytest.param(b'[{"id": "a", "id": "b"}]', "key 'id' is repeated", id="repeated key"),
        pytest.param('["café"]'.encode("cp1252"), "must be saved as UTF-8", id="Windows-1252"),
        pytest.param(b"[" * 200_000, "is not valid JSON", id="deep nesting"),
        pytest.param(b" " * (MAX_FILE_BYTES + 1), "must have 1 to", id="oversized"),
    ],
)
def test_malformed_file_is_rejected_with_the_cause(publisher, content, expected_message):
    result = publisher.import_bytes(content)

    assert result.exit_code == 1
    assert expected_message in result.output


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_unicode_file_is_decoded(publisher, device, encoding):
    text = json.dumps([build_record(title="Café pause")], ensure_ascii=False)

    publisher.import_bytes(text.encode(encoding))

    assert list_values(device, "title") == ["Café pause"]


@pytest.mark.parametrize("title", [" Café  pause\r\n", "Café\u00a0pause", "Cafe\u0301 pause"])
def test_pasted_text_equals_typed_text(publisher, device, title):
    publisher.import_records(build_record(title=title))

    assert list_values(device, "title") == ["Café pause"]


def test_emoji_sequence_is_kept(publisher, device):
    title = "Stretch \U0001f9d8\u200d\u2640\ufe0f"

    publisher.import_records(build_record(title=title))

    assert list_values(device, "title") == [title]


def test_import_beyond_the_library_limit_is_rolled_back(publisher, device, monkeypatch):
    monkeypatch.setattr("evenday.exercises.service.MAX_LIBRARY_BYTES", 600)
    publisher.import_records(build_record(id="a"))

    result = publisher.import_records(build_record(id="b"))

    assert "over the limit of 600" in result.output
    assert list_values(device, "id") == ["a"]
