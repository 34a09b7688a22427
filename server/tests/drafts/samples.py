"""Five voice samples and eight situations, whose 40 combinations the tests and the docs draw on."""

from datetime import date, datetime

from warmlist.drafts.assistant.built_in import BuiltInDraftGenerator
from warmlist.drafts.generator import (
    ContactFact,
    DraftChannel,
    DraftRequest,
    FollowUpFact,
    NoteFact,
    SignalFact,
    TouchFact,
)
from warmlist.signals.events import SignalEvent, SignalKind

TODAY = date(2027, 1, 12)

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
LONG_SAMPLE = (
    "Hi Sam,\n\nThanks so much for taking the time to walk me through the plans yesterday. I've "
    "been turning it over since, and I think there's a good way to phase the work so that your "
    "team isn't stretched in the spring. I'll put a few thoughts on paper this week, and we can "
    "see what you make of them. In the meantime, say hello to everyone at the studio for me, and "
    "good luck with the opening!\n\nWarmly,\nJo"
)
VOICE_SAMPLES = {
    "none": "",
    "casual": CASUAL_SAMPLE,
    "formal": FORMAL_SAMPLE,
    "terse": TERSE_SAMPLE,
    "long": LONG_SAMPLE,
}

MAYA = ContactFact("Maya Okafor", "Director", "Northwind, Inc.")


def build_request(**overrides):
    defaults = {
        "channel": DraftChannel.EMAIL,
        "local_time": datetime(2027, 1, 12, 9, 30),  # noqa: DTZ001
        "contact": MAYA,
        "sender_name": "Jo Reyes",
    }
    return DraftRequest(**{**defaults, **overrides})


def generate_draft(**overrides):
    return BuiltInDraftGenerator().generate_draft(build_request(**overrides))


def generate_body(**overrides):
    return generate_draft(**overrides).body


def build_note(text, *, is_interest=False, noted_on=date(2027, 1, 2)):
    return NoteFact(text, noted_on, is_interest)


def build_signal(kind, opener="", occurred_on=TODAY, **fields):
    return SignalFact(SignalEvent(kind=kind, occurred_on=occurred_on, **fields), opener)


SCENARIOS = {
    "name_only": {"contact": ContactFact("Daniel Reyes")},
    "promotion": {
        "signal": build_signal(SignalKind.PROMOTION, title="Director"),
        "notes": (build_note("Training for her first marathon", is_interest=True),),
        "follow_ups": (FollowUpFact("Call back about pricing", date(2027, 1, 15)),),
    },
    "new_company": {"signal": build_signal(SignalKind.NEW_COMPANY, company="Globex Ltd")},
    "overdue_follow_up": {
        "follow_ups": (FollowUpFact("Send her the retail case study", date(2027, 1, 5)),),
    },
    "recent_meeting": {
        "last_touch": TouchFact("meeting", date(2027, 1, 7)),
        "notes": (build_note("Coffee at her office. They're opening a second location in May."),),
    },
    "long_gap": {
        "last_touch": TouchFact("email", date(2026, 8, 20)),
        "notes": (build_note("Loves sailing", is_interest=True),),
    },
    "private_note": {
        "contact": ContactFact("Ben Carter", "Head of People", "Tidewater"),
        "notes": (build_note("Seems unhappy with his boss"),),
    },
    "birthday": {"signal": build_signal(SignalKind.BIRTHDAY)},
}
