import pytest

from warmlist.contacts.form_of_address import get_form_of_address


@pytest.mark.parametrize(
    ("name", "expected_form"),
    [
        ("MAYA OKAFOR", "Maya"),
        ("Okafor, Maya", "Maya"),
        ("🚀 Maya Okafor, MBA (she/her)", "Maya"),
        ("Maya Okafor, Realtor", "Maya"),
        ("Dr. Maya Okafor", "Maya"),
        ("Dr. Patel", "Dr. Patel"),
        ("J. Robert Smith", "Robert"),
        ("王小明", "王小明"),
        ("Plumber Mike", "Mike"),
        ("Mike Plumber", "Mike"),
        ("Estate Agent Sarah", "Sarah"),
        ("Mum", "Mum"),
        ("Tom & Sue Baker", "Tom and Sue"),
        ("Mr and Mrs Patel", "Mr and Mrs Patel"),
    ],
)
def test_person_is_addressed_by_name(name, expected_form):
    assert get_form_of_address(name) == expected_form


@pytest.mark.parametrize(
    "name",
    ["J. Smith", "maya@example.com", "Acme Ltd", "Dentist", "Tom's wife", "Carpet guy", "...", ""],
)
def test_name_of_no_person_gives_no_form(name):
    assert get_form_of_address(name) is None


def test_contact_named_after_its_company_gives_no_form():
    assert get_form_of_address("Northwind", "northwind") is None


def test_title_is_used_when_preferred():
    assert get_form_of_address("Dr. Maya Okafor", prefers_title=True) == "Dr. Okafor"
