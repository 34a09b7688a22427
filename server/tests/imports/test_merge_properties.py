from collections import defaultdict

from hypothesis import assume, given, settings
from hypothesis import strategies as st

from warmlist.imports.merging.contact_index import ContactIndex
from warmlist.imports.merging.plan import plan_merge
from warmlist.imports.parsing.normalize_rows import normalize_contacts
from warmlist.imports.rows import IssueReport, RawContact

SOURCES = ("network", "crm_csv", "phone")
NAMES = ["Ann Lee", "LEE Ann", "Bo Park", "Cy Diaz"]


def build_files(names):
    """Generate one file per source. The value pools are small, so that keys collide often."""
    contacts = st.builds(
        RawContact,
        name=st.sampled_from(names),
        emails=st.lists(st.sampled_from([f"{key}@example.com" for key in "abcdef"]), max_size=2),
        phones=st.lists(st.sampled_from([f"202-555-010{key}" for key in range(4)]), max_size=2),
        profile_url=st.sampled_from(["", "", "linkedin.com/in/a", "linkedin.com/in/b"]),
        company=st.sampled_from(["", "Acme"]),
    )
    rows = st.lists(contacts, max_size=4).map(lambda raw: normalize_contacts(raw, "US").rows)
    return st.fixed_dictionaries(dict.fromkeys(SOURCES, rows))


def merge_file(contacts, source, rows):
    """Merge `rows` into the list `contacts`, with a new index as each import has."""
    index = ContactIndex(source)
    for contact in contacts:
        index.add_contact(contact)
    plan = plan_merge(rows, index, IssueReport(), max_created_count=100)
    contacts += [contact for contact, _ in plan.created.values()]
    return plan


def group_rows(files, source_order):
    """Return the sets of rows that share a contact, or reject a row that matched two contacts."""
    contacts, groups = [], defaultdict(set)
    for source in source_order:
        plan = merge_file(contacts, source, files[source])
        assume(not plan.duplicate_pairs)
        for contact_id, row in plan.applied_rows:
            groups[contact_id].add((source, row.external_id))
    return set(map(frozenset, groups.values()))


@settings(max_examples=300)
@given(build_files([*NAMES, "A. Lee", "Ann", ""]), st.sampled_from(SOURCES))
def test_importing_a_file_again_changes_nothing(files, repeated_source):
    contacts = []
    for source in SOURCES:
        merge_file(contacts, source, files[source])

    plan = merge_file(contacts, repeated_source, files[repeated_source])

    assert (plan.created, plan.updated, plan.duplicate_pairs) == ({}, {}, [])


@settings(max_examples=300)
@given(build_files(NAMES), st.permutations(SOURCES))
def test_source_order_does_not_change_who_is_merged(files, source_order):
    assert group_rows(files, source_order) == group_rows(files, SOURCES)
