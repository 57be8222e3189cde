from typing import Any

from flask import redirect, url_for
from werkzeug import Response

from hoofnote.api import Blueprint
from hoofnote.extensions import limiter
from hoofnote.schemas import platform_sign_in as schemas
from hoofnote.schemas.auth import SessionSchema
from hoofnote.services import platform_sign_in, sessions
from hoofnote.services.sessions import IssuedToken

blueprint = Blueprint("platform_sign_in", __name__, url_prefix="/auth")


@blueprint.get("/providers")
@blueprint.doc(security=[])
@blueprint.response(200, schemas.IdentityProviderSchema(many=True))
def list_providers() -> list[dict[str, str]]:
    """List the configured identity providers, with the values of an expo-auth-session request."""
    return [
        {
            "id": provider.id,
            "name": provider.name,
            "client_id": provider.client_id,
            "authorization_endpoint": url_for(".redirect_to_provider", id=provider.id, _external=True),
        }
        for provider in platform_sign_in.list_providers()
    ]


@blueprint.get("/providers/<id>/authorize")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.AuthorizationQuerySchema, location="query")
@blueprint.response(303)
def redirect_to_provider(query: dict[str, str], id: str) -> Response:
    """Send the app's browser session to the provider's sign-in page."""
    callback_url = url_for(".redirect_to_app", _external=True)
    provider = platform_sign_in.get_provider(id)
    return redirect(platform_sign_in.build_provider_url(provider, callback_url, **query), 303)


@blueprint.post("/platform/callback")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.ProviderResponseSchema, location="form")
@blueprint.response(303)
def redirect_to_app(form: dict[str, str]) -> Response:
    """Relay the provider's form post to the app."""
    return redirect(platform_sign_in.build_app_url(**form), 303)


@blueprint.post("/platform")
@limiter.limit("60 per hour")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.PlatformSignInSchema)
@blueprint.response(200, SessionSchema)
def sign_in_with_platform(body: dict[str, Any]) -> IssuedToken:
    """Start a session with an ID token. A new identity gets a new account with the given settings."""
    return sessions.start_session(platform_sign_in.authenticate_platform_user(**body))
