from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Column, Computed, Index, Integer, String, Text, false, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from warmlist.contacts.relevance import EVIDENCE, RELEVANCE, Evidence
from warmlist.contacts.visibility import IS_SUGGESTIBLE
from warmlist.core.models import (
    ContactChildRow,
    MergeableRow,
    create_erasure_index,
    create_pull_index,
)

Tier = Literal["top", "warm", "other"]
SourceKind = Literal["network", "mail", "addressbook", "phone", "crm_csv", "calendar"]
TouchChannel = Literal["email", "sms", "call", "meeting", "linkedin", "whatsapp", "other"]
TouchIntroductionStep = Literal["ask", "connect"]
FollowUpOwner = Literal["user", "contact"]

# The predicates of the partial indexes. A query must contain one literally to use its index.
HAS_TIER_CADENCE = f"{IS_SUGGESTIBLE} AND NOT is_cadence_deferred AND cadence_days IS NULL"
HAS_OWN_CADENCE = f"{IS_SUGGESTIBLE} AND NOT is_cadence_deferred AND cadence_days IS NOT NULL"
HAS_DEFERRED_CADENCE = f"{IS_SUGGESTIBLE} AND is_cadence_deferred"
IS_UNTOUCHED_KEY_PERSON = (
    f"{IS_SUGGESTIBLE} AND NOT is_cadence_deferred AND tier <> 'other' AND last_touch_at IS NULL"
)

NEVER_LISTED = date(1900, 1, 1)
MAX_ABOUT_LENGTH = 10_000
MAX_ALTERNATE_COUNT = 50


class Contact(MergeableRow, table=True):
    __tablename__ = "contacts"
    # Returning the computed columns would make each insert of a push several times as slow.
    __mapper_args__ = {"eager_defaults": False}  # noqa: RUF012
    __table_args__ = (
        create_pull_index(),
        Index(
            "ix_contacts_tier_cadence",
            *("user_id", "tier", "next_due_at", "last_listed_on", "id"),
            postgresql_where=text(HAS_TIER_CADENCE),
        ),
        Index("ix_contacts_live", "user_id", postgresql_where=text("deleted_at IS NULL")),
        Index(
            "ix_contacts_own_cadence",
            *("user_id", "tier", "cadence_days", "next_due_at", "last_listed_on", "id"),
            postgresql_where=text(HAS_OWN_CADENCE),
        ),
        Index(
            "ix_contacts_deferred_cadence",
            *("user_id", "tier", "last_listed_on", text("relevance DESC"), "id"),
            postgresql_where=text(HAS_DEFERRED_CADENCE),
        ),
        Index(
            "ix_contacts_untouched_key_people",
            *("user_id", "tier", "last_listed_on", text("relevance DESC"), "id"),
            postgresql_where=text(IS_UNTOUCHED_KEY_PERSON),
        ),
        Index(
            "ix_contacts_referred",
            *("user_id", "referred_by_contact_id"),
            postgresql_where=text("referred_by_contact_id IS NOT NULL"),
        ),
    )

    name: str
    nickname: str | None = None
    email: str | None = None
    phone: str | None = None
    # Pydantic copies a mutable default, where it would inspect a factory for each new object.
    alternate_emails: list[str] = Field(default=[], sa_type=ARRAY(Text))
    alternate_phones: list[str] = Field(default=[], sa_type=ARRAY(Text))
    company: str | None = None
    title: str | None = None
    location: str | None = None
    about: str | None = None
    profile_url: str | None = None
    # `YYYY-MM-DD`, or `--MM-DD` when the year is unknown.
    birthday: str | None = None
    connected_on: date | None = None
    # No foreign key: its action could not stamp the row. `referrals` keeps it valid.
    referred_by_contact_id: UUID | None = None

    tier: Tier = Field(default="other", sa_type=String)
    cadence_days: int | None = None
    is_cadence_deferred: bool = False
    # A logged touch ended the deferral, which returns if the last such touch is deleted.
    is_deferral_suspended: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    snoozed_until: date | None = None
    is_archived: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    # The user chose to keep the tier that the contact has, so no other is suggested.
    is_tier_confirmed: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    skipped_at: datetime | None = None
    last_touch_at: datetime | None = None
    next_due_at: date = Field(default=None, nullable=False)
    last_listed_on: date = Field(
        default=NEVER_LISTED, sa_column_kwargs={"server_default": NEVER_LISTED.isoformat()}
    )

    sources: list[SourceKind] = Field(default=[], sa_type=ARRAY(Text))
    # The ids under which each source knows this contact.
    external_ids: dict[str, list[str]] = Field(default={}, sa_type=JSONB)
    # The other names that sources have given it, which only matching reads.
    alternate_names: list[str] = Field(default=[], sa_type=ARRAY(Text))
    # The profile URLs of the contacts that were merged into it, which only matching reads.
    alternate_profile_urls: list[str] = Field(
        default=[], sa_type=ARRAY(Text), sa_column_kwargs={"server_default": "{}"}
    )
    # Keyed hashes of the emails and phones that the user removed. A tombstone's cover all its keys.
    removed_key_hashes: list[str] = Field(
        default=[], sa_type=ARRAY(Text), sa_column_kwargs={"server_default": "{}"}
    )
    # The columns that the user has set, which imports leave alone.
    edited_fields: list[str] = Field(default=[], sa_type=ARRAY(Text))
    sent_mail_count: int = 0
    # The LinkedIn messages in two-way conversations, and the months that had such a conversation.
    message_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    conversation_month_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    meeting_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    is_crm_customer: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    relevance: int = Field(
        default=None, sa_column=Column(Integer, Computed(RELEVANCE, persisted=True), nullable=False)
    )
    evidence: list[Evidence] = Field(
        default=None,
        sa_column=Column(ARRAY(Text), Computed(EVIDENCE, persisted=True), nullable=False),
    )
    # The import that created the contact.
    import_id: UUID | None = None
    is_over_plan_limit: bool = False


class Touch(ContactChildRow, table=True):
    __tablename__ = "touches"
    __table_args__ = (
        create_pull_index(),
        create_erasure_index("note IS NOT NULL OR shared_file_name IS NOT NULL"),
        Index(None, "meeting_id", postgresql_where=text("meeting_id IS NOT NULL")),
        Index(None, "other_contact_id", postgresql_where=text("other_contact_id IS NOT NULL")),
    )

    at: datetime
    channel: TouchChannel = Field(sa_type=String)
    note: str | None = None
    shared_file_name: str | None = None
    # The note that this touch was logged with. No foreign key: a recording is uploaded later.
    voice_note_id: UUID | None = None
    introduction_step: TouchIntroductionStep | None = Field(default=None, sa_type=String)
    # The second person of the introduction, until they are deleted.
    other_contact_id: UUID | None = None
    # `None` when the user logged the touch.
    source: SourceKind | None = Field(default=None, sa_type=String)
    import_id: UUID | None = None
    # A tombstone that keeps it was deleted by the user, so the meeting logs no other touch.
    meeting_id: UUID | None = Field(default=None, foreign_key="meetings.id", ondelete="SET NULL")


class FollowUp(ContactChildRow, table=True):
    __tablename__ = "follow_ups"
    __table_args__ = (
        create_pull_index(),
        create_erasure_index("text <> ''"),
        Index(
            "ix_follow_ups_open",
            *("user_id", "due_date"),
            postgresql_where=text("deleted_at IS NULL AND NOT done"),
        ),
    )

    text: str
    due_date: date | None = None
    done: bool = False
    completed_at: datetime | None = None
    # Who has to act. With `contact`, the user is waiting on them.
    owner: FollowUpOwner = Field(
        default="user", sa_type=String, sa_column_kwargs={"server_default": "user"}
    )
