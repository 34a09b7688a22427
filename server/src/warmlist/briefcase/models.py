from warmlist.core.models import SyncedRow, create_pull_index


class BriefcaseFile(SyncedRow, table=True):
    __tablename__ = "briefcase_files"
    __table_args__ = (create_pull_index(),)

    name: str
    mime: str
    size_bytes: int
    # The key in `FileStorage`, which is generated and never derived from `name`.
    storage_path: str
