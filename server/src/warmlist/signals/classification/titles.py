"""Normalises job titles, so that two spellings of one title compare equal."""

import re

from warmlist.signals.classification.slogans import remove_slogans
from warmlist.signals.classification.tokens import has_same_tokens, split_tokens

_EXPANSIONS_BY_ABBREVIATIONS = {
    "sr snr sen": "senior",
    "jr jnr": "junior",
    "mgr mngr": "manager",
    "mgmt mgt": "management",
    "dir": "director",
    "asst": "assistant",
    "assoc": "associate",
    "exec": "executive",
    "dep": "deputy",
    "pres": "president",
    "prof": "professor",
    "coord": "coordinator",
    "admin administrative administration": "administrator",
    "supv supvr": "supervisor",
    "spec": "specialist",
    "rep": "representative",
    "eng engr engineering": "engineer",
    "dev development": "developer",
    "tech technical technician": "technology",
    "ops operating operational": "operations",
    "mktg mkt": "marketing",
    "fin financial": "finance",
    "acct": "account",
    "biz bus": "business",
    "comms": "communications",
    "svc svcs": "services",
    "intl": "international",
    "natl": "national",
    "gen": "general",
    "atty": "attorney",
    "sw": "software",
    "info": "information",
    "prod": "product",
    "proj": "project",
    "cust": "customer",
    "leader": "lead",
    "programme": "program",
    "centre": "center",
    "chairman chairwoman chairperson": "chair",
    "cofounder": "founder",
    "vp": "vice president",
    "svp": "senior vice president",
    "evp": "executive vice president",
    "avp": "assistant vice president",
    "rvp": "regional vice president",
    "md": "managing director",
    "gm": "general manager",
    "ceo": "chief executive officer",
    "cfo": "chief finance officer",
    "coo": "chief operations officer",
    "cto": "chief technology officer",
    "cmo": "chief marketing officer",
    "cio": "chief information officer",
    "cro": "chief revenue officer",
    "cpo": "chief product officer",
    "cco": "chief commercial officer",
    "cso": "chief strategy officer",
    "cdo": "chief data officer",
    "ciso": "chief information security officer",
    "chro": "chief human resources officer",
    "cx": "customer experience",
    "salesman saleswoman": "salesperson",
    "hr": "human resources",
    "hrbp": "human resources business partner",
    "it": "information technology",
    "pr": "public relations",
    "qa": "quality assurance",
    "ux": "user experience",
    "ui": "user interface",
    "ml": "machine learning",
    "ai": "artificial intelligence",
    "bd bizdev": "business developer",
    "bdm": "business developer manager",
    "bdr": "business developer representative",
    "sdr": "sales developer representative",
    "ae": "account executive",
    "csm": "customer success manager",
    "pm": "product manager",
    "swe": "software engineer",
    "sre": "site reliability engineer",
    "ea": "executive assistant",
    "pa": "personal assistant",
    "rn": "registered nurse",
    "np": "nurse practitioner",
    "gp": "general practitioner",
    "cpa": "certified public accountant",
    "i": "1",
    "ii": "2",
    "iii": "3",
    "iv": "4",
    "v": "5",
    "of the and for in a an co level": "",
}
_EXPANSIONS = {
    abbreviation: expansion.split()
    for abbreviations, expansion in _EXPANSIONS_BY_ABBREVIATIONS.items()
    for abbreviation in abbreviations.split()
}

_EMPLOYER = re.compile(r"\s+(?:at\s|@).*", re.I)
_SUBTITLE = re.compile(r"(?:\s[-\u2013\u2014]|:)\s.*")
# A grade such as "(Level 2)" is part of the title.
_PARENTHETICAL = re.compile(r"\s*[(\[](?!(?:level |l)?(?:\d|i{1,3}|iv)[)\]])[^)\]]*[)\]]", re.I)
_CREDENTIALS = re.compile(
    r"(?:(?:,\s*|\s(?=\w+[®™]))(?:MBA|Ph\.?D\.?|PMP|CPA|CFA|CFP|ChFC|CLU|CRS|GRI|ABR|PE|MSc|ACA"
    r"|ACCA|DDS|DMD|DVM|DPT|LCSW|AIA|CISSP|SHRM-S?CP|JD|MPH|BSN|MRICS|Esq\.?)(?!\w)[®™]?)+\s*$"
)
_LICENSE_NUMBER = re.compile(
    r"\b(?:NMLS|(?:CA |Cal)?[BD]RE|NPN|Lic(?:en[cs]e)?)(?: ID)?[\s.:#]*\d+", re.I
)
_PROMOTIONAL_PREFIX = re.compile(
    r"^(?:(?:award.winning|top.producing|results.driven|experienced|licensed"
    r"|your(?: (?:trusted|friendly|local|neighbou?rhood))*),?\s+)+",
    re.I,
)
_ACRONYM = re.compile(r"\b[A-Z](?:&?[A-Z]){1,3}\b")
_DECORATION = re.compile(r"[^\w\s&/,.'\u2019+#-]")


def clean_title(title: str) -> str:
    """Return `title` as it would be written in a sentence."""
    role = _EMPLOYER.sub("", remove_slogans(_PARENTHETICAL.sub("", title)))
    for pattern in (_LICENSE_NUMBER, _CREDENTIALS, _PROMOTIONAL_PREFIX):
        role = pattern.sub("", role)
    plain = _DECORATION.sub(" ", role)
    return " ".join(plain.split()).strip(" ,./-")


def normalize_title(title: str) -> list[str]:
    tokens = split_tokens(clean_title(title).replace("R&D", "research development"))
    expanded = [word for token in tokens for word in _EXPANSIONS.get(token, [token])]
    if "chief" in expanded:
        return [word for word in expanded if word != "officer"]
    return expanded


def is_same_title(first: str, second: str) -> bool:
    if has_same_tokens(split_tokens(first), split_tokens(second)):
        return True
    spellings = [
        (first, second),
        # A subtitle that is added or dropped describes the same job; a replaced one does not.
        (_SUBTITLE.sub("", first), second),
        (first, _SUBTITLE.sub("", second)),
        (_spell_out_acronyms(first, second), second),
        (first, _spell_out_acronyms(second, first)),
    ]
    return any(has_same_tokens(*map(normalize_title, pair)) for pair in dict.fromkeys(spellings))


def _spell_out_acronyms(title: str, other_title: str) -> str:
    """Replace each acronym in `title` with the words of `other_title` that have its initials."""

    def find_words(acronym: re.Match[str]) -> str:
        words = (rf"{letter}[a-z]+" for letter in acronym.group().replace("&", ""))
        match = re.search(r"\b" + " (?:and |& )?".join(words), other_title, re.I)
        return match.group() if match else acronym.group()

    return _ACRONYM.sub(find_words, title)
