"""Finds the things in a contact's notes that are safe and natural to ask them about."""

import re
from collections.abc import Sequence
from datetime import date

from warmlist.drafts.assistant import family, good_news, interests, news, note_text
from warmlist.drafts.assistant.remarks import Remark
from warmlist.drafts.generator import NoteFact

MAX_NEWS_AGE_DAYS = 180

# "Said she's really", in front of "into pottery".
_SUBJECT = re.compile(
    r"^(?:(?:also|and|oh|said|says|mentioned|told me|that|s?he|they|is|are|(?:has|have) been|been"
    r"|has(?= (?:just|recently|taken|won|started|opened|launched|moved|bought))"
    r"|really|currently|just|still|now|busy|very"
    r"|recently)(?:'s|'re|'ve)? )*"
)
_SMALL_TALK = re.compile(r"^(?:we )?(?:talked|chatted) about ")


def find_topics(notes: Sequence[NoteFact], contact_name: str, today: date) -> list[Remark]:
    """Return one remark per distinct topic, in the order of `notes`."""
    shareable_notes = note_text.select_shareable_notes(notes)
    doubtful_text = " ".join(
        sentence.lower()
        for note in notes
        for sentence in note_text.split_sentences(note.text)
        if note not in shareable_notes or note_text.is_delicate(sentence)
    )
    topics_by_label: dict[str | None, Remark] = {}
    for note in shareable_notes:
        text = note_text.normalize_text(note.text, contact_name)
        for clause in note_text.iterate_shareable_clauses(text):
            topic = match_topic(clause, (today - note.noted_on).days, is_interest=note.is_interest)
            if topic and not _is_mentioned(topic, doubtful_text):
                topics_by_label.setdefault(topic.label, topic)
    return list(topics_by_label.values())


def match_topic(clause: str, age_days: int, *, is_interest: bool) -> Remark | None:
    predicate = _SUBJECT.sub("", clause.lower())
    # What follows "talked about" can be a bare interest: "talked about sailing".
    personal, is_small_talk = _SMALL_TALK.subn("", predicate)
    may_be_bare = is_interest or bool(is_small_talk)
    lasting_interest = interests.match_lasting_interest(personal, is_interest=may_be_bare)
    if lasting_interest or age_days > MAX_NEWS_AGE_DAYS:
        return lasting_interest
    return (
        interests.match_race(personal)
        or interests.match_learning(personal)
        or interests.match_trip(personal, age_days)
        or family.match_family_news(personal)
        or good_news.match_good_news(predicate, age_days)
        or news.match_project(predicate)
        or news.match_search(predicate)
        or news.match_approval(predicate, age_days)
        or news.match_conversation(predicate)
    )


def _is_mentioned(topic: Remark, doubtful_text: str) -> bool:
    """Detect a topic that another note makes unwelcome: "pulled out of the marathon"."""
    keywords = re.findall(r"\w{4,}", (topic.label or "").lower())
    return any(keyword in doubtful_text for keyword in keywords)
