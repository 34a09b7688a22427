from collections import defaultdict
from itertools import combinations
from uuid import uuid4

from hypothesis import given, settings
from hypothesis import strategies as st

from warmlist.imports.merging.contact_index import ContactIndex
from warmlist.imports.merging.plan import MergeOptions, plan_merge
from warmlist.imports.parsing.normalize_rows import normalize_contacts
from warmlist.imports.rows import RawContact

SOURCES = ("addressbook", "crm_csv", "phone")
# The spellings of each of several people.
PEOPLE = [
    ["Dan Moss", "Daniel Moss", "Moss, Dan"],
    ["Danielle Moss", "Dr. Danielle Moss", "Moss, Danielle"],
    ["Robert King", "Bob King"],
    ["Robert King Jr", "Bob King, Jr."],
    ["欧阳芷晴"],
    ["남궁도윤"],
]
PERSON_INDEXES = {name: index for index, names in enumerate(PEOPLE) for name in names}
VAGUE_NAMES = ["", "D. Moss", "Dan", "Mom", "Plumber Bob"]
EMAILS = ["a@example.com", "b@example.com", "info@example.com", "noemail@example.com"]


def build_files(names):
    """Generate up to four files. The value pools are small, so that keys collide often."""
    contacts = st.builds(
        RawContact,
        name=st.sampled_from(names),
        emails=st.lists(st.sampled_from(EMAILS), max_size=2),
        phones=st.lists(st.sampled_from([f"202-555-010{key}" for key in range(3)]), max_size=2),
        external_id=st.sampled_from(["", "", "id:1", "id:2"]),
        company=st.sampled_from(["", "Acme", "Globex"]),
    )
    rows = st.lists(contacts, max_size=5).map(lambda raw: normalize_contacts(raw, "US").rows)
    return st.lists(st.tuples(st.sampled_from(SOURCES), rows), min_size=1, max_size=4)


def merge_file(contacts, source, rows):
    """Merge `rows` into the list `contacts`, with a new index as each import has."""
    index = ContactIndex(source, uuid4())
    for contact in contacts:
        index.add_stored_contact(contact)

    def load_contacts(contact_ids):
        return [contact for contact in contacts if contact.id in contact_ids]

    plan = plan_merge(rows, index, load_contacts, MergeOptions(max_created_count=100))
    contacts += [contact for contact, _ in plan.created.values()]
    return plan


@settings(max_examples=500)
@given(build_files([*PERSON_INDEXES, *VAGUE_NAMES]))
def test_no_import_makes_two_people_one_contact(files):
    contacts, names_by_contact_id = [], defaultdict(set)

    for source, rows in files:
        for contact_id, row in merge_file(contacts, source, rows).applied_rows:
            names_by_contact_id[contact_id].update({row.name} & PERSON_INDEXES.keys())

    for names in names_by_contact_id.values():
        for first, second in combinations(names, 2):
            is_comparable = first.isascii() == second.isascii()
            assert not is_comparable or PERSON_INDEXES[first] == PERSON_INDEXES[second]


@settings(max_examples=500)
@given(build_files([*PERSON_INDEXES, *VAGUE_NAMES]))
def test_no_email_or_phone_of_a_row_is_dropped(files):
    contacts = []

    plans = [merge_file(contacts, source, rows) for source, rows in files]

    contacts_by_id = {contact.id: contact for contact in contacts}
    for contact_id, row in (applied_row for plan in plans for applied_row in plan.applied_rows):
        contact = contacts_by_id[contact_id]
        assert {*row.emails, *row.phones} <= {*contact.emails, *contact.phones}


@settings(max_examples=500)
@given(build_files([*PERSON_INDEXES, *VAGUE_NAMES]), st.data())
def test_importing_a_file_again_creates_no_contact(files, data):
    contacts = []
    for source, rows in files:
        merge_file(contacts, source, rows)

    plan = merge_file(contacts, *data.draw(st.sampled_from(files)))

    assert plan.created == {}
