import threading
from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from typing import Any, Generic

from sqlalchemy import Engine
from sqlmodel import Session
from typing_extensions import TypeVar

from warmlist.core.database import open_session
from warmlist.core.mail import Mailer
from warmlist.core.settings import Settings
from warmlist.core.storage import FileStorage


@dataclass(frozen=True)
class CoreServices:
    """The injected services that every package may use. A feature's subclass adds its own."""

    mailer: Mailer


ServicesT = TypeVar("ServicesT", bound=CoreServices, covariant=True, default=CoreServices)


@dataclass(frozen=True)
class AppContext(Generic[ServicesT]):
    """What the routes and jobs of one process share."""

    settings: Settings
    services: ServicesT
    engine: Engine
    storage: FileStorage
    # The `Session.info` of every session, which holds the collections, hooks and server keys.
    session_info: dict[str, Any]
    shutdown_event: threading.Event = field(default_factory=threading.Event)

    def open_session(self) -> AbstractContextManager[Session]:
        return open_session(self.engine, self.session_info)
