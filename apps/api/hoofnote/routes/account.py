from typing import Any

from hoofnote.api import Blueprint
from hoofnote.models.user import User
from hoofnote.routes.authentication import get_caller, require_session
from hoofnote.schemas.account import SettingsSchema, UserSchema
from hoofnote.services import account_deletion, accounts

blueprint = Blueprint("account", __name__, url_prefix="/account")


@blueprint.get("")
@require_session
@blueprint.response(200, UserSchema)
def get_account() -> User:
    """Read the user, the plan and the settings."""
    return get_caller().user


@blueprint.patch("")
@require_session
@blueprint.arguments(SettingsSchema)
@blueprint.response(200, UserSchema)
def update_settings(settings: dict[str, Any]) -> User:
    """Change the given settings and keep the others."""
    return accounts.update_settings(get_caller().user, settings)


@blueprint.delete("")
@require_session
@blueprint.response(204)
def delete_account() -> None:
    """Delete the user with all records, sessions, identities and files."""
    account_deletion.delete_account(get_caller().user.id)
