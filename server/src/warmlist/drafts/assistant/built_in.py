"""The built-in assistant: rules and phrase sets, with no language model."""

from dataclasses import replace
from datetime import date

from warmlist.drafts.assistant.follow_ups import PROMISE_KEYS
from warmlist.drafts.assistant.layout import format_body
from warmlist.drafts.assistant.openings import build_signal_item
from warmlist.drafts.assistant.outline import build_outline
from warmlist.drafts.assistant.style import Length, infer_style
from warmlist.drafts.assistant.writer import Writer
from warmlist.drafts.generator import DraftChannel, DraftRequest, GeneratedDraft
from warmlist.signals.events import SignalEvent


class BuiltInDraftGenerator:
    def generate_draft(self, request: DraftRequest) -> GeneratedDraft:
        style = infer_style(request.voice_sample)
        is_sms = request.channel is DraftChannel.SMS
        length = Length.BRIEF if is_sms else style.length
        outline = build_outline(request, length)
        if outline.has_sympathetic_tone:
            greeting = replace(style.greeting, punctuation=",")
            style = replace(style, greeting=greeting, max_exclamation_count=0, emoji=())

        writer = Writer(
            style, request.seed, request.recent_drafts, prefers_short=length is Length.BRIEF
        )
        opener = request.signal.opener if request.signal else None
        paragraphs = [
            " ".join(writer.render_item(item, opener) for item in paragraph)
            for paragraph in outline.paragraphs
        ]
        subject = writer.choose_subject(outline.reason)
        items = [item for paragraph in outline.paragraphs for item in paragraph]
        return GeneratedDraft(
            subject=subject if request.channel is DraftChannel.EMAIL else None,
            body=style.apply_case(format_body(paragraphs, style, request)),
            based_on=tuple(item.label for item in items if item.label),
            follow_up_id=next((item.follow_up_id for item in items if item.follow_up_id), None),
            is_promise=any(item.phrase_keys[0] in PROMISE_KEYS for item in items),
        )

    def write_opener(self, event: SignalEvent, today: date, voice_sample: str, seed: int) -> str:
        writer = Writer(infer_style(voice_sample), seed)
        return writer.render_item(build_signal_item(event, today))
