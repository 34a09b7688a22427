import pytest
from hypothesis import given
from hypothesis import strategies as st

from warmlist.contacts.normalization import (
    normalize_email,
    normalize_phone_number,
    normalize_profile_url,
)


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (" Ann.Lee@Example.COM ", "ann.lee@example.com"),
        ("o'neil+tag@mail.example.co.uk", "o'neil+tag@mail.example.co.uk"),
        ("jörg@bücher.example", "jörg@bücher.example"),
        ("n/a", None),
        ("ann@localhost", None),
        ("ann..lee@example.com", None),
        ("ann lee@example.com", None),
        ("ann@example.com\nBcc: bo@example.com", None),
        ("a" * 250 + "@example.com", None),
    ],
)
def test_normalize_email(value, expected):
    assert normalize_email(value) == expected


@pytest.mark.parametrize(
    ("value", "region", "expected"),
    [
        ("(202) 555-0101", "US", "+12025550101"),
        ("202-555-0103 ext. 41", "US", "+12025550103"),
        ("020 7946 0134", "GB", "+442079460134"),
        ("2079460133", "GB", "+442079460133"),
        ("+44 (0)20 7946 0129", "US", "+442079460129"),
        ("011 44 20 7946 0129", "US", "+442079460129"),
        ("442079460129", "US", "+442079460129"),
        ("12025550135", "GB", "+12025550135"),
        ("4.42079E+11", "GB", None),
        ("555-0101", "US", None),
        ("ask reception", "US", None),
    ],
)
def test_normalize_phone_number(value, region, expected):
    assert normalize_phone_number(value, region) == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("linkedin.com/in/ann-lee/", "https://www.linkedin.com/in/ann-lee"),
        ("http://uk.LinkedIn.com/in/ann-lee?trk=x", "https://www.linkedin.com/in/ann-lee"),
        ("https://www.linkedin.com/in/zoë", "https://www.linkedin.com/in/zo%C3%AB"),
        ("Example.com/Ann/", "https://example.com/Ann"),
        ("javascript:alert(1)", None),
        ("ftp://example.com/ann", None),
        ("https://ann:secret@example.com", None),
        ("not a url", None),
    ],
)
def test_normalize_profile_url(value, expected):
    assert normalize_profile_url(value) == expected


@given(st.text() | st.from_regex(r"(https://)?(linkedin\.com/in|a\.bc)/.{1,9}", fullmatch=True))
def test_a_normalized_profile_url_normalizes_to_itself(value):
    url = normalize_profile_url(value)

    assert url is None or normalize_profile_url(url) == url
