from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

from tussock.config import DatabaseSettings
from tussock.database import create_database_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    # Only Alembic's own commands compare the schema with SQLModel.metadata, which this fills.
    import tussock.main  # noqa: F401

    with create_database_engine(DatabaseSettings().database_url).begin() as connection:
        run_migrations(connection)
