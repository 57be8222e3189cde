from hoofnote.api import Blueprint
from hoofnote.extensions import limiter
from hoofnote.routes.authentication import get_caller, require_session
from hoofnote.routes.rate_limit_keys import get_email_key, get_user_key
from hoofnote.schemas.auth import (
    PasswordChangeSchema,
    ResetConfirmationSchema,
    ResetRequestSchema,
    SessionSchema,
)
from hoofnote.schemas.base import EmptySchema
from hoofnote.services import passwords, sessions
from hoofnote.services.sessions import IssuedToken

blueprint = Blueprint("passwords", __name__)


@blueprint.put("/account/password")
@require_session
@limiter.limit("10 per 15 minutes", key_func=get_user_key)
@blueprint.arguments(PasswordChangeSchema)
@blueprint.response(204)
def change_password(body: dict[str, str]) -> None:
    """Change the password and revoke the other sessions."""
    passwords.change_password(get_caller(), **body)


@blueprint.post("/auth/password-reset")
@limiter.limit("30 per hour")
@limiter.limit("5 per hour", key_func=get_email_key, deduct_when=lambda response: response.status_code == 202)
@blueprint.doc(security=[])
@blueprint.arguments(ResetRequestSchema)
@blueprint.response(202, EmptySchema)
def request_reset_code(body: dict[str, str]) -> dict[str, str]:
    """Mail a reset code if the email has an account. The response is the same if it has none."""
    passwords.request_reset_code(body["email"])
    return {}


@blueprint.post("/auth/password-reset/confirm")
@limiter.limit("60 per hour")
@blueprint.doc(security=[])
@blueprint.arguments(ResetConfirmationSchema)
@blueprint.response(200, SessionSchema)
def reset_password(body: dict[str, str]) -> IssuedToken:
    """Set the password with a mailed code, revoke every session and start a new one."""
    return sessions.start_session(passwords.reset_password(**body))
