"""Runs a report or export in its own process, so that it cannot slow the API's requests.

A job stores nothing until its file is complete, so an interrupted one leaves no state to repair.
"""

import multiprocessing
from collections.abc import AsyncIterator, Callable, Iterator
from concurrent.futures import ProcessPoolExecutor
from contextlib import asynccontextmanager, contextmanager
from functools import partial
from multiprocessing import forkserver
from typing import TypeVar
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import FastAPI, HTTPException, status
from sqlmodel import Session

from tussock.accounts.models import User
from tussock.config import Settings
from tussock.database import create_database_engine
from tussock.projects.service import get_accessible_project
from tussock.reports.content.selection import SelectionError
from tussock.reports.schemas import MAX_SURVEY_COUNT, SelectionRequest

RequestT = TypeVar("RequestT", bound=SelectionRequest)
ResultT = TypeVar("ResultT")

JOB_LIMITER = CapacityLimiter(2)
# Workers fork from a process that has already imported the libraries and parsed the fonts.
PROCESS_CONTEXT = multiprocessing.get_context("forkserver")
PROCESS_CONTEXT.set_forkserver_preload(["tussock.reports.preload"])


@asynccontextmanager
async def start_fork_server(_: FastAPI) -> AsyncIterator[None]:
    """Start the imports in the background, so that the first report does not wait for them."""
    forkserver.ensure_running()
    yield


@contextmanager
def open_worker_session(settings: Settings, isolation_level: str) -> Iterator[Session]:
    """Yield a transaction on a connection that belongs to the worker process."""
    engine = create_database_engine(settings.database_url)
    isolated_engine = engine.execution_options(isolation_level=isolation_level)
    try:
        with Session(isolated_engine, expire_on_commit=False) as session, session.begin():
            yield session
    finally:
        engine.dispose()


def run_in_process(job: Callable[[], ResultT]) -> ResultT:
    # The process exits after one job, which returns its memory even if the API has been killed.
    with ProcessPoolExecutor(1, PROCESS_CONTEXT, max_tasks_per_child=1) as executor:
        return executor.submit(job).result()


async def run_job(
    job: Callable[[Settings, UUID, RequestT], ResultT],
    session: Session,
    settings: Settings,
    user: User,
    request: RequestT,
) -> ResultT:
    """Check user's access, close session, and return job(settings, user.id, request)."""
    if len(request.survey_ids) > MAX_SURVEY_COUNT:
        message = f"A report or export can hold at most {MAX_SURVEY_COUNT} surveys."
        raise HTTPException(status.HTTP_422_UNPROCESSABLE_CONTENT, message)
    await to_thread.run_sync(get_accessible_project, session, user, request.project_id)
    bound_job = partial(job, settings, user.id, request)
    await to_thread.run_sync(session.close)
    try:
        return await to_thread.run_sync(run_in_process, bound_job, limiter=JOB_LIMITER)
    except SelectionError as error:
        raise HTTPException(status.HTTP_409_CONFLICT, str(error)) from error
