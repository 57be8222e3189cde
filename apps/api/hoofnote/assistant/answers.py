"""The question that an adapter receives, and the answer that it returns."""

from dataclasses import dataclass
from typing import Literal, Protocol

from hoofnote.assistant.horse_profile import HorseProfile
from hoofnote.guides.catalog import Section


@dataclass(frozen=True)
class Question:
    message: str
    units: str
    sections: list[Section]
    """The relevant passages, best first. Empty if the guides do not cover the question."""
    horse: HorseProfile | None
    is_emergency: bool
    has_signs: bool
    """Whether the message reports a sign of illness or injury, even if too little to make an emergency."""
    is_dose_question: bool


@dataclass(frozen=True)
class Answer:
    text: str
    """Plain paragraphs separated by blank lines."""
    source: Literal["guides", "model"]


class AdapterError(Exception):
    """The adapter produced no answer."""


class ModelAdapter(Protocol):
    def generate_answer(self, question: Question) -> Answer: ...
