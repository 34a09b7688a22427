from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from benchmarks.network import add_network
from dev.server_process import wait_until
from warmlist.registry import COLLECTIONS
from warmlist.sync.schemas import create_pull_response_schema
from warmlist.sync.writes import begin_write, reset_all_sync_epochs
from warmlist.tags.models import Tag


def get_page(account, cursor=""):
    return account.client.get("/sync", params={"since": cursor}).json()


def count_records(page):
    return sum(len(records) for records in page["changes"].values())


def count_lock_waits(context):
    with context.engine.connect() as connection:
        return connection.scalar(
            text(
                "SELECT count(*) FROM pg_stat_activity"
                " WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
        )


def test_page_matches_the_documented_schema(account):
    account.log_touch(account.create_contact()["id"])

    page = get_page(account)

    assert (
        create_pull_response_schema(COLLECTIONS)
        .model_validate(page)
        .model_dump(mode="json", by_alias=True)
        == page
    )


def test_pull_returns_only_changes_after_the_cursor(account):
    account.create_contact("Before")
    _, cursor = account.pull()
    contact = account.create_contact("After")

    assert account.pull(cursor)[0]["contacts"] == [contact]


def test_pull_without_changes_keeps_the_cursor(account):
    _, cursor = account.pull()

    page = get_page(account, cursor)

    assert (page["cursor"], page["hasMore"], page["isReset"]) == (cursor, False, False)
    assert count_records(page) == 0


def test_page_holds_at_most_1000_records(context, account):
    add_network(context, account.id, contact_count=1200)

    page = get_page(account)

    assert (count_records(page), page["hasMore"]) == (1000, True)


def test_one_transaction_spans_pages_without_gaps_or_repeats(context, account):
    add_network(context, account.id, contact_count=1100, touches_per_contact=1)

    changes, _ = account.pull()

    for collection in ("contacts", "touches"):
        ids = [record["id"] for record in changes[collection]]
        assert len(ids) == len(set(ids)) == 1100


def test_record_edited_between_pages_arrives_again(context, account):
    add_network(context, account.id, contact_count=1200)
    first_page = get_page(account)

    edited = account.save("contacts", id=first_page["changes"]["contacts"][0]["id"], name="New")

    assert edited in account.pull(first_page["cursor"])[0]["contacts"]


def test_pull_between_a_slow_and_a_fast_commit_misses_nothing(context, account):
    def save_tag(session, name):
        begin_write(session, account.id).save_row(Tag(user_id=account.id, name=name))
        session.flush()

    def commit_fast_tag():
        with context.open_session() as session:
            save_tag(session, "fast")

    with ThreadPoolExecutor() as executor, context.open_session() as slow_session:
        save_tag(slow_session, "slow")
        fast_commit = executor.submit(commit_fast_tag)
        wait_until(lambda: fast_commit.done() or count_lock_waits(context))
        earlier_changes, cursor = account.pull()
    later_changes, _ = account.pull(cursor)

    tags = earlier_changes["tags"] + later_changes["tags"]
    assert sorted(tag["name"] for tag in tags) == ["fast", "slow"]


def test_new_epoch_forces_a_full_pull(context, account):
    contact = account.create_contact()
    _, cursor = account.pull()
    with context.open_session() as session:
        reset_all_sync_epochs(session)

    page = get_page(account, cursor)

    assert (page["isReset"], page["changes"]["contacts"]) == (True, [contact])


def test_malformed_cursor_is_refused(account):
    assert account.client.get("/sync", params={"since": "näh"}).status_code == 422
