import pytest

from tests.signals.helpers import list_summaries
from tests.support.imports import import_network, list_contacts

NAMES = ["Ann", "Bo", "Cy", "Dee"]


def import_jobs(account, *jobs):
    """Each job is "<company>,<title>", of the person at the same index in `NAMES`."""
    rows = [
        f"{name},Lee,linkedin.com/in/{name},,{job},14 Mar 2024"
        for name, job in zip(NAMES, jobs, strict=False)
    ]
    import_network(account, *rows)


def test_renamed_company_raises_no_signal(account):
    import_jobs(account, "Square,Analyst", "Square Inc.,Manager")

    import_jobs(account, "Block,Analyst", "Block,Manager")

    assert list_summaries(account) == []
    assert [contact["company"] for contact in list_contacts(account)] == ["Block", "Block"]


def test_new_title_at_a_renamed_company_is_a_promotion(account):
    import_jobs(account, "Square,Analyst", "Square,Manager", "Square,Manager")

    import_jobs(account, "Block,Analyst", "Block,Manager", "Block,Director")

    assert list_summaries(account) == ["Promoted from Manager to Director"]


@pytest.mark.parametrize(
    ("previous_jobs", "jobs"),
    [
        pytest.param(
            ["Square,Analyst"] * 4,
            ["Block,Analyst"] * 2 + ["Square,Analyst"] * 2,
            id="as many colleagues remain",
        ),
        pytest.param(["Square,Analyst"] * 2, ["Block,Analyst", "Block,Manager"], id="a new title"),
        pytest.param(["Square,Analyst"] * 2, ["Block,Analyst", "Acme,Analyst"], id="two companies"),
        pytest.param(["Square,Analyst"] * 2, ["Freelance,Analyst"] * 2, id="no employer"),
    ],
)
def test_two_people_who_left_raise_two_signals(account, previous_jobs, jobs):
    import_jobs(account, *previous_jobs)

    import_jobs(account, *jobs)

    assert len(list_summaries(account)) == 2
