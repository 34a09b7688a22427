"""The contact fields that a column can hold, and the headers that name them."""

import re
from collections.abc import Sequence
from enum import StrEnum
from functools import lru_cache

from warmlist.core.text import split_folded_words
from warmlist.imports.parsing.translated_headers import TRANSLATED_HEADERS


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
    ARCHIVED = "archived"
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
_MAX_HEADER_LENGTH = 60


def build_header_key(header: str) -> str:
    return "".join(split_folded_words(header[:_MAX_HEADER_LENGTH]))


# Header keys of each field, best first: a field that takes one column takes the best one present.
_HEADER_KEYS = {
    ContactField.NAME: "fullname name displayname contact person clientname customername "
    "client customer leadname nomcomplet nombrecompleto nom nombre naam nome who",
    ContactField.FIRST_NAME: "firstname givenname forename first fname vorname prenom voornaam",
    ContactField.MIDDLE_NAME: "middlename additionalname weiterevornamen deuxiemeprenom "
    "segundonombre secondonome tussenvoegsel",
    ContactField.LAST_NAME: "lastname familyname surname last lname nachname familienname "
    "nomdefamille apellidos apellido achternaam cognome sobrenome",
    ContactField.NAME_SUFFIX: "namesuffix suffix suffixe sufijo",
    ContactField.NICKNAME: "nickname preferredname goesby knownas spitzname surnom apodo bijnaam "
    "roepnaam soprannome",
    ContactField.COMPANY: "company companyname organizationname organization1name organization "
    "organisationname organisation accountname associatedcompany associatedcompanyprimary "
    "primaryassociatedcompany companyaccount employer businessname firma unternehmen "
    "societe entreprise empresa organizacion bedrijf azienda societa business firm "
    "defaultaddresscompany companyorganization org relatedcompany",
    ContactField.TITLE: "jobtitle position organizationtitle organization1title title "
    "jobposition designation role jobrole fonction poste cargo puesto functie ruolo",
    ContactField.STAGE: "lifecyclestage lifecycle lifecyclestatus stage salesstage dealstage",
    ContactField.ABOUT: "notes note about description comments comment remarks background "
    "backgroundinfo bio notizen notiz bemerkungen beschreibung commentaires remarques notas "
    "comentarios observaciones observacoes notities opmerkingen howwemet wherewemet "
    "memo details",
    ContactField.LOCATION: "location basedin citystate standort",
    ContactField.PROFILE_URL: "profileurl linkedinurl linkedinprofileurl linkedinprofile "
    "linkedin linkedinlink url profile",
    ContactField.BIRTHDAY: "birthday birthdate dateofbirth dob bday geburtstag geburtsdatum "
    "datedenaissance anniversaire cumpleanos fechadenacimiento verjaardag geboortedatum "
    "datadinascita compleanno datadenascimento",
    ContactField.BIRTH_DAY: "dayofbirth birthdayday birthdayofmonth dobday",
    ContactField.BIRTH_MONTH: "birthmonth monthofbirth birthdaymonth dobmonth geburtsmonat",
    ContactField.BIRTH_YEAR: "birthyear yearofbirth birthdayyear dobyear geburtsjahr",
    ContactField.CONNECTED_ON: "connectedon connected connecteddate dateconnected vernetztam",
    ContactField.LAST_CONTACTED: "lastcontacted lastcontacteddate lastcontactedon lastcontact "
    "lastcontactdate lasttouch lastactivitydate lastactivity lastactivitytime letzterkontakt "
    "lastspoke lastmet lastmeeting lastinteraction",
    ContactField.TAGS: "tags tag labels label categories category groups groupmembership "
    "kategorien etiquetas categorias categorie categorieen",
    ContactField.TIER: "tier",
    ContactField.CADENCE_DAYS: "cadencedays",
    ContactField.ARCHIVED: "archived isarchived",
    ContactField.EXTERNAL_ID: f"{WARMLIST_ID_HEADER_KEY} recordid recordidcontact contactid "
    "personid leadid",
}
_FIELD_AND_RANK_BY_KEY = {
    key: (field, rank)
    for field in ContactField
    for rank, key in enumerate(
        _HEADER_KEYS.get(field, "").split()
        + [build_header_key(header) for header in TRANSLATED_HEADERS.get(field, "").split(",")]
    )
    if key
}

_QUALIFIER = (
    "primary|preferred|secondary|alternate|alternative|additional|other|work|business|office|home|"
    "personal|private|direct|main|car|value|geschaftlich|privat|weiteres|bureau|domicile|"
    r"haupt|auto|professionnel|(?:del?)?trabajo|particular|(?:op)?werk|thuis|zakelijk|prive|"
    r"ufficio|lavoro|casa|abitazione|comercial|residencial|defaultaddress|\d"
)
_EMAIL_WORD = (
    "e?mails?|courriel|adressedemessagerie|(?:direcciondel?)?correo(?:electronico)?|"
    "postaelettronica"
)
_PHONE_WORD = (
    "(?:tele)?phones?|tel|mobile?|cell(?:ulare?)?|telefon[oe]?|telefoon|handy|portable|movil|"
    "celular|telemovel|mobiele?|gsm|whatsapp"
)
_ADDRESS_NAME = rf"(?:{_QUALIFIER}|mailing|billing|shipping|postal|po|address|adres|location)*"
_ADDRESS_PART_WORDS = {
    ContactField.CITY: "city|town|village|locality|ort|stadt|wohnort|ville|ciudad|cidade|citta|"
    "(?:woon)?plaats",
    ContactField.REGION: "state|province|(?:dep)?region|county|bundesland|provinci[ae]",
    ContactField.COUNTRY: "(?:country|land|pays|pais|paese)(?:o?region?)?",
}
_ADDRESS_PART_PATTERN = re.compile(
    "|".join(["code|text|del?(?=trabajo)", *_ADDRESS_PART_WORDS.values()])
)
WHOLE_ADDRESS_PATTERN = re.compile(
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
        rf"(?:{_QUALIFIER}|adresse|indirizzo|enderecode)*(?:{_EMAIL_WORD})(?:{_QUALIFIER}|address(?:es)?|adres(?:se?)?|id)*"
    ),
    ContactField.PHONE: re.compile(
        rf"(?:{_QUALIFIER}|company|corporate)*(?:{_PHONE_WORD})+"
        rf"(?:{_QUALIFIER}|numbers?|nummer|no|firma)*|contactnumber"
    ),
    ContactField.ABOUT: re.compile(
        rf"(?:{_QUALIFIER}|internal|general|meeting|call|my)*(?:notes?|comments?)\d*"
    ),
    ContactField.WEBSITE: re.compile(r"(?:websites?|webpage|webseite|homepage)\d*(?:value|url)?"),
}
# The words that CRMs and sign-up forms put around a field's name.
_AFFIX_PATTERN = re.compile(
    "^(?:person|contact|lead|client|customer|attendee|guest|member|your|current)|"
    "(?:optional|required)$"
)


def find_address_name(header: str) -> str:
    """Return what tells one address of a table from another: "home" for "Home City"."""
    name, part_count = _ADDRESS_PART_PATTERN.subn("", build_header_key(header))
    return name if part_count else ""


@lru_cache(maxsize=1024)
def _classify_header_key(key: str) -> tuple[ContactField, int] | None:
    for candidate_key in (key, _AFFIX_PATTERN.sub("", key)):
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
