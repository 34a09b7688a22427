from tests.support.imports import get_only_contact, import_crm, import_network, list_contacts

HEADER = "Name,Email,Company,Tags"


def list_pair_ids(account):
    return [pair["id"] for pair in account.list_records("duplicatePairs")]


def merge_pairs(account, pair_ids):
    response = account.client.post("/duplicates/merge", json={"pairIds": pair_ids})
    assert response.status_code == 200, response.text
    return response.json()["mergedCount"]


def import_two_sources(account, person_count):
    indexes = range(person_count)
    import_crm(account, HEADER, *(f"Ann Lee{i},ann{i}@example.com,Acme,Golf" for i in indexes))
    import_network(
        account, *(f"Ann,Lee{i},linkedin.com/in/a{i},,Acme Inc,Owner,14 Mar 2024" for i in indexes)
    )


def test_bulk_merge_joins_every_pair(account):
    import_two_sources(account, 20)

    assert merge_pairs(account, list_pair_ids(account)) == 20
    assert [sorted(contact["sources"]) for contact in list_contacts(account)] == [
        ["crm_csv", "network"]
    ] * 20
    assert list_pair_ids(account) == []


def test_chain_of_pairs_becomes_one_contact_with_each_value_once(account):
    import_crm(
        account, HEADER, *(f"Ann Lee,ann{index}@example.com,Acme,Golf" for index in range(4))
    )

    assert merge_pairs(account, list_pair_ids(account)) == 3

    contact = get_only_contact(account)
    assert len(contact["alternateEmails"]) == 3
    assert [link["contactId"] for link in account.list_records("contactTags")] == [contact["id"]]


def test_contact_that_the_user_edited_stays(account):
    import_two_sources(account, 1)
    crm_contact = next(contact for contact in list_contacts(account) if contact["email"])
    account.save("contacts", id=crm_contact["id"], title="Founder")

    merge_pairs(account, list_pair_ids(account))

    assert get_only_contact(account)["title"] == "Founder"


def test_repeated_bulk_merge_changes_nothing(account):
    import_two_sources(account, 1)
    pair_ids = list_pair_ids(account)
    merge_pairs(account, pair_ids)

    assert merge_pairs(account, pair_ids) == 0


def test_dismissed_pair_is_skipped(account):
    import_two_sources(account, 1)
    (pair_id,) = list_pair_ids(account)
    account.save("duplicatePairs", id=pair_id, isDismissed=True)

    assert merge_pairs(account, [pair_id]) == 0


def test_pair_of_another_user_is_skipped(account, other_account):
    import_two_sources(account, 1)

    assert merge_pairs(other_account, list_pair_ids(account)) == 0


def test_bulk_merge_counts_the_pairs_that_it_refuses(account):
    for letter in "ab":
        account.create_contact("Ann Lee", company="Acme", about=letter * 6000)
    account.client.post("/duplicates/scan")
    (pair,) = account.list_records("duplicatePairs")

    response = account.client.post("/duplicates/merge", json={"pairIds": [pair["id"]]})

    assert response.json() == {"mergedCount": 0, "refusedCount": 1}
