"""The abbreviations and symbols of typed notes, each with the words that it stands for.

A new abbreviation is one row of ABBREVIATIONS, such as `("mtg", "meeting")`. It matches whole
words in any case, and the later stages see only the replacement. A symbol ("w/") goes in
SYMBOL_REWRITES, a unit after a count ("6 mo") in UNIT_REWRITES, and a short weekday or month name
("thurs") in `spoken_dates.vocabulary`.
"""

from warmlist.voice_notes.spoken_dates.vocabulary import CARDINAL

SYMBOL_REWRITES = [
    (r"\bw/o\b", "without"),
    (r"\bw/(?!c\b) ?", "with "),  # "w/ Sam"
    (r"\b(re|attn): ?", r"\1 "),  # "re: pricing"
    (r" [&+] ", " and "),
    (r" ?@ ?(?=\d)| @ ", " at "),  # "@3pm"
    (r"~ ?(?=\d)", "about "),  # "~2 weeks"
    (r"~ ?", "around "),
    (r"(?<= )\+(?=\d+ ?[dwm])", "in "),  # "call +2w"
]
# A unit is expanded only after a count or a word such as "next": "6 mo", but not "Mo said".
UNIT_LEAD = rf"(\d+ ?|(?:{CARDINAL}|in a|couple|couple of|few|next|nxt|this|last|end of|mid) )"
UNIT_REWRITES = [
    (rf"{UNIT_LEAD}wks?", r"\1 week"),  # "next wk"
    (rf"{UNIT_LEAD}(?:mos?|mths?|mnths?)", r"\1 month"),  # "6 mo"
    (rf"{UNIT_LEAD}yrs?", r"\1 year"),
    (r"(\d+) ?hrs?", r"\1 hour"),
    (rf"{UNIT_LEAD}qtr", r"\1 quarter"),
    (r"(\d\d?(?:-\d\d?)?) ?(?:w|wks?)(?! [a-z]+ing)", r"\1 week"),  # "2w", "2-3 wks"
    # "10d", but not "3d printing"
    (r"(\d\d?(?:-\d\d?)?)d(?! (?:print|model|render|scan|tour|draw|view|plan)\w*)", r"\1 day"),
    (r"(in \d\d?)m(?=$|[,.;]| (?:to|re|about|if)\b)", r"\1 month"),  # "in 6m"
    (r"(24|48|72)h", r"\1 hours"),
    (r"(\d+)(hour|day|week|month)s?", r"\1 \2"),  # "2weeks"
]
ABBREVIATIONS = [
    # Dates and times
    ("tmw|tmr|tmrw|tmrrw|tmro|tmoro|tomo|tomoz|tomm?orr?ow|2moro|2morrow|2mrw", "tomorrow"),
    ("tdy|2day", "today"),
    ("tonite|2nite", "tonight"),
    ("arvo|(?<=this )pm", "afternoon"),
    ("nxt", "next"),
    ("wknd|wkend", "weekend"),
    ("wks?", "week"),
    ("w/c|wc(?= \\d)|(?:the )?week (?:commencing|beginning|starting)(?: on)?", "the week of"),
    ("eod|cob|cop|eob|close of (?:play|business)", "end of day"),
    ("eow", "end of week"),
    ("eom", "end of month"),
    ("eoq", "end of quarter"),
    ("eoy", "end of year"),
    ("eonw", "end of next week"),
    ("beg(?= of)", "beginning"),
    ("xmas", "Christmas"),
    ("(days?|weeks?|months?) (?:out from|prior to|in advance of)", r"\1 before"),
    # Function words
    ("b4", "before"),
    ("'?til|untill", "until"),
    ("thru", "through"),
    ("abt", "about"),
    ("w(?= [a-z])", "with"),  # "w her"
    ("probs?|prolly|prbly", "probably"),
    ("pls|plz", "please"),
    # Verbs
    ("f/u|f/up|f-u|f-up|fup|(?-i:fu|FU)|fllw up|flw up", "follow up"),
    ("c/b|cb", "call back"),
    ("lvm|l/m|lm(?=[,.]|$)|left vm", "left voicemail"),
    ("intro'?e?d", "introduced"),
    ("(cc|dm|ok)'d", r"\1ed"),
    ("rec'd|recd|rcvd", "received"),
    ("thank[ -]u|thank-you|ty(?= note| card)", "thank you"),
    ("r/s", "reschedule"),
    ("chk|ck", "check"),
    ("snd", "send"),
    ("txt", "text"),
    ("msg", "message"),
    ("fwd", "forward"),
    ("sched", "schedule"),
    ("resched", "reschedule"),
    ("conf(?= (?:with|time|date|the|appt))", "confirm"),
    # Nouns
    ("mtg", "meeting"),
    ("appt", "appointment"),
    ("b-?day", "birthday"),
    ("buy in(?= from|$|[,.])", "buy-in"),
    ("ooo", "out of office"),
    ("to-do|to do(?=:)", "todo"),
]
