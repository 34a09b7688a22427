from tests.support.imports import complete_import, import_crm, import_network

HEADER = "Name,Email,Company"
TWO_ANNS = ("Ann Lee,ann@example.com,Acme", "LEE Ann,lee@example.com,Acme Inc.")


def list_reasons(account):
    return [pair["reason"] for pair in account.list_records("duplicatePairs")]


def test_same_name_and_company_open_a_review(account):
    summary = import_crm(account, HEADER, *TWO_ANNS)

    assert list_reasons(account) == ["same_name_and_company"]
    assert summary["duplicatePairCount"] == 1


def test_same_name_at_another_company_is_no_duplicate(account):
    import_crm(account, HEADER, "Ann Lee,ann@example.com,Acme", "Ann Lee,lee@example.com,Globex")

    assert list_reasons(account) == []


def test_same_full_name_from_another_source_opens_a_review(account):
    import_network(account, "Ann,Lee,linkedin.com/in/ann,,Acme,Owner,14 Mar 2024")

    complete_import(account, "phone", contacts=[{"name": "Ann Lee", "phones": ["202-555-0101"]}])

    assert list_reasons(account) == ["same_name"]


def test_many_equal_contacts_give_a_linear_number_of_pairs(account):
    import_crm(account, HEADER, *(f"Ann Lee,ann{index}@example.com,Acme" for index in range(10)))

    assert len(list_reasons(account)) == 9


def test_scan_finds_contacts_created_with_the_same_email(account):
    account.create_contact("Ann", email="ann@example.com")
    account.create_contact("Dr Lee", email="ann@example.com")

    assert account.client.post("/duplicates/scan").json() == {"newPairCount": 1}
    assert list_reasons(account) == ["same_email"]


def test_scan_does_not_pair_contacts_of_two_users(account, other_account):
    account.create_contact(email="ann@example.com")
    other_account.create_contact(email="ann@example.com")

    assert account.client.post("/duplicates/scan").json() == {"newPairCount": 0}


def test_keep_both_survives_the_next_import(account):
    import_crm(account, HEADER, *TWO_ANNS)
    (pair,) = account.list_records("duplicatePairs")
    account.save("duplicatePairs", id=pair["id"], isDismissed=True)

    summary = import_crm(account, HEADER, *TWO_ANNS)

    assert summary["duplicatePairCount"] == 0
