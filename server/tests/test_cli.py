import subprocess

import pytest
from alembic import command

from dev.server_process import WARMLIST_COMMAND, build_environment, find_free_port
from warmlist.migrations.runner import create_alembic_config


@pytest.fixture
def run_cli(settings):
    def run(*arguments, **variables):
        environment = {**build_environment(settings), **variables}
        return subprocess.run(
            [WARMLIST_COMMAND, *arguments], env=environment, capture_output=True, text=True
        )

    return run


def test_migrations_match_the_models(database_url):
    config = create_alembic_config()
    config.attributes["database_url"] = database_url

    assert command.check(config) is None


def test_migrate_keeps_existing_data(run_cli, account):
    contact = account.create_contact()

    assert run_cli("migrate").returncode == 0
    assert account.list_records("contacts") == [contact]


def test_set_plan_changes_the_plan(run_cli, create_account):
    account = create_account(plan="free")

    run_cli("set-plan", account.email.upper(), "pro")

    assert account.list_records("users")[0]["plan"] == "pro"


def test_set_plan_names_an_unknown_email(run_cli):
    result = run_cli("set-plan", "nobody@example.com", "pro")

    assert (result.returncode, result.stderr) == (
        1,
        "no account has the email nobody@example.com\n",
    )


def test_rotate_sync_epoch_resets_devices(run_cli, account):
    _, cursor = account.pull()

    run_cli("rotate-sync-epoch")

    assert account.client.get("/sync", params={"since": cursor}).json()["isReset"] is True


def test_serve_has_no_default_secret(run_cli):
    assert (
        run_cli("serve", SECRET_KEY="").stderr == "Invalid settings. SECRET_KEY: Field required\n"
    )


def test_unreachable_database_is_one_line_that_names_the_setting(run_cli):
    result = run_cli("migrate", DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/warmlist")

    [line] = result.stderr.splitlines()
    assert "DATABASE_URL" in line


def test_release_server_has_no_demo_login(client):
    assert client.post("/dev/session").status_code == 404


@pytest.mark.usefixtures("account")
def test_reset_match_secrets_replaces_only_unreadable_secrets(run_cli):
    outputs = [run_cli("reset-match-secrets", SECRET_KEY="n" * 32).stdout for _ in range(2)]

    assert outputs == ["Reset the secret of 1 accounts.\n", "Reset the secret of 0 accounts.\n"]


@pytest.mark.usefixtures("account")
def test_encryption_job_fails_with_a_wrong_previous_key(run_cli):
    keys = {"SECRET_KEY": "n" * 32, "PREVIOUS_SECRET_KEY": "mistyped"}

    result = run_cli("run-job", "encrypt-match-secrets", **keys)

    [line] = result.stderr.splitlines()
    assert (result.returncode, "PREVIOUS_SECRET_KEY" in line) == (1, True)
