"""Two people never become one without the user, whatever key they share."""

import pytest

from tests.support.imports import (
    complete_import,
    get_only_contact,
    import_crm,
    import_network,
    list_contacts,
)
from warmlist.imports.merging.batch import BatchMerger

HEADER = "Name,Email,Phone,Company"
ID_HEADER = "Contact ID,Name,Email,Company"


def list_names(account):
    return [contact["name"] for contact in list_contacts(account)]


def list_pairs(account):
    return [(pair["reason"], pair["confidence"]) for pair in account.list_records("duplicatePairs")]


def test_colleagues_at_a_role_address_stay_apart_without_a_review(account):
    names = ["Ann Lee", "Ann Park", "Cy"]

    import_crm(account, HEADER, *(f"{name},info@acme.example,," for name in names))

    assert (list_names(account), list_pairs(account)) == (names, [])


def test_spouses_on_one_address_stay_apart_and_go_to_the_review(account):
    import_crm(account, HEADER, "Ann Lee,lees@example.com,,", "Bo Lee,lees@example.com,,")

    assert list_pairs(account) == [("same_email", "low")]


@pytest.mark.parametrize("names", [("Wang Fang", "Wang Wei"), ("山田 太郎", "山田 花子")])
def test_spouses_with_the_family_name_first_stay_apart(account, names):
    import_crm(account, HEADER, *(f"{name},family@example.com,," for name in names))

    assert list_names(account) == list(names)


def test_later_row_finds_the_right_spouse(account):
    import_crm(account, HEADER, "Ann Lee,lees@example.com,,", "Robert Lee,lees@example.com,,")

    complete_import(
        account, "phone", contacts=[{"name": "Bob Lee", "emails": ["lees@example.com"]}]
    )

    assert [contact["sources"] for contact in list_contacts(account)] == [
        ["crm_csv"],
        ["crm_csv", "phone"],
    ]


@pytest.mark.parametrize("name", ["Ann Lee", "Ann", ""])
def test_rows_with_a_placeholder_address_keep_their_phones(account, name):
    lines = [f"{name},noemail@example.com,202-555-{index:04}," for index in range(100, 400)]

    import_crm(account, HEADER, *lines)

    assert len({contact["phone"] for contact in list_contacts(account)}) == 300


def test_equal_names_with_only_a_placeholder_address_stay_apart_in_every_import(account):
    lines = [f"John Smith,noemail@example.com,,{company}" for company in ("Acme", "Globex")]

    summaries = [import_crm(account, HEADER, *lines) for _ in range(2)]

    assert [summary["createdCount"] for summary in summaries] == [2, 0]


def test_switchboard_number_matches_each_colleague_by_name(account):
    names = [f"Ann Lee{index}" for index in range(30)]
    import_crm(account, HEADER, *(f"{name},,202-555-0101," for name in names))

    contacts = [{"name": name, "phones": ["202-555-0101"]} for name in names]
    summary = complete_import(account, "phone", contacts=contacts)

    assert (summary["mergedCount"], summary["duplicatePairCount"]) == (30, 0)


def test_deletion_during_an_import_hides_no_colleague_on_a_switchboard(account, monkeypatch):
    names = [f"Ann Lee{index}" for index in range(15)]
    contacts = [account.create_contact(name, phone="+12025550101") for name in names]
    refresh_index = BatchMerger.refresh_index

    def delete_after_first_refresh(*arguments):
        monkeypatch.setattr(BatchMerger, "refresh_index", refresh_index)
        refresh_index(*arguments)
        account.delete("contacts", contacts[0]["id"])

    monkeypatch.setattr(BatchMerger, "refresh_index", delete_after_first_refresh)

    summary = import_crm(account, HEADER, *(f"{name},,202-555-0101," for name in names))

    assert (summary["createdCount"], summary["mergedCount"]) == (0, 14)


@pytest.mark.parametrize(
    "names", [("Dan Moss", "Danielle Moss"), ("Robert King", "Robert King Jr"), ("Dad", "Mom")]
)
def test_relatives_on_one_phone_stay_apart_and_go_to_the_review(account, names):
    import_crm(account, HEADER, *(f"{name},,202-555-0101," for name in names))

    assert list_pairs(account) == [("same_phone", "low")]


@pytest.mark.parametrize("label", ["Mom", "Plumber Mike"])
def test_label_joins_the_person_with_its_phone(account, label):
    import_crm(account, HEADER, "Susan Miller,,202-555-0101,", f"{label},,202-555-0101,")

    assert list_names(account) == ["Susan Miller"]


@pytest.mark.parametrize("names", [("Mom", "Mum"), ("Plumber Mike", "Mike"), ("Skip", "Robert")])
def test_single_words_and_labels_on_one_phone_are_one_person(account, names):
    import_crm(account, HEADER, *(f"{name},,202-555-0101," for name in names))

    assert list_names(account) == [names[0]]


def test_two_companies_on_one_phone_stay_apart(account):
    import_crm(account, HEADER, ",,202-555-0101,Acme", ",,202-555-0101,Globex")

    assert list_names(account) == ["Acme", "Globex"]


def test_label_of_a_deleted_contact_does_not_join_the_spouse(account):
    import_crm(account, HEADER, "Robert Miller,,202-555-0101,", "Susan Miller,,202-555-0101,")
    account.delete("contacts", list_contacts(account)[1]["id"])

    summary = import_crm(account, HEADER, "Mom,mom@example.com,202-555-0101,")

    assert (summary["restorableContactCount"], get_only_contact(account)["email"]) == (1, None)


def test_corrected_email_does_not_return_on_a_new_contact(account):
    import_crm(account, HEADER, "Maya Okafor,maya@acme.con,,")
    account.save("contacts", id=get_only_contact(account)["id"], email="maya@acme.com")

    for _ in range(2):
        import_crm(account, HEADER, "Maya Okafor,maya@acme.con,202-555-0101,")

    assert {contact["email"] for contact in list_contacts(account)} == {"maya@acme.com", None}
    assert list_pairs(account) == [("matched_both", "medium")]


@pytest.mark.parametrize("first_name", ["D. Moss", "Moss"])
def test_vague_name_does_not_join_two_people(account, first_name):
    names = [first_name, "Dan Moss", "Danielle Moss"]

    import_crm(account, HEADER, *(f"{name},,202-555-0101," for name in names))

    assert set(list_names(account)) == {first_name, "Danielle Moss"}


def test_row_that_fits_two_people_equally_joins_neither(account):
    names = ["Dan Moss", "Danielle Moss", "D. Moss"]

    import_crm(account, HEADER, *(f"{name},,202-555-0101," for name in names))

    assert len(list_contacts(account)) == 3


def test_one_name_on_one_phone_stays_apart_when_email_and_company_conflict(account):
    import_crm(
        account,
        HEADER,
        "Ann Lee,ann@acme.example,202-555-0101,Acme",
        "Ann Lee,ann@globex.example,202-555-0101,Globex",
    )

    assert list_pairs(account) == [("same_phone", "medium")]


@pytest.mark.parametrize(
    "line",
    [
        "2,John Alvarez,,",
        "2,John Smith,john@pipes.example,Pipes",
        "2,John,john@pipes.example,",
        "2,,john@pipes.example,",
    ],
)
def test_record_id_of_another_crm_is_another_person_without_a_review(account, line):
    import_crm(account, ID_HEADER, "2,John Smith,john@acme.example,Acme")

    summary = import_crm(account, ID_HEADER, line)

    assert (summary["createdCount"], summary["duplicatePairCount"]) == (1, 0)


@pytest.mark.parametrize("edited_name", ["Johnny", "Boss", "John Alvarez"])
def test_rename_does_not_open_a_record_id_to_strangers(account, edited_name):
    import_crm(account, ID_HEADER, "2,John Smith,,")
    account.save("contacts", id=get_only_contact(account)["id"], name=edited_name)

    summary = import_crm(account, ID_HEADER, "2,John Alvarez,john@pipes.example,Pipes")

    assert summary["createdCount"] == 1


@pytest.mark.parametrize("line", ["2,John Smith,,", "9,John Smith,john@acme.example,"])
def test_rename_does_not_split_a_contact_from_its_source_name(account, line):
    import_crm(account, ID_HEADER, "2,John Smith,john@acme.example,")
    account.save("contacts", id=get_only_contact(account)["id"], name="Big Jack")

    import_crm(account, ID_HEADER, line)

    assert list_names(account) == ["Big Jack"]


def test_edit_of_email_and_company_does_not_split_a_contact_from_its_row(account):
    line = "2,John Smith,john@acme.example,Acme"
    import_crm(account, ID_HEADER, line)
    edit = {"email": "john@globex.example", "company": "Globex"}
    account.save("contacts", id=get_only_contact(account)["id"], **edit)

    import_crm(account, ID_HEADER, line)

    assert get_only_contact(account)["alternateEmails"] == []


def test_profile_keeps_its_contact_under_a_new_name(account):
    import_network(account, "Wei,Zhang,linkedin.com/in/wz,,Acme,Owner,14 Mar 2024")

    import_network(account, "David,Zhang,linkedin.com/in/wz,,Acme,Owner,14 Mar 2024")

    assert list_names(account) == ["David Zhang"]


def test_one_profile_url_on_two_people_of_one_file_goes_to_the_review(account):
    import_crm(account, "Name,LinkedIn", "Ann Lee,linkedin.com/in/a", "Bo Park,linkedin.com/in/a")

    assert list_pairs(account) == [("same_profile_url", "medium")]
