"""Combines the choices in a request with those that were made for its parent draft."""

from warmlist.core.schemas import build_field_error
from warmlist.drafts.generator import DraftPurpose
from warmlist.drafts.models import Draft
from warmlist.drafts.schemas import MAX_FACT_CHOICE_COUNT, DraftChoices, DraftCreation


def resolve_choices(creation: DraftCreation, parent: Draft | None) -> DraftChoices:
    """A new purpose keeps the parent's fact choices, and drops its second contact and topic."""
    inherited = DraftChoices.model_validate(parent.choices if parent else {})
    fact_choices = list((inherited.fact_choices | creation.fact_choices).items())
    if creation.purpose not in (None, inherited.purpose):
        inherited = DraftChoices()
    changes = creation.model_dump(include=set(DraftChoices.model_fields), exclude_none=True)
    changes["fact_choices"] = dict(fact_choices[-MAX_FACT_CHOICE_COUNT:])
    choices = inherited.model_copy(update=changes)
    if choices.purpose is DraftPurpose.INTRODUCTION and choices.other_contact_id is None:
        raise build_field_error("other_contact_id", "is required for an introduction")
    if choices.purpose not in (DraftPurpose.INTRODUCTION, DraftPurpose.THANKS):
        return choices.model_copy(update={"other_contact_id": None, "topic": None})
    return choices
