from typing import Any

from marshmallow import fields, validate

from hoofnote.schemas.account import LocaleSettingsSchema
from hoofnote.schemas.base import ResponseSchema, Schema
from hoofnote.schemas.fields import Text

MAX_ID_TOKEN_LENGTH = 8192


class IdentityProviderSchema(ResponseSchema):
    id = fields.String()
    name = fields.String()
    client_id = fields.String()
    authorization_endpoint = fields.String()


class PlatformSignInSchema(LocaleSettingsSchema):
    identity_provider = Text(40, required=True)
    id_token = Text(MAX_ID_TOKEN_LENGTH, required=True)
    nonce = fields.String(
        required=True,
        validate=validate.Regexp("^[A-Za-z0-9._~-]{43,128}$"),
        metadata={"description": "The PKCE code verifier of the authorization request."},
    )


class OAuthSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        """Keep OAuth's snake_case parameter names."""


class AuthorizationQuerySchema(OAuthSchema):
    redirect_uri = Text(500, required=True)
    state = Text(500, required=True)
    code_challenge = fields.String(required=True, validate=validate.Regexp("^[A-Za-z0-9_-]{43}$"))


class ProviderResponseSchema(OAuthSchema):
    state = Text(4096, required=True)
    id_token = Text(MAX_ID_TOKEN_LENGTH)
    error = Text(200)
