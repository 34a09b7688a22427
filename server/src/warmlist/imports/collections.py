from warmlist.imports.models import SourceConnection
from warmlist.imports.schemas import SourceConnectionRecord
from warmlist.sync.collection import Collection

SOURCE_CONNECTIONS = Collection(
    name="sourceConnections", model=SourceConnection, record_schema=SourceConnectionRecord
)
