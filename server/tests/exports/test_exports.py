import pytest

from tests.exports.copying import copy_by_csv, copy_by_vcard, export_csv_rows
from tests.support.imports import (
    build_network_rows,
    complete_import,
    import_crm,
    list_contacts,
)

EXPORT_PATHS = ["/exports/contacts.csv", "/exports/contacts.vcf", "/exports/records.json"]
COMPARED_FIELDS = (
    *("name", "email", "phone", "company", "title", "profileUrl", "birthday", "connectedOn"),
    *("alternateEmails", "alternatePhones", "tier", "cadenceDays", "nextDueAt"),
)


def describe_contacts(account):
    contacts = [[contact[name] for name in COMPARED_FIELDS] for contact in list_contacts(account)]
    tag_names = sorted(tag["name"] for tag in account.list_records("tags"))
    return contacts, tag_names, len(account.list_records("contactTags"))


@pytest.fixture
def filled_account(set_time, create_account):
    account = create_account(timezone="Pacific/Auckland")
    import_crm(
        account,
        "Name,Email,Email 2,Phone,Mobile,Connected On",
        "Ann Lee,ann@example.com,a@example.com,202-555-0101,+44 20 7946 0100,2020-03-04",
    )
    contact = account.create_contact(
        '=HYPERLINK("x"); Ветлугина, \\n',
        company="'+1 Studio; Ltd",
        title="Директор " * 12 + "-",
        profileUrl="https://example.com/a,b;c",
        birthday="--02-29",
        tier="top",
        cadenceDays=14,
    )
    account.log_touch(contact["id"], days_ago=3)
    tag = account.save("tags", name="@Clients, UK; new", color="#112233")
    account.save("contactTags", contactId=contact["id"], tagId=tag["id"])
    account.create_contact("Twin")
    account.create_contact("Twin")
    return account


@pytest.mark.parametrize("copy_contacts", [copy_by_csv, copy_by_vcard])
def test_export_imports_into_a_new_account_equal(filled_account, create_account, copy_contacts):
    new_account = create_account(timezone="Pacific/Auckland")

    copy_contacts(filled_account, new_account)

    assert describe_contacts(new_account) == describe_contacts(filled_account)


@pytest.mark.parametrize("copy_contacts", [copy_by_csv, copy_by_vcard])
def test_export_imported_into_its_own_account_adds_no_record(filled_account, copy_contacts):
    expected_contacts = describe_contacts(filled_account)

    copy_contacts(filled_account, filled_account)

    assert describe_contacts(filled_account) == expected_contacts
    assert len(filled_account.list_records("touches")) == 1


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_keeps_a_formula_as_text(account, name):
    account.create_contact(name)

    assert export_csv_rows(account)[1][0] == f"'{name}"


def test_line_break_in_a_field_starts_no_vcard_property(account):
    account.create_contact("Ann\r\nEMAIL:bo@example.com")

    assert "\r\nFN:Ann\\nEMAIL:bo@example.com\r\n" in account.client.get(EXPORT_PATHS[1]).text


def test_vcard_lines_have_at_most_75_bytes(filled_account):
    lines = filled_account.client.get("/exports/contacts.vcf").content.split(b"\r\n")

    assert max(map(len, lines)) <= 75


def test_export_includes_contacts_over_the_plan_limit(create_account):
    account = create_account(plan="free")
    complete_import(account, "network", rows=build_network_rows(60))

    assert len(export_csv_rows(account)) == 61


def test_records_export_holds_the_records_of_a_pull(filled_account):
    records = filled_account.client.get("/exports/records.json").json()

    assert records["touches"] == filled_account.list_records("touches")
    assert len(records["contacts"]) == 4


@pytest.mark.parametrize("path", EXPORT_PATHS)
def test_export_leaves_out_deleted_contacts(account, path):
    account.delete("contacts", account.create_contact("Bo Park")["id"])

    assert "Bo Park" not in account.client.get(path).text


@pytest.mark.parametrize("path", EXPORT_PATHS)
def test_export_leaves_out_another_users_contacts(account, other_account, path):
    account.create_contact("Ann Lee")
    other_account.create_contact("Bo Park")

    text = account.client.get(path).text

    assert ("Ann Lee" in text, "Bo Park" in text) == (True, False)


def test_typed_text_that_reads_like_a_placeholder_imports_back(account, other_account):
    account.create_contact("?", company="N/A")

    copy_by_csv(account, other_account)

    assert describe_contacts(other_account) == describe_contacts(account)


def export_csv_record(account):
    header, row = export_csv_rows(account)
    return dict(zip(header, row, strict=True))


@pytest.mark.parametrize(
    ("name", "expected_line"),
    [
        ("Ann van der Berg, PhD", "N:van der Berg;Ann;;;PhD"),
        ("Ann Lee, CFA®", "N:Lee;Ann;;;CFA"),
        ("Ann Lee, Realtor", "N:Lee;Ann;;;"),
        ("Michael Lee, Sommelier", "N:Lee;Michael;;;"),
        ("Priya Shah, Senior Mortgage Advisor, CFA", "N:Shah;Priya;;;CFA"),
        ("García López, Pilar", "N:García López;Pilar;;;"),
        ("Priya Shah, Sommelier", "N:Shah;Priya;;;"),
        ("Oluwaseun Adeyemi, Lagos Wine Club", "N:Adeyemi;Oluwaseun;;;"),
        ("Inez Okafor, Doula", "N:Okafor;Inez;;;"),
        ("Priya, Realtor", "N:;Priya;;;"),
        ("Shah, Priya", "N:Shah;Priya;;;"),
        ("van der Berg, Femke", "N:van der Berg;Femke;;;"),
        ("Pérez Reverte, Arturo", "N:Pérez Reverte;Arturo;;;"),
        ("Lloyd Webber, Andrew", "N:Lloyd Webber;Andrew;;;"),
        ("BONHAM CARTER, Helena", "N:BONHAM CARTER;Helena;;;"),
        ("Dr. Lee, Ann", "N:Lee;Ann;;Dr.;"),
        ("Ann Lee | We are hiring", "N:Lee;Ann;;;"),
        ("Robert King Jr.", "N:King;Robert;;;Jr."),
        ("Dr. Mary Jo Smith", "N:Smith;Mary;Jo;Dr.;"),
        ("Maya Okafor", "N:Okafor;Maya;;;"),
        ("남궁도윤", "N:남궁;도윤;;;"),
        ("Mom", "N:;Mom;;;"),
    ],
)
def test_vcard_has_the_parts_of_a_name(account, name, expected_line):
    account.create_contact(name)

    assert expected_line in account.client.get("/exports/contacts.vcf").text.splitlines()


def test_csv_has_first_and_last_name_columns(account):
    account.create_contact("Ann van der Berg, PhD")

    record = export_csv_record(account)

    assert (record["First Name"], record["Last Name"]) == ("Ann", "van der Berg")


def test_csv_does_not_split_the_name_of_a_business(account):
    account.create_contact("Corrie Lane Vets", company="Corrie Lane Vets")

    record = export_csv_record(account)

    assert (record["First Name"], record["Last Name"]) == ("", "Corrie Lane Vets")


def test_csv_has_each_phone_unescaped_in_its_own_column(account):
    account.create_contact(phone="+14155550101", alternatePhones=["+442079460100"])

    record = export_csv_record(account)

    assert (record["Phone"], record["Phone 2"]) == ("+14155550101", "+442079460100")


def test_csv_keeps_a_formula_as_text_in_every_typed_field(account):
    fields = dict.fromkeys(("nickname", "company", "title", "location", "about"), "=1+1")
    account.create_contact("Ann =1+1", email="=a@example.com", **fields)

    assert [cell for cell in export_csv_rows(account)[1] if cell.startswith("=")] == []


@pytest.mark.parametrize("copy_contacts", [copy_by_csv, copy_by_vcard])
def test_customer_stage_imports_back(account, other_account, copy_contacts):
    import_crm(account, "Name,Lifecycle Stage", "Ann Lee,Customer")

    copy_contacts(account, other_account)

    assert list_contacts(other_account)[0]["evidence"] == ["crm_customer"]
