"""The PostgreSQL engine and schema migration."""

from typing import Any

import pydantic_core
from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine, make_url
from sqlmodel import create_engine

POOL_SIZE = 10
# The default compression, pglz, would take most of the time that PostgreSQL spends on a push.
CONNECTION_OPTIONS = "-c timezone=UTC -c default_toast_compression=lz4"


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"options": CONNECTION_OPTIONS, "client_encoding": "utf8"},
        json_serializer=serialize_json,
        json_deserializer=pydantic_core.from_json,
        # Bound parameters hold survey values and password hashes, which must stay out of logs.
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
    )


def serialize_json(value: Any) -> bytes:
    """Return value as JSON. A bytes value is JSON already."""
    return value if isinstance(value, bytes) else pydantic_core.to_json(value)


def build_migration_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "tussock:migrations")
    return config


def is_schema_current(engine: Engine) -> bool:
    head_revision = ScriptDirectory.from_config(build_migration_config()).get_current_head()
    with engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == head_revision


def migrate_database(engine: Engine) -> None:
    config = build_migration_config()
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
