"""Ranks the guide sections for a question with BM25."""

from collections import Counter
from dataclasses import dataclass
from functools import cache
from itertools import pairwise
from typing import Any

import bm25s
from bm25s.stopwords import STOPWORDS_EN_PLUS

from hoofnote.assistant.parsing import TOKEN_PATTERN, Sentence, fold_text, stem_words
from hoofnote.assistant.patterns import load_vocabulary
from hoofnote.guides.catalog import Section, load_sections

STOP_WORDS = frozenset(STOPWORDS_EN_PLUS)
MAX_RESULT_COUNT = 3
MIN_RELATIVE_SCORE = 0.85
GUIDE_MATCH_SCORE = 2
OVERVIEW_SCORE = 0.7
PROSE_WEIGHT = 0.25
# An old illness is background: "He had colic last winter. Which vaccines are due?"
PAST_WEIGHT = 0.4


@dataclass(frozen=True)
class Document:
    section_id: str | None
    """None for the document of subjects that the guides do not cover."""
    guide_terms: list[str]
    topic_terms: list[str]
    detail_terms: list[str]
    prose_terms: list[str]


@dataclass(frozen=True)
class Index:
    documents: list[Document]
    keyword_ranker: bm25s.BM25
    prose_ranker: bm25s.BM25

    def score_term(self, term: str) -> Any:
        """Return an array with the score of `term` in each of `documents`."""
        return self.keyword_ranker.get_scores([term]) + PROSE_WEIGHT * self.prose_ranker.get_scores([term])


def parse_keywords(keywords: str) -> list[str]:
    """Return one term for each keyword. A keyword of two words joins them with an underscore."""
    return ["_".join(stem_words(keyword.split("_"))) for keyword in keywords.split()]


def build_document(section: Section) -> Document:
    vocabulary = load_vocabulary("search_terms")
    keywords = vocabulary["sections"][section.id]
    words = [word for word in TOKEN_PATTERN.findall(fold_text(section.text)) if word not in STOP_WORDS]
    return Document(
        section.id,
        parse_keywords(vocabulary["guides"].get(section.guide_id, "")),
        parse_keywords(keywords.get("topic", "")),
        parse_keywords(keywords.get("detail", "")),
        stem_words(words),
    )


def build_ranker(corpus: list[list[str]], length_normalization: float) -> bm25s.BM25:
    ranker = bm25s.BM25(b=length_normalization)
    ranker.index(corpus, show_progress=False)
    return ranker


@cache
def build_index() -> Index:
    uncovered_terms = parse_keywords(load_vocabulary("search_terms")["uncovered"])
    documents = [
        *map(build_document, load_sections("metric").values()),
        Document(None, uncovered_terms, uncovered_terms, [], []),
    ]
    # A long keyword list means many synonyms, not a diluted subject, so its length is not penalized.
    keyword_ranker = build_ranker([item.topic_terms * 2 + item.detail_terms for item in documents], 0)
    return Index(documents, keyword_ranker, build_ranker([item.prose_terms for item in documents], 0.75))


def weigh_query_terms(sentences: list[Sentence]) -> dict[str, float]:
    """Return the weight of each stem and each pair of adjacent stems."""
    weights: dict[str, float] = {}
    for sentence in sentences:
        stems = stem_words([word.text for word in sentence.words])
        pairs = ["_".join(pair) for pair in pairwise([*stems, ""])]
        for word, stem, pair in zip(sentence.words, stems, pairs, strict=True):
            for term in (stem, pair):
                weights[term] = max(weights.get(term, 0), PAST_WEIGHT if word.context == "past" else 1)
    return weights


def search_sections(sentences: list[Sentence]) -> list[str]:
    """Return the ids of the best sections, best first; none if the guides do not cover the question."""
    index = build_index()
    weights = weigh_query_terms(sentences)
    term_scores = [weight * index.score_term(term) for term, weight in weights.items()]
    overview_ids = load_vocabulary("search_terms")["overviews"]
    scores: dict[str | None, float] = {}
    for document_index, document in enumerate(index.documents):
        guide_weight = max((weights.get(term, 0) for term in document.guide_terms), default=0)
        # Detail keywords and prose only order the sections whose guide or topic the question names.
        if guide_weight or not weights.keys().isdisjoint(document.topic_terms):
            text_score = sum(term_score[document_index] for term_score in term_scores)
            overview_score = OVERVIEW_SCORE if document.section_id in overview_ids else 0
            scores[document.section_id] = (GUIDE_MATCH_SCORE + overview_score) * guide_weight + text_score
    ranking = Counter(scores).most_common(MAX_RESULT_COUNT)
    if not ranking or ranking[0][0] is None:
        return []
    min_score = MIN_RELATIVE_SCORE * ranking[0][1]
    return [section_id for section_id, score in ranking if section_id and score >= min_score]
