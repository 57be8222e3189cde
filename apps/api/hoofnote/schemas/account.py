from marshmallow import fields, validate

from hoofnote.schemas.base import ResponseSchema, Schema
from hoofnote.schemas.fields import BoundedInteger, Choice, validate_time_zone


class LocaleSettingsSchema(Schema):
    units = Choice("metric", "imperial")
    currency = fields.String(validate=[validate.Length(equal=3), validate.Regexp("^[A-Z]{3}$")])
    time_zone = fields.String(validate=validate_time_zone)


class SettingsSchema(LocaleSettingsSchema):
    reminder_enabled = fields.Boolean()
    overdue_reminder_enabled = fields.Boolean()
    reminder_lead_days = fields.Integer(strict=True, validate=validate.OneOf([0, 1, 3, 7]))
    reminder_hour = BoundedInteger(0, 23)


class UserSchema(SettingsSchema, ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    created_at = fields.AwareDateTime()
    plan = Choice("free", "pro")
    pro_expires_at = fields.AwareDateTime(allow_none=True)
    has_password = fields.Boolean()
