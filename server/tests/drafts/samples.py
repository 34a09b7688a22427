"""Voice samples, and builders of drafts that need no database."""

from datetime import UTC, datetime

from benchmarks.draft_situations import Situation, draft_situation

# A Tuesday.
NOW = datetime(2027, 1, 12, 9, 30, tzinfo=UTC)

CASUAL_SAMPLE = (
    "Hey Sam,\n\nSo good to see you last week! I've been meaning to send this over for ages. "
    "Let's grab coffee when you're back, I'd love to hear how it went 😊\n\nCheers,\nJo"
)
FORMAL_SAMPLE = (
    "Dear Mr. Whitfield,\n\nI trust this message finds you well. I am writing further to our "
    "conversation regarding the lease. I would be grateful if you could confirm a convenient "
    "time.\n\nKind regards,\nJoanna Reyes\nPrincipal, Reyes Advisory"
)
TERSE_SAMPLE = "hey sam - got your note. works for me, talk thursday\n-j"
VOICE_SAMPLES = {
    "none": "",
    "casual": CASUAL_SAMPLE,
    "formal": FORMAL_SAMPLE,
    "terse": TERSE_SAMPLE,
}

MAYA = {"name": "Maya Okafor", "title": "Director", "company": "Northwind, Inc."}
SAM = {"name": "Sam Lee", "title": "CFO", "company": "Globex Ltd"}


def build_situation(**fields):
    return Situation.model_validate({"contact": MAYA, "sender_name": "Jo Reyes", **fields})


def select_content(**fields):
    return draft_situation(build_situation(**fields), NOW)[0]


def generate_draft(earlier_drafts=(), **fields):
    return draft_situation(build_situation(**fields), NOW, earlier_drafts)[1]


def generate_body(**fields):
    return generate_draft(**fields).body


def list_used_labels(**fields):
    return [fact.label for fact in select_content(**fields).list_used_facts()]


def build_note(text, age_days=10):
    return {"text": text, "age_days": age_days}


def build_follow_up(text, due_in_days=None, owner="user", age_days=0):
    return {"text": text, "due_in_days": due_in_days, "owner": owner, "age_days": age_days}
