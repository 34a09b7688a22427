"""The phrases that introduce a commitment. Each name is a regular expression group."""

from warmlist.voice_notes.patterns import build_alternation

# "remind me", "note to self", "todo", "the next step", "all I need to do"
REMINDER = build_alternation(
    """(?:can you )?remind (?:me|myself)(?: that)?,
    (?:an? )?(?:reminder|note) (?:to|for) (?:my)?self, (?:an? )?reminder, follow[ -]?ups?(?=:),
    make a note, (?:don't|do not|mustn't|can't|must not) (?:let me )?forget, remember,
    (?:make|be) sure, action, task, (?:my )?homework,
    (?:to-?dos?|things to do|(?:my )?action items?)(?: (?:for|from) [a-z]+)?,
    (?:the |my |our )?next steps?(?: (?:for|with) [a-z]+)?,
    (?:the |my |our )?(?:plan|idea|job|goal|ask|priority)(?= is),
    (?:the )?(?:main|only|first|next|best) (?:thing|bet|move)(?: to do)?(?= is),
    (?:what|all|one thing|the (?:only |one )?thing) i (?:need|have|want) to do"""
)
# What stands between "I" and a verb: "need to", "will", "promised her to", "have been meaning to"
OBLIGATION = build_alternation(
    r"""(?:do )?(?:need|have) to, (?:have (?:also |still |really |just )?)?got to, must, should,
    ought to, (?:had |would )?(?<!is )better, will,
    (?:am |are )?(?:going|supposed|meant|planning) to, want to, plan to, intend to, shall,
    (?:promised|agreed|offered|committed|volunteered|decided)(?: \w+)? to, would (?:like|love) to,
    (?:forgot|keep forgetting|keep meaning|(?:have )?been meaning) to, might want to, try to,
    remember to, aim to, be able to, (?:am|are) to, (?:am |are )?(?:fixing|hoping) to, hope to,
    (?:am |are )?due to(?= (?:call|send|ring|email|meet|visit|deliver)),
    (?:may|might) (?:as well|need to|have to)"""
)
# "promised her | I would call"
PROMISE = build_alternation(
    "said, promised(?: \\w+)?, told \\w+(?: \\w+)?, agreed, mentioned, offered"
)
# A proposal without a subject of its own: "let's", "it would be good to"
SUGGESTION = build_alternation(
    """let's, let me, (?:it is )?(?:time|important|best|better) to,
    (?:it )?(?:would|might|could) be (?:good|nice|great|smart|wise|best|an? \\w+ (?:idea|touch)) to,
    (?:it )?(?:wouldn't|can't|won't) hurt to, (?:it )?makes sense to,
    it is (?:on|up to|down to) (?:me|us) to,
    (?:somebody|someone|one of us) (?:has to|needs to|should|must)"""
)
# The contact asks the user to act.
REQUEST = build_alternation(
    """(?:asked|asking|told|expects?|expecting) (?:me|us) to,
    (?:wants?|wanted|needs?|would like|would love) (?:me|us) to,
    (?:asked|asking|wondered|wondering) (?:me )?(?:if|whether) (?:i|we) (?:could|can|would),
    (?:asked|requested) that (?:i|we),
    (?:said|says|suggested)(?: that)? (?:i|we)(?: should| could| can)?, (?:said|says) to,
    (?:is |are )?waiting (?:for|on) (?:me|us) to"""
)
# The contact asks for a thing.
REQUEST_FOR_OBJECT = build_alternation(
    """asked(?: me)? for, (?:is |are )?asking for, requested, (?:wants?|would like) to see, wants?,
    needs?, would like, would love, would appreciate, would (?:like|love) to (?:see|get|have),
    (?:is |are )?(?:expecting|after|hoping for|waiting (?:for|on)), expects?"""
)
# The contact will act.
FUTURE = build_alternation(
    """will, would, (?:is |are )?(?:going|supposed|meant|planning) to, plans? to, is to,
    (?:has |have )?(?:promised|agreed|offered) to"""
)
