"""Splits a message into normalized words, and marks those that describe the past or a hypothesis."""

import re
import unicodedata
from dataclasses import dataclass, replace
from typing import Literal

import snowballstemmer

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


def stem_words(words: list[str]) -> list[str]:
    # A stemmer holds state, so concurrent requests cannot share one.
    return list(snowballstemmer.stemmer("english").stemWords(words))


def normalize_clause(clause: str) -> str:
    replacements = load_vocabulary("language")["replacements"]
    tokens = [token.replace(",", ".") for token in TOKEN_PATTERN.findall(clause)]
    words = [correct_word(token) for token in tokens]
    text = " ".join(replacements.get(word, word) for word in words)
    return compile_class("inability").sub("not", text)


def find_scope_end(clause: str, marker: re.Match[str]) -> int:
    """Return the index of the word at which `clause` returns to the present after `marker`."""
    resumption = compile_class("resumption").search(clause, marker.end())
    return clause.count(" ", 0, resumption.start()) if resumption else len(clause.split())


def assign_contexts(clause: str, inherited_context: Context) -> list[Context]:
    """Return the context of each word of `clause`. One without a marker continues the previous clause."""
    recent = compile_class("recent").search(clause)
    is_present = recent or compile_class("present_tense").search(clause)
    contexts: list[Context] = ["present" if is_present else inherited_context] * len(clause.split())

    past = compile_class("past").search(clause)
    if past and not compile_class("comparison").search(clause):
        # "Had colic last year" is past from its first word; "rolling now after surgery last year" is not.
        start_index = clause.count(" ", 0, past.start()) if recent and recent.start() < past.start() else 0
        for index in range(start_index, find_scope_end(clause, past)):
            contexts[index] = "past"

    hypothesis = compile_class("hypothesis").search(clause)
    if hypothesis and not compile_class("suspicion").search(clause):
        for index in range(clause.count(" ", 0, hypothesis.start()), find_scope_end(clause, hypothesis)):
            contexts[index] = "hypothetical"
    return contexts


def parse_sentence(text: str) -> Sentence:
    words: list[Word] = []
    for clause_index, raw_clause in enumerate(CLAUSE_SEPARATOR.split(text)):
        clause = normalize_clause(raw_clause)
        contexts = assign_contexts(clause, words[-1].context if words else "present")
        words += [
            Word(word, clause_index, context) for word, context in zip(clause.split(), contexts, strict=True)
        ]
    text = " ".join(word.text for word in words)
    if compile_class("relapse").search(text):
        words = [replace(word, context="present") for word in words]
    return Sentence(words, text)


def parse_message(message: str, horse_name: str | None = None) -> list[Sentence]:
    """Parse `message`, with a pronoun for `horse_name`, so that a horse named Maple is no poisonous tree."""
    if horse_name:
        message = re.sub(rf"\b{re.escape(horse_name)}\b", "he", message)
    sentences = map(parse_sentence, SENTENCE_SEPARATOR.split(fold_text(message)))
    return [sentence for sentence in sentences if sentence.words]
