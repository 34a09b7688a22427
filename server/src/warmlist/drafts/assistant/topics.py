"""Extracts the allowlisted topics from a contact's notes."""

import re
from collections.abc import Sequence
from datetime import date

from warmlist.drafts.assistant import achievements, family, interests, note_text, work_topics
from warmlist.drafts.assistant.content_items import ContentItem
from warmlist.drafts.generator import NoteFact

MAX_NEWS_AGE_DAYS = 180

# "Said she's really", in front of "into pottery".
_SUBJECT = re.compile(
    r"^(?:(?:also|and|oh|said|says|mentioned|told me|that|s?he|they|is|are|(?:has|have) been|been"
    r"|has(?= (?:just|recently|taken|won|started|opened|launched|moved|bought))"
    r"|really|currently|just|still|now|busy|very"
    r"|recently)(?:'s|'re|'ve)? )*"
)
_DISCUSSION_PREFIX = re.compile(r"^(?:we )?(?:talked|chatted) about ")


def find_topics(notes: Sequence[NoteFact], contact_name: str, today: date) -> list[ContentItem]:
    """Return one content item per distinct topic, in the order of `notes`."""
    shareable_notes = note_text.select_shareable_notes(notes)
    excluded_text = " ".join(
        sentence.lower()
        for note in notes
        for sentence in note_text.split_sentences(note.text)
        if note not in shareable_notes or note_text.is_sensitive(sentence)
    )
    topics_by_label: dict[str | None, ContentItem] = {}
    for note in shareable_notes:
        text = note_text.normalize_text(note.text, contact_name)
        for clause in note_text.iterate_shareable_clauses(text):
            topic = match_topic(clause, (today - note.noted_on).days, is_interest=note.is_interest)
            if topic and not _is_mentioned(topic, excluded_text):
                topics_by_label.setdefault(topic.label, topic)
    return list(topics_by_label.values())


def match_topic(clause: str, age_days: int, *, is_interest: bool) -> ContentItem | None:
    predicate = _SUBJECT.sub("", clause.lower())
    # What follows "talked about" can be a bare interest: "talked about sailing".
    topic_text, discussion_prefix_count = _DISCUSSION_PREFIX.subn("", predicate)
    allows_bare_term = is_interest or bool(discussion_prefix_count)
    persistent_interest = interests.match_persistent_interest(
        topic_text, is_interest=allows_bare_term
    )
    if persistent_interest or age_days > MAX_NEWS_AGE_DAYS:
        return persistent_interest
    return (
        interests.match_race(topic_text)
        or interests.match_learning(topic_text)
        or interests.match_trip(topic_text, age_days)
        or family.match_family_news(topic_text)
        or achievements.match_achievement(predicate, age_days)
        or work_topics.match_project(predicate)
        or work_topics.match_search(predicate)
        or work_topics.match_approval(predicate, age_days)
        or work_topics.match_conversation(predicate)
    )


def _is_mentioned(topic: ContentItem, excluded_text: str) -> bool:
    """Return whether `excluded_text`, such as "pulled out of the marathon", names the topic."""
    keywords = re.findall(r"\w{4,}", (topic.label or "").lower())
    return any(keyword in excluded_text for keyword in keywords)
