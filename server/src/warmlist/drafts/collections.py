from warmlist.core.schemas import build_field_error
from warmlist.drafts.models import Draft
from warmlist.drafts.schemas import DraftFields, DraftRecord
from warmlist.sync.collection import Change, Collection
from warmlist.sync.writes import WriteContext


def prepare_draft(write: WriteContext, change: Change[Draft]) -> None:
    # `input_hash` covers the channel.
    if change.row.is_generated and change.has_changed("channel"):
        raise build_field_error("channel", "cannot change in a generated draft")
    # Earlier apps send the text without `is_edited`.
    if not change.is_new and change.has_changed("subject", "body"):
        change.row.is_edited = True


DRAFTS = Collection(
    name="drafts",
    model=Draft,
    record_schema=DraftRecord,
    fields_schema=DraftFields,
    can_create=True,
    max_count=200_000,
    text_field="body",
    erased_values={
        "subject": None,
        "body": "",
        "based_on": [],
        "facts": [],
        "input_hash": None,
        "topic": None,
        "choices": {},
    },
    before_save=prepare_draft,
)
