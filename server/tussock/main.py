"""Builds the FastAPI application."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from tussock.accounts.router import router as accounts_router
from tussock.config import Settings
from tussock.database import create_database_engine
from tussock.exports.router import router as exports_router
from tussock.media.router import router as media_router
from tussock.plants.router import router as plants_router
from tussock.reports.router import router as reports_router
from tussock.sync.router import router as sync_router

ROUTERS = [
    accounts_router,
    sync_router,
    media_router,
    plants_router,
    reports_router,
    exports_router,
]


def create_api() -> FastAPI:
    """Return the routes alone, which is enough to generate the OpenAPI file."""
    # The interactive documentation pages would load scripts from a third-party host.
    api = FastAPI(title="Tussock", version="0.1.0", docs_url=None, redoc_url=None)
    for router in ROUTERS:
        api.include_router(router, generate_unique_id_function=lambda route: route.name)
    return api


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = create_api()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
