"""Replaces the database TARGET_URL with a copy of SOURCE_URL, which is on the same server."""

import sys

from sqlalchemy import make_url, text

from tussock.database import create_database_engine

source_url, target_url = (make_url(url) for url in sys.argv[1:])
maintenance_url = source_url.set(database="postgres").render_as_string(hide_password=False)
engine = create_database_engine(maintenance_url).execution_options(isolation_level="AUTOCOMMIT")
source, target = (
    engine.dialect.identifier_preparer.quote(url.database) for url in (source_url, target_url)
)

with engine.connect() as connection:
    connection.execute(text(f"DROP DATABASE IF EXISTS {target} WITH (FORCE)"))
    connection.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = :name AND usename = user"
        ),
        {"name": source_url.database},
    )
    connection.execute(text(f"CREATE DATABASE {target} TEMPLATE {source}"))
