"""The marks between the parts of a normalised note. "1) deck -> Fri" has one of each."""

BULLET = "\u2022"
DASH = "\u2014"
