import pytest

from tests.signals.helpers import list_summaries
from tests.support.imports import (
    complete_import_action,
    import_network,
    list_contacts,
    request_import_action,
)

CURRENT_EXPORT = (
    "Ann,Lee,linkedin.com/in/ann,,Globex,Director,14 Mar 2020",
    "Bo,Park,linkedin.com/in/bo,,Acme,Owner,01 Dec 2026",
)
OLDER_EXPORT = (
    "Ann,Lee,linkedin.com/in/ann,ann@example.com,Initech,Analyst,14 Mar 2020",
    "Cy,Diaz,linkedin.com/in/cy,,Hooli,Owner,02 Feb 2021",
)


@pytest.fixture
def older_summary(account):
    import_network(account, *CURRENT_EXPORT)
    return import_network(account, *OLDER_EXPORT)


def get_job(account):
    ann = list_contacts(account)[0]
    return ann["title"], ann["company"]


def test_older_export_changes_no_job_and_says_so(account, older_summary):
    assert older_summary["isOlderExport"]
    assert (get_job(account), list_summaries(account)) == (("Director", "Globex"), [])


def test_older_export_adds_people_and_fills_gaps(account, older_summary):
    assert (older_summary["createdCount"], list_contacts(account)[0]["email"]) == (
        1,
        "ann@example.com",
    )


def test_current_export_after_an_older_one_raises_nothing(account, older_summary):
    summary = import_network(account, *CURRENT_EXPORT)

    assert (summary["isOlderExport"], list_summaries(account)) == (False, [])


def test_using_it_anyway_applies_its_jobs(account, older_summary):
    summary = complete_import_action(account, older_summary, "use-anyway")

    assert (summary["isOlderExport"], get_job(account)) == (False, ("Analyst", "Initech"))


def test_export_that_was_used_anyway_counts_as_the_newest(account, older_summary):
    complete_import_action(account, older_summary, "use-anyway")

    assert not import_network(account, *OLDER_EXPORT)["isOlderExport"]


def test_undo_after_using_it_anyway_restores_the_job(account, older_summary):
    complete_import_action(account, older_summary, "use-anyway")

    complete_import_action(account, older_summary, "undo")

    assert (get_job(account), list_summaries(account)) == (("Director", "Globex"), [])


def test_undone_export_makes_no_other_one_older(account):
    complete_import_action(account, import_network(account, *CURRENT_EXPORT), "undo")

    assert not import_network(account, *OLDER_EXPORT)["isOlderExport"]


def test_current_export_cannot_be_used_anyway(account):
    import_id = import_network(account, *CURRENT_EXPORT)["id"]

    assert (
        request_import_action(account, import_id, "use-anyway").json()["code"] == "import_not_older"
    )


def test_older_export_replaces_no_name_or_email(account):
    import_network(
        account, "Ann,Lee,linkedin.com/in/ann,ann@globex.example,,,14 Mar 2020", CURRENT_EXPORT[1]
    )

    import_network(account, "Ann,Ruiz,linkedin.com/in/ann,ann@initech.example,,,14 Mar 2020")

    ann = list_contacts(account)[0]
    assert (ann["name"], ann["email"]) == ("Ann Lee", "ann@globex.example")
