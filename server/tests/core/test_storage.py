import asyncio
import io
import os
from uuid import uuid4

import pytest
from fastapi import UploadFile

from warmlist.core.errors import PayloadTooLargeError
from warmlist.core.storage import FileStorage, StorageUnavailableError


@pytest.fixture
def storage(tmp_path):
    return FileStorage(tmp_path)


def save_bytes(storage, content):
    return asyncio.run(storage.save_file(uuid4(), UploadFile(io.BytesIO(content)), max_bytes=4))


def list_file_names(storage):
    return [path.name for path in storage.directory.rglob("*") if path.is_file()]


def test_file_at_the_limit_is_stored(storage):
    stored_file = save_bytes(storage, b"1234")

    assert storage.get_path(stored_file.key).read_bytes() == b"1234"


def test_file_past_the_limit_leaves_nothing(storage):
    with pytest.raises(PayloadTooLargeError):
        save_bytes(storage, b"12345")

    assert list_file_names(storage) == []


def test_unwritable_directory_is_reported(storage):
    storage.staging_directory.touch()

    with pytest.raises(StorageUnavailableError):
        save_bytes(storage, b"1234")


def test_cleanup_deletes_only_old_staged_files(storage):
    storage.staging_directory.mkdir()
    for name in ("old", "recent"):
        (storage.staging_directory / name).touch()
    os.utime(storage.staging_directory / "old", (0, 0))

    storage.delete_abandoned_files()

    assert list_file_names(storage) == ["recent"]
