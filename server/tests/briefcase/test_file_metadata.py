import pytest

from warmlist.briefcase.file_metadata import normalize_file_name, normalize_mime


@pytest.mark.parametrize(
    ("stated_name", "expected_name"),
    [
        ("Présentation 2027.pdf", "Présentation 2027.pdf"),
        (" two\r\nlines\x00.pdf ", "two lines .pdf"),
        ("", "Untitled"),
        (None, "Untitled"),
        ("a" * 300 + ".pdf", "a" * 251 + ".pdf"),
    ],
)
def test_normalize_file_name(stated_name, expected_name):
    assert normalize_file_name(stated_name) == expected_name


@pytest.mark.parametrize(
    ("stated_mime", "name", "expected_mime"),
    [
        ("Text/Plain; charset=utf-8", "notes", "text/plain"),
        ("application/octet-stream", "deck.pdf", "application/pdf"),
        ("not a type", "deck.pdf", "application/pdf"),
        (None, "notes", "application/octet-stream"),
    ],
)
def test_normalize_mime(stated_mime, name, expected_mime):
    assert normalize_mime(stated_mime, name) == expected_mime
