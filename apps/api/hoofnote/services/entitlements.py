"""Changes of plan. Each advances the revision, so that the user's devices pull the new plan."""

from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert

from hoofnote.adapters.external_services import get_external_services
from hoofnote.errors import ApiError
from hoofnote.extensions import db
from hoofnote.models.receipt import Receipt
from hoofnote.models.user import User
from hoofnote.services.revisions import edit_user


def extend_pro(user: User, duration: timedelta) -> None:
    with edit_user(user):
        now = datetime.now(UTC)
        user.pro_expires_at = max(user.pro_expires_at or now, now) + duration


def revoke_pro(user: User) -> None:
    """End Pro now, like a lapse: records made offline until now still upload."""
    with edit_user(user):
        if user.plan == "pro":
            user.pro_expires_at = datetime.now(UTC)


def redeem_receipt(user: User, product_id: str, receipt: str) -> User:
    purchase = get_external_services().receipt_verifier.verify_receipt(product_id, receipt)
    if purchase is None:
        raise ApiError("invalid_receipt", f"receipt proves no purchase of {product_id} to this server.")
    row = {"transaction_id": purchase.transaction_id, "user_id": user.id, "product_id": product_id}
    if db.session.scalar(insert(Receipt).values(row).on_conflict_do_nothing().returning(Receipt.user_id)):
        extend_pro(user, purchase.duration)
    elif db.session.get_one(Receipt, purchase.transaction_id).user_id == user.id:
        # A concurrent request may have redeemed the receipt after `user` was loaded.
        db.session.refresh(user)
    else:
        raise ApiError("receipt_in_use", "receipt belongs to another account.")
    return user
