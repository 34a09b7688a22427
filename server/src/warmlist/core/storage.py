import os
import re
import shutil
import time
from collections.abc import Container, Iterable
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from aiofiles.base import wrap

from warmlist.core.errors import PayloadTooLargeError, UnavailableError

CHUNK_SIZE_BYTES = 1024 * 1024
# What an upload's body may hold beside the file: boundaries, headers and other fields.
MULTIPART_OVERHEAD_BYTES = 64 * 1024
UNCOMMITTED_FILE_LIFETIME_SECONDS = 3600

_USER_DIRECTORY_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")

sync_file = wrap(os.fsync)


class StorageUnavailableError(UnavailableError):
    code = "storage_unavailable"


class AsyncReader(Protocol):
    async def read(self, size: int) -> bytes: ...


@dataclass(frozen=True)
class StoredFile:
    key: str
    size_bytes: int


@dataclass(frozen=True)
class FileStorage:
    """Users' files, at `<directory>/<user id>/<generated name>`."""

    directory: Path

    @property
    def staging_directory(self) -> Path:
        return self.directory / "staging"

    async def save_file(self, user_id: UUID, source: AsyncReader, max_bytes: int) -> StoredFile:
        """Stream `source` to a new key. The file appears whole or not at all."""
        name = uuid4().hex
        key = f"{user_id}/{name}"
        staged_path = self.staging_directory / name
        try:
            await aiofiles.os.makedirs(self.staging_directory, exist_ok=True)
            size_bytes = await _copy_stream(source, staged_path, max_bytes)
            await aiofiles.os.makedirs(self.get_path(key).parent, exist_ok=True)
            await aiofiles.os.replace(staged_path, self.get_path(key))
        except OSError as error:
            raise StorageUnavailableError(f"cannot write the file: {error.strerror}") from error
        finally:
            with suppress(OSError):
                staged_path.unlink()
        return StoredFile(key, size_bytes)

    def get_path(self, key: str) -> Path:
        return self.directory / key

    def delete_file(self, key: str) -> None:
        self.get_path(key).unlink(missing_ok=True)

    def delete_user_files(self, user_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.directory / str(user_id))

    def delete_abandoned_files(self) -> None:
        """Delete the staged files that a killed process left behind."""
        _delete_old_files(self.staging_directory.glob("*"))

    def list_user_ids(self) -> list[UUID]:
        names = (path.name for path in self.directory.glob("*"))
        return [UUID(name) for name in names if _USER_DIRECTORY_PATTERN.fullmatch(name)]

    def delete_unreferenced_files(self, user_id: UUID, referenced_keys: Container[str]) -> None:
        paths = (self.directory / str(user_id)).glob("*")
        _delete_old_files(path for path in paths if f"{user_id}/{path.name}" not in referenced_keys)


def _delete_old_files(paths: Iterable[Path]) -> None:
    """Spare recent files, whose upload may be about to commit."""
    cutoff = time.time() - UNCOMMITTED_FILE_LIFETIME_SECONDS
    for path in paths:
        with suppress(FileNotFoundError):
            if path.is_file() and path.stat().st_mtime < cutoff:
                path.unlink()


async def _copy_stream(source: AsyncReader, path: Path, max_bytes: int) -> int:
    size_bytes = 0
    async with aiofiles.open(path, "wb") as output_file:
        while chunk := await source.read(CHUNK_SIZE_BYTES):
            size_bytes += len(chunk)
            if size_bytes > max_bytes:
                raise PayloadTooLargeError(
                    f"file must be at most {max_bytes} bytes", details={"maxBytes": max_bytes}
                )
            await output_file.write(chunk)
        await output_file.flush()
        await sync_file(output_file.fileno())
    return size_bytes
