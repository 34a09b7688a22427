"""The demo account's won work, and who referred it."""

from datetime import timedelta
from decimal import Decimal

from warmlist.contacts.models import Contact
from warmlist.sync.writes import WriteContext
from warmlist.wins.models import Win

# Each contact's name with that of their referrer.
REFERRERS = {
    "Bruno Keller": "Anita Souza",
    "Priya Nair": "Anita Souza",
    "Aisha Rahman": "Maya Okafor",
    "Hana Sato": "Maya Okafor",
    "Kwame Asante": "Maya Okafor",
    "Ben Carter": "Darius Whitfield",
    "Farah Haddad": "Julia Moreno",
}
# The contact's name, the win's text, its age in days, and its amount with the currency.
WINS: list[tuple[str, str, int, tuple[str, str] | None]] = [
    ("Hana Sato", "Style guide and packaging", 1, ("18500", "USD")),
    ("Kwame Asante", "Second phase of the fleet rebrand", 4, ("42000", "USD")),
    ("Camille Dubois", "Spring campaign", 12, ("14750.5", "EUR")),
    ("Farah Haddad", "Signage for the third clinic", 23, ("6200", "USD")),
    ("Elena Petrova", "Retainer renewed for a year", 37, None),
    ("Aisha Rahman", "Launch identity", 58, ("24000", "USD")),
    ("Priya Nair", "Website redesign", 75, ("31000", "USD")),
    ("Kwame Asante", "Fleet rebrand", 140, ("36000", "USD")),
    ("Maya Okafor", "Autumn rollout", 160, ("27500", "USD")),
]


def add_demo_wins(write: WriteContext, contacts: dict[str, Contact]) -> None:
    for name, referrer_name in REFERRERS.items():
        contacts[name].referred_by_contact_id = contacts[referrer_name].id
        write.save_row(contacts[name])
    for name, text, age_days, value in WINS:
        won_at = write.now - timedelta(days=age_days)
        win = Win(
            user_id=write.user.id,
            contact_id=contacts[name].id,
            text=text,
            won_on=write.today - timedelta(days=age_days),
            created_at=won_at,
            updated_at=won_at,
        )
        if value:
            win.amount, win.currency = Decimal(value[0]), value[1]
        write.save_row(win)
