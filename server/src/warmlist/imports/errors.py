from warmlist.core.errors import InvalidInputError
from warmlist.imports.rows import MAX_IMPORT_ROW_COUNT


class ImportInputError(InvalidInputError):
    """The input cannot be imported; `code` names the cause."""

    def __init__(self, code: str, message: str, limit: int | None = None) -> None:
        super().__init__(message, code=code, details=None if limit is None else {"limit": limit})


def require_row_count_within_limit(row_count: int) -> None:
    if row_count > MAX_IMPORT_ROW_COUNT:
        raise ImportInputError(
            "too_many_rows",
            f"an import takes at most {MAX_IMPORT_ROW_COUNT} contacts, got {row_count}",
            limit=MAX_IMPORT_ROW_COUNT,
        )
