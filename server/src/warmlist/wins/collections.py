from warmlist.core.schemas import build_field_error
from warmlist.sync.collection import Change, Collection
from warmlist.sync.writes import WriteContext
from warmlist.wins.models import Win
from warmlist.wins.schemas import WinFields, WinRecord


def require_currency(_write: WriteContext, change: Change[Win]) -> None:
    if change.row.amount is not None and change.row.currency is None:
        raise build_field_error("currency", "is required with an amount")


WINS = Collection(
    name="wins",
    model=Win,
    record_schema=WinRecord,
    fields_schema=WinFields,
    can_create=True,
    can_delete=True,
    can_undelete=True,
    max_count=20_000,
    text_field="text",
    erased_values={"text": "", "amount": None},
    before_save=require_currency,
)
