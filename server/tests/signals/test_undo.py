from uuid import UUID

import pytest

from tests.signals.helpers import import_maya, list_summaries
from tests.support.imports import get_only_contact
from warmlist.signals.undo import revert_imported_profiles
from warmlist.sync.writes import begin_write


def revert_import(context, account, import_id):
    with context.open_session() as session:
        revert_imported_profiles(begin_write(session, account.id), UUID(import_id))


def get_profile(account):
    contact = get_only_contact(account)
    return contact["title"], contact["company"]


@pytest.fixture
def import_id(account):
    import_maya(account, "Manager")
    return import_maya(account, "Director", "Globex")["id"]


def test_revert_restores_the_profile_and_deletes_the_signal(context, account, import_id):
    revert_import(context, account, import_id)

    assert get_profile(account) == ("Manager", "Northwind")
    assert list_summaries(account) == []


def test_revert_keeps_the_whole_job_that_a_later_export_reported(context, account, import_id):
    import_maya(account, "CEO", "Globex")

    revert_import(context, account, import_id)

    assert get_profile(account) == ("CEO", "Globex")


def test_importing_the_reverted_file_raises_the_signal_again(context, account, import_id):
    revert_import(context, account, import_id)

    import_maya(account, "Director", "Globex")

    assert list_summaries(account) == ["Joined Globex as Director, from Northwind"]
