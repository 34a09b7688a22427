from uuid import UUID

import structlog
from sqlmodel import Session

from warmlist.contacts.models import Contact
from warmlist.contacts.service import get_active_contact
from warmlist.core.clock import get_current_time
from warmlist.core.errors import NotFoundError, UnavailableError
from warmlist.core.users import User
from warmlist.drafts.allowance import charge_draft, load_draft_group
from warmlist.drafts.facts import load_draft_request
from warmlist.drafts.generator import (
    DraftGenerationError,
    DraftGenerator,
    DraftPurpose,
    DraftRequest,
    GeneratedDraft,
)
from warmlist.drafts.models import Draft
from warmlist.drafts.schemas import DraftCreation
from warmlist.plans.limits import require_pro_plan
from warmlist.sync.ownership import get_owned_row
from warmlist.sync.writes import begin_write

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
    parent = _get_parent(session, user, contact, creation.parent_draft_id)
    if user.plan != "pro":
        _check_allowance(session, user, creation, parent)
    regeneration_index = load_draft_group(session, parent).channels.count(creation.channel)
    request, signal_id = load_draft_request(
        session,
        user,
        contact,
        creation,
        now=get_current_time(),
        regeneration_index=regeneration_index,
    )
    # The generator may call the network, so no lock or connection is held across it.
    session.commit()
    generated = _generate_draft(generator, request)

    write = begin_write(session, user.id)
    if existing := _find_existing_draft(session, user, creation.id):
        return existing
    draft = Draft(
        id=creation.id,
        user_id=user.id,
        contact_id=get_active_contact(session, contact.id, user.id).id,
        signal_id=signal_id,
        follow_up_id=creation.follow_up_id or generated.follow_up_id,
        parent_draft_id=creation.parent_draft_id,
        root_draft_id=charge_draft(write, creation, parent),
        channel=creation.channel,
        purpose=creation.purpose or DraftPurpose.CATCH_UP,
        subject=generated.subject,
        body=generated.body,
        based_on=list(generated.based_on),
        is_generated=True,
        is_promise=generated.is_promise,
        created_at=write.now,
        updated_at=write.now,
    )
    write.save_row(draft)
    return draft


def _find_existing_draft(session: Session, user: User, draft_id: UUID) -> Draft | None:
    if session.get(Draft, draft_id) is None:
        return None
    return get_owned_row(session, Draft, draft_id, user.id)


def _get_parent(
    session: Session, user: User, contact: Contact, parent_draft_id: UUID | None
) -> Draft | None:
    if parent_draft_id is None:
        return None
    parent = get_owned_row(session, Draft, parent_draft_id, user.id)
    if parent.contact_id != contact.id:
        raise NotFoundError(f"contact {contact.id} has no draft {parent_draft_id}")
    return parent


def _check_allowance(
    session: Session, user: User, creation: DraftCreation, parent: Draft | None
) -> None:
    """Make a trial charge, so that a request over the limit never reaches the generator."""
    savepoint = session.begin_nested()
    charge_draft(begin_write(session, user.id), creation, parent)
    savepoint.rollback()


def _generate_draft(generator: DraftGenerator, request: DraftRequest) -> GeneratedDraft:
    try:
        return generator.generate_draft(request)
    except DraftGenerationError as error:
        logger.warning("draft_generation_failed", message=str(error))
        raise UnavailableError(str(error), code="assistant_unavailable") from error
