"""Builds the FastAPI application."""

import gc
import sys
from asyncio import Semaphore

import psycopg
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.exc import OperationalError

from tussock.accounts.router import router as accounts_router
from tussock.config import Settings
from tussock.database import POOL_SIZE, create_database_engine
from tussock.exports.router import router as exports_router
from tussock.health import handle_database_outage
from tussock.health import router as health_router
from tussock.media.router import router as media_router
from tussock.middleware import BodyLimitMiddleware, RequestLogMiddleware
from tussock.plants.router import router as plants_router
from tussock.plants.workbook import MAX_WORKBOOK_BYTES
from tussock.reports.router import router as reports_router
from tussock.sync.body import MAX_PUSH_BYTES
from tussock.sync.router import router as sync_router
from tussock.units import BYTES_PER_MEGABYTE
from tussock.validation_errors import handle_validation_error

ROUTERS = [
    accounts_router,
    sync_router,
    media_router,
    plants_router,
    reports_router,
    exports_router,
    health_router,
]
MAX_BODY_BYTES_BY_PATH = {
    "/sync/push": MAX_PUSH_BYTES,
    # The multipart body is larger than its file, whose exact limit the route enforces.
    "/plant-lists": MAX_WORKBOOK_BYTES + BYTES_PER_MEGABYTE,
    "/media": None,
}
COMPRESSED_CONTENT_TYPES = (
    "application/octet-stream",
    "application/pdf",
    "application/zip",
    "image/*",
)
GZIP_LEVEL = 6
GC_ALLOCATION_THRESHOLD = 50_000
THREAD_SWITCH_INTERVAL_SECONDS = 0.0005


def tune_interpreter() -> None:
    # Parsing a push would trigger many collections, and full ones rescan every imported module.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # The holder of an organization's lock can wait this long for the GIL after each statement.
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)


def create_api() -> FastAPI:
    """Return the routes alone, which is enough to generate the OpenAPI file."""
    # The interactive documentation pages would load scripts from a third-party host.
    api = FastAPI(title="Tussock", version="0.3.0", docs_url=None, redoc_url=None)
    for router in ROUTERS:
        api.include_router(router, generate_unique_id_function=lambda route: route.name)
    return api


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = create_api()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_semaphore = Semaphore(POOL_SIZE)
    app.add_exception_handler(OperationalError, handle_database_outage)
    # SQLAlchemy does not wrap the errors of COPY.
    app.add_exception_handler(psycopg.OperationalError, handle_database_outage)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_BODY_BYTES_BY_PATH)
    app.add_middleware(
        GZipMiddleware, compresslevel=GZIP_LEVEL, exclude_content_types=COMPRESSED_CONTENT_TYPES
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    app.add_middleware(RequestLogMiddleware)
    tune_interpreter()
    return app
