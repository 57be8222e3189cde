"""The vaccine list, which is the one source of diseases covered and of booster frequencies."""

import json
import re
import unicodedata
from dataclasses import dataclass
from functools import cache

from hoofnote.guides.catalog import CONTENT_DIRECTORY


@dataclass(frozen=True)
class Vaccine:
    diseases: frozenset[str]
    frequency: str


def normalize_name(name: str) -> str:
    """Return `name` without case, accents and surplus white space."""
    return " ".join(re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFD", name.lower())).split())


@cache
def load_vaccines() -> dict[str, Vaccine]:
    """Return the vaccines by normalized name and alias."""
    entries = json.loads((CONTENT_DIRECTORY / "vaccines.json").read_text(encoding="utf-8"))
    return {
        normalize_name(name): Vaccine(frozenset(entry["diseases"]), entry["frequency"])
        for entry in entries
        for name in (entry["name"], *entry["aliases"])
    }


def get_diseases(vaccine_name: str | None) -> frozenset[str]:
    """Return the diseases that `vaccine_name` covers. An unlisted name covers only itself."""
    name = normalize_name(vaccine_name or "")
    vaccine = load_vaccines().get(name)
    return vaccine.diseases if vaccine else frozenset([name])
