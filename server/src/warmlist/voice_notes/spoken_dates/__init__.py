"""Finds and resolves date expressions. Start at `grammar`.

A new phrase for one day ("a week from Friday") is a rule in `day_rules`, and one for a period ("mid
March") a rule in `period_rules`. The rules see full words: an abbreviation such as "eod" belongs in
`extraction.normalization.shorthand`, and only a short weekday or month name in `vocabulary`.
"""
