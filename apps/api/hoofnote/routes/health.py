from hoofnote.api import Blueprint
from hoofnote.schemas.base import EmptySchema
from hoofnote.services.sync_epoch import get_epoch

blueprint = Blueprint("health", __name__)


@blueprint.get("/healthz")
@blueprint.doc(security=[])
@blueprint.response(200, EmptySchema)
def check_health() -> dict[str, str]:
    """Answer 200 when the migrated database answers."""
    get_epoch()
    return {}
