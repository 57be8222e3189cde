"""A naive Bayes classifier that recognizes emergencies in wording that no rule anticipates."""

import csv
import math
import re
from collections import Counter
from functools import cache
from importlib.resources import files
from importlib.resources.abc import Traversable
from itertools import pairwise

from hoofnote.assistant.parsing import Sentence, parse_message, stem_words

EXAMPLES_PATH = files("hoofnote.assistant") / "examples.tsv"
SMOOTHING = 0.5
# Scaling by fewer features than this would let one word decide.
MIN_FEATURE_COUNT = 12


def read_labelled_questions(path: Traversable) -> list[dict[str, str]]:
    lines = path.read_text(encoding="utf-8").splitlines()
    return list(csv.DictReader(lines, delimiter="\t", quoting=csv.QUOTE_NONE))


def extract_features(sentences: list[Sentence]) -> set[str]:
    """Return the stems and adjacent pairs. A past or hypothetical word contributes only its context."""
    features: set[str] = set()
    for sentence in sentences:
        stems = stem_words(
            [word.text if word.context == "present" else f"<{word.context}>" for word in sentence.words]
        )
        # "not roll" becomes one token, so that a denied sign does not score as the sign.
        tokens = re.sub(r"\b(not|no) ", r"\1_", " ".join(stems)).split()
        features.update(tokens, map(" ".join, pairwise(["<start>", *tokens])))
    return features


def train_weights(examples: list[tuple[set[str], bool]]) -> dict[str, float]:
    """Return each feature's log-likelihood ratio of an emergency to a routine message."""
    counts: dict[bool, Counter[str]] = {True: Counter(), False: Counter()}
    for features, is_emergency in examples:
        counts[is_emergency].update(features)
    vocabulary = counts[True].keys() | counts[False].keys()
    totals = {label: counter.total() + SMOOTHING * len(vocabulary) for label, counter in counts.items()}

    def compute_likelihood(feature: str, is_emergency: bool) -> float:
        return (counts[is_emergency][feature] + SMOOTHING) / totals[is_emergency]

    return {
        feature: math.log(compute_likelihood(feature, True) / compute_likelihood(feature, False))
        for feature in vocabulary
    }


@cache
def load_weights() -> dict[str, float]:
    rows = read_labelled_questions(EXAMPLES_PATH)
    return train_weights(
        [(extract_features(parse_message(row["question"])), row["label"] == "emergency") for row in rows]
    )


def score_features(features: set[str], weights: dict[str, float]) -> float:
    """Return a score that is positive for an emergency. It is scaled so that length alone cannot raise it."""
    return sum(weights.get(feature, 0) for feature in features) / math.sqrt(
        max(len(features), MIN_FEATURE_COUNT)
    )


def score_emergency(sentences: list[Sentence]) -> float:
    return score_features(extract_features(sentences), load_weights())
