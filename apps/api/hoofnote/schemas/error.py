from marshmallow import fields

from hoofnote.errors import STATUS_BY_CODE
from hoofnote.schemas.base import Schema
from hoofnote.schemas.fields import Choice


class ErrorSchema(Schema):
    code = Choice(*STATUS_BY_CODE, required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))
    server_time = fields.AwareDateTime(metadata={"description": "Present with `clock_skew`."})
