"""The phrases that introduce a commitment. Each name is a regular expression group."""

from warmlist.voice_notes.patterns import any_of

REMINDER = any_of(
    """(?:can you )?remind (?:me|myself)(?: that)?, reminder, follow[ -]?ups?(?=:), note to self,
    make a note, (?:don't|do not|mustn't|can't|must not) (?:let me )?forget, remember,
    (?:make|be) sure, to-?dos?, (?:my )?action items?, action, (?:the |my |our )?next steps?,
    (?:my )?homework, (?:the )?plan(?= is),
    (?:the )?(?:main|only|first|next) thing(?: to do)?(?= is), task,
    (?:what|all|one thing|the (?:only |one )?thing) i (?:need|have|want) to do"""
)
OBLIGATION = any_of(
    r"""(?:do )?(?:need|have) to, (?:have (?:also |still |really |just )?)?got to, must, should,
    ought to, (?:had |would )?better, will, (?:am |are )?(?:going|supposed|meant|planning) to,
    want to, plan to, intend to, shall,
    (?:promised|agreed|offered|committed|volunteered|decided)(?: \w+)? to, would (?:like|love) to,
    (?:forgot|keep forgetting|keep meaning|(?:have )?been meaning) to, might want to, try to,
    remember to, aim to, be able to"""
)
PROMISE = any_of("said, promised(?: \\w+)?, told \\w+(?: \\w+)?, agreed, mentioned, offered")
SUGGESTION = any_of(
    """let's, let me, (?:it )?(?:would|might) be (?:good|nice|great|smart|a good idea) to,
    (?:it is )?time to, (?:it is )?important to"""
)
# The contact asks the user to act.
REQUEST = any_of(
    """(?:asked|asking|told|expects?|expecting) (?:me|us) to,
    (?:wants?|wanted|needs?|would like|would love) (?:me|us) to,
    (?:asked|asking|wondered|wondering) (?:me )?(?:if|whether) (?:i|we) (?:could|can|would),
    (?:asked|requested) that (?:i|we),
    (?:said|says|suggested)(?: that)? (?:i|we)(?: should| could| can)?, (?:said|says) to,
    (?:is |are )?waiting (?:for|on) (?:me|us) to"""
)
# The contact asks for a thing.
WISH = any_of(
    """asked(?: me)? for, (?:is |are )?asking for, requested, (?:wants?|would like) to see, wants?,
    needs?, would like, would love, (?:is |are )?(?:expecting|waiting (?:for|on)), expects?"""
)
# The contact will act.
FUTURE = any_of(
    """will, would, (?:is |are )?(?:going|supposed|meant|planning) to, plans? to,
    (?:has |have )?(?:promised|agreed|offered) to"""
)
