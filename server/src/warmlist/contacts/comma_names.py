"""Tells a name with a description after its comma from one whose family name stands first."""

from collections.abc import Sequence

from warmlist.contacts.form_of_address import LEADING_LABELS
from warmlist.contacts.name_vocabulary import FAMILY_NAME_PARTICLES, GIVEN_NAMES, HONORIFICS
from warmlist.core.text import split_folded_words

_OCCUPATION_WORDS = LEADING_LABELS.union(
    """adviser advisor analyst associate attorney ceo director engineer founder head manager officer
    owner partner planner president principal specialist vp""".split()  # noqa: SIM905
)
# Spanish and Portuguese names have two family names. Most others in "-ez" are Spanish too.
_IBERIAN_FAMILY_NAMES = frozenset(
    """aguilar almeida alves blanco cardoso carvalho castillo castro costa cruz delgado dias diaz
    fernandes ferreira flores garcia gomes goncalves guerrero herrera lopes marques martins medina
    mendes mendoza molina morales moreno munoz navarro oliveira ortega ortiz pereira ramos reyes
    ribeiro rivera rodrigues rojas romero rubio ruiz santos sanz serrano silva soares sousa souza
    torres vargas""".split()  # noqa: SIM905
)


def is_name_and_description(before_comma: str, after_comma: str) -> bool:
    """Return True for "Priya Shah, Sommelier", and False for "García López, Pilar".

    No list holds every occupation, so two words are a whole name unless something shows otherwise.
    """
    name_words = [word for word in split_folded_words(before_comma) if word not in HONORIFICS]
    other_words = split_folded_words(after_comma)
    if not name_words or not other_words:
        return False
    if not _OCCUPATION_WORDS.isdisjoint(other_words):
        return True
    has_given_name_last = other_words[0] in GIVEN_NAMES and name_words[0] not in GIVEN_NAMES
    is_upper_case_first = before_comma.isupper() and not after_comma.isupper()
    return not (_is_family_name(name_words) or has_given_name_last or is_upper_case_first)


def _is_family_name(words: Sequence[str]) -> bool:
    first_word = words[0]
    is_iberian = first_word in _IBERIAN_FAMILY_NAMES or (
        first_word.endswith("ez") and len(first_word) > len("Inez")
    )
    return len(words) == 1 or first_word in FAMILY_NAME_PARTICLES or is_iberian
