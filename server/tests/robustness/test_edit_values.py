"""`Edit.record` is free-form in openapi.json, so its fields get extreme values here."""

import json
from uuid import uuid4

import pytest
from pydantic.alias_generators import to_camel

from tests.support.accounts import build_edit
from warmlist.registry import COLLECTIONS
from warmlist.sync.schemas import EditHeader, create_pull_response_schema

EXTREME_VALUES = [
    None,
    "",
    "a\x00b",
    "\ud800",
    "x" * 20_000,
    "'; DROP TABLE contacts; --",
    "9999-12-31",
    "9999-12-31T23:59:59-23:59",
    "0001-01-01T00:00:00+23:59",
    "2027-01-12T09:00:00",
    str(uuid4()),
    -1,
    10**40,
    1.5e308,
    True,
    [],
    {"a\x00": 1},
]
WRITABLE_COLLECTIONS = [collection for collection in COLLECTIONS if collection.fields_schema]


@pytest.mark.parametrize("collection", WRITABLE_COLLECTIONS, ids=lambda item: item.name)
def test_extreme_value_is_applied_or_rejected_alone(demo_account, collection):
    [record, *_] = demo_account.list_records(collection.name) or [{"id": str(uuid4())}]
    field_names = [*collection.fields_schema.model_fields, *EditHeader.model_fields]
    edits = [
        build_edit(collection.name, **{**base, to_camel(name): value})
        for name in field_names
        for value in EXTREME_VALUES
        for base in ({"id": record["id"]}, {**record, "id": str(uuid4())})
    ]

    response = demo_account.client.post(
        "/sync", content=json.dumps({"edits": edits}), headers={"Content-Type": "application/json"}
    )

    assert len(response.json()["results"]) == len(edits)
    assert demo_account.client.get("/shortlists/today").status_code == 200
    create_pull_response_schema(COLLECTIONS).model_validate(demo_account.client.get("/sync").json())
