"""The forms of a commitment. `matching` tries the rules, and each `*_rules` module holds a family.

A new cue for an existing form, such as "meant to", goes in `lexicon.cues`. A new form is a rule.
"""
