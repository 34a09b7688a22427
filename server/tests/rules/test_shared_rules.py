"""The rules that the app repeats. `src/services/sharedRules.test.ts` runs the same cases."""

from datetime import datetime

import pytest
from sqlalchemy import literal, select

from tests.support.rule_cases import load_rule_cases
from warmlist.briefcase.service import MAX_FILE_BYTES
from warmlist.contacts.due_dates import compute_next_due_date
from warmlist.contacts.form_of_address import LEADING_LABELS, get_form_of_address
from warmlist.contacts.models import Contact
from warmlist.contacts.name_vocabulary import RELATIVE_WORD_GROUPS
from warmlist.contacts.normalization import (
    normalize_email,
    normalize_phone_number,
    normalize_profile_url,
)
from warmlist.core.schemas import MAX_YEAR, MIN_YEAR
from warmlist.core.search_text import build_search_filter, fold_search_text
from warmlist.draft_templates.field_values import get_field_values
from warmlist.draft_templates.rendering import render_template
from warmlist.imports.input_schemas import MAX_MESSAGE_COUNT
from warmlist.imports.network_messages import HISTORY_LENGTH
from warmlist.imports.rows import MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT
from warmlist.plans.limits import FREE_CONTACT_LIMIT
from warmlist.plans.models import QuotaKind
from warmlist.plans.quotas import FREE_QUOTA_LIMITS
from warmlist.saved_filters.models import MAX_SAVED_FILTER_COUNT
from warmlist.voice_notes.recordings import MAX_DURATION_SEC


def parametrize_cases(name, id_key="text"):
    return pytest.mark.parametrize(
        "case", load_rule_cases(name), ids=lambda case: case[id_key][:40]
    )


@parametrize_cases("due-dates", id_key="title")
def test_next_due_date(case):
    start_time = datetime.fromisoformat(case["lastTouchAt"] or case["createdAt"])

    due_date = compute_next_due_date(
        start_time, case["tier"], case["cadenceDays"], case["timezone"]
    )

    assert due_date.isoformat() == case["expected"]


@parametrize_cases("emails")
def test_email_normalization(case):
    assert normalize_email(case["text"]) == case["expected"]


@parametrize_cases("phone-numbers")
def test_phone_number_normalization(case):
    assert normalize_phone_number(case["text"], case["region"]) == case["expected"]


@parametrize_cases("profile-urls")
def test_profile_url_normalization(case):
    assert normalize_profile_url(case["text"]) == case["expected"]


@parametrize_cases("search-folding")
def test_search_folding(context, case):
    with context.open_session() as session:
        assert session.scalar(select(fold_search_text(literal(case["text"])))) == case["expected"]


@parametrize_cases("search-matches", id_key="query")
def test_search_matching(context, case):
    is_match = build_search_filter(case["query"], literal(case["name"]))

    with context.open_session() as session:
        assert session.scalar(select(is_match)) is case["expected"]


@parametrize_cases("templates", id_key="title")
def test_template_rendering(case):
    assert render_template(case["text"], case["values"]) == case["expected"]


@parametrize_cases("template-fields", id_key="field")
def test_template_field_value(case):
    assert get_field_values(Contact(**case["contact"]))[case["field"]] == case["expected"]


def load_name_words(list_name):
    return set(load_rule_cases("name-words")[list_name].split())


def test_app_has_the_same_relatives():
    assert load_name_words("relatives") == set().union(*RELATIVE_WORD_GROUPS)


def test_app_has_the_same_leading_labels():
    assert load_name_words("leadingLabels") | load_name_words("relatives") == LEADING_LABELS


def test_name_parser_skips_the_titles_that_the_app_skips():
    names = [f"{title.title()} Amy Lee" for title in load_name_words("skippedTitles")]

    assert [name for name in names if get_form_of_address(name) != "Amy"] == []


def test_limits_that_the_api_schema_does_not_state():
    assert load_rule_cases("limits") == {
        "freeContactCount": FREE_CONTACT_LIMIT,
        "freeDraftsPerDay": FREE_QUOTA_LIMITS[QuotaKind.DRAFTS],
        "freeVoiceExtractionsPerMonth": FREE_QUOTA_LIMITS[QuotaKind.VOICE_EXTRACTIONS],
        "maxBriefcaseFileByteCount": MAX_FILE_BYTES,
        "maxImportByteCount": MAX_IMPORT_BYTE_COUNT,
        "maxImportRowCount": MAX_IMPORT_ROW_COUNT,
        "maxImportMessageCount": MAX_MESSAGE_COUNT,
        "messageHistoryDayCount": HISTORY_LENGTH.days,
        "maxSavedFilterCount": MAX_SAVED_FILTER_COUNT,
        "minDate": f"{MIN_YEAR}-01-01",
        "maxDate": f"{MAX_YEAR}-12-31",
        "maxRecordingSeconds": MAX_DURATION_SEC,
    }
