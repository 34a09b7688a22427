import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from warmlist.sync.writes import begin_write


def test_write_without_version_stamp_fails_in_the_test_database(account, context):
    account.save("tags", name="Client")

    with (
        pytest.raises(DBAPIError, match="changed without a new version"),
        context.open_session() as session,
    ):
        begin_write(session, account.id).execute(text("UPDATE tags SET name = 'Friend'"))
