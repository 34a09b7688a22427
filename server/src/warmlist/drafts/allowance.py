"""Decides whether a request is covered by an earlier draft or uses the daily quota."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, select

from warmlist.core.clock import get_local_date
from warmlist.core.rate_limits import RateLimit
from warmlist.core.users import User
from warmlist.drafts.generator import DraftContent, IntroductionStep
from warmlist.drafts.models import Draft
from warmlist.plans.models import QuotaKind
from warmlist.plans.quotas import reserve_quota
from warmlist.sync.writes import WriteContext

INCLUDED_REGENERATION_COUNT = 3
REWRITE_LIMIT = RateLimit("rewriting one draft", 50, timedelta(days=1))


@dataclass(frozen=True)
class DraftGroup:
    """A draft that used quota, with its regenerations and rewrites."""

    root_draft_id: UUID
    regeneration_count: int


def load_open_group(
    session: Session, user: User, parent: Draft | None, content: DraftContent
) -> DraftGroup | None:
    """Return the group of `parent`, on the day of its root and until one of its drafts is sent.

    A sent request for an introduction leaves the group open for the message to both, on any day.
    """
    if parent is None or parent.root_draft_id is None:
        return None
    drafts = session.exec(
        select(Draft.is_rewrite, Draft.sent, Draft.introduction_step, Draft.created_at).where(
            Draft.contact_id == parent.contact_id, Draft.root_draft_id == parent.root_draft_id
        )
    ).all()
    sent_steps = {step for _, is_sent, step, _ in drafts if is_sent}
    if sent_steps:
        is_connecting = content.introduction_step is IntroductionStep.CONNECT
        is_open = is_connecting and sent_steps == {IntroductionStep.ASK}
    else:
        charged_at = min(created_at for *_, created_at in drafts)
        is_open = get_local_date(charged_at, user.timezone) >= content.today
    regeneration_count = sum(not is_rewrite for is_rewrite, *_ in drafts) - 1
    return DraftGroup(parent.root_draft_id, regeneration_count) if is_open else None


def charge_draft(
    write: WriteContext, draft_id: UUID, group: DraftGroup | None, *, is_rewrite: bool
) -> UUID:
    """Return the new draft's `root_draft_id`, or raise `PlanLimitError`."""
    is_free = is_rewrite or write.user.plan == "pro"
    if group and (is_free or group.regeneration_count < INCLUDED_REGENERATION_COUNT):
        return group.root_draft_id
    reserve_quota(write, QuotaKind.DRAFTS, draft_id)
    return draft_id
