"""Loads vocabulary/*.toml and compiles its patterns.

A pattern is a regular expression over normalized words, matched at word boundaries, with these additions:

    <leg>   any alternative of the word class `leg` in language.toml
    swell*  any word that starts with "swell"
    a ~ b   `a`, then `b`, with at most MAX_GAP_WORDS words between them, none a negation or a question word
    a & b   the same in either order; at most once in a pattern, outside parentheses
"""

import re
import tomllib
from functools import cache
from importlib.resources import files
from typing import Any

VOCABULARY_DIRECTORY = files("hoofnote.assistant") / "vocabulary"
MAX_GAP_WORDS = 4
GAP = rf" (?:(?!(?:no|not|but|without|should|how|what|when) )\S+ ){{0,{MAX_GAP_WORDS}}}?"


@cache
def load_vocabulary(name: str) -> dict[str, Any]:
    return tomllib.loads((VOCABULARY_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def expand_word_classes(pattern: str) -> str:
    word_classes = load_vocabulary("language")["classes"]
    return re.sub(r"<(\w+)>", lambda match: f"(?:{'|'.join(word_classes[match[1]])})", pattern)


def compile_pattern(pattern: str) -> re.Pattern[str]:
    if " & " in pattern:
        left, right = pattern.split(" & ")
        pattern = f"(?:{left}) ~ (?:{right})|(?:{right}) ~ (?:{left})"
    expression = re.sub(r"(?<=[a-z])\*", r"\\w*", expand_word_classes(pattern)).replace(" ~ ", GAP)
    return re.compile(rf"(?<!\S)(?:{expression})(?!\S)")


@cache
def compile_class(name: str) -> re.Pattern[str]:
    """Return a pattern that matches any alternative of the word class `name`."""
    return compile_pattern(f"<{name}>")
