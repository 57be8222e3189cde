from typing import Any

from marshmallow import fields, validate

from hoofnote.schemas.account import UserSchema
from hoofnote.schemas.base import ResponseSchema, Schema
from hoofnote.schemas.records import describe_record_or_tombstone


def build_change_list(component_name: str) -> fields.Raw:
    metadata: dict[str, Any] = {"type": "array", "items": describe_record_or_tombstone(component_name)}
    return fields.Raw(metadata=metadata)


class SyncQuerySchema(Schema):
    since = fields.String(load_default="", metadata={"description": "The previous page's `cursor`."})
    limit = fields.Integer(load_default=1000, validate=validate.Range(1, 5000))


class SyncPageSchema(ResponseSchema):
    """Record lists are raw: the rows come from PostgreSQL with their JSON keys, and skip marshmallow."""

    horses = build_change_list("Horse")
    rides = build_change_list("Ride")
    health_events = build_change_list("HealthEvent")
    providers = build_change_list("Provider")
    user = fields.Nested(UserSchema)
    cursor = fields.String()
    has_more = fields.Boolean()
    progress = fields.Float(metadata={"description": "The share of the account's history read, 0 to 1."})
    server_time = fields.AwareDateTime()
