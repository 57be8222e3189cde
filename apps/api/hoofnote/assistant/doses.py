"""Recognizes a question about a drug dose, and a dose in a model's reply."""

from hoofnote.assistant.parsing import TOKEN_PATTERN, Sentence, fold_text
from hoofnote.assistant.patterns import compile_class, compile_pattern

MEDICINES_SECTION_ID = "emergency-medicines"
DOSE_QUESTION_PATTERNS = [
    compile_pattern(pattern)
    for pattern in (
        "(how much|how many|amount of|quantity of) ~ <drug>",
        "(dose|doses|dosing|<dose_unit>) & <drug>",
        "dosage|(what|which|correct|right|safe) (is the )?dose|how many <dose_unit>",
    )
]
# These units measure only drugs. The others also measure feed and salt, so they need a drug in the reply.
DRUG_AMOUNT_PATTERN = compile_pattern("<quantity>( (of|a|an|full|whole)){0,2} <dose_unit>")
GENERAL_AMOUNT_PATTERN = compile_pattern("<quantity>( (of|a|an|full|whole)){0,2} <general_unit>")
MULTIPLE_DOSE_PATTERN = compile_pattern("(double|triple|half|twice|times) ~ (dose|dosage)")


def is_dose_question(sentences: list[Sentence]) -> bool:
    return any(pattern.search(sentence.text) for sentence in sentences for pattern in DOSE_QUESTION_PATTERNS)


def contains_dose(reply: str) -> bool:
    text = " ".join(TOKEN_PATTERN.findall(fold_text(reply).replace("μ", "u")))
    if DRUG_AMOUNT_PATTERN.search(text) or MULTIPLE_DOSE_PATTERN.search(text):
        return True
    return bool(GENERAL_AMOUNT_PATTERN.search(text) and compile_class("drug").search(text))
