"""Number, weekday and month words, with their values and patterns."""

from warmlist.voice_notes.patterns import join_alternatives, join_forms, split_phrases


def _index_number_words(comma_separated_words: str, start: int) -> dict[str, int]:
    """Map each word to its index from `start`. A slash separates spellings of one value."""
    entries = enumerate(split_phrases(comma_separated_words), start)
    return {word: value for value, spellings in entries for word in spellings.split("/")}


def _add_compounds(numbers: dict[str, int]) -> dict[str, int]:
    units = {word: value for word, value in numbers.items() if value < 10}
    return numbers | {
        f"{tens_word} {unit_word}": tens + unit
        for tens_word, tens in (("twenty", 20), ("thirty", 30), ("forty", 40))
        for unit_word, unit in units.items()
    }


CARDINALS = _add_compounds(
    _index_number_words(
        """one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen,
        fourteen, fifteen, sixteen, seventeen, eighteen, nineteen, twenty""",
        start=1,
    )
) | {"thirty": 30, "forty": 40, "sixty": 60, "ninety": 90}
ORDINALS = _add_compounds(
    _index_number_words(
        """first, second, third, fourth/forth, fifth, sixth, seventh, eighth, ninth, tenth,
        eleventh, twelfth, thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth,
        nineteenth, twentieth""",
        start=1,
    )
) | {"thirtieth": 30}
# "to", "too" and "for" are what a recogniser often writes for "two" and "four".
APPROXIMATE_COUNTS = _index_number_words(
    "a/an/another, a couple/a couple of/couple/couple of/to/too, a few/few/several, for", start=1
)
WEEKDAYS = _index_number_words(
    """monday/mon, tuesday/tues/tue, wednesday/weds/wed, thursday/thurs/thur/thu, friday/fri,
    saturday/sat, sunday/sun""",
    start=0,
)
MONTHS = _index_number_words(
    """january/jan, february/feb, march/mar, april/apr, may, june/jun, july/jul, august/aug,
    september/sept/sep, october/oct, november/nov, december/dec""",
    start=1,
)
NUMBERS = CARDINALS | ORDINALS | APPROXIMATE_COUNTS


def _join_numbers(numbers: dict[str, int]) -> str:
    return join_alternatives(word.replace(" ", "[ -]") for word in numbers)


CARDINAL = rf"(?:{_join_numbers(CARDINALS)}|\d{{1,3}})"
ORDINAL = rf"(?:{_join_numbers(ORDINALS)}|\d{{1,2}}(?:st|nd|rd|th))"
COUNT = rf"(?:{_join_numbers(APPROXIMATE_COUNTS)}|{CARDINAL})"
# "Sat" and "sun" are also ordinary words.
NOT_A_WEEKDAY = join_forms(
    r"(?:(?<=\bi )|(?<=\bwe )|(?<=he )|(?<=they )|(?<=full ))s(?:at|un)\b",  # "we sat", "full sun"
    r"sat (?:down|with|in|next|through|on|by|scores?|prep|nav)\b",
    r"sun (?:room|damage|valley|life)",
)
WEEKDAY = rf"(?:(?!{NOT_A_WEEKDAY}){join_alternatives(WEEKDAYS)})"
# A bare month or quarter is a date only after one of these words: "may" and "march" are verbs,
# "April" and "June" are names, and "the Q2 numbers" is a topic.
PERIOD_LEAD = join_alternatives(
    rf"(?<=\b{word} )"
    for word in ("in", "by", "until", "till", "before", "after", "around", "during", "come")
)
# In shorthand, these verbs and particles take a date without a preposition: "check back 6 months".
BARE_DATE_LEAD = join_alternatives(
    rf"(?<=\b{word} )"
    for word in split_phrases(
        """again, back, follow up, catch up, check in, reach out, base, him, call her, ping her,
        them, revisit, recheck, reconnect, recall, retry, review, renews, starts, opens, ends,
        closes, expires, due"""
    )
)
MONTH = join_alternatives(MONTHS)


def parse_number(text: str) -> int:
    """Return the value of a match of CARDINAL, ORDINAL or COUNT."""
    if text[0].isdigit():
        return int(text.rstrip("stndrh"))
    return NUMBERS[text.replace("-", " ")]
