from datetime import datetime

from tests.support.imports import get_only_contact, import_crm, import_network
from warmlist.imports.merging import tags
from warmlist.imports.parsing.normalize_rows import normalize_contacts
from warmlist.imports.rows import ImportTouch, RawContact
from warmlist.imports.runner import run_import
from warmlist.imports.service import create_import
from warmlist.sync.writes import begin_write

TOUCH_HEADER = "Email,Last Contacted"
TAG_LINES = ("Email,Tags", "ann@example.com,Golf")


def import_sent_mail(context, account, *instants, sent_mail_count=0):
    touches = [ImportTouch(datetime.fromisoformat(instant), "email") for instant in instants]
    contact = RawContact(
        emails=["ann@example.com"], touches=touches, sent_mail_count=sent_mail_count
    )
    with context.open_session() as session:
        import_id = create_import(begin_write(session, account.id), "mail", "other").id
    run_import(context, import_id, normalize_contacts([contact], "US"))


def list_suggestions(account):
    suggestions = account.client.get("/imports/tier-suggestions").json()["suggestions"]
    return [(suggestion["tier"], suggestion["reason"]) for suggestion in suggestions]


def test_last_contacted_date_sets_the_due_date(set_time, account):
    import_crm(account, TOUCH_HEADER, "ann@example.com,2027-01-05", tier="warm")

    assert get_only_contact(account)["nextDueAt"] == "2027-02-04"


def test_later_last_contacted_date_moves_the_due_date(set_time, account):
    import_crm(account, TOUCH_HEADER, "ann@example.com,2027-01-05", tier="warm")

    import_crm(account, TOUCH_HEADER, "ann@example.com,2027-01-07")

    assert get_only_contact(account)["nextDueAt"] == "2027-02-06"


def test_connected_on_is_not_a_touch(set_time, account):
    import_network(account, "Ann,Lee,,,Acme,Owner,14 Mar 2024", tier="top")

    assert account.list_records("touches") == []
    assert get_only_contact(account)["nextDueAt"] == "2027-01-19"


def test_reimport_does_not_restore_a_deleted_touch(account):
    import_crm(account, TOUCH_HEADER, "ann@example.com,2026-01-05")
    account.delete("touches", account.list_records("touches")[0]["id"])

    import_crm(account, TOUCH_HEADER, "ann@example.com,2026-01-05")

    assert account.list_records("touches") == []


def test_mail_logs_one_touch_per_local_day(context, create_account):
    account = create_account(timezone="America/New_York")
    import_sent_mail(context, account, "2026-06-01T15:00Z")

    import_sent_mail(
        context, account, "2026-06-02T02:00Z", "2026-06-02T15:00Z", "2026-06-02T16:00Z"
    )

    assert sorted(touch["at"] for touch in account.list_records("touches")) == [
        "2026-06-01T15:00:00.000Z",
        "2026-06-02T16:00:00.000Z",
    ]


def test_frequent_recent_mail_suggests_top(set_time, context, account):
    import_sent_mail(context, account, "2027-01-04T15:00Z", sent_mail_count=24)

    assert list_suggestions(account) == [("top", "frequent_mail")]


def test_only_a_recent_crm_date_suggests_warm(set_time, account):
    import_crm(account, TOUCH_HEADER, "ann@example.com,2026-12-01", "bo@example.com,2026-02-01")

    assert list_suggestions(account) == [("warm", "recent_touch")]


def test_suggestions_leave_out_another_users_contacts(set_time, account, other_account):
    import_crm(other_account, TOUCH_HEADER, "ann@example.com,2026-12-01")

    assert list_suggestions(account) == []


def test_imported_tag_joins_an_existing_tag_in_another_case(account):
    tag = account.save("tags", name="GOLF", color="#112233")

    import_crm(account, *TAG_LINES)

    assert [link["tagId"] for link in account.list_records("contactTags")] == [tag["id"]]


def test_reimport_does_not_restore_a_removed_tag_link(account):
    import_crm(account, *TAG_LINES)
    account.delete("contactTags", account.list_records("contactTags")[0]["id"])

    import_crm(account, *TAG_LINES)

    assert account.list_records("contactTags") == []


def test_reimport_does_not_recreate_a_renamed_tag(account):
    import_crm(account, *TAG_LINES)
    account.save("tags", id=account.list_records("tags")[0]["id"], name="Golf club")

    import_crm(account, *TAG_LINES)

    assert [tag["name"] for tag in account.list_records("tags")] == ["Golf club"]


def test_tags_past_the_limit_are_reported(account, monkeypatch):
    monkeypatch.setattr(tags, "MAX_TAG_COUNT", 1)

    summary = import_crm(account, "Email,Tags", "ann@example.com,Golf;Tennis")

    assert [issue["code"] for issue in summary["issues"]] == ["too_many_tags"]
