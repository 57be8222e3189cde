"""A local OpenID Connect issuer. Like Apple and Google, it answers with a form post of a signed ID token."""

import time
from typing import Any
from uuid import NAMESPACE_URL, uuid5

from flask import Blueprint, render_template, request, url_for
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from hoofnote.adapters.identity_providers import IdentityProvider

ISSUER = "https://issuer.hoofnote.invalid"
CLIENT_ID = "hoofnote-dev"
AUTHORIZATION_PATH = "/dev/issuer/authorize"
SIGNING_KEY = RSAKey.generate_key(2048, auto_kid=True)

blueprint = Blueprint("identity_issuer", __name__, template_folder="templates")


def build_test_provider() -> IdentityProvider:
    # A relative endpoint works under whichever host name the phone or the browser reaches this server by.
    metadata = {
        "issuer": ISSUER,
        "authorization_endpoint": AUTHORIZATION_PATH,
        "jwks": KeySet([SIGNING_KEY]).as_dict(private=False),
    }
    return IdentityProvider("dev", "Test account", CLIENT_ID, "id_token", "openid email", metadata)


def issue_id_token(email: str, nonce: str, key: RSAKey = SIGNING_KEY, **overrides: Any) -> str:
    now = int(time.time())
    claims = {
        "iss": ISSUER,
        "aud": CLIENT_ID,
        "sub": str(uuid5(NAMESPACE_URL, f"mailto:{email.lower()}")),
        "iat": now,
        "exp": now + 600,
        "nonce": nonce,
        "email": email,
        "email_verified": True,
    }
    return jwt.encode({"alg": "RS256", "kid": key.kid}, {**claims, **overrides}, key)


@blueprint.get(AUTHORIZATION_PATH)
def show_sign_in_page() -> str:
    return render_template("issuer_sign_in.html")


@blueprint.post(AUTHORIZATION_PATH)
def post_result() -> str:
    result = (
        {"error": "access_denied"}
        if "cancel" in request.form
        else {"id_token": issue_id_token(request.form["email"], request.args["nonce"])}
    )
    return render_template(
        "issuer_result.html",
        callback_url=url_for("platform_sign_in.redirect_to_app"),
        fields={**result, "state": request.args["state"]},
    )
