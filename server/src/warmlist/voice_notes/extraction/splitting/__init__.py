"""Stage 2: from a note to clauses. Start at `clauses`.

`marked_gaps` and `run_on_gaps` make the decisions, with the patterns in `clause_starts`,
`clause_endings` and `spanning_phrases`. In every example, "|" marks the gap between two words.
"""
