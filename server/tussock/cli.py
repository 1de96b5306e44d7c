"""The tussock command.

Imports take most of a command's time. The modules that the commands share therefore import no
FastAPI, Pillow or ReportLab, and a library that one command needs is imported where it is used.
"""

import gc
from pathlib import Path
from tempfile import TemporaryFile

import typer
from sqlmodel import select

from tussock.accounts.cli import app as accounts_commands
from tussock.accounts.models import Org
from tussock.commands import (
    exit_with_error,
    load_settings,
    open_engine,
    open_transaction,
    require_current_schema,
)
from tussock.config import Settings
from tussock.database import migrate_database
from tussock.media.cli import app as media_commands
from tussock.plants.cli import app as plants_commands
from tussock.templates.service import publish_library

# Longer than a proxy's usual 60, so that no request is sent on a connection as it closes.
KEEP_ALIVE_SECONDS = 75

app = typer.Typer(
    help="The Tussock server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(accounts_commands)
app.add_typer(media_commands)
app.add_typer(plants_commands)
# Each garbage collection, including the one at exit, would otherwise scan every imported module.
gc.freeze()


def prepare_media_directory(directory: Path) -> None:
    try:
        directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=directory).close()
    except OSError as error:
        exit_with_error(f"Cannot write to MEDIA_DIRECTORY {directory}: {error.strerror}")


@app.command("migrate")
def migrate_server() -> None:
    """Update the database schema and publish the built-in templates."""
    with open_engine() as engine:
        migrate_database(engine)
    with open_transaction() as session:
        for org_id in session.exec(select(Org.id)).all():
            publish_library(session, org_id)
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API."""
    import uvicorn
    from uvicorn.config import LOGGING_CONFIG

    prepare_media_directory(load_settings(Settings).media_directory)
    with open_engine() as engine:
        require_current_schema(engine)
    loggers = LOGGING_CONFIG["loggers"] | {"tussock": {"handlers": ["default"], "level": "INFO"}}
    uvicorn.run(
        "tussock.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        log_config=LOGGING_CONFIG | {"loggers": loggers},
        # RequestLogMiddleware replaces this log, which includes query strings.
        access_log=False,
    )
