from marshmallow import fields

from hoofnote.schemas.account import LocaleSettingsSchema, UserSchema
from hoofnote.schemas.base import ResponseSchema, Schema
from hoofnote.schemas.fields import Email, MailedCode, Password


class SignUpSchema(LocaleSettingsSchema):
    email = Email(required=True)
    password = Password()


class LoginSchema(Schema):
    email = Email(required=True)
    password = Password(min_length=1)


class SessionSchema(ResponseSchema):
    token = fields.String()
    user = fields.Nested(UserSchema)
    server_time = fields.AwareDateTime()


class PasswordChangeSchema(Schema):
    current_password = Password(min_length=1)
    new_password = Password()


class ResetRequestSchema(Schema):
    email = Email(required=True)


class ResetConfirmationSchema(ResetRequestSchema):
    code = MailedCode(40, required=True, metadata={"description": "The 8 digits from the mail."})
    new_password = Password()
