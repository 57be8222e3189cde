from sqlalchemy.orm import Mapped, mapped_column

from hoofnote.models.base import Base, UserReference


class Receipt(Base):
    """A purchase whose time has been added to its user's plan."""

    __tablename__ = "receipts"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference]
    product_id: Mapped[str]
