from hoofnote.schemas.base import Schema
from hoofnote.schemas.fields import Choice, Text


class ReceiptSchema(Schema):
    product_id = Choice("pro_monthly", "pro_annual", required=True)
    receipt = Text(100_000, required=True)
