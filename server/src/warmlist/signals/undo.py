"""Removes what the signal check derived from one import."""

from uuid import UUID

from sqlalchemy import text

from warmlist.sync.writes import WriteContext

_IMPORTS_OBSERVATIONS = """
    SELECT observation.* FROM contacts JOIN profile_observations AS observation
    ON observation.contact_id = contacts.id
    WHERE contacts.user_id = :user_id AND observation.import_id = :import_id
"""

# A field returns only if it still holds the imported value, the user has not edited it, and its
# source has reported no later job.
_RESTORE_PROFILES = text(f"""
    UPDATE contacts SET
        title = CASE WHEN contacts.title = observation.title AND 'title' <> ALL(edited_fields)
                     THEN coalesce(replaced_title, contacts.title) ELSE contacts.title END,
        company = CASE WHEN contacts.company = observation.company
                            AND 'company' <> ALL(edited_fields)
                       THEN coalesce(replaced_company, contacts.company) ELSE contacts.company END,
        version = :version
    FROM ({_IMPORTS_OBSERVATIONS}) AS observation
    WHERE contacts.id = observation.contact_id AND contacts.deleted_at IS NULL
      AND coalesce(replaced_title, replaced_company) IS NOT NULL
      AND NOT EXISTS (
          SELECT FROM profile_observations AS later
          WHERE later.contact_id = contacts.id AND later.id > observation.id
            AND later.source = observation.source
      )
""")  # noqa: S608 - only constants are interpolated

# Releasing `source_key` lets the same event be raised again by a later import.
_DELETE_SIGNALS = text(f"""
    UPDATE signals
    SET deleted_at = :now, version = :version, summary = '', opener = '', event = '{{}}',
        source_key = CAST(signals.id AS text)
    FROM contacts
    WHERE signals.user_id = :user_id AND signals.deleted_at IS NULL
      AND contacts.id = signals.contact_id
      AND (
          kind = 'birthday' AND birthday IS NULL AND 'birthday' <> ALL(edited_fields)
          OR kind = 'anniversary' AND connected_on IS NULL AND 'connected_on' <> ALL(edited_fields)
          OR source_key IN (
              SELECT contact_id || '\\:observation\\:' || id
              FROM ({_IMPORTS_OBSERVATIONS}) AS observation
          )
      )
""")  # noqa: S608 - only constants are interpolated

_DELETE_OBSERVATIONS = text("""
    DELETE FROM profile_observations AS observation USING contacts
    WHERE contacts.id = observation.contact_id
      AND contacts.user_id = :user_id AND observation.import_id = :import_id
""")


def revert_imported_profiles(write: WriteContext, import_id: UUID) -> None:
    """Restore the titles and companies that the import replaced, and delete its signals.

    Call it after reverting the import's other values: a milestone goes if its date has gone.
    """
    write.session.flush()
    for statement in (_RESTORE_PROFILES, _DELETE_SIGNALS, _DELETE_OBSERVATIONS):
        write.execute(statement, {"import_id": import_id})
