from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from sqlmodel import select

from dev.connector_servers import dovecot, radicale
from dev.connector_servers.process import LOOPBACK_ADDRESS
from tests.support.jobs import run_queued_tasks
from warmlist.connectors.address_guard import AddressGuard
from warmlist.connectors.models import ConnectorAccount
from warmlist.connectors.network import NetworkPolicy
from warmlist.connectors.readers import ReadRequest
from warmlist.imports.account_credentials import AccountCredentials

NOW = datetime(2026, 6, 15, 12, tzinfo=UTC)
TEST_HOSTS = (radicale.HOST, dovecot.HOST)


def resolve_to_loopback(_host):
    return [LOOPBACK_ADDRESS]


def build_policy(allowed_private_hosts=TEST_HOSTS, **overrides):
    return NetworkPolicy(AddressGuard(resolve_to_loopback, allowed_private_hosts), **overrides)


def build_read_request(credentials, cursor=None):
    return ReadRequest(
        credentials=AccountCredentials(**credentials),
        cursor=cursor or {},
        timezone=ZoneInfo("America/New_York"),
        phone_region="US",
        now=NOW,
        user_email="jo@warmlist.example",
        has_notes_consent=True,
    )


def get_names(read_result):
    return sorted(row.name for row in read_result.parsed_import.rows)


def start_account_import(account, kind, credentials, **fields):
    response = account.client.post(f"/imports/{kind}", json={"account": credentials, **fields})
    assert response.status_code == 202, response.text
    return response.json()["id"]


def import_account(context, account, kind, credentials, **fields):
    """Connect the account, run its task, and return the import's summary."""
    import_id = start_account_import(account, kind, credentials, **fields)
    run_queued_tasks(context)
    return account.client.get(f"/imports/{import_id}").json()


def list_contact_names(account):
    return sorted(contact["name"] for contact in account.list_records("contacts"))


def get_source_states(account):
    connections = account.list_records("sourceConnections")
    return {source["kind"]: (source["status"], source["error"]) for source in connections}


def list_stored_accounts(context):
    with context.open_session() as session:
        return session.exec(select(ConnectorAccount)).all()
