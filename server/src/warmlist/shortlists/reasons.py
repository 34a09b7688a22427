from sqlalchemy import text

from warmlist.sync.writes import WriteContext

# The items keep their rank, and take the reason that their cadence gives.
_REPLACE_SIGNAL_REASONS = text("""
    UPDATE shortlist_items AS item
    SET version = :version, reason = CASE
        WHEN is_cadence_deferred THEN 'deferred'
        WHEN next_due_at <= item.date THEN 'overdue'
        ELSE 'upcoming'
    END
    FROM contacts
    WHERE contacts.id = item.contact_id AND item.user_id = :user_id AND item.reason = 'signal'
""")


def replace_signal_reasons(write: WriteContext) -> None:
    """Remove the reason `signal`, which the free plan does not show, from the user's items."""
    write.execute(_REPLACE_SIGNAL_REASONS)
