from warmlist.signals.models import Signal
from warmlist.signals.schemas import SignalFields, SignalRecord
from warmlist.sync.collection import Change, Collection
from warmlist.sync.writes import WriteContext


def prepare_signal(write: WriteContext, change: Change[Signal]) -> None:
    change.row.is_read_by_touch = False
    if change.row.dismissed:
        change.row.read = True


SIGNALS = Collection(
    name="signals",
    model=Signal,
    record_schema=SignalRecord,
    fields_schema=SignalFields,
    is_hidden_on_free_plan=True,
    erased_values={"summary": "", "opener": "", "event": {}},
    before_save=prepare_signal,
)
