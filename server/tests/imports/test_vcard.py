import quopri

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.imports.parsers import list_unused_names, parse_card, parse_cards
from tests.support.imports import build_vcard


def parse_names(text):
    return [row.name for row in parse_cards(text).rows]


@pytest.mark.parametrize(
    ("line", "expected_name"),
    [
        ("FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Ren=C3=\r\n=A9e", "Renée"),
        ("FN;CHARSET=windows-1251;QUOTED-PRINTABLE:=C0=ED=ED=E0", "Анна"),
        ("FN;CHARSET=Shift_JIS;ENCODING=QUOTED-PRINTABLE:=8ER=93c", "山田"),
        ("FN;ENCODING=QUOTED-PRINTABLE:Ren=E9e", "Renée"),
        ("FN;CHARSET=no-such-charset;ENCODING=QUOTED-PRINTABLE:Ren=E9e", "Renée"),
        ("FN;CHARSET=Windows-1252:Renée", "Renée"),
        ("FN;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:Renée C=F4té", "Renée Côté"),
    ],
)
def test_decodes_each_character_once(line, expected_name):
    assert parse_names(build_vcard(line, version="2.1")) == [expected_name]


def test_card_without_an_end_line_does_not_cost_the_next_card():
    assert parse_names("BEGIN:VCARD\nFN:Ann\nbegin:vcard\nfn:Bo\n") == ["Ann", "Bo"]


def test_byte_order_mark_between_concatenated_files_is_ignored():
    assert parse_names(build_vcard("FN:Ann") + "\ufeff" + build_vcard("FN:Bo")) == ["Ann", "Bo"]


def test_embedded_agent_card_is_not_a_contact():
    text = build_vcard("AGENT:", build_vcard("FN:Assistant").strip(), "FN:Ann", version="2.1")

    assert parse_names(text) == ["Ann"]


def test_number_with_an_apple_fax_label_is_left_out():
    assert parse_card("item1.TEL:202-555-0101", "item1.X-ABLabel:_$!<OtherFAX>!$_").phones == ()


def test_quoted_parameter_can_hold_a_colon():
    assert parse_card('EMAIL;LABEL="work: main":ann@example.com').emails == ("ann@example.com",)


def test_categories_become_tags():
    assert parse_card(r"CATEGORIES:Golf,Clients\, UK,myContacts").tags == ("Golf", "Clients, UK")


def test_group_card_is_skipped():
    parsed = parse_cards(build_vcard("KIND:group", "FN:Clients", version="4.0"))

    assert (list(parsed.rows), parsed.report.counts) == ([], {"group_card": 1})


@given(st.text("aZé山=", min_size=1, max_size=100))
def test_reads_back_any_quoted_printable_name(name):
    value = quopri.encodestring(name.encode()).decode()

    assert parse_names(build_vcard(f"FN;CHARSET=UTF-8;QUOTED-PRINTABLE:{value}")) == [name]


PROPERTY_PREFIXES = ["", "N:", "TEL:", "BDAY:", "ORG:", "URL:", "EMAIL;", "FN;QUOTED-PRINTABLE:"]


@given(st.lists(st.tuples(st.sampled_from(PROPERTY_PREFIXES), st.text()).map("".join)))
def test_no_card_content_costs_the_next_card(lines):
    assert parse_names(build_vcard(*lines) + build_vcard("FN:Bo"))[-1] == "Bo"


def test_empty_property_does_not_hide_a_later_one():
    (row,) = parse_cards(build_vcard("N:;;;;", "N:Lee;Ann;;;", "ORG:", "ORG:Acme")).rows

    assert (row.name, row.company) == ("Ann Lee", "Acme")


def test_files_joined_without_a_line_break_keep_their_cards_apart():
    text = build_vcard("FN:Ann Lee").rstrip() + build_vcard("FN:Bo Park")

    assert parse_names(text) == ["Ann Lee", "Bo Park"]


@pytest.mark.parametrize("codec", ["utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "cp1252"])
def test_reads_each_encoding_of_a_whole_file(codec):
    assert parse_names(build_vcard("FN:Søren Kjeld").encode(codec)) == ["Søren Kjeld"]


def test_joined_files_keep_their_own_encodings():
    outlook_card = build_vcard("FN;CHARSET=windows-1251:Анна").encode("cp1251")

    assert parse_names(outlook_card + build_vcard("FN:Zoë").encode("utf-8-sig")) == ["Анна", "Zoë"]


@pytest.mark.parametrize(
    "card",
    [
        "BEGIN:VCARD\n  VERSION:3.0\n  FN:An\n   n\nEND:VCARD\n",
        "\tBEGIN:VCARD\n\tVERSION:3.0\n\tFN:Ann\n\tEND:VCARD\n",
    ],
)
def test_indented_cards_are_read(card):
    assert parse_names(card + card + build_vcard("FN:Bo")) == ["Ann", "Ann", "Bo"]


def test_line_folded_inside_a_character_is_joined():
    assert parse_names(b"BEGIN:VCARD\r\nFN:Zo\xc3\r\n \xab\r\nEND:VCARD") == ["Zoë"]


@pytest.mark.parametrize(
    ("lines", "expected_name"),
    [
        (["N:Lee;Ann;;Dr.;", "FN:Dr. Ann Lee"], "Ann Lee"),
        (["N:Lee;;;Dr.;", "FN:Dr. Lee"], "Dr. Lee"),
        (["N:Lee;Ann", "FN:Lee, Ann"], "Ann Lee"),
        (["N:King;Robert;;;Jr."], "Robert King Jr."),
        (["N:欧阳;芷晴"], "欧阳芷晴"),
        (["N:山田;太郎", "FN:太郎 山田"], "山田太郎"),
        (["N:Lee;Ann", "FN:ann@example.com"], "Ann Lee"),
        (["NICKNAME:Skip"], "Skip"),
        (["ORG:Acme", "EMAIL:info@example.com"], "Acme"),
    ],
)
def test_chooses_the_name(lines, expected_name):
    assert parse_names(build_vcard(*lines)) == [expected_name]


@pytest.mark.parametrize(
    "line", ["NICKNAME:Skip", "X-ANDROID-CUSTOM:vnd.android.cursor.item/nickname;Skip;1;;"]
)
def test_reads_the_nickname(line):
    assert parse_card(line).nickname == "Skip"


@pytest.mark.parametrize(
    "line",
    [
        r"NOTE:Sails\, skis.\nCash.",
        "NOTE;QUOTED-PRINTABLE:Sails, skis.=0D=0A=\r\nCash.",
        "NOTE:Sails, skis.\r\nCash.",
    ],
)
def test_note_keeps_its_lines(line):
    assert parse_card(line).about == "Sails, skis.\nCash."


@pytest.mark.parametrize(
    ("lines", "expected_location"),
    [
        (["ADR:;;1 Elm St;Boston;MA;02110;USA"], "Boston, MA, USA"),
        (["ADR:;;;Leeds", "ADR;TYPE=pref:;;;Boston"], "Boston"),
        ([r"ADR:;;1 Elm St\nBoston;;;;"], "1 Elm St, Boston"),
        ([r"ADR:;1 Elm St\nBoston;;;;;"], "1 Elm St, Boston"),
        ([r"LABEL:1 Elm St\nBoston"], "1 Elm St, Boston"),
        ([r'ADR;LABEL="1 Elm St\nBoston":;;;;;;'], "1 Elm St, Boston"),
    ],
)
def test_reads_the_location(lines, expected_location):
    assert parse_card(*lines).location == expected_location


def test_mobile_is_primary_when_no_phone_is_preferred():
    row = parse_card("TEL;HOME:202-555-0101", "TEL;CELL:202-555-0102")

    assert row.phones == ("+12025550102", "+12025550101")


@pytest.mark.parametrize(
    "lines",
    [
        ("X-ADDRESSBOOKSERVER-KIND:group", "X-ADDRESSBOOKSERVER-MEMBER:urn:uuid:ab-12"),
        ("KIND:group", "MEMBER:mailto:ann@example.com"),
    ],
)
def test_group_becomes_a_tag_of_its_members(lines):
    group = build_vcard("FN:Golf", *lines)
    member = build_vcard("FN:Ann", "UID:AB-12", "EMAIL:ann@example.com")

    rows = parse_cards(group + member + build_vcard("FN:Bo")).rows

    assert [row.tags for row in rows] == [("Golf",), ()]


def test_left_out_properties_are_reported_once():
    card = build_vcard("FN:Ann", "PHOTO;ENCODING=b:AA\r\n AA", "X-SKYPE:ann", "TEL;FAX:1", "REV:1")

    assert list_unused_names(parse_cards(card * 2), "unused_property") == ["Fax", "Photo", "Skype"]


def test_revision_time_does_not_change_the_id_of_a_card_without_keys():
    assert parse_card("REV:2026-01-01").external_id == parse_card("REV:2027-01-01").external_id


def test_unescaped_note_keeps_lines_that_look_like_properties():
    lines = ("NOTE:Met at Expo", "Call: Tuesday", "https://example.com", "Bring wine")

    row = parse_card(*lines, "TITLE:Owner")

    assert row.about == "Met at Expo\nCall: Tuesday\nhttps://example.com\nBring wine"
    assert row.title == "Owner"
