"""Records each title and company with its source, and what the signal check compares it with."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import insert, text

from warmlist.contacts.models import Contact, SourceKind
from warmlist.signals.classification.changes import Profile
from warmlist.signals.models import ProfileObservation
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.collection import Change
from warmlist.sync.writes import WriteContext

USER_SOURCE = "user"
NETWORK_SOURCE = "network"

# A re-import is compared with that source's latest values, and a first network import with the
# contact's. Anything else is a baseline: another source's first value, or a second row for the
# same contact in one import.
INSERT_IMPORTED_OBSERVATIONS = text("""
    INSERT INTO profile_observations (
        contact_id, source, import_id, title, company, previous_title, previous_company, is_pending
    )
    SELECT incoming.contact_id, :source, :import_id, incoming.title, incoming.company,
           previous.title, previous.company,
           coalesce(latest.import_id <> :import_id, false)
               OR coalesce(previous.title, previous.company) IS NOT NULL
    FROM json_to_recordset(CAST(:records AS json)) AS incoming (
        contact_id uuid, title text, company text, contact_title text, contact_company text
    )
    LEFT JOIN LATERAL (
        SELECT id, import_id, title, company FROM profile_observations
        WHERE contact_id = incoming.contact_id AND source = :source
        ORDER BY id DESC LIMIT 1
    ) AS latest ON true
    LEFT JOIN LATERAL (
        SELECT latest.title, latest.company WHERE latest.import_id <> :import_id
        UNION ALL
        SELECT incoming.contact_title, incoming.contact_company
        WHERE latest.id IS NULL AND :is_network
    ) AS previous ON true
    WHERE (incoming.title, incoming.company) IS DISTINCT FROM (latest.title, latest.company)
""")


class ImportedProfile(NamedTuple):
    contact_id: UUID
    title: str | None
    company: str | None
    # The contact's values before the row merged; `None` for a contact that the row created.
    contact_title: str | None
    contact_company: str | None


def record_imported_profiles(
    write: WriteContext, source: SourceKind, import_id: UUID, profiles: Sequence[ImportedProfile]
) -> None:
    """Record one batch of an import in one statement. Unchanged values insert nothing."""
    first_profiles = {profile.contact_id: profile for profile in reversed(profiles)}
    execute_with_records(
        write,
        INSERT_IMPORTED_OBSERVATIONS,
        [profile._asdict() for profile in first_profiles.values()],
        {"source": source, "import_id": import_id, "is_network": source == NETWORK_SOURCE},
    )


def record_user_profiles(write: WriteContext, changes: Sequence[Change[Contact]]) -> None:
    """Record the titles and companies that a device's edits changed."""
    observations = []
    for change in changes:
        current = Profile(change.row.title, change.row.company)
        previous = Profile(
            change.previous_values.get("title", current.title),
            change.previous_values.get("company", current.company),
        )
        if previous != current:
            observations.append(
                {
                    "contact_id": change.row.id,
                    "source": USER_SOURCE,
                    "title": current.title,
                    "company": current.company,
                    "previous_title": previous.title,
                    "previous_company": previous.company,
                    "is_pending": any(previous),
                }
            )
    if observations:
        write.session.connection().execute(insert(ProfileObservation), observations)
