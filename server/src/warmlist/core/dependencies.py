from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel import Session

from warmlist.core.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


def get_session(context: Context) -> Iterator[Session]:
    with context.open_session() as session:
        yield session


# The function scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
