from dataclasses import fields

from warmlist.contacts.merging.state import DETAIL_RULES, STATE_FIELDS
from warmlist.contacts.schemas import ContactFields
from warmlist.imports.rows import ImportRow

SCHEDULE_FIELDS = {
    *("tier", "cadence_days", "snoozed_until", "is_cadence_deferred"),
    *("is_archived", "is_tier_confirmed"),
}
# `contacts.referrals` merges and erases it, since other contacts' rows change with it.
REFERENCE_FIELDS = {"referred_by_contact_id"}


def test_every_writable_field_is_merged_and_erased():
    detail_fields = ContactFields.model_fields.keys() - SCHEDULE_FIELDS - REFERENCE_FIELDS

    assert detail_fields <= set(STATE_FIELDS)


def test_import_rows_carry_every_detail():
    assert DETAIL_RULES.keys() <= {field.name for field in fields(ImportRow)}
