from marshmallow import fields, validate

from hoofnote.schemas.base import ResponseSchema, Schema
from hoofnote.schemas.fields import Choice, Text

FILE_KINDS = ("photo", "export")


class UploadQuerySchema(Schema):
    name = Text(
        200,
        validate=[
            validate.Regexp(r"^[^\x00-\x1f\x7f/\\]+\.csv$", error="Must be a file name ending in .csv.")
        ],
        metadata={"description": "The file name of an export. Required for `text/csv`."},
    )


class FileListQuerySchema(Schema):
    kind = Choice(*FILE_KINDS, load_default="export")


class StoredFileSchema(ResponseSchema):
    id = fields.UUID()
    kind = Choice(*FILE_KINDS)
    name = fields.String(allow_none=True)
    byte_count = fields.Integer()
    created_at = fields.AwareDateTime()
    expires_at = fields.AwareDateTime(allow_none=True)
