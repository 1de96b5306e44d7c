"""What the CLI commands share: settings, a transaction, and errors as one line."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy import Engine
from sqlalchemy.exc import ArgumentError, DBAPIError
from sqlmodel import Session

from tussock.config import DatabaseSettings
from tussock.database import create_database_engine, is_schema_current

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        exit_with_error(f"Invalid environment or .env file. {'; '.join(problems)}")
    except SettingsError as error:
        exit_with_error(f"Invalid environment or .env file. A list must be JSON: {error}")


@contextmanager
def open_engine() -> Iterator[Engine]:
    database_url = load_settings(DatabaseSettings).database_url
    try:
        engine = create_database_engine(database_url)
    except (ArgumentError, ValueError):
        exit_with_error("DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST/DATABASE")
    try:
        yield engine
    except DBAPIError as error:
        exit_with_error(f"Cannot use DATABASE_URL: {str(error.orig).splitlines()[0]}")
    finally:
        engine.dispose()


def require_current_schema(engine: Engine) -> None:
    if not is_schema_current(engine):
        exit_with_error("The database schema does not match this version. Run: tussock migrate")


@contextmanager
def open_transaction() -> Iterator[Session]:
    with open_engine() as engine:
        require_current_schema(engine)
        with Session(engine) as session, session.begin():
            yield session
