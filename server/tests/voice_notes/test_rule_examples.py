import pytest

from warmlist.voice_notes.extraction.follow_ups.general_rules import DATED_RULES
from warmlist.voice_notes.extraction.follow_ups.matching import RULES, describe_follow_up
from warmlist.voice_notes.spoken_dates.grammar import RULES as DATE_RULES

FOLLOW_UP_RULES = RULES + DATED_RULES


def get_example(rule):
    return rule.example


@pytest.mark.parametrize("rule", FOLLOW_UP_RULES, ids=get_example)
def test_follow_up_rule_is_the_first_to_match_its_example(rule):
    matching_rules = [other for other in FOLLOW_UP_RULES if other.pattern.fullmatch(rule.example)]

    assert matching_rules[:1] == [rule]


@pytest.mark.parametrize("rule", FOLLOW_UP_RULES, ids=get_example)
def test_follow_up_rule_example_gives_an_action(rule):
    assert describe_follow_up(rule.example, is_dated=rule in DATED_RULES)


@pytest.mark.parametrize("rule", DATE_RULES, ids=get_example)
def test_date_rule_matches_its_example(rule):
    assert rule.pattern.search(rule.example)
