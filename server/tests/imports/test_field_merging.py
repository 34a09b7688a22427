from tests.support.imports import (
    complete_import,
    get_only_contact,
    import_crm,
    import_network,
    list_changed_collections,
    list_contacts,
)

HEADER = "Name,Email,Phone,Company"
ANN = "Ann Lee,ann@example.com,202-555-0101,Acme"


def test_import_fills_empty_fields_and_keeps_edited_ones(account):
    account.create_contact("Annie", email="ann@example.com", company="Northwind", tier="top")

    import_crm(account, HEADER, ANN)

    contact = get_only_contact(account)
    assert (contact["name"], contact["company"], contact["tier"]) == ("Annie", "Northwind", "top")
    assert contact["phone"] == "+12025550101"


def test_import_leaves_updated_at_alone(account):
    contact = account.create_contact(email="ann@example.com")

    import_crm(account, HEADER, ANN)

    assert get_only_contact(account)["updatedAt"] == contact["updatedAt"]


def test_reimport_after_the_user_changed_every_key_changes_nothing(account):
    import_crm(account, HEADER, ANN)
    contact_id = get_only_contact(account)["id"]
    account.save("contacts", id=contact_id, name="Jo", email="jo@example.com", phone=None)
    _, cursor = account.pull()

    import_crm(account, HEADER, ANN)

    assert list_changed_collections(account, cursor) == []


def test_reimport_does_not_revive_a_deleted_contact(account):
    import_crm(account, HEADER, ANN)
    account.delete("contacts", get_only_contact(account)["id"])

    summary = import_crm(account, HEADER, ANN)

    assert list_contacts(account) == []
    assert [issue["code"] for issue in summary["issues"]] == ["deleted_contact"]


def test_live_contact_wins_over_a_deleted_one_with_the_same_email(account):
    account.delete("contacts", account.create_contact(email="ann@example.com")["id"])
    account.create_contact(email="ann@example.com")

    import_crm(account, HEADER, ANN)

    assert get_only_contact(account)["sources"] == ["crm_csv"]


def test_real_name_replaces_an_email_used_as_the_name(account):
    import_crm(account, "Email", "ann@example.com")

    complete_import(account, "phone", contacts=[{"name": "Ann", "emails": ["ann@example.com"]}])

    assert get_only_contact(account)["name"] == "Ann"


def test_corrected_email_in_the_only_source_record_becomes_primary(account):
    import_crm(account, "Record ID,Name,Email", "7,Ann,old@example.com")

    import_crm(account, "Record ID,Name,Email", "7,Ann,new@example.com")

    contact = get_only_contact(account)
    assert (contact["email"], contact["alternateEmails"]) == (
        "new@example.com",
        ["old@example.com"],
    )


def test_new_title_in_a_later_export_raises_a_signal(account):
    row = "Ann,Lee,https://www.linkedin.com/in/ann-lee,,Acme,{},14 Mar 2024"
    import_network(account, row.format("Manager"))

    import_network(account, row.format("Director"))

    assert [signal["type"] for signal in account.list_records("signals")] == ["promotion"]
    assert get_only_contact(account)["title"] == "Director"


def test_phone_contact_is_read_without_its_fax_number(account):
    phones = [{"value": "202-555-0199", "label": "work fax"}, {"value": "202-555-0101"}]
    birthday = {"month": 2, "day": 29}
    phone_contact = {"givenName": "Ann", "phones": phones, "birthday": birthday}

    complete_import(account, "phone", contacts=[phone_contact])

    contact = get_only_contact(account)
    assert (contact["phone"], contact["alternatePhones"]) == ("+12025550101", [])
    assert (contact["name"], contact["birthday"]) == ("Ann", "--02-29")
