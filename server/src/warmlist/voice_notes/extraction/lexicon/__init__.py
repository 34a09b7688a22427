"""Word lists. A list's order has no effect on matching, so lists of words are alphabetical."""
