import hashlib
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

import structlog
from sqlmodel import Session

from warmlist.contacts.models import Contact
from warmlist.contacts.service import get_active_contact
from warmlist.core.clock import get_current_time
from warmlist.core.errors import NotFoundError, UnavailableError
from warmlist.core.rate_limits import enforce_rate_limit
from warmlist.core.schemas import build_field_error
from warmlist.core.users import User
from warmlist.drafts.allowance import REWRITE_LIMIT, charge_draft, load_open_group
from warmlist.drafts.assistant.layout import adjust_time_of_day
from warmlist.drafts.assistant.selection import select_content
from warmlist.drafts.choices import resolve_choices
from warmlist.drafts.generator import (
    DraftContent,
    DraftGenerationError,
    DraftGenerator,
    DraftRequest,
    FactKind,
    GeneratedDraft,
)
from warmlist.drafts.models import Draft
from warmlist.drafts.record_loading import load_draft_records
from warmlist.drafts.records import DraftRecords
from warmlist.drafts.schemas import DraftChoices, DraftCreation, DraftFact
from warmlist.plans.limits import require_pro_plan
from warmlist.sync.ownership import get_owned_row
from warmlist.sync.writes import begin_write

MAX_LABEL_LENGTH = 80

logger = structlog.get_logger(__name__)


def create_generated_draft(
    session: Session, generator: DraftGenerator, user: User, creation: DraftCreation
) -> Draft:
    """Generate and store a draft. Quota is charged with the insert, so a failure uses none."""
    if existing := _find_existing_draft(session, user, creation.id):
        return existing
    if creation.signal_id:
        require_pro_plan(user, "signals")
    contact = get_active_contact(session, creation.contact_id, user.id)
    parent = _get_parent(session, contact, creation.parent_draft_id)
    choices = resolve_choices(creation, parent)
    other_contact = _get_other_contact(session, user, contact, choices.other_contact_id)
    now = get_current_time().astimezone(ZoneInfo(user.timezone))
    records = load_draft_records(
        session, user, creation, contact=contact, other_contact=other_contact, now=now
    )
    content = select_content(
        records, creation.channel, choices, can_word_any_fact=generator.can_word_any_fact
    )
    input_hash = _hash_input(content, generator, now)
    if parent and creation.is_refresh and parent.input_hash == input_hash:
        return parent
    is_rewrite = parent is not None and parent.input_hash != input_hash
    _check_allowance(session, user, creation, parent, content, is_rewrite=is_rewrite)
    request = DraftRequest(
        content,
        local_time=now,
        seed=creation.id.int,
        signal_opener=records.signal.opener if records.signal else "",
        contact_drafts=records.contact_drafts,
        account_drafts=records.account_drafts,
        adjusted_draft=_find_adjusted_draft(parent, creation, choices),
    )
    # The generator may call the network, so no lock or connection is held across it.
    session.commit()
    generated = _generate_draft(generator, request)

    write = begin_write(session, user.id)
    if existing := _find_existing_draft(session, user, creation.id):
        return existing
    group = load_open_group(session, user, parent, content)
    # Either contact may have been deleted or merged meanwhile.
    other_contact = _get_other_contact(session, user, contact, choices.other_contact_id)
    draft = Draft(
        id=creation.id,
        user_id=user.id,
        contact_id=get_active_contact(session, contact.id, user.id).id,
        other_contact_id=other_contact.id if other_contact else None,
        parent_draft_id=creation.parent_draft_id,
        root_draft_id=charge_draft(write, creation.id, group, is_rewrite=is_rewrite),
        choices=choices.model_dump(mode="json"),
        input_hash=input_hash,
        is_rewrite=is_rewrite and group is not None,
        channel=creation.channel,
        subject=generated.subject,
        body=generated.body,
        is_generated=True,
        created_at=write.now,
        updated_at=write.now,
    )
    _record_content(draft, content, records)
    write.save_row(draft)
    return draft


def _hash_input(content: DraftContent, generator: DraftGenerator, now: datetime) -> str:
    # A draft that opens with "Good morning" is out of date in the afternoon.
    timed_sample = adjust_time_of_day(content.voice_sample, now.hour)
    return hashlib.sha256(repr((content, timed_sample, type(generator))).encode()).hexdigest()


def _record_content(draft: Draft, content: DraftContent, records: DraftRecords) -> None:
    facts = [
        DraftFact(id=fact.id, kind=fact.kind, label=_shorten(fact.label), is_used=fact.is_used)
        for fact in content.facts
    ]
    draft.purpose, draft.topic = content.purpose, content.topic
    draft.introduction_step = content.introduction_step
    draft.facts = [fact.model_dump(mode="json", by_alias=True) for fact in facts]
    draft.based_on = [fact.label for fact in facts if fact.is_used]
    if records.signal and content.list_used_facts(FactKind.SIGNAL):
        draft.signal_id = records.signal.id
    if follow_ups := content.list_used_facts(FactKind.OWED, FactKind.AWAITED):
        draft.follow_up_id, draft.is_promise = UUID(follow_ups[0].id), follow_ups[0].is_promise
    # A requested follow-up that has no wording is still what the user is writing about.
    requested_id = next((item.id for item in records.follow_ups if item.is_requested), None)
    if requested_id and all(fact.id != str(requested_id) for fact in facts):
        draft.follow_up_id, draft.is_promise = requested_id, False


def _shorten(label: str) -> str:
    return label if len(label) <= MAX_LABEL_LENGTH else f"{label[: MAX_LABEL_LENGTH - 1]}…"


def _find_existing_draft(session: Session, user: User, draft_id: UUID) -> Draft | None:
    if session.get(Draft, draft_id) is None:
        return None
    return get_owned_row(session, Draft, draft_id, user.id)


def _get_parent(session: Session, contact: Contact, parent_draft_id: UUID | None) -> Draft | None:
    if parent_draft_id is None:
        return None
    # An open editor may name a parent that was erased with a note or contact that it mentioned.
    parent = session.get(Draft, parent_draft_id)
    if parent is None or parent.contact_id != contact.id:
        raise NotFoundError(f"contact {contact.id} has no draft {parent_draft_id}")
    return parent


def _get_other_contact(
    session: Session, user: User, contact: Contact, other_contact_id: UUID | None
) -> Contact | None:
    if other_contact_id is None:
        return None
    other_contact = get_active_contact(session, other_contact_id, user.id)
    if other_contact.id == contact.id:
        raise build_field_error("other_contact_id", "must differ from contactId")
    return other_contact


def _find_adjusted_draft(
    parent: Draft | None, creation: DraftCreation, choices: DraftChoices
) -> GeneratedDraft | None:
    """Return the text of `parent` if the request changes one of its choices or its channel."""
    if parent is None or not parent.is_generated or parent.deleted_at or creation.is_regeneration:
        return None
    has_same_choices = DraftChoices.model_validate(parent.choices) == choices
    if has_same_choices and parent.channel == creation.channel:
        return None
    return GeneratedDraft(parent.subject, parent.body)


def _check_allowance(
    session: Session,
    user: User,
    creation: DraftCreation,
    parent: Draft | None,
    content: DraftContent,
    *,
    is_rewrite: bool,
) -> None:
    """Make a trial charge, so that a request over a limit never reaches the generator."""
    group = load_open_group(session, user, parent, content)
    if group and is_rewrite:
        enforce_rate_limit(session, REWRITE_LIMIT, str(group.root_draft_id))
    elif user.plan != "pro":
        savepoint = session.begin_nested()
        charge_draft(begin_write(session, user.id), creation.id, group, is_rewrite=False)
        savepoint.rollback()


def _generate_draft(generator: DraftGenerator, request: DraftRequest) -> GeneratedDraft:
    try:
        return generator.generate_draft(request)
    except DraftGenerationError as error:
        logger.warning("draft_generation_failed", message=str(error))
        raise UnavailableError(str(error), code="assistant_unavailable") from error
