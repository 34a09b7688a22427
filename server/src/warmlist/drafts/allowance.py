"""Decides whether a request is covered by an earlier draft or uses the daily quota."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import Session, select

from warmlist.drafts.generator import DraftChannel
from warmlist.drafts.models import Draft
from warmlist.drafts.schemas import DraftCreation
from warmlist.plans.models import QuotaKind
from warmlist.plans.quotas import reserve_quota
from warmlist.sync.writes import WriteContext

INCLUDED_REGENERATION_COUNT = 3


@dataclass(frozen=True)
class DraftGroup:
    """A draft that used quota, with its regenerations and its forms for other channels."""

    root_draft_id: UUID | None
    channels: list[DraftChannel]

    def covers_channel(self, channel: DraftChannel) -> bool:
        regeneration_count = len(self.channels) - len(set(self.channels))
        return channel not in self.channels or regeneration_count < INCLUDED_REGENERATION_COUNT


def load_draft_group(session: Session, parent: Draft | None) -> DraftGroup:
    if parent is None or parent.root_draft_id is None:
        return DraftGroup(None, [])
    channels = session.exec(
        select(Draft.channel).where(
            Draft.contact_id == parent.contact_id, Draft.root_draft_id == parent.root_draft_id
        )
    )
    return DraftGroup(parent.root_draft_id, [DraftChannel(channel) for channel in channels])


def charge_draft(write: WriteContext, creation: DraftCreation, parent: Draft | None) -> UUID:
    """Return the new draft's `root_draft_id`, or raise `PlanLimitError`."""
    group = load_draft_group(write.session, parent)
    is_included = write.user.plan == "pro" or group.covers_channel(creation.channel)
    if group.root_draft_id and is_included:
        return group.root_draft_id
    reserve_quota(write, QuotaKind.DRAFTS, creation.id)
    return creation.id
