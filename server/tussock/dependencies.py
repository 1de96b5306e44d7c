"""Request dependencies that every router shares."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel import Session

from tussock.config import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def acquire_session_slot(request: Request) -> AsyncIterator[None]:
    """Wait in the event loop until the pool has a connection for this request.

    If requests waited in worker threads, a burst would take every thread, and the requests that
    hold the connections would have none left to finish in.
    """
    async with request.app.state.session_semaphore:
        yield


def open_session(
    request: Request, _slot: Annotated[None, Depends(acquire_session_slot, scope="function")]
) -> Iterator[Session]:
    """Yield the request's only transaction, which commits before the response is sent."""
    engine = request.app.state.engine
    if request.method == "GET":
        # A pull must read membership and every table from one snapshot.
        engine = engine.execution_options(isolation_level="REPEATABLE READ")
    with Session(engine, expire_on_commit=False) as session, session.begin():
        yield session


SettingsDependency = Annotated[Settings, Depends(get_settings)]
SessionDependency = Annotated[Session, Depends(open_session, scope="function")]
