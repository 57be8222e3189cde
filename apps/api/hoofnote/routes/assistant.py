from flask_jwt_extended import jwt_required

from hoofnote.api import Blueprint
from hoofnote.routes.authentication import get_caller
from hoofnote.schemas.assistant import AssistantUsageSchema
from hoofnote.services.assistant_usage import count_remaining_requests
from hoofnote.services.plans import require_pro

blueprint = Blueprint("assistant", __name__, url_prefix="/assistant")


@blueprint.get("/usage")
@jwt_required()
@blueprint.response(200, AssistantUsageSchema)
def get_usage() -> dict[str, int]:
    """Count the requests left in the user's local day."""
    user = get_caller().user
    require_pro(user)
    return {"remaining": count_remaining_requests(user)}
