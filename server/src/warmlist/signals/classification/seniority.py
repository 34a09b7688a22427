"""Orders job titles by seniority: the rank of the role word, adjusted by its modifiers."""

import re

from warmlist.signals.classification.titles import normalize_title

_CONTRIBUTOR_RANK = 20
_MANAGER_RANK = 36
_TOP_RANK = 90

# Matched against the normalised title. The first match wins, so exceptions come first.
_ROLE_RANKS = [
    (r"\b(intern|trainee|apprentice)\b", 0),
    (r"^(?!.*\b(coordinator|manager|head|director|dean|president)\b).*\bstudent\b", 0),
    (r"\bassistant( to\b|$)", 10),
    (r"\bchief staff\b", 50),
    (r"\bhead hunter\b", _CONTRIBUTOR_RANK),
    (r"\bchief (accountant|engineer|architect|pilot|economist|inspector)$", 50),
    (r"\bdistinguished\b", 44),
    (r"\b(product|process|service|system|data|platform) owner\b", 26),
    (r"\b(business|people|talent|acquisition|resources|recruit\w+|sourcing) partner\b", 26),
    (r"\b(channel|delivery|success|learning) partner\b", 26),
    (r"\bclient partner\b", _MANAGER_RANK),
    (r"\bvice president\b", 62),
    (r"\b(founder|owner|proprietor|chair|chief executive)\b", _TOP_RANK),
    (r"\b(president|managing partner)\b", 84),
    (r"\bchief\b", 78),
    (r"\b(managing director|general counsel|provost)\b", 72),
    (r"\bpartner$|\b(equity|founding|general|tax|audit|advisory|litigation) partner\b", 72),
    (r"^(senior )?partner\b(?!.*\b(manager|director|lead|engineer|specialist|associate)\b)", 72),
    (r"\b(general manager|dean)\b", 56),
    (r"\b(director|professor|superintendent)\b|\bprincipal$", 52),
    (r"\b(head|headteacher|controller|executive chef|chef de cuisine|managing editor)\b", 46),
    (r"\b(manager|managing)\b", _MANAGER_RANK),
    (r"\bprincipal\b", 34),
    (r"\bstaff\b.*\b(engineer|developer|scientist|designer|researcher)\b", 30),
    (r"\b(lead(?! generation)|supervisor|foreman|sous|charge nurse)\b", 29),
    (r"\b(counsel|nurse practitioner)\b", 27),
    (r"\b(consultant|architect|account executive)\b", 24),
    (r"^(senior )?associate$", 22),
    (r"\b(clerk|receptionist|teller|cashier|secretary|paralegal|bookkeeper)\b", 12),
    (r"\b(coordinator|representative|administrator)\b", 15),
    (r"\banalyst\b", 19),
]

_MODIFIER_OFFSETS = [
    (r"\bsenior\b", 5),
    (r"\bexecutive (vice|director)\b", 7),
    (r"\b(principal|lead|staff|group)\b.*\b(manager|director)\b", 7),
    (r"\b(regional|area|district|key)\b.*\b(manager|director)\b", 2),
    (r"\b(national|global)\b.*\b(manager|director|head)\b", 3),
    (r"\b(junior|graduate)\b", -5),
    (r"\bassistant\b(?! to\b|$)", -6),
    (r"^(senior )?associate\b(?!$)|\bassociate (director|vice|partner|principal)\b", -4),
    (r"\bdeputy\b|\bvice (?!president)", -3),
    (r"\b(interim|acting)\b", -1),
]

# These managers run a piece of work, not a team, so arriving from another field is a lateral move.
_WORK_MANAGER = re.compile(r"^(product|project|program|account|customer success) manager$")
# "Analyst, Office of the CEO"
_DEPARTMENT = re.compile(r" office (chief|president)\b.*")
_GRADE = re.compile(r"\b(?:l|e|ic|m)?([1-9])\b")

# Professions with ranks of their own, lowest first. Each entry is a pattern for a whole title.
_CAREER_LADDERS = [
    ("(police )?(officer|constable)", "(police )?sergeant", "(police )?lieutenant", "captain"),
    ("second officer", "first officer", "captain"),
    ("resident( physician| doctor)?", "fellow", "attending( physician)?"),
    ("(staff|registered) nurse", "(ward )?sister", "matron"),
    (r"journeyman \w+", r"master \w+"),
    ("(staff )?(reporter|writer)", "editor"),
    ("art director", "creative director"),
]


def compare_seniority(previous_title: str, title: str) -> int:
    """Return a positive number if `title` is more senior, a negative one if less, otherwise 0."""
    previous_tokens, tokens = normalize_title(previous_title), normalize_title(title)
    for ladder in _CAREER_LADDERS:
        previous_index, index = _find_index(ladder, previous_tokens), _find_index(ladder, tokens)
        if previous_index is not None and index is not None:
            return index - previous_index
    previous_rank, rank = _compute_rank(previous_tokens), _compute_rank(tokens)
    is_new_field = not set(previous_tokens) & set(tokens)
    is_contributor = _CONTRIBUTOR_RANK <= previous_rank < _MANAGER_RANK
    if is_new_field and is_contributor and _WORK_MANAGER.match(" ".join(tokens)):
        return 0
    # A point or two between contributors in unrelated fields says nothing about seniority.
    if is_new_field and abs(rank - previous_rank) <= 1:
        return 0
    return rank - previous_rank


def _find_index(ladder: tuple[str, ...], tokens: list[str]) -> int | None:
    title = " ".join(tokens)
    return next((index for index, rank in enumerate(ladder) if re.fullmatch(rank, title)), None)


def _compute_rank(tokens: list[str]) -> int:
    title = _DEPARTMENT.sub("", " ".join(tokens))
    role_rank = next(
        (rank for pattern, rank in _ROLE_RANKS if re.search(pattern, title)), _CONTRIBUTOR_RANK
    )
    offset = sum(offset for pattern, offset in _MODIFIER_OFFSETS if re.search(pattern, title))
    grade = _GRADE.search(title)
    return role_rank + offset + (int(grade[1]) - 1 if grade else 0)
