"""Compares pending observations with their previous values, in a fixed number of statements."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text

from warmlist.contacts.visibility import IS_SUGGESTIBLE
from warmlist.signals.classification.changes import (
    Profile,
    apply_company_correction,
    classify_change,
    has_value,
    is_known_change,
)
from warmlist.signals.events import DetectedSignal, SignalEvent, SignalKind
from warmlist.signals.observations import NETWORK_SOURCE, USER_SOURCE
from warmlist.signals.renames import Move, find_renames
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.writes import WriteContext

# The outer SELECT reads the snapshot from before the UPDATE, so it still sees `is_pending`.
CLAIM_PENDING_HISTORIES = text(f"""
    WITH claimed AS (
        UPDATE profile_observations SET is_pending = false
        FROM contacts
        WHERE is_pending AND contacts.id = contact_id AND contacts.user_id = :user_id
        RETURNING contact_id, contacts.deleted_at IS NULL AS is_live,
                  (profile_url IS NOT NULL OR 'network' = ANY(sources))
                      AND {IS_SUGGESTIBLE} AS can_raise_signal
    )
    SELECT contact_id, can_raise_signal, id, source, is_pending,
           title, company, previous_title, previous_company
    FROM (SELECT DISTINCT contact_id, can_raise_signal FROM claimed WHERE is_live) AS contact
    JOIN profile_observations USING (contact_id)
    ORDER BY contact_id, id
""")  # noqa: S608 - only constants are interpolated

# Each observation keeps the values that it replaced, so that undoing its import can restore them.
FOLLOW_OBSERVATIONS = text("""
    WITH change AS (
        SELECT record.contact_id, record.observation_id,
               contacts.title AS replaced_title, contacts.company AS replaced_company,
               CASE WHEN 'title' = ANY(edited_fields) THEN contacts.title
                    ELSE coalesce(record.title, contacts.title) END AS title,
               CASE WHEN 'company' = ANY(edited_fields) THEN contacts.company
                    ELSE coalesce(record.company, contacts.company) END AS company
        FROM json_to_recordset(CAST(:records AS json)) AS record (
            contact_id uuid, observation_id bigint, title text, company text
        )
        JOIN contacts ON contacts.id = record.contact_id
    ), followed AS (
        UPDATE contacts SET title = change.title, company = change.company, version = :version
        FROM change
        WHERE contacts.id = change.contact_id
          AND (contacts.title, contacts.company) IS DISTINCT FROM (change.title, change.company)
    )
    UPDATE profile_observations AS observation
    SET replaced_title = nullif(change.replaced_title, change.title),
        replaced_company = nullif(change.replaced_company, change.company)
    FROM change
    WHERE (observation.contact_id, observation.id) = (change.contact_id, change.observation_id)
""")


class Observation(NamedTuple):
    contact_id: UUID
    can_raise_signal: bool
    id: int
    source: str
    is_pending: bool
    title: str | None
    company: str | None
    previous_title: str | None
    previous_company: str | None

    @property
    def current(self) -> Profile:
        return Profile(self.title, self.company)

    @property
    def previous(self) -> Profile:
        return Profile(self.previous_title, self.previous_company)


@dataclass(frozen=True)
class ProfileChange:
    observation: Observation
    previous: Profile
    kind: SignalKind
    is_announced: bool


def consume_profile_changes(write: WriteContext) -> list[DetectedSignal]:
    """Move contacts to their imported titles and companies, and return the changes to announce."""
    write.session.flush()
    observations = list(map(Observation._make, write.execute(CLAIM_PENDING_HISTORIES)))
    histories = groupby(observations, key=lambda row: row.contact_id)
    changes = [change for _, history in histories for change in _find_changes(list(history))]
    _follow_imports(write, observations, changes)
    changes = _discount_renames(write, changes)
    return [_create_signal(write, change) for change in changes if change.is_announced]


def _discount_renames(write: WriteContext, changes: Sequence[ProfileChange]) -> list[ProfileChange]:
    """At a renamed company, only a new title is news."""
    moves = [
        Move(change.observation.contact_id, change.previous, change.observation.current)
        for change in changes
        if change.kind is SignalKind.NEW_COMPANY
    ]
    renamed_moves = find_renames(write, moves)
    remaining_changes = []
    for change in changes:
        current = change.observation.current
        previous = change.previous._replace(company=current.company)
        if Move(change.observation.contact_id, change.previous, current) not in renamed_moves:
            remaining_changes.append(change)
        elif kind := classify_change(previous, current):
            remaining_changes.append(replace(change, previous=previous, kind=kind))
    return remaining_changes


def _find_changes(history: Sequence[Observation]) -> Iterator[ProfileChange]:
    """Yield at most one change per source, so that a corrected typo is not news."""
    for source in dict.fromkeys(row.source for row in history if row.is_pending):
        pending = [row for row in history if row.is_pending and row.source == source]
        previous = _find_first_values([row.previous for row in pending])
        latest = pending[-1]
        earlier = [row for row in history if row.id < pending[0].id]
        if source == USER_SOURCE:
            previous = apply_company_correction(previous, latest.current)
        is_announced = latest.can_raise_signal
        kind = classify_change(previous, latest.current)
        if kind is None and not all(previous):
            # A field that was empty raises no signal, but the contact must not keep the old job.
            previous, is_announced = _find_last_filled_values(earlier, source), False
            kind = classify_change(previous, latest.current)
        if kind and not is_known_change(previous, latest.current, _list_known(earlier, source)):
            yield ProfileChange(latest, previous, kind, is_announced)


def _find_last_filled_values(earlier: Sequence[Observation], source: str) -> Profile:
    return _find_first_values([row.current for row in reversed(earlier) if row.source == source])


def _find_first_values(profiles: Sequence[Profile]) -> Profile:
    return Profile(
        next((profile.title for profile in profiles if profile.title), None),
        next((profile.company for profile in profiles if profile.company), None),
    )


def _list_known(earlier: Sequence[Observation], source: str) -> list[Profile]:
    """Another source's baseline is left out: it was never announced, so it can still be news."""
    reported = [row.current for row in earlier if row.source == source or any(row.previous)]
    return [*reported, *(row.previous for row in earlier)]


def _follow_imports(
    write: WriteContext, observations: Sequence[Observation], changes: Sequence[ProfileChange]
) -> None:
    """Follow each new value of the network. Other sources can lag, so follow only their news."""
    followed = [row for row in observations if row.is_pending and row.source == NETWORK_SOURCE]
    followed += [change.observation for change in changes]
    records_by_contact_id = {
        row.contact_id: {
            "contact_id": row.contact_id,
            "observation_id": row.id,
            "title": row.title if has_value(row.title) else None,
            "company": row.company if _is_company_followed(row) else None,
        }
        for row in sorted(followed, key=lambda row: row.id)
        if row.source != USER_SOURCE
    }
    execute_with_records(write, FOLLOW_OBSERVATIONS, list(records_by_contact_id.values()))


def _is_company_followed(row: Observation) -> bool:
    is_new = row.source == NETWORK_SOURCE or row.company != row.previous_company
    return is_new and has_value(row.company)


def _create_signal(write: WriteContext, change: ProfileChange) -> DetectedSignal:
    observation = change.observation
    event = SignalEvent(
        kind=change.kind,
        occurred_on=write.today,
        previous_title=change.previous.title,
        previous_company=change.previous.company,
        title=observation.title,
        company=observation.company,
    )
    return DetectedSignal(observation.contact_id, f"observation:{observation.id}", event)
