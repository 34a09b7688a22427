from warmlist.drafts.generator import DraftChannel, DraftRequest, GeneratedDraft
from warmlist.signals.dependencies import OpenerRequest

FIXED_SUBJECT = "Catching up"
FIXED_BODY = "Hello! It has been a while. Do you have time for a call next week?"
FIXED_OPENER = "I saw your news."


class FixedDraftGenerator:
    can_word_any_fact = False

    def generate_draft(self, request: DraftRequest) -> GeneratedDraft:
        subject = FIXED_SUBJECT if request.content.channel is DraftChannel.EMAIL else None
        return GeneratedDraft(subject, FIXED_BODY)

    def write_opener(self, request: OpenerRequest) -> str:
        return FIXED_OPENER
