from typing import Any

from hoofnote.api import Blueprint
from hoofnote.routes.authentication import get_caller, require_session
from hoofnote.schemas.assistant import AssistantAnswerSchema, AssistantQuestionSchema, AssistantUsageSchema
from hoofnote.services.assistant import Reply, answer_message
from hoofnote.services.assistant_usage import count_remaining_requests
from hoofnote.services.plans import require_pro

blueprint = Blueprint("assistant", __name__, url_prefix="/assistant")


@blueprint.post("")
@require_session
@blueprint.arguments(AssistantQuestionSchema)
@blueprint.response(200, AssistantAnswerSchema)
def ask_assistant(body: dict[str, Any]) -> Reply:
    """Answer a question.

    Past the daily limit, a message that describes an emergency is still answered, with `remaining` 0.
    """
    return answer_message(get_caller().user, **body)


@blueprint.get("/usage")
@require_session
@blueprint.response(200, AssistantUsageSchema)
def get_usage() -> dict[str, int]:
    """Count the requests left in the user's local day."""
    user = get_caller().user
    require_pro(user)
    return {"remaining": count_remaining_requests(user)}
