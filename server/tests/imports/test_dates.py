from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from warmlist.imports.parsing.dates import (
    DateError,
    DateOrder,
    detect_date_order,
    parse_birthday,
    parse_past_date,
)

TODAY = date(2027, 1, 12)


@pytest.mark.parametrize(
    "text",
    [
        *("2021-03-15", "2021/3/15", "20210315", "2021-03-15T10:22:00Z", "2021-03-15 10:22"),
        *("15 Mar 2021", "15-Mar-21", "March 15, 2021", "Monday, 15th March 2021", "15. März 2021"),
        *("15/03/2021", "3/15/21", "3/15/2021 9:30 AM", "15.3.2021", "44270", "2021-Mar-15"),
        *("2021年3月15日", "2021년 3월 15일", "2021. 03. 15."),
    ],
)
def test_reads_each_spelling_of_a_date(text):
    assert parse_past_date(text, None, TODAY) == date(2021, 3, 15)


@pytest.mark.parametrize("text", ["--03-15", "--0315", "1604-03-15", "15 March", "Mar 15", "3/15"])
def test_reads_a_birthday_without_a_year(text):
    assert parse_birthday(text, None, TODAY) == "--03-15"


def test_reads_a_two_digit_year_as_the_latest_past_one():
    assert parse_birthday("15-Mar-68", None, TODAY) == "1968-03-15"


@pytest.mark.parametrize("text", ["", "0/0/00", "0.0.00", "0000-00-00", "1/1/4501"])
def test_placeholder_is_no_date(text):
    assert parse_birthday(text, None, TODAY) is None


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("03/04/2021", "ambiguous_date"),
        ("2021-02-30", "invalid_date"),
        ("13/13/2021", "invalid_date"),
        ("March 2021", "invalid_date"),
        ("1984", "invalid_date"),
        ("in spring", "invalid_date"),
        ("9999-01-01", "future_date"),
    ],
)
def test_unusable_date_raises_its_code(text, expected_code):
    with pytest.raises(DateError, match=expected_code):
        parse_birthday(text, None, TODAY)


@pytest.mark.parametrize(
    ("values", "expected_order"),
    [
        (["03/04/2021", "25/04/2021"], DateOrder.DAY_FIRST),
        (["03/04/2021", "4/25/2021 10:00"], DateOrder.MONTH_FIRST),
        (["03.04.2021"], DateOrder.DAY_FIRST),
        (["03/04/2021", "2021-04-25"], None),
        (["25/04/2021", "04/25/2021"], None),
    ],
)
def test_detects_the_order_that_a_column_proves(values, expected_order):
    assert detect_date_order(values) == expected_order


@given(
    st.dates(date(1900, 1, 1), TODAY),
    st.sampled_from(["%Y-%m-%d", "%Y%m%d", "%d %b %Y", "%B %d, %Y", "%d/%m/%Y", "%d.%m.%Y %H:%M"]),
)
def test_reads_back_any_formatted_date(value, date_format):
    assert parse_past_date(value.strftime(date_format), DateOrder.DAY_FIRST, TODAY) == value


@given(st.text() | st.text("0123456789-/. :TMar"))
def test_any_text_gives_a_real_birthday_or_a_date_error(text):
    with suppress(DateError):
        birthday = parse_birthday(text, DateOrder.MONTH_FIRST, TODAY) or "--01-01"
        assert date.fromisoformat(birthday.replace("--", "2000-")).year >= 1900


@pytest.mark.parametrize(
    ("text", "expected_birthday"),
    [
        *[("3 maart", "--03-03"), ("3-mrt", "--03-03"), ("3 mei", "--05-03")],
        *[("3 gennaio", "--01-03"), ("3-giu", "--06-03"), ("3 ottobre", "--10-03")],
        *[("3 de março", "--03-03"), ("3/set", "--09-03"), ("3 de outubro", "--10-03")],
        *[("3 Mrz", "--03-03"), ("3 lutego", "--02-03"), ("3 мая", "--05-03")],
    ],
)
def test_reads_month_names_of_other_languages(text, expected_birthday):
    assert parse_birthday(text, None, TODAY) == expected_birthday
