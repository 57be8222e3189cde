from typing import Any

from hoofnote.api import Blueprint
from hoofnote.routes.authentication import get_caller, require_session
from hoofnote.schemas.sync import SyncPageSchema, SyncQuerySchema
from hoofnote.services import sync

blueprint = Blueprint("sync", __name__)


@blueprint.get("/sync")
@require_session
@blueprint.arguments(SyncQuerySchema, location="query")
@blueprint.response(200, SyncPageSchema)
def get_changes(query: dict[str, Any]) -> dict[str, Any]:
    """Read one page of the changes after a cursor."""
    return sync.read_page(get_caller(), query["since"], query["limit"])
