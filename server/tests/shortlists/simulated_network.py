"""A seeded network export and CRM export, shaped like a small business owner's."""

from dataclasses import dataclass
from datetime import date, timedelta

from tests.support.imports import NETWORK_HEADER

NETWORK_COUNT = 1400
CRM_COUNT = 70
# The first rows of the CRM are customers; the rest are stale leads.
CUSTOMER_COUNT = 12
TITLES = ["Analyst", "Designer", "Engineer", "Manager", "Director", "VP Sales", "Owner", "Founder"]
INDUSTRIES = ["Dental", "Legal", "Freight", "Roofing", "Media", "Foods", "Capital", "Travel"]


@dataclass
class Person:
    number: int
    title: str
    company: str
    connected_on: date

    @property
    def last_name(self):
        return f"No{self.number}"

    @property
    def email(self):
        return f"person{self.number}@example.com"


def create_people(random, today):
    return [
        Person(
            number,
            random.choice(TITLES),
            f"{random.choice(INDUSTRIES)} {number}",
            today - timedelta(random.randrange(30, 4000)),
        )
        for number in range(NETWORK_COUNT)
    ]


def build_network_export(people):
    """Only every second CRM contact has an email here, so the others do not merge."""
    return [NETWORK_HEADER.split(",")] + [
        [
            *("Person", person.last_name, f"https://www.linkedin.com/in/p{person.number}"),
            person.email if person.number < CRM_COUNT and person.number % 2 else "",
            *(person.company, person.title, f"{person.connected_on:%d %b %Y}"),
        ]
        for person in people
    ]


def build_crm_export(random, people, today):
    rows = [["First Name", "Last Name", "Email", "Lifecycle Stage", "Last Contacted"]]
    for person in people[:CRM_COUNT]:
        is_customer = person.number < CUSTOMER_COUNT
        age_days = random.randrange(2, 200) if is_customer else random.randrange(200, 900)
        stage = "Customer" if is_customer else "Lead"
        rows.append(
            ["Person", person.last_name, person.email, stage, str(today - timedelta(age_days))]
        )
    return rows
