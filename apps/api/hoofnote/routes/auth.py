from typing import Any

from hoofnote.api import Blueprint
from hoofnote.extensions import limiter
from hoofnote.routes.authentication import get_caller, require_session
from hoofnote.routes.rate_limit_keys import get_address_and_email_key
from hoofnote.schemas.auth import LoginSchema, SessionSchema, SignUpSchema
from hoofnote.services import accounts, sessions
from hoofnote.services.sessions import IssuedToken

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/signup")
@limiter.limit("60 per hour")
@blueprint.doc(security=[])
@blueprint.arguments(SignUpSchema)
@blueprint.response(201, SessionSchema)
def sign_up(body: dict[str, Any]) -> IssuedToken:
    """Create an account and its first session."""
    return sessions.start_session(accounts.create_user(**body))


@blueprint.post("/login")
# A failure counts only once it is answered, so a second limit bounds the attempts that run concurrently.
@limiter.limit("20 per minute", key_func=get_address_and_email_key)
@limiter.limit(
    "10 per 15 minutes",
    key_func=get_address_and_email_key,
    deduct_when=lambda response: response.status_code == 401,
)
@blueprint.doc(security=[])
@blueprint.arguments(LoginSchema)
@blueprint.response(200, SessionSchema)
def log_in(body: dict[str, str]) -> IssuedToken:
    """Start a session with an email and a password."""
    return sessions.start_session(accounts.authenticate_user(**body))


@blueprint.post("/refresh")
@require_session
@blueprint.response(200, SessionSchema)
def refresh_session() -> IssuedToken:
    """Extend the session by 90 days and issue a new token for it."""
    return sessions.refresh_session(get_caller())


@blueprint.post("/logout")
@require_session
@blueprint.response(204)
def log_out() -> None:
    """Revoke the session."""
    sessions.revoke_session(get_caller().session_id)
