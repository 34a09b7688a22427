from datetime import date

from dateutil.relativedelta import FR, relativedelta

from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind, Span


class FixedExtractor:
    """Returns one item of each kind, whatever the note says."""

    def extract_items(
        self, text: str, recorded_on: date, contact_name: str, region: str
    ) -> list[ExtractedItem]:
        next_friday = recorded_on + relativedelta(days=1, weekday=FR)
        rollout_date = recorded_on + relativedelta(months=2, day=3)
        span = Span(0, len(text))
        return [
            ExtractedItem(
                ExtractionKind.FOLLOWUP,
                "Call back about pricing",
                span,
                next_friday,
                verb="call back",
                object="pricing",
            ),
            ExtractedItem(ExtractionKind.DATE, "Rollout starts", span, rollout_date),
            ExtractedItem(ExtractionKind.INTEREST, "Training for a first marathon", span),
            ExtractedItem(ExtractionKind.CONTEXT, "Budget is approved", span),
        ]
