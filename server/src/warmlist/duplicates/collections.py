from warmlist.duplicates.models import DuplicatePair
from warmlist.duplicates.schemas import DuplicatePairFields, DuplicatePairRecord
from warmlist.sync.collection import Collection

DUPLICATE_PAIRS = Collection(
    name="duplicatePairs",
    model=DuplicatePair,
    record_schema=DuplicatePairRecord,
    fields_schema=DuplicatePairFields,
)
