"""Turns contacts as a source spells them into import rows."""

import hashlib
import re
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import TypeVar

from warmlist.contacts.normalization import LINKEDIN_PROFILE_URL_PREFIX, normalize_profile_url
from warmlist.core.text import clean_text, fold_text
from warmlist.imports.parsing.dates import DateError, DateOrder
from warmlist.imports.parsing.emails_and_phones import extract_email, extract_phone
from warmlist.imports.rows import ImportRow, IssueCode, ParsedImport, RawContact

MAX_NAME_LENGTH = 120
MAX_ORGANIZATION_LENGTH = 255
MAX_TAG_NAME_LENGTH = 40
MAX_EXTERNAL_ID_LENGTH = 200
MAX_VALUE_COUNT = 20
CONTENT_ID_PREFIX = "content:"

_ParsedDate = TypeVar("_ParsedDate")
# Labels that Google and Android put on every contact.
_SYSTEM_TAG_PATTERN = re.compile(
    r"(?:\* ?)?(?:my ?contacts|starred(?: in android)?|imported on \d.*)", re.IGNORECASE
)


@dataclass
class RowCollector:
    """Collects the rows and the issues of one import."""

    phone_region: str
    parsed_import: ParsedImport = field(default_factory=ParsedImport)
    row_number: int | None = None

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
        emails = self._normalize_values(contact.emails, extract_email, IssueCode.INVALID_EMAIL)
        phones = self._normalize_values(
            contact.phones, self._extract_phone, IssueCode.INVALID_PHONE
        )
        company = _clean_field(contact.company, MAX_ORGANIZATION_LENGTH)
        name = _clean_field(contact.name, MAX_NAME_LENGTH) or _choose_name(emails, phones, company)
        if name is None:
            self.add_issue(IssueCode.NO_CONTACT_DATA)
            return
        row = ImportRow(
            name=name,
            external_id=clean_text(contact.external_id)[:MAX_EXTERNAL_ID_LENGTH],
            emails=emails,
            phones=phones,
            company=company,
            title=_clean_field(contact.title, MAX_ORGANIZATION_LENGTH),
            profile_url=self._choose_profile_url(contact),
            birthday=contact.birthday,
            connected_on=contact.connected_on,
            tags=_normalize_tags(contact.tags) if contact.tags else (),
            tier=contact.tier,
            cadence_days=contact.cadence_days,
            touches=tuple(contact.touches),
            sent_mail_count=contact.sent_mail_count,
        )
        row.external_id = row.external_id or self.derive_external_id(row)
        self.parsed_import.rows.append(row)

    def derive_external_id(self, row: ImportRow) -> str:
        """Return an id for a row whose source gives none, so that a re-import finds it again."""
        keys = [*row.emails, *row.phones, row.profile_url or ""]
        if not any(keys):
            keys = [fold_text(row.company or ""), fold_text(row.title or ""), row.birthday or ""]
        content = "\n".join([fold_text(row.name) or row.name, *keys])
        return CONTENT_ID_PREFIX + hashlib.blake2b(content.encode(), digest_size=10).hexdigest()

    def _normalize_values(
        self, values: Sequence[str], normalize: Callable[[str], str | None], code: IssueCode
    ) -> tuple[str, ...]:
        normalized_values: dict[str, None] = {}
        for value in filter(None, map(clean_text, values[:MAX_VALUE_COUNT])):
            if normalized_value := normalize(value):
                normalized_values[normalized_value] = None
            else:
                self.add_issue(code, value)
        return tuple(normalized_values)

    def _extract_phone(self, value: str) -> str | None:
        return extract_phone(value, self.phone_region)

    def _choose_profile_url(self, contact: RawContact) -> str | None:
        if text := clean_text(contact.profile_url):
            if profile_url := normalize_profile_url(text):
                return profile_url
            self.add_issue(IssueCode.INVALID_PROFILE_URL, text)
        for website_url in contact.website_urls:
            url = normalize_profile_url(clean_text(website_url))
            if url is not None and url.startswith(LINKEDIN_PROFILE_URL_PREFIX):
                return url
        return None


def normalize_contacts(contacts: Iterable[RawContact], phone_region: str) -> ParsedImport:
    collector = RowCollector(phone_region)
    for contact in contacts:
        collector.add_contact(contact)
    return collector.parsed_import


def _clean_field(value: str, max_length: int) -> str | None:
    return clean_text(value)[:max_length].rstrip() or None


def _choose_name(emails: Sequence[str], phones: Sequence[str], company: str | None) -> str | None:
    if emails:
        return emails[0][:MAX_NAME_LENGTH]
    if phones:
        return _clean_field(company or phones[0], MAX_NAME_LENGTH)
    return None


def _normalize_tags(tags: Sequence[str]) -> tuple[str, ...]:
    names = filter(None, (_clean_field(tag, MAX_TAG_NAME_LENGTH) for tag in tags))
    user_names = (name for name in names if not _SYSTEM_TAG_PATTERN.fullmatch(name))
    return tuple(dict.fromkeys(user_names))[:MAX_VALUE_COUNT]
