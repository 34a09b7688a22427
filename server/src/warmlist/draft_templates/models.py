from warmlist.core.models import SyncedRow, create_erasure_index, create_pull_index


class DraftTemplate(SyncedRow, table=True):
    __tablename__ = "draft_templates"
    __table_args__ = (create_pull_index(), create_erasure_index("name <> ''"))

    name: str
    subject: str | None = None
    body: str
