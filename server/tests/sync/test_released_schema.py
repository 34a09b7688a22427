"""App 0.1.0 stops syncing at a record with an enum value that it does not know."""

import pytest

from warmlist.registry import COLLECTIONS

SOURCE_KINDS = {"network", "mail", "addressbook", "phone", "crm_csv"}
SIGNAL_KINDS = {
    "promotion",
    "new_company",
    "new_role",
    "role_change",
    "between_roles",
    "retirement",
    "birthday",
    "anniversary",
}
RELEASED_ENUM_VALUES = {
    ("users", "plan"): {"free", "pro"},
    ("sourceConnections", "kind"): SOURCE_KINDS,
    ("sourceConnections", "status"): {"connected", "importing", "done", "failed"},
    ("contacts", "tier"): {"top", "warm", "other"},
    ("contacts", "sources"): SOURCE_KINDS,
    ("shortlistItems", "reason"): {"overdue", "signal", "followup", "upcoming", "deferred"},
    ("shortlistItems", "state"): {"open", "done", "snoozed", "skipped"},
    ("signals", "type"): {"job_change", "promotion", "milestone"},
    ("signals", "kind"): SIGNAL_KINDS,
    ("touches", "channel"): {"email", "sms", "call", "meeting", "other"},
    ("touches", "source"): SOURCE_KINDS,
    ("voiceNotes", "status"): {"recorded", "uploading", "extracting", "done", "failed"},
    ("extractions", "kind"): {"followup", "date", "interest", "context"},
    ("drafts", "channel"): {"email", "sms", "copy"},
    ("duplicatePairs", "reason"): {
        "matched_both",
        "same_email",
        "same_name_and_company",
        "same_name",
    },
}


def list_enum_values(record_schema, field):
    """Read the JSON Schema of an enum, a nullable enum or a list of enums."""
    schema = record_schema["properties"][field]
    schema = schema.get("anyOf", [schema])[0]
    schema = schema.get("items", schema)
    if "$ref" in schema:
        schema = record_schema["$defs"][schema["$ref"].removeprefix("#/$defs/")]
    return schema["enum"]


@pytest.mark.parametrize(("collection_name", "field"), RELEASED_ENUM_VALUES)
def test_pulled_enum_has_only_released_values(collection_name, field):
    schema = COLLECTIONS.find_collection(collection_name).record_schema.model_json_schema()

    values = set(list_enum_values(schema, field))

    assert values == RELEASED_ENUM_VALUES[collection_name, field]
