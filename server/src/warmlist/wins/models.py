from datetime import date
from decimal import Decimal

from sqlalchemy import Numeric
from sqlmodel import Field

from warmlist.core.models import ContactChildRow, create_erasure_index, create_pull_index


class Win(ContactChildRow, table=True):
    __tablename__ = "wins"
    __table_args__ = (create_pull_index(), create_erasure_index("text <> '' OR amount IS NOT NULL"))

    text: str
    won_on: date
    amount: Decimal | None = Field(default=None, sa_type=Numeric)
    # An ISO 4217 code. A win with an amount has one.
    currency: str | None = None
