from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, WithJsonSchema

from warmlist.core.schemas import WITHOUT_NUL, CalendarDate
from warmlist.sync.base_schemas import ContactChildRecord, WritableFields

# Text in JSON, so that no device reads it as a binary fraction. Some currencies have 3 decimals.
Amount = Annotated[
    Decimal,
    Field(gt=0, max_digits=15, decimal_places=3),
    AfterValidator(Decimal.normalize),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,12}(\.[0-9]{1,3})?$"}),
]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]


class WinFields(WritableFields):
    contact_id: UUID
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500), WITHOUT_NUL
    ]
    won_on: CalendarDate
    amount: Amount | None = None
    currency: CurrencyCode | None = None


class WinRecord(ContactChildRecord):
    text: str
    won_on: date
    amount: str | None
    currency: str | None
