"""Stage 3: the role, dates and action of each clause. Start at `parser`."""
