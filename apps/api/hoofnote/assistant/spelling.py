"""Corrects typos towards the words that the assistant's rules and guides use."""

import re
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA, LCSseq
from spellchecker import SpellChecker

from hoofnote.assistant.patterns import load_vocabulary
from hoofnote.guides.catalog import load_sections

MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 7
SUFFIXES = ("s", "e", "es", "ed", "ing", "y", "ly", "en", "ion")


@cache
def load_english_dictionary() -> SpellChecker:
    return SpellChecker()


@cache
def load_domain_words() -> tuple[str, ...]:
    """Return every word of the vocabulary files and the guides, with its English inflections."""
    vocabularies = [load_vocabulary(name) for name in ("language", "emergency_signs", "search_terms")]
    text = " ".join(
        [*map(str, vocabularies), *(section.text for section in load_sections("metric").values())]
    )
    words = set(re.findall(r"[a-z]{2,}(?![a-z*])", text.lower()))
    prefixes = words | set(re.findall(r"([a-z]+)\*", text))
    inflections = {
        prefix + doubled + suffix
        for prefix in prefixes
        for doubled in ("", prefix[-1])
        for suffix in SUFFIXES
    }
    return tuple(sorted(words | load_english_dictionary().known(prefixes | inflections)))


def correct_word(word: str) -> str:
    """Return the nearest domain word. An English word stays, so "chose" never becomes "choke"."""
    dictionary = load_english_dictionary()
    # A dropped g, as in "rollin". The dictionary lists some of these as words.
    if re.fullmatch(r"\w{3,}in", word) and dictionary[f"{word}g"] > dictionary[word]:
        return f"{word}g"
    if len(word) < MIN_CORRECTED_LENGTH or not word.isalpha() or word in dictionary:
        return word
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    matches = process.extract(
        word, load_domain_words(), scorer=OSA.distance, score_cutoff=max_distance, limit=None
    )

    def rank_match(match: tuple[str, float, int]) -> tuple[float, bool, int, int]:
        candidate, distance, _index = match
        is_anagram = sorted(candidate) == sorted(word)
        shared_letter_count = len(word) if is_anagram else LCSseq.similarity(word, candidate)
        return distance, candidate[0] != word[0], -shared_letter_count, -dictionary[candidate]

    return min(matches, key=rank_match)[0] if matches else word
