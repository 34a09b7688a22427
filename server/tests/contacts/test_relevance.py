import pytest

from tests.support.imports import get_only_contact, import_crm, import_network, list_contacts


@pytest.mark.parametrize(
    ("title", "expected_relevance"),
    [
        ("Co-Founder & CEO", 3),
        ("Business owner", 3),
        ("Vice President, Sales", 2),
        ("Head of Ops", 2),
        ("Account manager", 1),
        ("Assistant to the CEO", 0),
        ("Product Owner", 0),
        ("Partner", 3),
        ("Tax Partner at Acme", 3),
        ("Managing Partner, Europe", 3),
        ("President of Acme", 3),
        ("Founder and product owner", 3),
        ("CEO, former teacher", 3),
        ("Founder & Vice Chair", 3),
        ("Chief of Staff to the CEO", 2),
        ("Assistant Vice President", 2),
        ("Director of Student Services", 2),
        ("Director, Partner Marketing", 2),
        ("Partner Manager", 1),
        ("Talent Partner", 0),
        ("Senior Talent Acquisition Partner", 0),
        ("HR Business Partner", 0),
        ("Partner Solutions Engineer", 0),
        ("Executive Assistant to the CEO", 0),
        ("PA to the Managing Director", 0),
        ("Analyst, Office of the CEO", 0),
        ("Founder's Associate", 0),
        ("Former CEO", 0),
        ("Principal Software Engineer", 0),
        ("Lead Generation Specialist", 0),
        ("Headteacher's aide", 0),
        (None, 0),
    ],
)
def test_relevance_of_a_stranger_is_their_seniority(account, title, expected_relevance):
    assert account.create_contact(title=title)["relevance"] == expected_relevance


def test_relevance_follows_an_edited_title(account):
    contact_id = account.create_contact(title="Clerk")["id"]

    edited = account.save("contacts", id=contact_id, title="Director")

    assert (edited["relevance"], edited["evidence"]) == (2, ["senior_title"])


def test_second_source_outranks_seniority(account):
    import_network(
        account,
        "Ann,Lee,linkedin.com/in/ann,ann@example.com,Acme,Clerk,14 Mar 2024",
        "Bo,Chen,linkedin.com/in/bo,,Acme,Founder,14 Mar 2024",
    )

    import_crm(account, "Name,Email", "Ann Lee,ann@example.com")

    ann, bo = list_contacts(account)
    assert ann["relevance"] > bo["relevance"]


def test_evidence_names_the_strongest_first(account):
    import_network(account, "Ann,Lee,linkedin.com/in/ann,ann@example.com,Acme,Owner,14 Mar 2024")

    import_crm(account, "Name,Email,Lifecycle Stage", "Ann Lee,ann@example.com,Customer")

    evidence = get_only_contact(account)["evidence"]
    assert evidence == ["crm_customer", "multiple_sources", "senior_title"]
