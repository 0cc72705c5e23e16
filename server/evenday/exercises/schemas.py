from typing import Literal

from evenday.schemas import ResponseSchema

ExerciseKind = Literal["rehab", "relaxation", "mindfulness"]


class BreathingPace(ResponseSchema):
    inhale_sec: int
    exhale_sec: int


class StepTiming(ResponseSchema):
    duration_sec: int
    breathing_pace: BreathingPace | None


class ExerciseSource(ResponseSchema):
    publisher: str
    url: str | None


class ExerciseContent(ResponseSchema):
    kind: ExerciseKind
    title: str
    purpose: str
    position: str
    duration_min: int
    steps: list[str]
    step_timings: list[StepTiming]
    easier_version: str
    cautions: list[str]
    source: ExerciseSource


class Exercise(ExerciseContent):
    """`stepTimings` has one item for each item of `steps`, in the same order."""

    id: str
    version: int
    video_id: str | None


class ExerciseList(ResponseSchema):
    exercises: list[Exercise]
