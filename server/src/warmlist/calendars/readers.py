"""Reads a CalDAV account (RFC 4791) or a secret ICS address."""

from contextlib import closing
from datetime import datetime
from http import HTTPStatus

from warmlist.calendars.events import CalendarSnapshot, TimeRange
from warmlist.calendars.ics import parse_ics_text
from warmlist.calendars.ics_lines import compact_ics_file
from warmlist.connectors.discovery import DavService, discover_account
from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.https import HttpsClient, read_body
from warmlist.connectors.network import NetworkPolicy
from warmlist.connectors.webdav import NAMESPACE_ATTRIBUTES, NAMESPACES, Resource, WebDavClient
from warmlist.contacts.normalization import normalize_email
from warmlist.core.users import User
from warmlist.imports.account_credentials import AccountCredentials, Credentials, SecretAddress
from warmlist.imports.errors import ImportInputError
from warmlist.imports.rows import MAX_IMPORT_BYTE_COUNT

ADDRESS_SET_PROPERTY = "cal:calendar-user-address-set"
COMPONENT_SET_PROPERTY = "cal:supported-calendar-component-set"
# Nextcloud's mark of someone else's calendar. Apple's is the resource type `cs:shared`.
SHARED_CALENDAR_MARKER = "_shared_by_"
REFUSAL_STATUSES = (
    HTTPStatus.UNAUTHORIZED,
    HTTPStatus.FORBIDDEN,
    HTTPStatus.NOT_FOUND,
    HTTPStatus.GONE,
)


def read_calendar(
    policy: NetworkPolicy, credentials: Credentials, user: User, now: datetime
) -> CalendarSnapshot:
    read_range = TimeRange.create_read_range(now)
    try:
        if isinstance(credentials, SecretAddress):
            return _read_secret_address(policy, credentials, user, read_range)
        return _read_caldav_account(policy, credentials, user, read_range)
    except ImportInputError as error:
        raise ConnectorError(ConnectorErrorCode(error.code), error.message) from error


def _read_secret_address(
    policy: NetworkPolicy, address: SecretAddress, user: User, read_range: TimeRange
) -> CalendarSnapshot:
    headers = {"Accept": "text/calendar, */*"}
    with (
        closing(HttpsClient(policy)) as client,
        client.open_response("GET", address.server_url, headers) as (response, url),
    ):
        if response.status_code != HTTPStatus.OK:
            raise ConnectorError(
                ConnectorErrorCode.CALENDAR_ADDRESS_REFUSED
                if response.status_code in REFUSAL_STATUSES
                else ConnectorErrorCode.UNEXPECTED_RESPONSE,
                f"host {url.host!r} returned status {response.status_code}",
            )
        text = compact_ics_file(read_body(response, url.host), user.phone_region)
    # Without this, a download that was cut off would cancel the events after the cut.
    if not text.rstrip().upper().endswith("END:VCALENDAR"):
        raise ConnectorError(
            ConnectorErrorCode.UNEXPECTED_RESPONSE, f"host {url.host!r} sent a truncated calendar"
        )
    snapshot = parse_ics_text(text, read_range, user.timezone)
    snapshot.complete_range = read_range
    return snapshot


def _read_caldav_account(
    policy: NetworkPolicy, credentials: AccountCredentials, user: User, read_range: TimeRange
) -> CalendarSnapshot:
    host = credentials.server_url.host
    service = DavService(
        "/.well-known/caldav",
        "cal:calendar-home-set",
        _is_own_event_calendar,
        collection_properties=(COMPONENT_SET_PROPERTY,),
        principal_properties=(ADDRESS_SET_PROPERTY,),
    )
    password = credentials.password.get_secret_value()
    texts: list[str] = []
    with closing(WebDavClient(policy, host, credentials.username, password)) as client:
        account = discover_account(client, credentials.server_url, service)
        for calendar in account.collections:
            resources = client.query_resources(
                "REPORT", calendar.url, _build_query(read_range), depth=1
            )
            if resources is not None:
                texts.append(_join_events(resources, user.phone_region))
                _require_length_within_limit(sum(map(len, texts)))
    if not texts:
        raise ConnectorError(
            ConnectorErrorCode.CALENDAR_NOT_FOUND, f"no readable calendar on host {host!r}"
        )
    snapshot = parse_ics_text("\n".join(texts), read_range, user.timezone)
    # A calendar that was refused, such as one with free/busy access only, cancels nothing.
    if len(texts) == len(account.collections):
        snapshot.complete_range = read_range
    addresses = [
        href for item in account.principals for href in item.list_hrefs(ADDRESS_SET_PROPERTY)
    ]
    snapshot.user_emails.update(
        filter(None, map(normalize_email, [*addresses, credentials.username]))
    )
    return snapshot


def _is_own_event_calendar(resource: Resource) -> bool:
    components = resource.element.iterfind(f".//{COMPONENT_SET_PROPERTY}/cal:comp", NAMESPACES)
    component_names = {component.get("name") for component in components}
    is_shared = resource.has_type("cs:shared") or SHARED_CALENDAR_MARKER in resource.url.path
    has_events = not component_names or "VEVENT" in component_names
    return resource.has_type("cal:calendar") and has_events and not is_shared


def _build_query(read_range: TimeRange) -> str:
    start, end = (f"{instant:%Y%m%dT%H%M%SZ}" for instant in (read_range.start, read_range.end))
    return (
        f"<cal:calendar-query {NAMESPACE_ATTRIBUTES}>"
        "<d:prop><d:getetag/><cal:calendar-data/></d:prop>"
        '<cal:filter><cal:comp-filter name="VCALENDAR"><cal:comp-filter name="VEVENT">'
        f'<cal:time-range start="{start}" end="{end}"/>'
        "</cal:comp-filter></cal:comp-filter></cal:filter></cal:calendar-query>"
    )


def _join_events(resources: list[Resource], region: str) -> str:
    documents = [resource.get_text("cal:calendar-data") or "" for resource in resources]
    return compact_ics_file("\n".join(["BEGIN:VCALENDAR", *documents]).encode(), region)


def _require_length_within_limit(text_length: int) -> None:
    if text_length > MAX_IMPORT_BYTE_COUNT:
        raise ConnectorError(
            ConnectorErrorCode.ACCOUNT_TOO_LARGE,
            f"calendar text length must be at most {MAX_IMPORT_BYTE_COUNT}, got {text_length}",
        )
