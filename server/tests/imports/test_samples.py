"""Real-world export formats. The app's tests check that each CSV file gives its request body."""

import json
from pathlib import Path

import pytest

from tests.support.imports import complete_import, import_file, list_changed_collections

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "test/fixtures/import-samples"
REQUESTS = json.loads((SAMPLE_DIRECTORY / "requests.json").read_bytes())
SAMPLES = json.loads((SAMPLE_DIRECTORY / "expected.json").read_bytes())
CONTACT_FILE_NAMES = [name for name, sample in SAMPLES.items() if "contacts" in sample]


def import_sample(account, file_name):
    kind = SAMPLES[file_name]["kind"]
    if file_name in REQUESTS:
        return complete_import(account, kind, **REQUESTS[file_name])
    return import_file(account, kind, (SAMPLE_DIRECTORY / file_name).read_bytes())


def list_contacts_with_tags(account):
    tag_names = {tag["id"]: tag["name"] for tag in account.list_records("tags")}
    contacts = {
        contact["id"]: {**contact, "tags": []} for contact in account.list_records("contacts")
    }
    for link in account.list_records("contactTags"):
        contacts[link["contactId"]]["tags"].append(tag_names[link["tagId"]])
    return [{**contact, "tags": sorted(contact["tags"])} for contact in contacts.values()]


def select_fields(contacts, field_names):
    return sorted(([contact[name] for name in field_names] for contact in contacts), key=str)


@pytest.mark.parametrize("file_name", CONTACT_FILE_NAMES)
def test_sample_gives_the_expected_contacts(create_account, file_name):
    sample = SAMPLES[file_name]
    account = create_account(phone_region=sample["phoneRegion"])

    summary = import_sample(account, file_name)

    field_names = list(sample["contacts"][0])
    contacts = select_fields(list_contacts_with_tags(account), field_names)
    assert contacts == select_fields(sample["contacts"], field_names)
    assert summary["skippedRowCount"] == sample["skippedRowCount"]


@pytest.mark.parametrize("file_name", CONTACT_FILE_NAMES)
def test_importing_a_sample_again_changes_nothing(create_account, file_name):
    sample = SAMPLES[file_name]
    account = create_account(phone_region=sample["phoneRegion"])
    import_sample(account, file_name)
    _, cursor = account.pull()

    import_sample(account, file_name)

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
