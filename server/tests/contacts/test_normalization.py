from hypothesis import given
from hypothesis import strategies as st

from warmlist.contacts.normalization import (
    normalize_phone_number,
    normalize_profile_url,
)


def test_letters_of_a_vanity_number_become_digits():
    assert normalize_phone_number("1 800 FLOWERS", "US") == "+18003569377"


@given(st.text() | st.from_regex(r"(https://)?(linkedin\.com/in|a\.bc)/.{1,9}", fullmatch=True))
def test_a_normalized_profile_url_normalizes_to_itself(value):
    url = normalize_profile_url(value)

    assert url is None or normalize_profile_url(url) == url
