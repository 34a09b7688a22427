"""Turns the name and type that a client states for an upload into values that are safe to serve."""

import mimetypes
import re
from pathlib import PurePosixPath

MAX_NAME_LENGTH = 255
MAX_EXTENSION_LENGTH = 16
DEFAULT_NAME = "Untitled"
DEFAULT_MIME = "application/octet-stream"
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f]+")
MIME_PATTERN = re.compile(r"[a-z0-9][a-z0-9.+_-]{0,126}/[a-z0-9][a-z0-9.+_-]{0,126}")


def normalize_file_name(stated_name: str | None) -> str:
    """Remove control characters, and shorten a long name before its extension."""
    name = CONTROL_CHARACTERS.sub(" ", stated_name or "").strip() or DEFAULT_NAME
    if len(name) <= MAX_NAME_LENGTH:
        return name
    extension = PurePosixPath(name).suffix[:MAX_EXTENSION_LENGTH]
    return name[: MAX_NAME_LENGTH - len(extension)] + extension


def normalize_mime(stated_mime: str | None, name: str) -> str:
    """Return `stated_mime` without parameters, or the type of the extension if it states none."""
    mime = (stated_mime or "").partition(";")[0].strip().lower()
    if mime != DEFAULT_MIME and MIME_PATTERN.fullmatch(mime):
        return mime
    return mimetypes.guess_type(f"file{PurePosixPath(name).suffix}")[0] or DEFAULT_MIME
