"""Sign-in with a platform account.

Apple, and Google on Android, redirect only to HTTPS, so the server relays their response to the app.
Any app on a phone can claim a URL scheme. The app's PKCE challenge therefore becomes the ID token's
nonce, and the token is accepted only together with the verifier, which never enters the browser.
"""

import re
from collections.abc import Mapping, Sequence
from typing import Any
from urllib.parse import urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import current_app
from itsdangerous import BadData, URLSafeTimedSerializer

from hoofnote.adapters.external_services import get_external_services
from hoofnote.adapters.identity_providers import IdentityProvider
from hoofnote.errors import ApiError, build_field_error
from hoofnote.extensions import db
from hoofnote.models.credentials import PlatformIdentity
from hoofnote.models.user import User
from hoofnote.services.accounts import create_user

STATE_LIFETIME_SECONDS = 3600


def list_providers() -> Sequence[IdentityProvider]:
    return get_external_services().identity_providers


def get_provider(provider_id: str) -> IdentityProvider:
    for provider in list_providers():
        if provider.id == provider_id:
            return provider
    raise ApiError("not_found", "The identity provider is not configured.")


def build_state_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt="platform-sign-in")


def build_provider_url(
    provider: IdentityProvider, callback_url: str, redirect_uri: str, state: str, code_challenge: str
) -> str:
    if not re.fullmatch(current_app.config["APP_REDIRECT_URI_PATTERN"], redirect_uri, re.ASCII):
        raise build_field_error("redirect_uri", "Not an address of the app.")
    parameters = {
        "client_id": provider.client_id,
        "response_type": provider.response_type,
        "response_mode": "form_post",
        "scope": provider.scope,
        "redirect_uri": callback_url,
        "state": build_state_serializer().dumps([redirect_uri, state]),
        "nonce": code_challenge,
    }
    # Apple reads `+` literally, so spaces are percent-encoded.
    return f"{provider.metadata['authorization_endpoint']}?{urlencode(parameters).replace('+', '%20')}"


def build_app_url(state: str, **result: str) -> str:
    """`result` holds the provider's `id_token` or `error`. A fragment keeps it out of servers' logs."""
    try:
        redirect_uri, app_state = build_state_serializer().loads(state, max_age=STATE_LIFETIME_SECONDS)
    except BadData:
        raise build_field_error("state", "Expired, or not issued by this server.") from None
    return f"{redirect_uri}#{urlencode({**result, 'state': app_state})}"


def create_platform_user(claims: Mapping[str, Any], settings: Mapping[str, Any]) -> User:
    """An account that already has the email is never linked: `create_user` refuses it."""
    # Apple sends the flag as a string.
    if not claims.get("email") or claims.get("email_verified") not in (True, "true"):
        raise ApiError("invalid_credentials", "idToken has no verified email.")
    user = create_user(claims["email"].strip().lower(), None, **settings)
    db.session.add(PlatformIdentity(issuer=claims["iss"], subject=claims["sub"], user_id=user.id))
    return user


def authenticate_platform_user(identity_provider: str, id_token: str, nonce: str, **settings: Any) -> User:
    claims = get_provider(identity_provider).verify_id_token(id_token, create_s256_code_challenge(nonce))
    if claims is None:
        raise ApiError("invalid_credentials", "idToken is not valid for this server and nonce.")
    identity = db.session.get(PlatformIdentity, (claims["iss"], claims["sub"]))
    if identity is None:
        return create_platform_user(claims, settings)
    return db.session.get_one(User, identity.user_id)
