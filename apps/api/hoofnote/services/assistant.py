"""Answers one question: the plan, the allowance, the choice of adapter and the safety rules."""

from dataclasses import dataclass
from uuid import UUID

from flask import current_app

from hoofnote.adapters.assistant_chat_completions import ChatCompletionsAdapter
from hoofnote.adapters.assistant_retrieval import RetrievalAdapter
from hoofnote.assistant.answers import AdapterError, Answer, ModelAdapter, Question
from hoofnote.assistant.doses import contains_dose
from hoofnote.assistant.questions import analyze_question
from hoofnote.errors import ApiError
from hoofnote.models.user import User
from hoofnote.services.assistant_horse import load_horse_profile
from hoofnote.services.assistant_usage import DAILY_LIMIT, refund_request, reserve_request
from hoofnote.services.plans import require_pro

MISSING_HORSE_NOTE = "This horse isn’t backed up yet, so I couldn’t use its records."


@dataclass(frozen=True)
class Reply:
    text: str
    source: str
    remaining: int
    is_emergency: bool
    guide_section_ids: list[str]


def choose_adapter(question: Question) -> ModelAdapter:
    config = current_app.config
    # First aid never waits for a model or depends on its wording, and a model is never asked for a dose.
    if not config["ASSISTANT_MODEL_URL"] or question.is_emergency or question.is_dose_question:
        return RetrievalAdapter()
    return ChatCompletionsAdapter(
        config["ASSISTANT_MODEL_URL"], config["ASSISTANT_MODEL_NAME"], config["ASSISTANT_MODEL_API_KEY"]
    )


def generate_answer(question: Question) -> Answer:
    try:
        answer = choose_adapter(question).generate_answer(question)
    except AdapterError as error:
        current_app.logger.warning("The assistant's adapter failed: %s", error)
        raise ApiError("assistant_unavailable", "The model server gave no answer.") from error
    if answer.source == "model" and contains_dose(answer.text):
        return RetrievalAdapter().generate_answer(question)
    return answer


def answer_message(user: User, message: str, horse_id: UUID | None = None) -> Reply:
    require_pro(user)
    horse = load_horse_profile(user, horse_id) if horse_id else None
    question = analyze_question(message, user.units, horse)

    # The reservation commits, so no lock, transaction or connection is held while the adapter runs.
    reservation = reserve_request(user)
    if reservation is None and not question.is_emergency:
        raise ApiError("assistant_limit_reached", f"The limit of {DAILY_LIMIT} requests a day is reached.")
    try:
        answer = generate_answer(question)
    except Exception:
        if reservation:
            refund_request(user.id, reservation.day)
        raise

    return Reply(
        text=f"{answer.text}\n\n{MISSING_HORSE_NOTE}" if horse_id and not horse else answer.text,
        source=answer.source,
        remaining=reservation.remaining_count if reservation else 0,
        is_emergency=question.is_emergency,
        guide_section_ids=[section.id for section in question.sections],
    )
