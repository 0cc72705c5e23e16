"""The records of an import file and their validation rules."""

import math
import unicodedata
from typing import Annotated

from pydantic import (
    AnyUrl,
    BeforeValidator,
    ConfigDict,
    Field,
    UrlConstraints,
    ValidationInfo,
    field_validator,
)

from evenday.exercises.schemas import ExerciseContent, ExerciseKind
from evenday.schemas import ApiSchema

SECONDS_PER_MINUTE = 60
CONTROL_AND_SURROGATE_CATEGORIES = ("Cc", "Cs")


def _normalize_text(value: object) -> object:
    """Collapse whitespace and compose accents, so that pasted text equals typed text."""
    if not isinstance(value, str):
        return value
    text = " ".join(unicodedata.normalize("NFC", value).split())
    for character in text:
        if unicodedata.category(character) in CONTROL_AND_SURROGATE_CATEGORIES:
            raise ValueError(f"contains the non-printing character U+{ord(character):04X}")
    return text


_normalized = BeforeValidator(_normalize_text)
Label = Annotated[str, Field(min_length=1, max_length=60), _normalized]
Paragraph = Annotated[str, Field(min_length=1, max_length=240), _normalized]
BreathSeconds = Annotated[int, Field(ge=2, le=15)]


class ImportSchema(ApiSchema):
    """Rejects unknown keys: a misspelt optional field would otherwise be dropped silently."""

    model_config = ConfigDict(extra="forbid")


class BreathingPaceRecord(ImportSchema):
    inhale_sec: BreathSeconds
    exhale_sec: BreathSeconds


class StepRecord(ImportSchema):
    text: Paragraph
    breathing_pace: BreathingPaceRecord | None = None
    duration_sec: Annotated[int, Field(ge=5, le=600)]

    @field_validator("duration_sec")
    @classmethod
    def require_whole_breaths(cls, duration_sec: int, info: ValidationInfo) -> int:
        if pace := info.data.get("breathing_pace"):
            cycle_sec = pace.inhale_sec + pace.exhale_sec
            if duration_sec % cycle_sec:
                raise ValueError(f"must be a multiple of the {cycle_sec} s breathing cycle")
        return duration_sec


class SourceRecord(ImportSchema):
    publisher: Label
    url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], max_length=500)] | None = None


class ExerciseRecord(ImportSchema):
    id: Annotated[str, Field(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=60), _normalized]
    kind: Annotated[ExerciseKind, _normalized]
    title: Label
    purpose: Paragraph
    position: Label
    steps: Annotated[list[StepRecord], Field(min_length=1, max_length=20)]
    duration_min: int
    easier_version: Paragraph
    cautions: Annotated[list[Paragraph], Field(min_length=1, max_length=6)]
    source: SourceRecord

    @field_validator("duration_min")
    @classmethod
    def require_total_of_steps(cls, duration_min: int, info: ValidationInfo) -> int:
        if steps := info.data.get("steps"):
            total_sec = sum(step.duration_sec for step in steps)
            expected_min = math.ceil(total_sec / SECONDS_PER_MINUTE)
            if duration_min != expected_min:
                raise ValueError(f"must be {expected_min}, because the steps total {total_sec} s")
        return duration_min

    def build_content(self) -> ExerciseContent:
        fields = self.model_dump(mode="json")
        step_texts = [step.text for step in self.steps]
        return ExerciseContent.model_validate(
            fields | {"steps": step_texts, "stepTimings": fields["steps"]}
        )
