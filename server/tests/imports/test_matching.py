import pytest

from tests.support.imports import (
    complete_import,
    get_only_contact,
    import_crm,
    import_network,
    list_contacts,
)

ANN_URL = "https://www.linkedin.com/in/ann-lee"
ID_HEADER = "Contact ID,Name,Email"


def test_phone_contact_and_network_row_with_equal_email_give_one_contact_with_two_sources(account):
    phone_contact = {"name": "Ann Lee", "emails": [{"value": "Ann@Example.com"}]}
    complete_import(account, "phone", contacts=[phone_contact])

    import_network(account, f"Ann,Lee,{ANN_URL},ann@example.com,Acme,Owner,14 Mar 2024")

    assert get_only_contact(account)["sources"] == ["phone", "network"]


def test_rows_of_one_file_merge(account):
    summary = import_crm(account, "Name,Email", "Ann,ann@example.com", "A. Lee,ANN@example.com")

    assert (summary["createdCount"], summary["mergedCount"]) == (1, 1)


def test_another_spelling_of_a_profile_url_matches(account):
    account.create_contact(profileUrl="uk.linkedin.com/in/Ann-Lee/")

    import_network(account, f"Ann,Lee,{ANN_URL},,,,14 Mar 2024")

    assert len(list_contacts(account)) == 1


def test_alternate_email_matches(account):
    import_crm(account, "Name,Email,Email 2", "Ann,ann@example.com,home@example.com")

    complete_import(account, "phone", contacts=[{"emails": ["home@example.com"]}])

    assert get_only_contact(account)["sources"] == ["crm_csv", "phone"]


def test_equal_name_alone_does_not_merge(account):
    import_crm(account, "Name,Email", "Ann Lee,ann@example.com", "Ann Lee,lee@example.com")

    assert len(list_contacts(account)) == 2


@pytest.mark.parametrize(
    ("first_name", "second_name", "expected_count"),
    [
        ("Robert Smith", "SMITH Robert", 1),
        ("Robert Smith", "Dr. R. Smith", 1),
        ("Robert Smith", "Bob Smith", 1),
        ("Robert Smith", "Robert", 1),
        ("Zoë Hill", "Zoe Hill", 1),
        ("Robert Smith", "", 1),
        ("Robert Smith", "Mary Smith", 2),
        ("Robert Smith", "Robert Jones", 2),
        ("Paul Smith", "Paula Smith", 2),
    ],
)
def test_shared_phone_merges_unless_names_clearly_differ(
    account, first_name, second_name, expected_count
):
    import_crm(account, "Name,Phone", f"{first_name},202-555-0101", f"{second_name},+12025550101")

    assert len(list_contacts(account)) == expected_count


def test_company_url_shared_by_colleagues_does_not_merge(account):
    import_crm(account, "Name,URL", "Ann Lee,https://example.com", "Bo Park,https://example.com")

    assert len(list_contacts(account)) == 2


def test_row_that_matches_two_contacts_joins_the_email_match_and_opens_a_review(account):
    email_contact = account.create_contact("Ann Lee", email="ann@example.com")
    account.create_contact("Ann", phone="+12025550101")

    import_crm(account, "Name,Email,Phone", "Ann Lee,ann@example.com,202-555-0101")

    assert account.get_record("contacts", email_contact["id"])["sources"] == ["crm_csv"]
    assert [pair["reason"] for pair in account.list_records("duplicatePairs")] == ["matched_both"]


def test_export_with_urls_matches_an_older_export_without_them(account):
    import_network(account, "Ann,Lee,,,Acme,Owner,03/14/2024")

    import_network(account, f"Ann,Lee,{ANN_URL},,Acme,Owner,14 Mar 2024")

    assert get_only_contact(account)["profileUrl"] == ANN_URL


def test_contacts_of_equal_name_connected_on_one_day_stay_apart_by_url(account):
    import_network(
        account, f"Ann,Lee,{ANN_URL},,,,14 Mar 2024", f"Ann,Lee,{ANN_URL}2,,,,14 Mar 2024"
    )

    assert len(list_contacts(account)) == 2


def test_equal_numeric_ids_from_two_phones_do_not_merge(account):
    complete_import(account, "phone", contacts=[{"id": "1", "name": "Ann Lee"}])

    complete_import(account, "phone", contacts=[{"id": "1", "name": "Bo Park"}])

    assert len(list_contacts(account)) == 2


def test_equal_record_ids_from_two_crms_do_not_merge(account):
    import_crm(account, ID_HEADER, "1,Ann Lee,ann@example.com")

    import_crm(account, ID_HEADER, "1,Bo Park,bo@example.com")

    assert [contact["name"] for contact in list_contacts(account)] == ["Ann Lee", "Bo Park"]


def test_people_who_share_a_record_id_are_imported_once_each(account):
    lines = (ID_HEADER, "1,Ann Lee,", "1,Bo Park,", "1,Cy Diaz,")
    import_crm(account, *lines)

    summary = import_crm(account, *lines)

    assert (summary["createdCount"], len(list_contacts(account))) == (0, 3)


@pytest.mark.parametrize("line", ["1,Ann Park,ann@example.com", "1,A. Lee,lee@example.com"])
def test_record_matches_after_a_change_of_its_family_name_or_its_email(account, line):
    import_crm(account, ID_HEADER, "1,Ann Lee,ann@example.com")

    import_crm(account, ID_HEADER, line)

    assert get_only_contact(account)["externalIds"] == {"crm_csv": ["contactid:1"]}


def test_contact_of_another_user_does_not_match(account, other_account):
    other_contact = other_account.create_contact(email="ann@example.com")

    import_crm(account, "Email,Company,Warmlist ID", f"ann@example.com,Acme,{other_contact['id']}")

    assert other_account.list_records("contacts") == [other_contact]
