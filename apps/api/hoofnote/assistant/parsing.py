"""Splits a message into normalized words, and marks those that describe the past or a hypothesis."""

import re
import unicodedata
from dataclasses import dataclass
from typing import Literal

from hoofnote.assistant.patterns import compile_class, load_vocabulary
from hoofnote.assistant.spelling import correct_word

Context = Literal["present", "past", "hypothetical"]

SENTENCE_SEPARATOR = re.compile(r"[!?\n]+|\.(?!\d)|(?<!\d)\.")
CLAUSE_SEPARATOR = re.compile(
    r"[;:()—]| [-–] |,(?!\d)|(?<!\d),"
    r"|(?=\b(?:but|because|so|although|though|however)\b)"
    r"|(?=\band (?:now|today|tonight|this|is|has|he|she|hes|shes|his|her|i|im|we|wont|cant)\b)"
)
TOKEN_PATTERN = re.compile(r"\d+(?:[.,]\d+)?|[a-z]+")


@dataclass(frozen=True)
class Word:
    text: str
    clause_index: int
    context: Context


@dataclass(frozen=True)
class Sentence:
    words: list[Word]
    text: str

    def get_word_at(self, offset: int) -> Word:
        """Return the word that holds the character at `offset` of `text`."""
        return self.words[self.text.count(" ", 0, offset)]


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents and apostrophes."""
    return re.sub(r"[\u0300-\u036f'’\u2018`]", "", unicodedata.normalize("NFKD", text).lower())


def normalize_clause(clause: str, name_words: list[str]) -> str:
    replacements = load_vocabulary("language")["replacements"]
    tokens = [token.replace(",", ".") for token in TOKEN_PATTERN.findall(clause)]
    words = [token if token in name_words else correct_word(token) for token in tokens]
    text = " ".join(replacements.get(word, word) for word in words)
    return compile_class("inability").sub("not", text)


def assign_contexts(clause: str, inherited_context: Context) -> list[Context]:
    """Return the context of each word of `clause`. One without a marker continues the previous clause."""
    context = inherited_context
    if compile_class("recent").search(clause):
        context = "present"
    elif compile_class("past").search(clause):
        context = "past"
    elif compile_class("present_tense").search(clause):
        context = "present"

    contexts = [context] * len(clause.split())
    suspicion = compile_class("suspicion").search(clause)
    markers: list[tuple[re.Match[str] | None, Context]] = [
        # "Had laminitis last year now she won't walk" has both, without punctuation between them.
        (compile_class("past").search(clause), "past"),
        (None if suspicion else compile_class("hypothesis").search(clause), "hypothetical"),
    ]
    for marker, marked_context in markers:
        if marker is None or compile_class("recurrence").search(clause):
            continue
        resumption = compile_class("resumption").search(clause, marker.end())
        start_index = clause.count(" ", 0, marker.start())
        if marked_context == "past" and not compile_class("recent").search(clause, 0, marker.start()):
            start_index = 0
        end_index = clause.count(" ", 0, resumption.start()) if resumption else len(contexts)
        contexts[start_index:end_index] = [marked_context] * (end_index - start_index)
    return contexts


def parse_sentence(text: str, name_words: list[str]) -> Sentence:
    words: list[Word] = []
    for clause_index, raw_clause in enumerate(CLAUSE_SEPARATOR.split(text)):
        clause = normalize_clause(raw_clause, name_words)
        contexts = assign_contexts(clause, words[-1].context if words else "present")
        words += [
            Word(word, clause_index, context) for word, context in zip(clause.split(), contexts, strict=True)
        ]
    return Sentence(words, " ".join(word.text for word in words))


def parse_message(message: str, horse_name: str = "") -> list[Sentence]:
    """Parse `message`. The words of `horse_name` are not corrected, so "Colin" never becomes "colic"."""
    name_words = TOKEN_PATTERN.findall(fold_text(horse_name))
    sentences = (parse_sentence(text, name_words) for text in SENTENCE_SEPARATOR.split(fold_text(message)))
    return [sentence for sentence in sentences if sentence.words]
