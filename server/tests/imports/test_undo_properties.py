from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from sqlmodel import select

from tests.support.imports import complete_import, complete_import_action
from warmlist.contacts.merging.store import load_states
from warmlist.contacts.models import Contact
from warmlist.signals.models import ProfileObservation

CELL_VALUES = {
    "First Name": ["Ann", "Dan", "Daniel", "Danielle"],
    "Last Name": ["Moss", "Lee", ""],
    "Record ID": ["", "1", "2"],
    "Email Address": ["", "a@example.com", "b@example.com", "info@example.com"],
    "Phone": ["", "202-555-0101", "202-555-0102"],
    "URL": ["", "", "linkedin.com/in/a"],
    "Company": ["", "Acme", "Globex"],
    "Position": ["", "Manager", "Director"],
    "Connected On": ["14 Mar 2020", "01 Dec 2026"],
    "City": ["", "Boston", "Leeds"],
    "Notes": ["", "Met at the fair", "Keeps alpacas"],
    "Birthday": ["", "1980-04-17"],
    "Lifecycle Stage": ["", "Customer", "Lead"],
    "Tags": ["", "Golf", "VIP"],
    "Last Contacted": ["", "2025-03-14", "2026-12-24"],
}
FILES = st.tuples(
    st.sampled_from(["crm_csv", "network"]),
    st.lists(st.tuples(*map(st.sampled_from, CELL_VALUES.values())), min_size=1, max_size=5),
)


def import_file(account, file):
    kind, rows = file
    return complete_import(account, kind, rows=[list(CELL_VALUES), *rows])


def read_account(context, account):
    """Return every live record without its version, and what only the server holds."""
    records = {
        record["id"]: record | {"version": None}
        for name, collection_records in account.pull()[0].items()
        for record in collection_records
        if record["deletedAt"] is None and name != "sourceConnections"
    }
    with context.open_session() as session:
        observations = (
            select(ProfileObservation.id).join(Contact).where(Contact.user_id == account.id)
        )
        return records, load_states(session, account.id), set(session.exec(observations))


# An example takes a second, which is too slow to shrink.
@settings(max_examples=30, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
@given(st.lists(FILES, max_size=2), st.lists(FILES, min_size=1, max_size=2))
def test_undoing_imports_in_reverse_restores_every_record(
    context, create_account, earlier_files, undone_files
):
    account = create_account()
    account.create_contact("Ann Moss", email="a@example.com")
    for file in earlier_files:
        import_file(account, file)
    expected_state = read_account(context, account)

    summaries = [import_file(account, file) for file in undone_files]
    for summary in reversed(summaries):
        complete_import_action(account, summary, "undo")

    assert read_account(context, account) == expected_state
