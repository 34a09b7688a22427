from dataclasses import dataclass

from warmlist.connectors.address_guard import Resolver
from warmlist.imports.dependencies import ImportServices


@dataclass(frozen=True)
class ConnectorServices(ImportServices):
    resolver: Resolver
