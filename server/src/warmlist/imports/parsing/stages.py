"""Reads whether a CRM's lifecycle stage, status or type names a current customer."""

from functools import lru_cache

from warmlist.core.text import split_folded_words

_CUSTOMER_WORDS = frozenset(
    {"customer", "customers", "client", "clients", "won", "evangelist"}
    | {"kunde", "kundin", "kunden", "bestandskunde", "stammkunde", "cliente", "clientes", "klant"}
)
# Any other word can negate the stage: "Former customer", "Potential client", "Not a customer".
_AFFIRMING_WORDS = frozenset(
    {"active", "current", "existing", "paying", "repeat", "recurring", "returning", "regular"}
    | {"new", "key", "top", "vip", "loyal", "retainer", "retained", "direct", "channel", "closed"}
    | {"deal", "aktiver", "actif", "activo", "ativo", "attivo", "actieve"}
)
_ANSWERS = {
    "yes": True,
    "y": True,
    "true": True,
    "x": True,
    "no": False,
    "n": False,
    "false": False,
}
_PROSPECT_WORDS = frozenset({"lead", "prospect", "opportunity", "interessent", "prospecto"})


def is_answer(text: str) -> bool:
    """Detect a value of a column such as "Client?"."""
    return text.lower() in _ANSWERS


@lru_cache(maxsize=256)
def is_customer_stage(text: str) -> bool:
    if is_answer(text):
        return _ANSWERS[text.lower()]
    words = {word for word in split_folded_words(text) if not word.isdigit()}
    return bool(words & _CUSTOMER_WORDS) and words <= _CUSTOMER_WORDS | _AFFIRMING_WORDS


@lru_cache(maxsize=256)
def is_sales_stage(text: str) -> bool:
    """Tell a sales stage from the other values of a "Status" or "Type" column."""
    return not (_CUSTOMER_WORDS | _PROSPECT_WORDS).isdisjoint(split_folded_words(text))
