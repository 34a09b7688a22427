"""Normalises company names, so that two spellings of one employer compare equal."""

import re

from warmlist.signals.classification.slogans import split_at_slogans
from warmlist.signals.classification.tokens import contains_tokens, has_same_tokens, split_tokens

_LEGAL_SUFFIX = re.compile(
    r"(?:[\s,]+(?:inc|incorporated|l\.?l\.?c|l\.?l\.?p|l\.?p|pllc|p\.c|ltd|limited|plc|corp"
    r"|corporation|gmbh(?: & co\.? kg)?|ag|se|s\.?a|sas|sarl|s\.?r\.?l|s\.?p\.a|b\.?v|n\.?v|ab"
    r"|a/?s|asa|aps|oy|oyj|pty|pte|pvt|private|k\.k|p\.a|apc|pbc|b corp|cic|ug|kg|e\.v|s\.l|ltda"
    r"|de c\.?v|sdn|bhd|sp\. z o\.o|s\.r\.o)\.?)+$",
    re.I,
)
_DESCRIPTION = re.compile(
    r"\s*[(\[][^)\]]*[)\]]|(?:\s[-\u2013\u2014]|:)\s.*|,\s+(?:an?|part of|formerly|now)\s.*"
    r"|\san?\s.+\scompany$",
    re.I,
)
_DECORATION = re.compile(r"[^\w\s&/,.'\u2019+!-]")

_EXPANSIONS = {
    "intl": "international",
    "natl": "national",
    "univ": "university",
    "uni": "university",
    "dept": "department",
    "assoc": "associates",
    "bros": "brothers",
    "mfg": "manufacturing",
    "mgmt": "management",
    "svcs": "services",
    "grp": "group",
    "inst": "institute",
    "hosp": "hospital",
    "tech": "technology",
    "technologies": "technology",
    "laboratories": "labs",
    "centre": "center",
    "st": "saint",
    "pricewaterhousecoopers": "pwc",
}
_IGNORED_TOKENS = {"the", "and", "of", "for", "co", "company", "com", "io"}

# A name that only gains or loses these words is the same employer: "Deloitte", "Deloitte UK".
_DESCRIPTOR = re.compile(
    "group|holdings|international|global|worldwide|technology|software|systems|solutions|services"
    "|labs|platforms|consulting|partners|associates|digital|industries|enterprises|studios?|agency"
    "|bank|financial|communications|motors?|ai|hq|uk|usa?|americas?|north|europe|emea|apac|canada"
    "|australia|india|ireland|germany|deutschland|france|singapore|schweiz|switzerland|nederland"
    "|japan|realty|hotels|resorts|firm|insurance|pharmaceuticals|automotive|stores|brands"
)

# Former and short names, by their tokens without spaces.
_ALIASES = {
    "facebook": ["meta"],
    "twitter": ["x"],
    "jpmorgan": ["jpmorgan", "chase"],
    "waltdisney": ["disney"],
}

_SELF_EMPLOYMENT = re.compile(
    r"^(self ?employed|self|freelancer?|freelancing|independent( consultant| contractor)?"
    r"|sole trader|own business)( self ?employed| freelance)?$"
)
_UNNAMED_EMPLOYER = re.compile(
    r"^(stealth|confidential|undisclosed|various)( mode| startup| ai| company| companies)*$"
)
_MAX_ACRONYM_LENGTH = 5


def clean_company(company: str) -> str:
    """Return `company` as it would be written in a sentence."""
    # The first part is the name even if it reads like a slogan: "Helping Hands".
    name = next(iter(split_at_slogans(company)), "")
    plain = " ".join(_DECORATION.sub(" ", _DESCRIPTION.sub("", name)).split())
    return _LEGAL_SUFFIX.sub("", plain).strip(" ,.!-")


def normalize_company(company: str) -> list[str]:
    tokens = [_EXPANSIONS.get(token, token) for token in split_tokens(clean_company(company))]
    name = [token for token in tokens if token not in _IGNORED_TOKENS] or tokens
    return _ALIASES.get("".join(name), name)


def is_named_employer(company: str) -> bool:
    """Return False for values such as "Self-employed", which cannot follow "at" in a sentence."""
    name = " ".join(split_tokens(clean_company(company)))
    return bool(name) and not _SELF_EMPLOYMENT.match(name) and not _UNNAMED_EMPLOYER.match(name)


def is_same_company(first: str, second: str) -> bool:
    shorter, longer = sorted((normalize_company(first), normalize_company(second)), key=len)
    for pattern in (_SELF_EMPLOYMENT, _UNNAMED_EMPLOYER):
        if all(pattern.match(" ".join(tokens)) for tokens in (shorter, longer)):
            return True
    if has_same_tokens(shorter, longer):
        return True
    distinctive_tokens = [
        token for token in longer if token in shorter or not _DESCRIPTOR.fullmatch(token)
    ]
    if has_same_tokens(shorter, distinctive_tokens):
        return True
    return _is_acronym(first, second) or _is_acronym(second, first)


def is_name_extension(first: str, second: str) -> bool:
    """Return True if one name only adds words or letters to the other: "Acme", "Acme Widgets"."""
    shorter, longer = sorted(
        map(normalize_company, (first, second)), key=lambda name: len("".join(name))
    )
    return contains_tokens(longer, shorter) or "".join(longer).startswith("".join(shorter))


def _is_acronym(acronym: str, company: str) -> bool:
    letters = "".join(normalize_company(acronym))
    if not 2 <= len(letters) <= _MAX_ACRONYM_LENGTH:
        return False
    name = clean_company(company)
    initials = [
        "".join(token[0] for token in normalize_company(name)),
        "".join(token[0] for token in split_tokens(name)),
        "".join(re.findall("[A-Z]", name)).lower(),
    ]
    return letters in initials
