"""Reduces a model's reply to the plain paragraphs that the app shows."""

import re
from datetime import date

from hoofnote.assistant.formatting import format_date

SUBSTITUTIONS = [
    (re.compile(pattern, re.MULTILINE | re.DOTALL), replacement)
    for pattern, replacement in (
        (r"<think>.*?(?:</think>|\Z)", ""),
        (r"^ *(?:```\w*|[-*_=]{3,}) *$", ""),
        # Each heading and list item becomes a paragraph.
        (r"^ *#{1,6} +([^\n]*)", r"\n\1\n"),
        (r"^ *(?:[-*+•>]|\d{1,2}[.)]) +", "\n"),
        (r"!?\[([^\][\n]*)\]\([^()\n]*\)", r"\1"),
        (r"\*+(?=\S)|(?<=\S)\*+|`+|\b_+|_+\b|\x00", ""),
    )
]
ISO_DATE_PATTERN = re.compile(r"\b\d{4}-\d{2}-\d{2}\b")


def spell_out_date(match: re.Match[str]) -> str:
    try:
        return format_date(date.fromisoformat(match[0]), today=date.min)
    except ValueError:
        return match[0]


def convert_to_plain_text(reply: str) -> str:
    for pattern, replacement in SUBSTITUTIONS:
        reply = pattern.sub(replacement, reply)
    paragraphs = re.split(r"\n\s*\n", ISO_DATE_PATTERN.sub(spell_out_date, reply))
    return "\n\n".join(filter(None, (" ".join(paragraph.split()) for paragraph in paragraphs)))
