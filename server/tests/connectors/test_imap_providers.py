"""Runs the IMAP reader against responses that providers are known to send."""

import pytest

from dev.connector_servers.dovecot import HOST
from tests.connectors.builders import build_policy, build_read_request, get_names
from tests.connectors.stub_https import serve_over_tls
from tests.connectors.stub_imap import StubImapServer
from warmlist.connectors.errors import ConnectorError
from warmlist.connectors.readers import read_sent_mail

REFUSAL = "NO [AUTHENTICATIONFAILED] Authentication failed"


@pytest.fixture
def server(certificate_authority):
    with serve_over_tls(StubImapServer(), certificate_authority.issue_cert(HOST)) as stub_server:
        yield stub_server


def read_account(server, cursor=None, **overrides):
    credentials = {
        "server": f"{HOST}:{server.server_address[1]}",
        "username": "jo",
        "password": "a",
    }
    return read_sent_mail(build_policy(), build_read_request(credentials | overrides, cursor))


def get_error_code(server):
    with pytest.raises(ConnectorError) as raised:
        read_account(server)
    return raised.value.code


def test_login_succeeds_where_advertised_plain_is_refused(server):
    server.statuses["AUTHENTICATE"] = REFUSAL

    assert get_names(read_account(server)) == ["Maya Chen"]


def test_plain_is_used_where_login_is_disabled(server):
    server.capabilities = "AUTH=PLAIN LOGINDISABLED"
    server.statuses["LOGIN"] = REFUSAL

    assert get_names(read_account(server)) == ["Maya Chen"]


@pytest.mark.parametrize("overrides", [{"password": "größe"}, {"username": "CORP\\jo smith"}])
def test_plain_is_used_for_credentials_that_login_cannot_send(server, overrides):
    server.statuses["LOGIN"] = REFUSAL

    assert get_names(read_account(server, **overrides)) == ["Maya Chen"]


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        ("NO [ALERT] Too many simultaneous connections. (Failure)", "throttled"),
        ("NO [ALERT] Account exceeded command or bandwidth limits. (Failure)", "throttled"),
        ("NO [LIMIT] LOGIN error", "throttled"),
        ("NO [UNAVAILABLE] Temporary authentication failure", "unexpected_response"),
        ("NO [SERVERBUG] LOGIN error", "unexpected_response"),
        ("NO [ALERT] Application-specific password required", "authentication_failed"),
        ("NO LOGIN failed.", "authentication_failed"),
    ],
)
def test_refused_login_is_classified(server, status, expected_code):
    server.statuses["LOGIN"] = status

    assert get_error_code(server) == expected_code


def test_message_whose_fetch_is_refused_is_skipped(server):
    server.recipients |= {2: None, 3: "Omar Haddad <omar@example.com>"}

    parsed_import = read_account(server).parsed_import

    assert [(row.name, row.sent_mail_count) for row in parsed_import.rows] == [
        ("Maya Chen", 1),
        ("Omar Haddad", 1),
    ]
    assert parsed_import.report.counts == {"unreadable_record": 1}


def test_skipped_message_is_read_by_the_next_refresh(server):
    server.recipients[2] = None
    cursor = read_account(server).cursor
    server.recipients[2] = "Omar Haddad <omar@example.com>"

    parsed_import = read_account(server, cursor).parsed_import

    assert [row.name for row in parsed_import.rows] == ["Omar Haddad"]


def test_throttled_fetch_skips_no_message(server):
    server.statuses["FETCH"] = "NO [OVERQUOTA] Account exceeded command or bandwidth limits."

    assert get_error_code(server) == "throttled"


def test_long_run_of_refused_messages_fails_the_read(server):
    server.recipients = dict.fromkeys(range(1, 22))

    assert get_error_code(server) == "unexpected_response"
