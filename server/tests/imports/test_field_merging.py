import pytest

from tests.support.imports import (
    complete_import,
    get_only_contact,
    import_crm,
    import_network,
    list_changed_collections,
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
    contact = account.create_contact("Ann Lee", email="ann@example.com")

    import_crm(account, HEADER, ANN)

    assert get_only_contact(account)["updatedAt"] == contact["updatedAt"]


def test_reimport_after_the_user_changed_every_key_changes_nothing(account):
    import_crm(account, HEADER, ANN)
    contact_id = get_only_contact(account)["id"]
    account.save("contacts", id=contact_id, name="Jo", email="jo@example.com", phone=None)
    _, cursor = account.pull()

    import_crm(account, HEADER, ANN)

    assert list_changed_collections(account, cursor) == []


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


def test_import_stores_the_whole_person(account):
    import_crm(account, "Name,Nickname,City,Notes", "Cornelius Bray,Skip,Boston,Keeps alpacas")

    contact = get_only_contact(account)
    assert (contact["nickname"], contact["location"], contact["about"]) == (
        "Skip",
        "Boston",
        "Keeps alpacas",
    )


def test_notes_of_two_sources_are_both_kept_once(account):
    for note in ("Met at the fair", "Keeps alpacas", "Met at the fair"):
        import_crm(account, "Name,Email,Notes", f"Ann Lee,ann@example.com,{note}")

    assert get_only_contact(account)["about"] == "Met at the fair\nKeeps alpacas"


def test_crm_stage_follows_the_latest_import(account):
    header = "Name,Email,Lifecycle Stage"
    import_crm(account, header, "Ann Lee,ann@example.com,Customer")
    assert get_only_contact(account)["evidence"] == ["crm_customer"]

    import_crm(account, header, "Ann Lee,ann@example.com,Lead")

    assert get_only_contact(account)["evidence"] == []


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Zoë", "Zoë Hill"),
        ("Z. Hill", "Zoë Hill"),
        ("Zoe Hill", "Zoë Hill"),
        ("ZOË HILL", "Zoë Hill"),
        ("", "Zoë Hill"),
        ("Zoë Hill-Park", "Zoë Hill-Park"),
    ],
)
def test_refresh_never_replaces_a_name_with_a_poorer_one(account, name, expected_name):
    import_crm(account, "Record ID,Name,Email", "7,Zoë Hill,zoe@example.com")

    import_crm(account, "Record ID,Name,Email", f"7,{name},zoe@example.com")

    assert get_only_contact(account)["name"] == expected_name


def test_corrected_email_no_longer_matches(account):
    contact = account.create_contact(email="maya@acme.con")
    account.save("contacts", id=contact["id"], email="maya@acme.com")

    summary = import_crm(account, "Name,Email", "Maya Okafor,maya@acme.con")

    assert summary["mergedCount"] == 0


@pytest.mark.parametrize("edit", [{"email": "maya@acme.com"}, {"email": None}])
def test_other_source_does_not_bring_back_a_removed_email(account, edit):
    contact = account.create_contact(email="maya@acme.con", phone="202-555-0101")
    account.save("contacts", id=contact["id"], **edit)

    import_crm(account, "Name,Email,Phone", "Maya Okafor,maya@acme.con,202-555-0101")

    contact = get_only_contact(account)
    assert (contact["email"], contact["alternateEmails"]) == (edit["email"], [])


def test_reimport_does_not_bring_back_a_removed_alternate_phone(account):
    lines = ("Name,Mobile,Work Phone", "Ann Lee,202-555-0101,202-555-0102")
    import_crm(account, *lines)
    account.save("contacts", id=get_only_contact(account)["id"], alternatePhones=[])

    import_crm(account, *lines)

    assert get_only_contact(account)["alternatePhones"] == []


def test_note_that_does_not_fit_beside_an_earlier_one_is_reported(account):
    lines = [f"Ann Lee,ann@example.com,{letter * 6000}" for letter in "ab"]

    summary = import_crm(account, "Name,Email,Notes", *lines)

    assert [issue["code"] for issue in summary["issues"]] == ["text_too_long"]


def test_phone_past_the_limit_of_a_contact_is_reported(account):
    lines = [f"Ann Lee,ann@example.com,202-555-{index:04}" for index in range(100, 152)]

    summary = import_crm(account, "Name,Email,Phone", *lines)

    assert [(issue["code"], issue["count"]) for issue in summary["issues"]] == [
        ("too_many_values", 1)
    ]
