from marshmallow import fields

from hoofnote.schemas.base import ResponseSchema


class AssistantUsageSchema(ResponseSchema):
    remaining = fields.Integer()
