"""Demo signals, raised by the signal check from a newer network export."""

from uuid import uuid4

from warmlist.contacts.models import Contact
from warmlist.core.context import AppContext
from warmlist.services import Services
from warmlist.signals.check import check_user_signals
from warmlist.signals.observations import ImportedProfile, record_imported_profiles
from warmlist.sync.writes import WriteContext

# Contact name: the title and company in the newer export.
NEW_PROFILES = {
    "Maya Okafor": ("Director", "Northwind"),
    "Chen Wei": ("Head of Product", "Atlas Mobility"),
    "Deepa Krishnan": ("Director of Engineering", "Orchard Systems"),
}
BIRTHDAY_CONTACT_NAME = "Bianca Ferri"


def add_demo_signals(
    context: AppContext[Services], write: WriteContext, contacts: dict[str, Contact]
) -> None:
    contacts[BIRTHDAY_CONTACT_NAME].birthday = f"--{write.today:%m-%d}"
    profiles = [
        ImportedProfile(contacts[name].id, *profile, contacts[name].title, contacts[name].company)
        for name, profile in NEW_PROFILES.items()
    ]
    write.session.flush()
    record_imported_profiles(write, "network", uuid4(), profiles)
    check_user_signals(write, context.services)
