from datetime import date

from dateutil.relativedelta import FR, relativedelta

from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind


class FixedExtractor:
    """Returns one item of each kind, whatever the note says."""

    def extract_items(self, text: str, recorded_on: date, contact_name: str) -> list[ExtractedItem]:
        next_friday = recorded_on + relativedelta(days=1, weekday=FR)
        rollout_date = recorded_on + relativedelta(months=2, day=3)
        return [
            ExtractedItem(ExtractionKind.FOLLOWUP, "Call back about pricing", next_friday),
            ExtractedItem(ExtractionKind.DATE, "Rollout starts", rollout_date),
            ExtractedItem(ExtractionKind.INTEREST, "Training for a first marathon"),
            ExtractedItem(ExtractionKind.CONTEXT, "Budget is approved"),
        ]
