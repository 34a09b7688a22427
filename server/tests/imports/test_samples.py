"""Real-world export formats. The app's tests check that each file gives its request body."""

import json
from pathlib import Path

import pytest

from tests.support.imports import complete_import, list_changed_collections

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "test/fixtures/import-samples"
REQUESTS = json.loads((SAMPLE_DIRECTORY / "requests.json").read_bytes())
SAMPLES = json.loads((SAMPLE_DIRECTORY / "expected.json").read_bytes())
CONTACT_FILE_NAMES = [name for name, sample in SAMPLES.items() if "contacts" in sample]
COMPARED_FIELDS = ("name", "email", "phone", "company", "title", "profileUrl", "birthday")


def sort_contacts(contacts):
    return sorted(([contact[name] for name in COMPARED_FIELDS] for contact in contacts), key=str)


@pytest.mark.parametrize("file_name", CONTACT_FILE_NAMES)
def test_sample_gives_the_expected_contacts(create_account, file_name):
    sample = SAMPLES[file_name]
    account = create_account(phone_region=sample["phoneRegion"])

    summary = complete_import(account, sample["kind"], **REQUESTS[file_name])

    assert sort_contacts(account.list_records("contacts")) == sort_contacts(sample["contacts"])
    assert summary["skippedRowCount"] == sample["skippedRowCount"]


@pytest.mark.parametrize("file_name", CONTACT_FILE_NAMES)
def test_importing_a_sample_again_changes_nothing(create_account, file_name):
    sample = SAMPLES[file_name]
    account = create_account(phone_region=sample["phoneRegion"])
    complete_import(account, sample["kind"], **REQUESTS[file_name])
    _, cursor = account.pull()

    complete_import(account, sample["kind"], **REQUESTS[file_name])

    assert list_changed_collections(account, cursor) == []


@pytest.mark.parametrize(
    ("file_name", "expected_code"),
    [
        ("linkedin-messages-wrong-file.csv", "not_connections_export"),
        ("price-list-not-contacts.csv", "no_contact_columns"),
    ],
)
def test_wrong_file_is_refused_with_its_cause(account, file_name, expected_code):
    kind = SAMPLES[file_name]["kind"]

    response = account.client.post(f"/imports/{kind}", json=REQUESTS[file_name])

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
