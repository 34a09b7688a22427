from warmlist.drafts.generator import DraftChannel, DraftRequest, GeneratedDraft

FIXED_SUBJECT = "Catching up"
FIXED_BODY = "Hello! It has been a while. Do you have time for a call next week?"


class FixedDraftGenerator:
    def generate_draft(self, request: DraftRequest) -> GeneratedDraft:
        subject = FIXED_SUBJECT if request.channel is DraftChannel.EMAIL else None
        return GeneratedDraft(subject, FIXED_BODY)
