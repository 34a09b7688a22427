"""The built-in assistant: rules and phrase sets, with no language model."""

from dataclasses import replace
from datetime import date

from warmlist.drafts.assistant.layout import format_body
from warmlist.drafts.assistant.occasions import describe_signal
from warmlist.drafts.assistant.outline import build_outline
from warmlist.drafts.assistant.style import Length, learn_style
from warmlist.drafts.assistant.writer import Writer
from warmlist.drafts.generator import DraftChannel, DraftRequest, GeneratedDraft
from warmlist.signals.events import SignalEvent


class BuiltInDraftGenerator:
    def generate_draft(self, request: DraftRequest) -> GeneratedDraft:
        style = learn_style(request.voice_sample)
        is_sms = request.channel is DraftChannel.SMS
        length = Length.BRIEF if is_sms else style.length
        outline = build_outline(request, length)
        if outline.is_subdued:
            greeting = replace(style.greeting, punctuation=",")
            style = replace(style, greeting=greeting, max_exclamation_count=0, emoji=())

        writer = Writer(
            style, request.seed, request.recent_drafts, prefers_short=length is Length.BRIEF
        )
        opener = request.signal.opener if request.signal else None
        paragraphs = [
            " ".join(writer.write_remark(remark, opener) for remark in paragraph)
            for paragraph in outline.paragraphs
        ]
        subject = writer.write_subject(outline.reason)
        labels = [remark.label for paragraph in outline.paragraphs for remark in paragraph]
        return GeneratedDraft(
            subject=subject if request.channel is DraftChannel.EMAIL else None,
            body=style.apply_case(format_body(paragraphs, style, request)),
            based_on=tuple(label for label in labels if label),
        )

    def write_opener(self, event: SignalEvent, today: date, voice_sample: str, seed: int) -> str:
        writer = Writer(learn_style(voice_sample), seed)
        return writer.write_remark(describe_signal(event, today))
