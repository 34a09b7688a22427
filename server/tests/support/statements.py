from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(context):
    """Yield a list that receives the SQL of each statement. An `executemany` counts once."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(context.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(context.engine, "before_cursor_execute", record_statement)
