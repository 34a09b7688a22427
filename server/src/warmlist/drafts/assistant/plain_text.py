"""Normalises a note or a follow-up, so that the rules see full words and pronouns, and no dates."""

import re

from warmlist.contacts.form_of_address import get_form_of_address
from warmlist.contacts.names import list_given_name_forms
from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.generator import Person
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, AUXILIARY, PAST
from warmlist.voice_notes.extraction.normalization.marks import BULLET
from warmlist.voice_notes.extraction.normalization.normalizer import normalize_note
from warmlist.voice_notes.spoken_dates.vocabulary import MONTH, WEEKDAY

MAX_TEXT_LENGTH = 1000

DETERMINER = r"(?:an?|the|my|our|your|her|his|their|some|any|this|these|those|both|all|another)"
# A word that no article can precede.
FUNCTION_WORD = (
    r"(?:to|with|for|from|at|on|in|by|about|and|over|round|it|me|you|what|how|why|where|either"
    r"|someone|somebody|something|anything|everything|sure|know|whether|when)\b(?!-)"
)
_PERIOD = r"(?:day|week|weekend|month|quarter|year|spring|summer|autumn|fall|winter)"
_DAY_OF_MONTH = r"\d\d?(?:st|nd|rd|th)"
_TIME_FORMS = (
    rf"(?:(?:this|next|last|every) )?(?:{WEEKDAY}|tomorrow)(?: morning| afternoon| \d*[ap]m)?",
    rf"(?:this|next|last|every) (?:{_PERIOD}|{MONTH}|time|morning|afternoon)",
    rf"{MONTH} (?:{_DAY_OF_MONTH}|\d\d?)|(?:{_DAY_OF_MONTH}|\d\d?)(?: of)? {MONTH}",
    rf"(?<!of ){MONTH}|(?<=the ){_DAY_OF_MONTH}",
    rf"end of (?:the )?(?:{_PERIOD}|{MONTH})|(?<=in )(?:the )?(?:{_PERIOD}|q[1-4])",
    rf"(?<=in )(?:a|a few|a couple of|\d+|two|three|four|six) {_PERIOD}s?",
    r"\d\d?(?::\d\d)? ?[ap]m|(?:(?<= at )|(?<= by ))(?:\d\d?(?::\d\d)?|two|three|four|five|nine)",
    r"today|tonight|yesterday|asap|soon|again|urgent(?:ly)?|finally|already|recently|now",
    r"(?:a few|a|the|two|\d+) (?:day|week|night)s? before(?: that)?|beforehand|due|to do",
    r"noon|first thing|(?:at the )?latest|at some point|ages ago",
)
# "by the end of next month", when it ends the text or comes before a preposition.
_TIME_EXPRESSION = re.compile(
    r"\s+(?:(?:on|by|before|in|at|for|from|to|since|until|around|over|due) )?(?:the )?"
    rf"(?:(?:early|late|mid|end of) )?(?:{'|'.join(_TIME_FORMS)})"
    r"(?=$|,| (?:about|re|regarding|to|with|and|on|for|at|in|by)\b)",
    re.I,
)
# The date in "cancel the skip for the 21st" is no deadline, and it never goes stale.
_NAMED_DATE = re.compile(
    rf" (?:for|to|from|ending) (?:the \d|\d\d? {MONTH}|{MONTH}\b)| to {WEEKDAY}", re.I
)
_WORD = re.compile(r"(?<![\w'/-])([a-z]+)(?![\w'/-])(?:(?<=inv|est)\.(?= for| #?\d))?")
_SENTENCE_BREAK = re.compile(r"[.!?;]+(?:\s+|$)|\n|\s[-\u2013\u2014>]+\s|\u2014")
_PARENTHETICAL = re.compile(r"\s*[(\[][^)\]]*[)\]]?")
_DICTATED_MARK = re.compile(r" (?:comma|full stop|question mark|new line)\b")
# "at Mesa Palms, no wait, Tempe Palms"
_RETRACTED_DETAIL = re.compile(
    r" (at|for|on|to|in|by|with|of) (?:(?!(?:at|for|on|to|in|by|with|of) )[\w']+[ ,-]+){1,3}"
    r"(?:no,? wait|sorry,? I mean|I mean|actually,? no|scratch that|make that),? "
)
_POSSESSIVE_MARK = "\u02bc"
# "the slippery sod"
_EPITHET = re.compile(
    rf"(?:^|\b(?:the|that|this) )(?:(?!{ACTION} |{FUNCTION_WORD})\w+ )?"
    rf"{vocabulary.EPITHET.pattern}",
    re.I,
)
_FILLER = re.compile(r"(?i)^(?:(?:oh|ok|okay|so|yeah|yep|right|hey|and|basically|also)(?:,? |$))+")
_ORDINARY_WORD = re.compile(
    rf"{ACTION}|{AUXILIARY}|{DETERMINER}|{FUNCTION_WORD}|s?he|we|no|re|may|art|rose|grant|max", re.I
)
# A capitalised word, or the dictated recipient in "get lachie the report".
_NAME_CANDIDATE = re.compile(rf"\b[A-Z][a-z]+|(?<= )[a-z]{{3,}}(?= {DETERMINER} )")
_PRONOUN_RULES = (
    (rf"\bher(?=$|,| (?:{DETERMINER}|to|with|about|on|for|and|in|at|by|up|back|know)\b)", "you"),
    (r"(?<=help )her\b|(?<=let )her\b|\b(?:him|them|s?he|they)\b", "you"),
    (r"\b(?:her|his|their)\b", "your"),
    (r"\b((?:from|with) your (?:legal|finance|procurement|HR|IT))$", r"\1 team"),
    (r"\b(?:hers|theirs)\b", "yours"),
    (r"\b(?:him|her)self\b", "yourself"),
    (r"\byou is\b", "you are"),
    (r"\byou was\b", "you were"),
    (r"\byou has\b", "you have"),
    (r"\byou does", "you do"),
    (r"\byou ((?:still )?(?:want|need|like|know|prefer|plan|think|feel|own|use))s\b", r"you \1"),
)


def split_sentences(text: str, contact: Person) -> list[str]:
    """Spell out shorthand, and replace the name of `contact` with a pronoun."""
    text = text[:MAX_TEXT_LENGTH].replace("\u2019", "'")
    is_all_caps = text.isupper() and re.search(rf"[a-z]{{5}}|^{ACTION} ", text.lower())
    text = text.lower() if is_all_caps else text
    text = vocabulary.ACRONYM.sub(lambda match: match[0].upper().replace("CVS", "CVs"), text)
    text = _WORD.sub(lambda match: vocabulary.ABBREVIATIONS.get(match[1], match[0]), text)
    text = re.sub(r"\bInv\.? (?=#?\d)", "invoice ", text, flags=re.I)
    text = _RETRACTED_DETAIL.sub(r" \1 ", _DICTATED_MARK.sub(",", text))
    # The normaliser would read "Kevin's SAT" as "Kevin is Saturday".
    text = re.sub(r"'(?=s [A-Z])", _POSSESSIVE_MARK, text)
    # The region affects only numeric dates, which no draft repeats.
    plain = normalize_note(re.sub(r" • |,\s*\n", ", ", text), "US").text.replace(BULLET, "\n")
    plain = re.sub(r"(?<= )(?:re:?|reg\.|regarding)(?= )", "about", plain)
    plain = re.sub(r"(?: we (?:discussed|talked about))? and(?: also)? ", " and ", plain)
    plain = _EPITHET.sub("him", plain.replace(_POSSESSIVE_MARK, "'")).replace("him's", "his")
    for name in _list_name_spellings(plain, contact):
        plain = _replace_name(plain, name)
    plain = re.sub(r" 2 (?=him\b|her\b|his\b)", " to ", plain)
    sentences = (" ".join(part.split()).strip(" ,:•*-") for part in _SENTENCE_BREAK.split(plain))
    sentences = (_FILLER.sub("", sentence) for sentence in sentences)
    return [sentence for sentence in sentences if sentence not in ("", "him")]


def _list_name_spellings(text: str, contact: Person) -> list[str]:
    """Return the full name and the given names of `contact`, and their short forms in `text`."""
    given_name = get_form_of_address(contact.name) or contact.name.partition(" ")[0]
    names = [contact.name, *given_name.split(" and "), contact.nickname or ""]
    names += re.findall(r"[\"(\u201c]([A-Z][a-z]+)[\")\u201d]", contact.name)
    names += [word for word in _NAME_CANDIDATE.findall(text) if _is_short_for(word, given_name)]
    # No one else is the recipient in "Send Pip dates", if the contact is Philippa.
    initial = re.escape(given_name[:1])
    names += re.findall(rf"^[Ss]end ({initial}[a-z]{{2,3}}) (?!{DETERMINER} )[a-z]", text)
    return [name for name in dict.fromkeys(names) if name]


def _is_short_for(word: str, given_name: str) -> bool:
    """Return True for "Bob" and "Robert", "Soph" and "Sophie", or "Lachie" and "Lachlan"."""
    short_name, name = word.lower(), given_name.lower()
    stem = re.sub(r"(?<=\w{3})(?:ie|y|o)$", "", short_name)
    is_known_form = not list_given_name_forms(short_name).isdisjoint(list_given_name_forms(name))
    return (is_known_form or name.startswith(stem)) and not _ORDINARY_WORD.fullmatch(word)


def _replace_name(text: str, name: str) -> str:
    # Dictation leaves a name in lower case, but "bill" and "will" are then ordinary words.
    is_word = _ORDINARY_WORD.fullmatch(name)
    spelling = re.escape(name.title()) if is_word else f"(?i:{re.escape(name)})"
    pattern = rf"(?<![\w-]){spelling}(?: (?:ji|garu|sir|bhai)\b)?"
    text = re.sub(rf"{pattern}'s\b", "their", text)
    is_subject = rf"(?:^|(?<=[.,\n] )|(?<=if )|(?<=so )){pattern}(?= [a-z])(?! him| her)"
    has_verb = rf"(?<!ask ){pattern}(?= (?:wants|needs|said|{AUXILIARY}|{PAST} me)\b)"
    text = re.sub(f"{is_subject}|{has_verb}", "she", text)
    return re.sub(rf"{pattern}(?![\w-]| [A-Z][a-z]+(?<!day)\b)", "him", text)


def remove_time_expressions(text: str) -> str:
    def keep_named_date(match: re.Match[str]) -> str:
        return match[0] if _NAMED_DATE.match(match[0]) else ""

    plain = _TIME_EXPRESSION.sub(keep_named_date, _PARENTHETICAL.sub("", text))
    return _TIME_EXPRESSION.sub(keep_named_date, plain)


def convert_to_second_person(text: str) -> str:
    for pattern, replacement in _PRONOUN_RULES:
        text = re.sub(pattern, replacement, text, flags=re.I)
    return text
