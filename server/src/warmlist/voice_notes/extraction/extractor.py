"""The default extractor: five stages, each of which reads only the output of the one before.

For the note "gotta send deck tmrw she's into jazz", the stages return:

1. `normalization`  "got to send deck tomorrow she is into jazz"
2. `splitting`      the clauses "got to send deck tomorrow" and "she is into jazz"
3. `parsing`        a FOLLOW_UP clause with the action "send deck" and a due date, and a FACT clause
4. `assembly`       the follow-up "send deck" and the interest "into jazz"
5. `finishing`      "Send deck", with its owner, verb and object, and "Into jazz"

The stages share three packages without state: `follow_ups` (the forms of a commitment), `analysis`
(other questions about one phrase) and `lexicon` (word lists).

To add an abbreviation, see `normalization.shorthand`; a verb, `lexicon.verbs`; a way to promise,
`follow_ups`; a date phrase, `spoken_dates`.
"""

from datetime import date

from warmlist.voice_notes.extraction.assembly.assembler import assemble_items
from warmlist.voice_notes.extraction.finishing import finish_items
from warmlist.voice_notes.extraction.normalization.normalizer import normalize_note
from warmlist.voice_notes.extraction.normalization.retracted_dates import remove_retracted_dates
from warmlist.voice_notes.extraction.parsing.parser import parse_clauses
from warmlist.voice_notes.extraction.protocol import ExtractedItem
from warmlist.voice_notes.extraction.splitting.clauses import split_clauses


class RuleBasedExtractor:
    def extract_items(
        self, text: str, recorded_on: date, contact_name: str, region: str
    ) -> list[ExtractedItem]:
        normalized_note = remove_retracted_dates(normalize_note(text, region), recorded_on)
        clauses = split_clauses(normalized_note, recorded_on)
        parsed_clauses = parse_clauses(clauses, recorded_on, contact_name)
        items = assemble_items(parsed_clauses, text, recorded_on, contact_name)
        return finish_items(items, contact_name)
