"""Decides whether a message describes an emergency that is happening now, and which one."""

import re
from collections import Counter
from dataclasses import dataclass
from functools import cache

from hoofnote.assistant.parsing import Sentence
from hoofnote.assistant.patterns import compile_class, compile_pattern, load_vocabulary
from hoofnote.assistant.vital_signs import find_abnormal_readings

GENERAL_SECTION_ID = "emergency-other"
# One strong sign, or two weak ones, reach the threshold.
EMERGENCY_THRESHOLD = 2
WEIGHT_BY_KIND = {"names": 3, "strong": 2, "weak": 1}
MAX_SECTION_COUNT = 2
# Matches the end of the text before a sign: "no sign of", "not", "no heat or".
NEGATION_PATTERN = compile_pattern(
    r"<negation>( <negation_filler>){0,4}(( \S+){1,3} (or|nor)( <negation_filler>){0,3})?$"
)


@dataclass(frozen=True)
class Rule:
    section_id: str
    kind: str
    pattern: re.Pattern[str]


@dataclass(frozen=True)
class Sign:
    section_id: str
    text: str
    weight: int


@cache
def load_rules() -> list[Rule]:
    return [
        Rule(section_id, kind, compile_pattern(pattern))
        for section_id, patterns_by_kind in load_vocabulary("emergency_signs").items()
        for kind, patterns in patterns_by_kind.items()
        for pattern in patterns
    ]


def is_asserted(sentence: Sentence, match: re.Match[str]) -> bool:
    """Whether `match` is stated of the present, and not negated."""
    first_word, last_word = sentence.get_word_at(match.start()), sentence.get_word_at(match.end())
    if last_word.context != "present":
        return False
    negation = NEGATION_PATTERN.search(sentence.text[: match.start()].rstrip())
    if negation is None or compile_class("negation").match(match[0]):
        return True
    # A negation ends with its clause, except in a list: "no fever, colic or diarrhea".
    is_same_clause = sentence.get_word_at(negation.start()).clause_index == first_word.clause_index
    return not is_same_clause and " or" not in negation[0]


def find_signs(sentences: list[Sentence]) -> list[Sign]:
    message = " . ".join(sentence.text for sentence in sentences)
    # "Which hay suits a laminitic?" names a condition without reporting it.
    is_planning = compile_class("planning").search(message) and not compile_class("onset").search(message)
    signs = []
    for sentence in sentences:
        for rule in load_rules():
            weight = 1 if rule.kind == "names" and is_planning else WEIGHT_BY_KIND[rule.kind]
            matches = (
                match for match in rule.pattern.finditer(sentence.text) if is_asserted(sentence, match)
            )
            if match := next(matches, None):
                signs.append(Sign(rule.section_id, match[0], weight))
        signs += [
            Sign(section_id, match[0], WEIGHT_BY_KIND["strong"])
            for section_id, match in find_abnormal_readings(sentence)
            if is_asserted(sentence, match)
        ]
    return list(dict.fromkeys(signs))


def measure_evidence(signs: list[Sign]) -> int:
    """Sum the weights of `signs`. A phrase counts once, however many rules match it or a part of it."""
    counted_signs: list[Sign] = []
    for sign in sorted(signs, key=lambda sign: (sign.weight, len(sign.text)), reverse=True):
        if not any(sign.text in counted.text for counted in counted_signs):
            counted_signs.append(sign)
    return sum(sign.weight for sign in counted_signs)


def detect_emergencies(sentences: list[Sentence]) -> list[str]:
    """Return the ids of the matching Emergency Card sections, best first; none for a routine message."""
    signs = find_signs(sentences)
    if measure_evidence(signs) < EMERGENCY_THRESHOLD:
        return []
    scores: Counter[str] = Counter()
    for sign in signs:
        scores[sign.section_id] += sign.weight
    # Specific first aid goes before the general advice, unless only the general section has a strong sign.
    general_score = scores.pop(GENERAL_SECTION_ID, 0)
    ranking = scores.most_common(MAX_SECTION_COUNT)
    section_ids = [section_id for section_id, score in ranking if score >= EMERGENCY_THRESHOLD]
    if section_ids:
        return section_ids
    return [GENERAL_SECTION_ID if general_score >= EMERGENCY_THRESHOLD or not ranking else ranking[0][0]]
