"""Stage 1: one spelling of each construction. Start at `normalizer`."""
