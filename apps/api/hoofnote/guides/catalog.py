"""The guides and articles in content/, which the app also bundles through packages/guides."""

import json
import re
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from typing import Any

CONTENT_DIRECTORY = files("hoofnote.guides") / "content"
GUIDE_IDS = (
    "emergency",
    "vaccination",
    "deworming",
    "lameness",
    "seasons",
    "feeding",
    "fitness",
    "measurements",
    "care",
)
# The JSON writes a measurement as `{metric text|imperial text}`.
MEASUREMENT_PATTERN = re.compile(r'\{(?P<metric>[^{}|"]+)\|(?P<imperial>[^{}|"]+)\}')


@dataclass(frozen=True)
class Section:
    id: str
    guide_id: str
    heading: str
    body: str
    rows: list[tuple[str, str]]
    points: list[str]
    do_now: list[str]
    avoid: list[str]
    vaccine_name: str | None

    @property
    def is_emergency(self) -> bool:
        return bool(self.do_now)

    @property
    def details(self) -> list[str]:
        """Everything after `body`, as sentences."""
        lines = [
            *(f"{label}: {value}" for label, value in self.rows),
            *self.points,
            *self.do_now,
            *self.avoid,
        ]
        return [line if line.endswith(".") else f"{line}." for line in lines]

    @property
    def text(self) -> str:
        return " ".join([f"{self.heading}:", self.body, *self.details])


@cache
def load_guide(guide_id: str, units: str) -> Any:
    """Return the JSON of `guide_id`, with measurements in `units` ("metric" or "imperial")."""
    source = (CONTENT_DIRECTORY / f"{guide_id}.json").read_text(encoding="utf-8")
    return json.loads(MEASUREMENT_PATTERN.sub(lambda match: match[units], source))


@cache
def load_sections(units: str) -> dict[str, Section]:
    """Return the sections of every guide by id, in display order."""
    return {
        section["id"]: Section(
            id=section["id"],
            guide_id=guide_id,
            heading=section["heading"],
            body=section["body"],
            rows=[(row["label"], row["value"]) for row in section.get("rows", [])],
            points=section.get("points", []),
            do_now=section.get("doNow", []),
            avoid=section.get("avoid", []),
            vaccine_name=section.get("vaccineName"),
        )
        for guide_id in GUIDE_IDS
        for section in load_guide(guide_id, units)["sections"]
    }
