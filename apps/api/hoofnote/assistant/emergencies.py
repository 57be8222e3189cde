"""Decides whether a message describes an emergency that is happening now, and which one."""

import re
from collections import Counter
from dataclasses import dataclass
from functools import cache

from hoofnote.assistant.classifier import score_emergency
from hoofnote.assistant.parsing import Sentence
from hoofnote.assistant.patterns import compile_class, compile_pattern, load_vocabulary
from hoofnote.assistant.vital_signs import find_abnormal_readings

GENERAL_SECTION_ID = "emergency-other"
WEAK_WEIGHT = 1
STRONG_WEIGHT = 3
WEIGHT_BY_KIND = {"names": STRONG_WEIGHT + WEAK_WEIGHT, "strong": STRONG_WEIGHT, "weak": WEAK_WEIGHT}
# Chosen by 10-fold cross-validation on examples.tsv. Lower values flag more messages of both kinds.
MIN_CLASSIFIER_SCORE = 0.8
MAX_SECTION_COUNT = 2
# Matches the end of the text before a sign: "no sign of", "not", "no heat or".
NEGATION_PATTERN = compile_pattern(
    r"<negation>( <negation_filler>){0,4}(( \S+){1,3} (or|nor)( <negation_filler>){0,3})?$"
)
NEGATED_LIST_PATTERN = compile_pattern(r"no( \S+){1,2}$")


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


@dataclass(frozen=True)
class Triage:
    emergency_section_ids: list[str]
    """Best first. Empty for a routine message."""
    has_signs: bool
    """Whether the message reports any sign, even if too little to make an emergency."""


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
    preceding_text = sentence.text[: match.start()].rstrip()
    if sentence.text.startswith(" or ", match.end()) and NEGATED_LIST_PATTERN.search(preceding_text):
        return False
    negation = NEGATION_PATTERN.search(preceding_text)
    if negation is None or compile_class("negation").match(match[0]):
        return True
    # A negation ends with its clause, except in a list: "no fever, colic or diarrhea".
    is_same_clause = sentence.get_word_at(negation.start()).clause_index == first_word.clause_index
    return not is_same_clause and " or" not in negation[0]


def has_cue(sentences: list[Sentence], class_name: str) -> bool:
    return any(compile_class(class_name).search(sentence.text) for sentence in sentences)


def count_routine_cues(sentences: list[Sentence]) -> int:
    """Return 0, 1 or 2: one for an everyday subject, and one for a reassuring word."""
    is_everyday = has_cue(sentences, "planning") or has_cue(sentences, "everyday")
    return is_everyday + has_cue(sentences, "reassurance")


def find_signs(sentences: list[Sentence]) -> list[Sign]:
    # "Which hay suits a laminitic?" names a condition without reporting it.
    is_planning = has_cue(sentences, "planning") and not has_cue(sentences, "onset")
    signs = []
    for sentence in sentences:
        for rule in load_rules():
            weight = WEAK_WEIGHT if rule.kind == "names" and is_planning else WEIGHT_BY_KIND[rule.kind]
            matches = (
                match for match in rule.pattern.finditer(sentence.text) if is_asserted(sentence, match)
            )
            if match := next(matches, None):
                signs.append(Sign(rule.section_id, match[0], weight))
        signs += [
            Sign(section_id, match[0], STRONG_WEIGHT)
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


def rank_sections(signs: list[Sign]) -> list[str]:
    scores: Counter[str] = Counter()
    for sign in signs:
        scores[sign.section_id] += sign.weight
    # Specific first aid goes before the general advice, unless a single weak sign is all that points to it.
    general_score = scores.pop(GENERAL_SECTION_ID, 0)
    ranking = scores.most_common(MAX_SECTION_COUNT)
    if not ranking or (general_score >= STRONG_WEIGHT and ranking[0][1] == WEAK_WEIGHT):
        return [GENERAL_SECTION_ID]
    return [section_id for section_id, score in ranking if score >= STRONG_WEIGHT] or [ranking[0][0]]


def triage_message(sentences: list[Sentence]) -> Triage:
    """Flag on the signs or on the classifier's score. Each routine cue raises both thresholds."""
    signs = find_signs(sentences)
    cue_count = count_routine_cues(sentences)
    score = score_emergency(sentences)
    evidence = measure_evidence(signs) + (WEAK_WEIGHT if signs and score > 0 else 0)
    is_emergency = evidence >= WEAK_WEIGHT * (1 + cue_count) or score > MIN_CLASSIFIER_SCORE + cue_count
    return Triage(rank_sections(signs) if is_emergency else [], has_signs=bool(signs))
