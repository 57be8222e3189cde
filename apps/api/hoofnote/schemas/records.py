"""Record schemas. An input schema validates a PUT body; its subclass documents the stored record."""

from marshmallow import ValidationError, fields, validate

from hoofnote.schemas.base import ResponseSchema, Schema
from hoofnote.schemas.fields import (
    MAX_EMAIL_LENGTH,
    MAX_YEAR,
    MIN_YEAR,
    BoundedFloat,
    BoundedInteger,
    CalendarDate,
    Choice,
    Instant,
    Text,
)

MAX_LABEL_LENGTH = 100
MAX_NOTES_LENGTH = 10_000
WEIGHT_RANGE_KG = (50, 1500)
EVENT_TYPES = ("farrier", "vet", "vaccination", "deworming", "dental", "bodywork", "injury", "weight")

validate_file_path = validate.Regexp(
    "^/files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$", error="Must be /files/<id>, in lower case."
)


def validate_hands_notation(height: float) -> None:
    if round(height % 1, 6) not in (0, 0.1, 0.2, 0.3):
        raise ValidationError("The fraction counts inches and must be .0, .1, .2 or .3.")


class RecordInputSchema(Schema):
    created_at = Instant(required=True)
    updated_at = Instant(required=True)


class HorseInputSchema(RecordInputSchema):
    name = Text(40, required=True)
    breed = Text(MAX_LABEL_LENGTH, allow_none=True)
    color = Text(MAX_LABEL_LENGTH, allow_none=True)
    height_hands = BoundedFloat(8, 20, allow_none=True, validate=[validate_hands_notation])
    weight_kg = BoundedFloat(*WEIGHT_RANGE_KG, allow_none=True)
    birth_year = BoundedInteger(MIN_YEAR, MAX_YEAR, allow_none=True)
    ownership = Text(MAX_NOTES_LENGTH, allow_none=True)
    feed = Text(MAX_NOTES_LENGTH, allow_none=True)
    tack = Text(MAX_NOTES_LENGTH, allow_none=True)
    photo_uri = Text(MAX_LABEL_LENGTH, allow_none=True, validate=[validate_file_path])
    sex = Choice("mare", "gelding", "stallion", allow_none=True)
    registered_name = Text(MAX_LABEL_LENGTH, allow_none=True)
    microchip = Text(MAX_LABEL_LENGTH, allow_none=True)
    passport_number = Text(MAX_LABEL_LENGTH, allow_none=True)
    insurer = Text(MAX_LABEL_LENGTH, allow_none=True)
    medical_alerts = Text(MAX_NOTES_LENGTH, allow_none=True)
    archive_reason = Choice("sold", "retired", "died", allow_none=True)


class RideInputSchema(RecordInputSchema):
    horse_id = fields.UUID(required=True)
    started_at = Instant(required=True)
    duration_min = BoundedInteger(1, 600, required=True)
    discipline = Text(MAX_LABEL_LENGTH, required=True)
    rating = BoundedInteger(1, 10, required=True)
    notes = Text(MAX_NOTES_LENGTH, allow_none=True)
    is_competition = fields.Boolean()
    placing = Text(MAX_LABEL_LENGTH, allow_none=True)


class HealthEventInputSchema(RecordInputSchema):
    horse_id = fields.UUID(required=True)
    type = Choice(*EVENT_TYPES, required=True)
    date = CalendarDate(required=True)
    provider_id = fields.UUID(allow_none=True)
    cost = BoundedFloat(0, 999_999_999, allow_none=True)
    notes = Text(MAX_NOTES_LENGTH, allow_none=True)
    shoe_type = Text(MAX_LABEL_LENGTH, allow_none=True)
    vaccine_name = Text(MAX_LABEL_LENGTH, allow_none=True)
    lot_number = Text(MAX_LABEL_LENGTH, allow_none=True)
    product = Text(MAX_LABEL_LENGTH, allow_none=True)
    eggs_per_gram = BoundedInteger(0, 50_000, allow_none=True)
    weight_kg = BoundedFloat(*WEIGHT_RANGE_KG, allow_none=True)
    next_due_date = CalendarDate(allow_none=True)
    follow_up_done = fields.Boolean()
    completes_follow_up = fields.Boolean()


class ProviderInputSchema(RecordInputSchema):
    name = Text(MAX_LABEL_LENGTH, required=True)
    role = Choice("farrier", "vet", "dentist", "trainer", "barnManager", "other", required=True)
    phone = Text(MAX_LABEL_LENGTH, allow_none=True)
    email = Text(MAX_EMAIL_LENGTH, allow_none=True)
    notes = Text(MAX_NOTES_LENGTH, allow_none=True)


class StoredRecordSchema(ResponseSchema):
    id = fields.UUID()
    deleted = fields.Boolean(metadata={"enum": [False]})


class TombstoneSchema(ResponseSchema):
    id = fields.UUID()
    deleted = fields.Boolean(metadata={"enum": [True]})


class HorseSchema(HorseInputSchema, StoredRecordSchema):
    pass


class RideSchema(RideInputSchema, StoredRecordSchema):
    pass


class HealthEventSchema(HealthEventInputSchema, StoredRecordSchema):
    pass


class ProviderSchema(ProviderInputSchema, StoredRecordSchema):
    pass


STORED_SCHEMAS = (HorseSchema, RideSchema, HealthEventSchema, ProviderSchema, TombstoneSchema)


def describe_record_or_tombstone(component_name: str) -> dict[str, list[dict[str, str]]]:
    """Return the OpenAPI union that marshmallow has no field for."""
    return {"oneOf": [{"$ref": f"#/components/schemas/{name}"} for name in (component_name, "Tombstone")]}
