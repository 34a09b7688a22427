import base64
import struct
from dataclasses import dataclass
from typing import Self
from uuid import UUID

from warmlist.core.errors import InvalidInputError

MIN_ID = UUID(int=0)
MAX_ID = UUID(int=2**128 - 1)
# Sorts after the index of every collection.
END_OF_VERSION = 255

CURSOR_FORMAT = struct.Struct(">16sqB16s")


@dataclass(frozen=True)
class Cursor:
    """The last position that a device has stored, in (version, collection, id) order."""

    epoch: UUID
    version: int
    collection_index: int = END_OF_VERSION
    record_id: UUID = MAX_ID

    def encode(self) -> str:
        packed = CURSOR_FORMAT.pack(
            self.epoch.bytes, self.version, self.collection_index, self.record_id.bytes
        )
        return base64.urlsafe_b64encode(packed).decode().rstrip("=")

    @classmethod
    def decode(cls, text: str) -> Self:
        try:
            packed = base64.urlsafe_b64decode(text + "==")
            epoch, version, collection_index, record_id = CURSOR_FORMAT.unpack(packed)
        except (ValueError, struct.error) as error:
            raise InvalidInputError("since must be a cursor from an earlier pull") from error
        return cls(UUID(bytes=epoch), version, collection_index, UUID(bytes=record_id))

    def get_id_bound(self, collection_index: int) -> UUID:
        """Return the id above which a collection's rows of this version are still to be pulled."""
        if collection_index == self.collection_index:
            return self.record_id
        return MAX_ID if collection_index < self.collection_index else MIN_ID
