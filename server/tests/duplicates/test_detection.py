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


def list_confidences(account):
    return [pair["confidence"] for pair in account.list_records("duplicatePairs")]


def test_one_name_and_company_in_two_sources_has_high_confidence(account):
    import_network(account, "Ann,Lee PhD,linkedin.com/in/ann,,Acme Inc.,Owner,14 Mar 2024")

    import_crm(account, HEADER, "Ann Lee,ann@example.com,Acme")

    assert list_confidences(account) == ["high"]


def test_name_that_one_file_lists_twice_has_medium_confidence(account):
    import_crm(account, HEADER, *TWO_ANNS)

    assert list_confidences(account) == ["medium"]


def test_two_linkedin_profiles_never_have_high_confidence(account):
    for slug in ("ann", "ann2"):
        import_network(account, f"Ann,Lee,linkedin.com/in/{slug},,Acme,Owner,14 Mar 2024")

    assert list_confidences(account) == ["medium"]


def test_contact_that_fits_two_others_has_no_pair_of_high_confidence(account):
    for name in ("Dan Moss", "D. Moss", "Danielle Moss"):
        account.create_contact(name, email="moss@example.com")

    account.client.post("/duplicates/scan")

    assert sorted(list_confidences(account)) == ["low", "medium", "medium"]


def test_name_that_fits_two_contacts_of_an_earlier_import_is_not_of_high_confidence(account):
    import_crm(account, HEADER, *TWO_ANNS)

    import_network(account, "Ann,Lee,linkedin.com/in/ann,,Acme,Owner,14 Mar 2024")

    assert list_confidences(account) == ["medium", "medium"]


def test_scan_compares_alternate_emails(account):
    account.create_contact("Robert King", email="king@example.com")
    account.create_contact(
        "Bob King", email="bob@example.com", alternateEmails=["king@example.com"]
    )

    account.client.post("/duplicates/scan")

    assert (list_reasons(account), list_confidences(account)) == (["same_email"], ["high"])
