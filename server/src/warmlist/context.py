import threading
from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from typing import Self

from sqlalchemy import Engine
from sqlmodel import Session

from warmlist.core.database import create_database_engine, open_session
from warmlist.core.settings import Settings
from warmlist.core.storage import FileStorage
from warmlist.services import Services


@dataclass(frozen=True)
class AppContext:
    """What the routes and jobs of one process share."""

    settings: Settings
    services: Services
    engine: Engine
    storage: FileStorage
    shutdown_event: threading.Event = field(default_factory=threading.Event)

    @classmethod
    def create(cls, settings: Settings, services: Services) -> Self:
        engine = create_database_engine(settings.database_url)
        return cls(settings, services, engine, FileStorage(settings.storage_directory))

    def open_session(self) -> AbstractContextManager[Session]:
        return open_session(self.engine)
