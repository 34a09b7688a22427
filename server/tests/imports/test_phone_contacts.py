from tests.imports.parsers import TODAY
from warmlist.imports.input_schemas import PhoneContact
from warmlist.imports.phone_contacts import parse_phone_contacts


def parse_contact(**fields):
    (row,) = parse_phone_contacts([PhoneContact(**fields)], "US", TODAY).rows
    return row


def test_reads_nickname_note_and_groups():
    row = parse_contact(name="Ann", nickname="Skip", note="Sails.", groups=["Golf"])

    assert (row.nickname, row.about, row.tags) == ("Skip", "Sails.", ("Golf",))


def test_location_is_the_first_address_with_a_city():
    addresses = [{"country": "France"}, {"street": "1 Elm St", "city": "Boston", "region": "MA"}]

    assert parse_contact(name="Ann", addresses=addresses).location == "Boston, MA"


def test_mobile_is_the_primary_phone():
    phones = [{"label": "home", "value": "2025550101"}, {"label": "mobile", "value": "2025550102"}]

    assert parse_contact(name="Ann", phones=phones).phones == ("+12025550102", "+12025550101")


def test_name_loses_its_prefix():
    row = parse_contact(name="Dr. Ann Lee", prefix="Dr.", given_name="Ann", family_name="Lee")

    assert row.name == "Ann Lee"


def test_equal_names_without_keys_differ_by_their_notes():
    first_row, second_row = (parse_contact(name="Ann", note=note) for note in ("Gym", "Vet"))

    assert first_row.external_id != second_row.external_id
