from tests.support.imports import import_network
from tests.support.jobs import run_job

PROFILE_URL = "https://www.linkedin.com/in/maya"


def import_maya(account, title, company="Northwind", **body):
    return import_network(
        account, f"Maya,Okafor,{PROFILE_URL},maya@example.com,{company},{title},14 Mar 2024", **body
    )


def create_maya(account, **fields):
    defaults = {"title": "Manager", "company": "Northwind", "profileUrl": PROFILE_URL}
    return account.create_contact(**{**defaults, **fields})["id"]


def run_check(account):
    run_job(account.client.app.state.context, "signal-check")


def list_signals(account):
    response = account.client.get("/signals")
    assert response.status_code == 200, response.text
    return response.json()["signals"]


def list_summaries(account):
    return sorted(signal["summary"] for signal in list_signals(account))


def promote_maya(account):
    """Return the signal of a new contact's promotion from Manager to Director."""
    account.save("contacts", id=create_maya(account), title="Director")
    run_check(account)
    (signal,) = list_signals(account)
    return signal
