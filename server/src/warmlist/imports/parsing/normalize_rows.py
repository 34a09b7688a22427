"""Turns contacts as a source spells them into import rows."""

import hashlib
import re
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import TypeVar

from warmlist.contacts.match_keys import CONTENT_ID_PREFIX
from warmlist.contacts.models import MAX_ABOUT_LENGTH, MAX_ALTERNATE_COUNT
from warmlist.contacts.normalization import LINKEDIN_PROFILE_URL_PREFIX, normalize_profile_url
from warmlist.contacts.shared_addresses import is_placeholder_address
from warmlist.core.text import clean_multiline_text, clean_text, fold_text
from warmlist.imports.parsing.dates import DateError, DateOrder
from warmlist.imports.parsing.emails_and_phones import extract_email, extract_phone, split_extension
from warmlist.imports.row_list import ParsedImport
from warmlist.imports.rows import ImportRow, IssueCode, RawContact

MAX_NAME_LENGTH = 120
MAX_ORGANIZATION_LENGTH = 255
MAX_LOCATION_LENGTH = 255
MAX_TAG_NAME_LENGTH = 40
MAX_EXTERNAL_ID_LENGTH = 200
MAX_VALUE_COUNT = 1 + MAX_ALTERNATE_COUNT
MAX_TAG_COUNT = 500

_ParsedDate = TypeVar("_ParsedDate")
# The built-in labels of Google and Android. Google's CSV marks each of them with a star.
_SYSTEM_TAG_PATTERN = re.compile(
    r"\* .*|\*?(?:my ?contacts|starred(?: in android)?|imported on \d.*)", re.IGNORECASE
)


@dataclass
class RowCollector:
    """Collects the rows and the issues of one import."""

    phone_region: str
    parsed_import: ParsedImport = field(default_factory=ParsedImport)
    row_number: int | None = None

    def start_row(self, row_number: int) -> None:
        """Attribute the issues that follow to `row_number`."""
        self.row_number = row_number

    def add_unused_property(self, label: str) -> None:
        self.parsed_import.report.add_unused_name(IssueCode.UNUSED_PROPERTY, label)

    def add_issue(self, code: IssueCode, value: str = "") -> None:
        self.parsed_import.report.add_issue(code, self.row_number, value)

    def read_date(
        self,
        parse: Callable[[str, DateOrder | None, date], _ParsedDate | None],
        text: str,
        order: DateOrder | None,
        today: date,
    ) -> _ParsedDate | None:
        """Return what `parse` reads from `text`, or report why it cannot and return None."""
        try:
            return parse(clean_text(text), order, today) if text else None
        except DateError as error:
            self.add_issue(error.code, text)
            return None

    def add_contact(self, contact: RawContact) -> None:
        emails = self._normalize_emails(contact.emails) if contact.emails else ()
        extensions_by_phone = self._normalize_phones(contact.phones) if contact.phones else {}
        phones = tuple(extensions_by_phone)
        company = self._clean_field(contact.company, MAX_ORGANIZATION_LENGTH)
        nickname = self._clean_field(contact.nickname, MAX_NAME_LENGTH)
        name = self._clean_field(contact.name, MAX_NAME_LENGTH) or self._clean_field(
            next(filter(None, (nickname, company, *emails, *phones)), ""), MAX_NAME_LENGTH
        )
        if name is None:
            self.add_issue(IssueCode.NO_CONTACT_DATA)
            return
        row = ImportRow(
            name=name,
            external_id=clean_text(contact.external_id)[:MAX_EXTERNAL_ID_LENGTH],
            row_number=self.row_number,
            emails=emails,
            phones=phones,
            company=company,
            title=self._clean_field(contact.title, MAX_ORGANIZATION_LENGTH),
            nickname=nickname,
            location=self._clean_field(contact.location, MAX_LOCATION_LENGTH),
            about=self._build_about(contact.about, extensions_by_phone),
            profile_url=self._choose_profile_url(contact),
            birthday=contact.birthday,
            connected_on=contact.connected_on,
            tags=self._choose_tags(contact) if contact.tags else (),
            tier=contact.tier,
            cadence_days=contact.cadence_days,
            is_archived=contact.is_archived,
            is_customer=contact.is_customer,
            touches=tuple(contact.touches),
            sent_mail_count=contact.sent_mail_count,
        )
        if not row.external_id:
            self.assign_derived_id(row, contact.source_values)
        self.parsed_import.rows.append(row)

    def assign_derived_id(self, row: ImportRow, source_values: Iterable[str]) -> None:
        """Give an id to a row whose source has none, so that a re-import finds it again."""
        keys = [*row.emails, *row.phones, row.profile_url or ""]
        if not any(keys):
            keys = sorted(filter(None, map(clean_text, source_values)))
            job_keys = [fold_text(row.company or ""), fold_text(row.title or "")]
            row.previous_external_id = _hash_keys(row.name, [*job_keys, row.birthday or ""])
        elif all(map(is_placeholder_address, filter(None, keys))):
            row.previous_external_id = _hash_keys(row.name, keys)
            keys = sorted(filter(None, map(clean_text, source_values)))
        row.external_id = _hash_keys(row.name, keys)

    def _clean_field(self, value: str, max_length: int) -> str | None:
        return self._limit_length(clean_text(value), max_length) if value else None

    def _limit_length(self, text: str, max_length: int) -> str | None:
        if len(text) <= max_length:
            return text or None
        self.add_issue(IssueCode.TEXT_TOO_LONG, text)
        return text[:max_length].rstrip()

    def _clean_values(self, values: Sequence[str]) -> Iterable[str]:
        if len(values) > MAX_VALUE_COUNT:
            self.add_issue(IssueCode.TOO_MANY_VALUES, values[MAX_VALUE_COUNT])
        return filter(None, map(clean_text, values[:MAX_VALUE_COUNT]))

    def _normalize_emails(self, values: Sequence[str]) -> tuple[str, ...]:
        emails: dict[str, None] = {}
        for value in self._clean_values(values):
            if email := extract_email(value):
                emails[email] = None
            else:
                self.add_issue(IssueCode.INVALID_EMAIL, value)
        return tuple(emails)

    def _normalize_phones(self, values: Sequence[str]) -> dict[str, str | None]:
        """Return the extension of each valid phone, in the order of `values`."""
        extensions_by_phone: dict[str, str | None] = {}
        for value in self._clean_values(values):
            number_text, extension = split_extension(value)
            if phone := extract_phone(number_text, self.phone_region):
                extensions_by_phone[phone] = extensions_by_phone.get(phone) or extension
            else:
                self.add_issue(IssueCode.INVALID_PHONE, value)
        return extensions_by_phone

    def _build_about(self, text: str, extensions_by_phone: dict[str, str | None]) -> str | None:
        lines = [clean_multiline_text(text)] if text else []
        for phone, extension in extensions_by_phone.items():
            if extension:
                lines.append(f"{phone} ext. {extension}")
        return self._limit_length("\n".join(lines).lstrip(), MAX_ABOUT_LENGTH) if lines else None

    def _choose_tags(self, contact: RawContact) -> tuple[str, ...]:
        tags = list(filter(None, map(clean_text, contact.tags)))
        if not contact.is_own_export:
            tags = [tag for tag in tags if not _SYSTEM_TAG_PATTERN.fullmatch(tag)]
        if len(tags) > MAX_TAG_COUNT:
            self.add_issue(IssueCode.TOO_MANY_TAGS, tags[MAX_TAG_COUNT])
        if long_tag := next((tag for tag in tags if len(tag) > MAX_TAG_NAME_LENGTH), None):
            self.add_issue(IssueCode.TEXT_TOO_LONG, long_tag)
        return normalize_tags(tags)

    def _choose_profile_url(self, contact: RawContact) -> str | None:
        profile_url = None
        if text := clean_text(contact.profile_url):
            profile_url = normalize_profile_url(text)
            if profile_url is None:
                self.add_issue(IssueCode.INVALID_PROFILE_URL, text)
        for website_url in filter(None, map(clean_text, contact.website_urls)):
            url = normalize_profile_url(website_url)
            if profile_url is None and url and url.startswith(LINKEDIN_PROFILE_URL_PREFIX):
                profile_url = url
            elif url is None or url != profile_url:
                self.add_unused_property("Website")
        return profile_url


def normalize_contacts(contacts: Iterable[RawContact], phone_region: str) -> ParsedImport:
    collector = RowCollector(phone_region)
    for contact in contacts:
        collector.add_contact(contact)
    return collector.parsed_import


def normalize_tags(tags: Sequence[str]) -> tuple[str, ...]:
    names = (clean_text(tag)[:MAX_TAG_NAME_LENGTH].rstrip() for tag in tags[:MAX_TAG_COUNT])
    return tuple(dict.fromkeys(filter(None, names)))


def _hash_keys(name: str, keys: Sequence[str]) -> str:
    content = "\n".join([fold_text(name) or name, *keys])
    return CONTENT_ID_PREFIX + hashlib.blake2b(content.encode(), digest_size=10).hexdigest()
