"""Writes many rows of one table. Each row is a dict, and all have the same column names."""

from typing import Any

from sqlalchemy import bindparam
from sqlmodel import Session, col, update

from tussock.sync.models import SyncedRow


def insert_rows(session: Session, table: type[SyncedRow], rows: list[dict[str, Any]]) -> None:
    """Insert rows with COPY, which takes half the time of INSERT but applies no model default."""
    if not rows:
        return
    columns = ", ".join(f'"{name}"' for name in rows[0])
    cursor = session.connection().connection.cursor()
    cursor.execute(f"SELECT {columns} FROM {table.__tablename__} LIMIT 0")
    column_types = [type_code for _, type_code, *_ in cursor.description]
    with cursor.copy(f"COPY {table.__tablename__} ({columns}) FROM STDIN (FORMAT BINARY)") as copy:
        copy.set_types(column_types)
        for row in rows:
            copy.write_row([row[name] for name in rows[0]])


def update_rows(session: Session, table: type[SyncedRow], rows: list[dict[str, Any]]) -> None:
    if not rows:
        return
    statement = update(table).where(col(table.id) == bindparam("row_id"))
    session.connection().execute(statement, [row | {"row_id": row["id"]} for row in rows])
