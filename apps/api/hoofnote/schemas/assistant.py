from marshmallow import fields

from hoofnote.schemas.base import ResponseSchema, Schema
from hoofnote.schemas.fields import Choice, Text

MAX_MESSAGE_LENGTH = 2000


class AssistantQuestionSchema(Schema):
    message = Text(MAX_MESSAGE_LENGTH, required=True)
    horse_id = fields.UUID(allow_none=True)


class AssistantUsageSchema(ResponseSchema):
    remaining = fields.Integer()


class AssistantAnswerSchema(AssistantUsageSchema):
    text = fields.String(metadata={"description": "Plain paragraphs separated by blank lines."})
    source = Choice("guides", "model", metadata={"description": "What wrote `text`."})
    is_emergency = fields.Boolean()
    guide_section_ids = fields.List(fields.String(), metadata={"description": "Best first. May be empty."})
