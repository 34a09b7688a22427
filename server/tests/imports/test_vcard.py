import quopri

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.imports.parsers import parse_card, parse_cards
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

    assert (parsed.rows, parsed.report.counts) == ([], {"group_card": 1})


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
