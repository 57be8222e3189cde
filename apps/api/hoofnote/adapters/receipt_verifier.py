"""The boundary to a store's billing."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol


@dataclass(frozen=True)
class Purchase:
    transaction_id: str
    duration: timedelta


class ReceiptVerifier(Protocol):
    def verify_receipt(self, product_id: str, receipt: str) -> Purchase | None:
        """Return None unless `receipt` proves a purchase of `product_id`."""


class RefusingReceiptVerifier:
    """For a server without a store."""

    def verify_receipt(self, product_id: str, receipt: str) -> Purchase | None:
        return None
