"""Finds abnormal temperature, pulse and breathing figures in a sentence."""

import re
from collections.abc import Iterator

from hoofnote.assistant.parsing import Sentence
from hoofnote.assistant.patterns import compile_class, compile_pattern

# Each range is (exclusive minimum, inclusive maximum). A figure above the maximum is no vital sign.
FEVER_RANGES = ((39.2, 44), (102.5, 111))
PULSE_RANGES = ((50, 250),)
BREATH_RANGES = ((29, 150),)

NUMBER = r"(\d+(?:\.\d+)?)(?! <other_unit>(?!\S))"
READINGS = [
    (section_id, compile_pattern(pattern), ranges)
    for section_id, pattern, ranges in (
        ("emergency-fever", f"<temperature> ~ {NUMBER}", FEVER_RANGES),
        ("emergency-fever", f"{NUMBER} ~ <temperature>", FEVER_RANGES),
        ("emergency-fever", r"(\d+\.\d)(?! <other_unit>(?!\S))", FEVER_RANGES),
        ("emergency-fever", f"(?:he|she) (?:is|was|reads) (?:at |running )?{NUMBER}", FEVER_RANGES[1:]),
        ("emergency-other", f"<pulse> <reading_link>{{0,4}}{NUMBER}", PULSE_RANGES),
        ("emergency-other", f"{NUMBER} (?:bpm|beats)", PULSE_RANGES),
        ("emergency-breathing", f"<respiration> <reading_link>{{0,4}}{NUMBER}", BREATH_RANGES),
        ("emergency-breathing", f"{NUMBER} breaths", BREATH_RANGES),
    )
]


def is_explained(section_id: str, sentence: Sentence) -> bool:
    """Whether the figure is the weather's, or a pulse or breathing rate that exercise accounts for."""
    if section_id == "emergency-fever":
        return bool(compile_class("weather").search(sentence.text)) and not compile_class(
            "body_temperature"
        ).search(sentence.text)
    return bool(compile_class("exertion").search(sentence.text)) and not compile_class("at_rest").search(
        sentence.text
    )


def find_abnormal_readings(sentence: Sentence) -> Iterator[tuple[str, re.Match[str]]]:
    """Yield the id of the emergency section and the match, for each abnormal figure."""
    for section_id, pattern, ranges in READINGS:
        for match in pattern.finditer(sentence.text):
            is_abnormal = any(minimum < float(match[1]) <= maximum for minimum, maximum in ranges)
            if is_abnormal and not is_explained(section_id, sentence):
                yield section_id, match
