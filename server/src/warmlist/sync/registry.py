from collections.abc import Iterable, Iterator
from typing import Any

from sqlmodel import Session

from warmlist.sync.collection import Collection

# The key in `Session.info`.
COLLECTIONS_KEY = "collections"


class CollectionRegistry:
    """The synced collections in cursor order, and the foreign keys between them."""

    def __init__(self, collections: Iterable[Collection[Any]]) -> None:
        self._collections_by_name = {collection.name: collection for collection in collections}
        self._parents = {collection: self._find_parents(collection) for collection in self}

    def __iter__(self) -> Iterator[Collection[Any]]:
        return iter(self._collections_by_name.values())

    def __len__(self) -> int:
        return len(self._collections_by_name)

    def find_collection(self, name: str) -> Collection[Any] | None:
        return self._collections_by_name.get(name)

    def get_parents(self, collection: Collection[Any]) -> dict[str, Collection[Any]]:
        """Map each cascading foreign key column, except the owner, to its collection."""
        return self._parents[collection]

    def _find_parents(self, collection: Collection[Any]) -> dict[str, Collection[Any]]:
        return {
            foreign_key.parent.name: parent
            for foreign_key in collection.table.foreign_keys
            for parent in self
            if foreign_key.references(parent.table)
            and foreign_key.ondelete == "CASCADE"
            and foreign_key.parent is not collection.owner_column
        }


def get_collections(session: Session) -> CollectionRegistry:
    collections: CollectionRegistry = session.info[COLLECTIONS_KEY]
    return collections
