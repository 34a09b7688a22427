from warmlist.meetings.models import ContactSuggestion, Meeting
from warmlist.meetings.schemas import (
    ContactSuggestionFields,
    ContactSuggestionRecord,
    MeetingFields,
    MeetingRecord,
)
from warmlist.sync.collection import Collection

MEETINGS = Collection(
    name="meetings",
    model=Meeting,
    record_schema=MeetingRecord,
    fields_schema=MeetingFields,
    can_edit_deleted=True,
    erased_values={"title": "", "contact_ids": []},
)

CONTACT_SUGGESTIONS = Collection(
    name="contactSuggestions",
    model=ContactSuggestion,
    record_schema=ContactSuggestionRecord,
    fields_schema=ContactSuggestionFields,
    can_edit_deleted=True,
    erased_values={"name": "", "email": "", "meeting_ids": []},
)
