"""How likely a contact is to matter to the user, and the evidence for it.

Both are generated columns of `contacts`, so no writer can leave them stale, and a change here needs
a migration. A new kind of evidence is a column, a term in `RELEVANCE` and an entry in `EVIDENCE`.
"""

from typing import Literal

Evidence = Literal[
    "crm_customer", "meetings", "messages", "mail", "multiple_sources", "senior_title"
]

_EXECUTIVE = "(co)?founder|owner|proprietor|c[efimort]o|chief|president|partner|chair(wo)?(man)?"
_DIRECTOR = "[se]?vp|vice|director|head|principal|chief"
_MANAGER = "manager|lead"
_JUNIOR = "intern|trainee|student (body|council|union)|(executive|personal) assistant"
# In these phrases a word of rank says nothing about the contact's own rank.
_MISLEADING_PHRASES = "|".join(
    [
        # Someone else's title, or one that the contact does not hold now.
        "(former|formerly|ex|aspiring|future|office of|(assistant|[ep]a|advis[eo]r|staff) to)"
        "[ -][^,|;]*",
        "(ceo|founder|president)(.?s)? (office|associate|assistant|club)",
        "(product|process|service|system|data|platform) owner",
        "(business|people|talent|acquisition|hr|resources|recruit[a-z]+|sourcing|client|channel"
        "|delivery|success|learning) partner",
        r"partner (?!(at|in|of|with|and)\M)(?=[a-z])",
        "head (hunter|office)|lead gen[a-z]*",
        "principal (?=([a-z]+ )?(engineer|developer|scientist|designer|analyst))",
    ]
)
_OWN_TITLE = rf"regexp_replace(title, '\m({_MISLEADING_PHRASES})', '', 'gi')"
# Each rank tests `title` first, because `_OWN_TITLE` costs five times as much.
_SENIORITY = rf"""CASE
    WHEN title IS NULL OR title ~* '\m({_JUNIOR})\M' THEN 0
    WHEN title ~* '\m({_EXECUTIVE})\M'
        AND {_OWN_TITLE} ~* '(?<!vice[ -])\m(?!chief of)({_EXECUTIVE})\M' THEN 3
    WHEN title ~* '\m({_DIRECTOR})\M' AND {_OWN_TITLE} ~* '\m({_DIRECTOR})\M' THEN 2
    WHEN title ~* '\m({_MANAGER})\M' AND {_OWN_TITLE} ~* '\m({_MANAGER})\M' THEN 1
    ELSE 0
END"""

# Seniority is at most 3, so any evidence of a relationship outranks it.
RELEVANCE = f"""
    500 * is_crm_customer::integer
    + 40 * least(meeting_count, 10)
    + 30 * least(conversation_month_count, 12) + least(message_count, 40)
    + 10 * least(sent_mail_count, 40)
    + 30 * greatest(cardinality(sources) - 1, 0)
    + {_SENIORITY}
"""

# Strongest first.
EVIDENCE = f"""array_remove(ARRAY[
    CASE WHEN is_crm_customer THEN 'crm_customer' END,
    CASE WHEN meeting_count > 0 THEN 'meetings' END,
    CASE WHEN message_count > 0 THEN 'messages' END,
    CASE WHEN sent_mail_count > 0 THEN 'mail' END,
    CASE WHEN cardinality(sources) > 1 THEN 'multiple_sources' END,
    CASE WHEN {_SENIORITY} >= 2 THEN 'senior_title' END
], NULL)"""
