"""OpenID Connect providers, whose ID tokens Authlib verifies."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from authlib.integrations.base_client import OAuthError
from authlib.integrations.flask_client import FlaskIntegration, FlaskOAuth2App
from requests import RequestException

from hoofnote.errors import ServiceUnavailableError

KEY_FETCH_TIMEOUT_SECONDS = 5


@dataclass
class IdentityProvider:
    id: str
    name: str
    client_id: str
    response_type: str
    scope: str
    # OpenID Provider Metadata: `issuer`, `authorization_endpoint`, and `jwks_uri` or `jwks`.
    metadata: Mapping[str, Any]

    @cached_property
    def client(self) -> FlaskOAuth2App:
        """One client for the process, because it caches the provider's keys."""
        return FlaskOAuth2App(
            FlaskIntegration(self.id),
            client_id=self.client_id,
            client_kwargs={"default_timeout": KEY_FETCH_TIMEOUT_SECONDS},
            **self.metadata,
        )

    def verify_id_token(self, id_token: str, nonce: str) -> Mapping[str, Any] | None:
        """Return the claims, or None when the signature, issuer, audience, expiry or nonce is wrong."""
        try:
            return self.client.parse_id_token({"id_token": id_token}, nonce)
        except RequestException as error:
            raise ServiceUnavailableError(f"The key server of {self.id}") from error
        # Authlib lets ValueError and TypeError through for a token whose header is no JSON object.
        except (OAuthError, ValueError, TypeError):
            return None


def build_apple_provider(client_id: str) -> IdentityProvider:
    metadata = {
        "issuer": "https://appleid.apple.com",
        "authorization_endpoint": "https://appleid.apple.com/auth/authorize",
        "jwks_uri": "https://appleid.apple.com/auth/keys",
    }
    # Apple refuses a request for an ID token alone.
    return IdentityProvider("apple", "Apple", client_id, "code id_token", "email", metadata)


def build_google_provider(client_id: str) -> IdentityProvider:
    metadata = {
        "issuer": "https://accounts.google.com",
        "authorization_endpoint": "https://accounts.google.com/o/oauth2/v2/auth",
        "jwks_uri": "https://www.googleapis.com/oauth2/v3/certs",
    }
    return IdentityProvider("google", "Google", client_id, "id_token", "openid email", metadata)
