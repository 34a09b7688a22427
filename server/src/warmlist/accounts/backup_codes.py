"""A code of 80 random bits. It cannot be guessed, so it needs no attempt limit or slow hash."""

import hashlib
import secrets

# Crockford's base 32, which reads O as 0, and I and L as 1.
ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
NORMALIZATION_TABLE = str.maketrans("OIL", "011", " -")
GROUP_COUNT = 4
GROUP_LENGTH = 4
BACKUP_CODE_PATTERN = r"[0-9A-Za-z]{4}([ -]?[0-9A-Za-z]{4}){3}"


def generate_backup_code() -> str:
    return "-".join(
        "".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT)
    )


def hash_backup_code(backup_code: str) -> str:
    return hashlib.sha256(backup_code.upper().translate(NORMALIZATION_TABLE).encode()).hexdigest()
