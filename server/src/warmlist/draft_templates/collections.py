from warmlist.draft_templates.models import DraftTemplate
from warmlist.draft_templates.schemas import DraftTemplateFields, DraftTemplateRecord
from warmlist.sync.collection import Collection

DRAFT_TEMPLATES = Collection(
    name="draftTemplates",
    model=DraftTemplate,
    record_schema=DraftTemplateRecord,
    fields_schema=DraftTemplateFields,
    can_create=True,
    can_delete=True,
    can_undelete=True,
    max_count=200,
    text_field="body",
    erased_values={"name": "", "subject": None, "body": ""},
)
