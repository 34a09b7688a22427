from collections import Counter
from datetime import timedelta

from warmlist.contacts.models import Contact, SourceKind
from warmlist.imports.models import SourceConnection
from warmlist.sync.writes import WriteContext

# The other sources stay unconnected, because the demo has no account to refresh.
IMPORT_AGES: dict[SourceKind, timedelta] = {
    "network": timedelta(days=2),
    "phone": timedelta(days=40),
    "crm_csv": timedelta(days=75),
}


def add_demo_sources(write: WriteContext, contacts: dict[str, Contact]) -> None:
    contact_counts = Counter(source for contact in contacts.values() for source in contact.sources)
    for kind, age in IMPORT_AGES.items():
        write.save_row(
            SourceConnection(
                user_id=write.user.id,
                kind=kind,
                status="done",
                last_sync_at=write.now - age,
                processed_count=contact_counts[kind],
                total_count=contact_counts[kind],
                created_count=contact_counts[kind],
            )
        )
