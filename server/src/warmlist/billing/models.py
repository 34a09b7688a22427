from datetime import datetime
from uuid import UUID

from sqlalchemy import String
from sqlmodel import Field, SQLModel

from warmlist.billing.verification import PurchaseState, Store


class Purchase(SQLModel, table=True):
    """A store's latest statement about one App Store transaction or Play purchase token."""

    __tablename__ = "purchases"

    store: Store = Field(sa_type=String, primary_key=True)
    purchase_id: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    product_id: str
    state: PurchaseState = Field(sa_type=String)
    expires_at: datetime
    stated_at: datetime
    # None until a notification states it. A subscription starts with auto-renewal on.
    is_renewal_expected: bool | None = None


class StoreNotification(SQLModel, table=True):
    """A processed notification, kept so that a redelivery changes nothing."""

    __tablename__ = "store_notifications"

    id: UUID = Field(primary_key=True)
    received_at: datetime
