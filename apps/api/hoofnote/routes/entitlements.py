from hoofnote.api import Blueprint
from hoofnote.models.user import User
from hoofnote.routes.authentication import get_caller, require_session
from hoofnote.schemas.account import UserSchema
from hoofnote.schemas.entitlements import ReceiptSchema
from hoofnote.services import entitlements

blueprint = Blueprint("entitlements", __name__, url_prefix="/entitlements")


@blueprint.post("/verify")
@require_session
@blueprint.arguments(ReceiptSchema)
@blueprint.response(200, UserSchema)
def verify_receipt(body: dict[str, str]) -> User:
    """Add a purchase's time to the plan. Repeating a receipt adds none."""
    return entitlements.redeem_receipt(get_caller().user, **body)
