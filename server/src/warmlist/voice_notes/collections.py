from warmlist.sync.collection import Collection
from warmlist.voice_notes import models, schemas

VOICE_NOTES = Collection(
    name="voiceNotes",
    model=models.VoiceNote,
    record_schema=schemas.VoiceNoteRecord,
    fields_schema=schemas.VoiceNoteFields,
    can_delete=True,
)


EXTRACTIONS = Collection(
    name="extractions",
    model=models.Extraction,
    record_schema=schemas.ExtractionRecord,
    fields_schema=schemas.ExtractionFields,
    can_create=True,
    can_delete=True,
)
