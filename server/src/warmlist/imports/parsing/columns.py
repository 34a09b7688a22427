"""Suggests a contact field for each column of a table."""

import re
from collections.abc import Collection, Sequence
from enum import StrEnum
from functools import lru_cache

from warmlist.core.text import fold_text, split_folded_words
from warmlist.imports.parsing.names import SALUTATIONS
from warmlist.imports.parsing.stages import is_sales_stage


class ContactField(StrEnum):
    NAME = "name"
    FIRST_NAME = "firstName"
    MIDDLE_NAME = "middleName"
    LAST_NAME = "lastName"
    NAME_SUFFIX = "nameSuffix"
    NICKNAME = "nickname"
    EMAIL = "email"
    PHONE = "phone"
    COMPANY = "company"
    TITLE = "title"
    STAGE = "stage"
    ABOUT = "about"
    LOCATION = "location"
    CITY = "city"
    REGION = "region"
    COUNTRY = "country"
    PROFILE_URL = "profileUrl"
    WEBSITE = "website"
    BIRTHDAY = "birthday"
    BIRTH_DAY = "birthDayOfMonth"
    BIRTH_MONTH = "birthMonth"
    BIRTH_YEAR = "birthYear"
    CONNECTED_ON = "connectedOn"
    LAST_CONTACTED = "lastContacted"
    TAGS = "tags"
    TIER = "tier"
    CADENCE_DAYS = "cadenceDays"
    EXTERNAL_ID = "externalId"


ColumnMapping = dict[int, ContactField]

IDENTITY_FIELDS = frozenset(
    {
        ContactField.NAME,
        ContactField.FIRST_NAME,
        ContactField.LAST_NAME,
        ContactField.EMAIL,
        ContactField.PHONE,
    }
)
DATE_FIELDS = frozenset(
    {ContactField.BIRTHDAY, ContactField.CONNECTED_ON, ContactField.LAST_CONTACTED}
)
MULTI_COLUMN_FIELDS = frozenset(
    {ContactField.EMAIL, ContactField.PHONE, ContactField.WEBSITE, ContactField.TAGS}
    | {ContactField.STAGE, ContactField.ABOUT, ContactField.LOCATION}
    | {ContactField.CITY, ContactField.REGION, ContactField.COUNTRY}
)
WARMLIST_ID_HEADER_KEY = "warmlistid"
SALESFORCE_ID_PATTERN = re.compile(r"00[3Q][0-9A-Za-z]{12}(?:[0-9A-Za-z]{3})?")
_MAX_HEADER_LENGTH = 60

# Header keys of each field, best first: a field that takes one column takes the best one present.
_HEADER_KEYS = {
    ContactField.NAME: "fullname name displayname contact person clientname customername "
    "client customer leadname nomcomplet nombrecompleto nom nombre naam nome",
    ContactField.FIRST_NAME: "firstname givenname forename first fname vorname prenom voornaam",
    ContactField.MIDDLE_NAME: "middlename additionalname weiterevornamen deuxiemeprenom",
    ContactField.LAST_NAME: "lastname familyname surname last lname nachname familienname "
    "nomdefamille apellidos apellido achternaam cognome sobrenome",
    ContactField.NAME_SUFFIX: "namesuffix suffix suffixe sufijo",
    ContactField.NICKNAME: "nickname preferredname goesby knownas spitzname surnom apodo bijnaam "
    "roepnaam soprannome",
    ContactField.COMPANY: "company companyname organizationname organization1name organization "
    "organisationname organisation accountname associatedcompany associatedcompanyprimary "
    "primaryassociatedcompany companyaccount employer businessname firma unternehmen "
    "societe entreprise empresa organizacion bedrijf azienda",
    ContactField.TITLE: "jobtitle position organizationtitle organization1title title "
    "designation role jobrole fonction poste cargo puesto functie",
    ContactField.STAGE: "lifecyclestage lifecycle lifecyclestatus stage salesstage dealstage",
    ContactField.ABOUT: "notes note about description comments comment remarks background "
    "backgroundinfo bio notizen notiz bemerkungen beschreibung commentaires remarques notas "
    "comentarios observaciones observacoes notities opmerkingen",
    ContactField.LOCATION: "location basedin citystate standort",
    ContactField.PROFILE_URL: "profileurl linkedinurl linkedinprofileurl linkedinprofile "
    "linkedin url profile",
    ContactField.BIRTHDAY: "birthday birthdate dateofbirth dob geburtstag geburtsdatum "
    "datedenaissance anniversaire cumpleanos fechadenacimiento",
    ContactField.BIRTH_DAY: "dayofbirth birthdayday birthdayofmonth",
    ContactField.BIRTH_MONTH: "birthmonth monthofbirth birthdaymonth geburtsmonat",
    ContactField.BIRTH_YEAR: "birthyear yearofbirth birthdayyear geburtsjahr",
    ContactField.CONNECTED_ON: "connectedon connected connecteddate dateconnected",
    ContactField.LAST_CONTACTED: "lastcontacted lastcontacteddate lastcontactedon lastcontact "
    "lastcontactdate lasttouch lastactivitydate lastactivity lastactivitytime letzterkontakt",
    ContactField.TAGS: "tags tag labels label categories category groups groupmembership "
    "kategorien etiquetas",
    ContactField.TIER: "tier",
    ContactField.CADENCE_DAYS: "cadencedays",
    ContactField.EXTERNAL_ID: f"{WARMLIST_ID_HEADER_KEY} recordid recordidcontact contactid "
    "personid leadid",
}
_FIELD_AND_RANK_BY_KEY = {
    key: (field, rank)
    for field, keys in _HEADER_KEYS.items()
    for rank, key in enumerate(keys.split())
}

_QUALIFIER = (
    "primary|preferred|secondary|alternate|alternative|additional|other|work|business|office|home|"
    "personal|private|direct|main|car|value|geschaftlich|privat|weiteres|bureau|domicile|"
    r"haupt|auto|professionnel|trabajo|particular|\d"
)
_EMAIL_WORD = "e?mails?|courriel|adressedemessagerie|(?:direccionde)?correo(?:electronico)?"
_PHONE_WORD = (
    "(?:tele)?phones?|tel|mobile?|cell(?:ulare?)?|telefon[oe]?|telefoon|handy|portable|movil|"
    "celular|telemovel|mobiele?|gsm|whatsapp"
)
_ADDRESS_NAME = rf"(?:{_QUALIFIER}|default|mailing|billing|shipping|postal|address)*"
_ADDRESS_PART_WORDS = {
    ContactField.CITY: "city|town|village|locality|ort|stadt|wohnort|ville|ciudad|cidade|citta|"
    "(?:woon)?plaats",
    ContactField.REGION: "state|province|(?:dep)?region|county|bundesland|provinci[ae]",
    ContactField.COUNTRY: "country(?:region)?|land(?:region)?|pays(?:region)?|pais|paese",
}
_ADDRESS_PART_PATTERN = re.compile("|".join(["code|text", *_ADDRESS_PART_WORDS.values()]))
_WHOLE_ADDRESS_PATTERN = re.compile(
    rf"(?:person)?{_ADDRESS_NAME}(?:address|adresse|direccion)\d?(?:formatted)?"
)
_PATTERN_BY_FIELD = {
    **{
        field: re.compile(
            rf"{_ADDRESS_NAME}(?:{words})+(?:{_QUALIFIER}|code|text|ofpostaladdress)*"
        )
        for field, words in _ADDRESS_PART_WORDS.items()
    },
    ContactField.EMAIL: re.compile(
        rf"(?:{_QUALIFIER}|adresse)*(?:{_EMAIL_WORD})(?:{_QUALIFIER}|address(?:es)?|adresse?|id)*"
    ),
    ContactField.PHONE: re.compile(
        rf"(?:{_QUALIFIER}|companymain)*(?:{_PHONE_WORD})+"
        rf"(?:{_QUALIFIER}|numbers?|nummer|no|firma)*|contactnumber"
    ),
    ContactField.WEBSITE: re.compile(r"(?:websites?|webpage|webseite|homepage)\d*(?:value|url)?"),
}
_RECORD_PREFIX_PATTERN = re.compile(r"^(?:person|contact|lead|client|customer)")
_GENERIC_STAGE_PATTERN = re.compile(r"(?:account)?(?:status|type|typ)|relationship(?:type)?")


def build_header_key(header: str) -> str:
    return "".join(split_folded_words(header[:_MAX_HEADER_LENGTH]))


def find_address_name(header: str) -> str:
    """Return what tells one address of a table from another: "home" for "Home City"."""
    name, part_count = _ADDRESS_PART_PATTERN.subn("", build_header_key(header))
    return name if part_count else ""


@lru_cache(maxsize=1024)
def _classify_header_key(key: str) -> tuple[ContactField, int] | None:
    for candidate_key in (key, _RECORD_PREFIX_PATTERN.sub("", key)):
        if candidate_key in _FIELD_AND_RANK_BY_KEY:
            return _FIELD_AND_RANK_BY_KEY[candidate_key]
        for field, pattern in _PATTERN_BY_FIELD.items():
            if pattern.fullmatch(candidate_key):
                return field, 0
    return None


def map_headers(headers: Sequence[str]) -> ColumnMapping:
    """Return the mapping that the header texts alone suggest."""
    mapping: ColumnMapping = {}
    best_columns: dict[ContactField, tuple[int, int]] = {}
    for index, header in enumerate(headers):
        classification = _classify_header_key(build_header_key(header)) if header else None
        if classification is None:
            continue
        field, rank = classification
        if field in MULTI_COLUMN_FIELDS:
            mapping[index] = field
        else:
            best_columns[field] = min((rank, index), best_columns.get(field, (rank, index)))
    mapping.update({index: field for field, (_, index) in best_columns.items()})
    return dict(sorted(mapping.items()))


def suggest_column_mapping(
    headers: Sequence[str], sample_rows: Sequence[Sequence[str]]
) -> ColumnMapping:
    """Return the header mapping, corrected where `sample_rows` show another meaning."""
    mapping = map_headers(headers)
    indexes = {field: index for index, field in mapping.items()}
    samples = {
        field: [fold_text(row[index]) if index < len(row) else "" for row in sample_rows]
        for field, index in indexes.items()
    }
    title_words = {word for title in samples.get(ContactField.TITLE, []) for word in title.split()}
    if title_words and title_words <= SALUTATIONS:
        del mapping[indexes[ContactField.TITLE]]
    if name_part := _find_name_column_part(samples):
        mapping[indexes[ContactField.NAME]] = name_part
    # Thunderbird's "Birth Day" has the key of "Birthday".
    has_birth_month = ContactField.BIRTH_MONTH in indexes and ContactField.BIRTH_DAY not in indexes
    birthdays = samples.get(ContactField.BIRTHDAY)
    if has_birth_month and birthdays and all(len(text) <= 2 for text in birthdays):
        mapping[indexes[ContactField.BIRTHDAY]] = ContactField.BIRTH_DAY
    for index, header in enumerate(headers):
        if index not in mapping:
            values = [row[index].strip() for row in sample_rows if index < len(row)]
            if field := _classify_by_values(build_header_key(header), values, indexes.keys()):
                mapping[index] = field
    return dict(sorted(mapping.items()))


def _classify_by_values(
    key: str, values: Sequence[str], mapped_fields: Collection[ContactField]
) -> ContactField | None:
    """Classify a column whose header has several meanings."""
    # Any other bare "ID" is left out: two unrelated spreadsheets both count from 1.
    if key == "id" and ContactField.EXTERNAL_ID not in mapped_fields:
        return (
            ContactField.EXTERNAL_ID if any(map(SALESFORCE_ID_PATTERN.fullmatch, values)) else None
        )
    if _GENERIC_STAGE_PATTERN.fullmatch(_RECORD_PREFIX_PATTERN.sub("", key)):
        return ContactField.STAGE if any(map(is_sales_stage, values)) else None
    # Beside a city column, "Address" holds the street.
    if _WHOLE_ADDRESS_PATTERN.fullmatch(key) and ContactField.CITY not in mapped_fields:
        return ContactField.LOCATION
    return None


def _find_name_column_part(samples: dict[ContactField, list[str]]) -> ContactField | None:
    """Detect a "Name" column that holds half of the name, as beside "Vorname" or "Apellidos"."""
    name_parts = {ContactField.FIRST_NAME, ContactField.LAST_NAME}
    present_parts = name_parts & samples.keys()
    if ContactField.NAME not in samples or len(present_parts) != 1:
        return None
    pairs = zip(samples[ContactField.NAME], samples[next(iter(present_parts))], strict=True)
    if any(part and part in name.split() for name, part in pairs):
        return None
    return (name_parts - present_parts).pop()
