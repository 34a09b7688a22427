"""What SECRET_KEY protects in the database, and what happens when it changes."""

import hashlib

import psycopg
import pytest
from pydantic import SecretStr

from dev.accounts import create_signed_in_user
from tests.accounts.conftest import EMAIL, WRONG_CODE
from tests.support.accounts import Account, build_edit, format_days_ago
from tests.support.database_dump import find_in_dump
from tests.support.imports import get_summary, import_crm, request_import_action
from tests.support.jobs import run_job
from warmlist.app import create_app
from warmlist.auth.sessions import issue_token
from warmlist.core.database import DatabaseTimeouts, set_transaction_timeouts
from warmlist.core.errors import UnavailableError
from warmlist.core.match_key_secrets import SecretKeyMismatchError, read_match_key_secret
from warmlist.core.users import User
from warmlist.sync.writes import begin_write

NEW_SECRET_KEY = "n" * 32


@pytest.fixture
def account(account):
    """An account that has deleted Ann Lee."""
    contact = account.create_contact("Ann Lee", phone="+12025550101")
    account.delete("contacts", contact["id"])
    return account


@pytest.fixture
def restart_with_new_key(account, settings, services):
    """Return `account`, signed in to a server that has `NEW_SECRET_KEY`."""
    contexts = []

    def restart(previous_secret_key=None):
        keys = {"secret_key": SecretStr(NEW_SECRET_KEY), "previous_secret_key": previous_secret_key}
        app = create_app(settings.model_copy(update=keys), services)
        contexts.append(app.state.context)
        with app.state.context.open_session() as session:
            token = issue_token(session, keys["secret_key"], account.id)
            return Account(app, session.get_one(User, account.id), token)

    yield restart
    for context in contexts:
        context.engine.dispose()


def count_skipped_contacts(account):
    return import_crm(account, "Name,Phone", "Ann Lee,+12025550101")["restorableContactCount"]


def test_database_does_not_hold_the_key_of_deletion_hashes(account, context, database_url):
    with context.open_session() as session:
        secret = read_match_key_secret(session, session.get_one(User, account.id))

    assert find_in_dump(database_url, [str(secret), secret.hex]) == []


def test_database_holds_no_unkeyed_hash_of_a_sign_in(owner, hasher, database_url):
    owner.request_code()
    owner.submit_code(WRONG_CODE)

    guesses = ["192.0.2.1", f"wrong codes per email:{EMAIL}"]
    hashes = [hashlib.sha256(guess.encode()).hexdigest() for guess in guesses]
    assert find_in_dump(database_url, hashes) == []


def test_ended_import_keeps_no_digest_of_its_rows(account, database_url):
    import_crm(account, "Name,Phone", "Bo Chen,+12025550102")

    with psycopg.connect(database_url) as connection:
        assert connection.execute("SELECT rows_digest FROM imports").fetchall() == [(None,)]


def test_previous_key_keeps_a_deleted_contact_skipped(settings, restart_with_new_key):
    assert count_skipped_contacts(restart_with_new_key(settings.secret_key)) == 1


def test_previous_key_is_not_needed_after_the_job(settings, restart_with_new_key):
    context = restart_with_new_key(settings.secret_key).client.app.state.context

    run_job(context, "encrypt-match-secrets")

    assert count_skipped_contacts(restart_with_new_key()) == 1


def test_server_without_the_previous_key_is_not_ready(restart_with_new_key):
    response = restart_with_new_key().client.get("/ready")

    assert response.status_code == 503
    assert "PREVIOUS_SECRET_KEY" in response.json()["message"]


def test_deletion_without_the_previous_key_is_postponed_and_not_rejected(
    account, restart_with_new_key
):
    edit = build_edit("contacts", id=account.create_contact()["id"], deletedAt=format_days_ago(0))

    response = restart_with_new_key().client.post("/sync", json={"edits": [edit]})

    assert response.status_code == 503


def test_server_without_the_previous_key_creates_no_account(restart_with_new_key):
    context = restart_with_new_key().client.app.state.context

    with pytest.raises(SecretKeyMismatchError):
        create_signed_in_user(context)


def test_job_fails_when_it_skips_a_locked_account(
    account, context, settings, restart_with_new_key, monkeypatch
):
    def begin_write_with_short_timeout(session, user_id):
        set_transaction_timeouts(session, DatabaseTimeouts("1ms", "0", "0"))
        return begin_write(session, user_id)

    monkeypatch.setattr("warmlist.jobs.scheduler.begin_write", begin_write_with_short_timeout)
    new_context = restart_with_new_key(settings.secret_key).client.app.state.context

    with context.open_session() as session:
        begin_write(session, account.id)
        with pytest.raises(UnavailableError, match="1 accounts are not encrypted"):
            run_job(new_context, "encrypt-match-secrets")


def test_new_key_ends_the_offer_to_add_back_and_leaves_the_import_done(
    account, settings, restart_with_new_key
):
    import_id = import_crm(account, "Name,Phone", "Ann Lee,+12025550101")["id"]
    account = restart_with_new_key(settings.secret_key)

    response = request_import_action(account, import_id, "restore-deleted")

    assert response.json()["code"] == "nothing_to_restore"
    assert get_summary(account, import_id)["status"] == "done"
