"""Builds a record's JSON inside PostgreSQL, so that a pull never parses it in Python."""

from functools import cache
from typing import Any
from uuid import UUID

import pydantic_core
from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Text, cast, literal_column
from sqlalchemy.orm import class_mapper
from sqlmodel import Session, col, func, select

from tussock.sync.record_types import TABLES

PRIVATE_COLUMNS = {
    "sync_id",
    "base_updated_at",
    "restored_updated_at",
    "synced_at",
    "device_id",
    "password_hash",
}
TIMESTAMP_COLUMNS = {"updated_at", "created_at", "captured_at", "edited_at"}
# The format of JavaScript's Date.toISOString. Connections use the UTC time zone.
TIMESTAMP_FORMAT = """'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'"""


@cache
def build_record_json(record_type: str, *omitted_columns: str) -> ColumnElement[str]:
    values: dict[str, Any] = {"type": literal_column(f"'{record_type}'")}
    for column in class_mapper(TABLES[record_type]).columns:
        if column.name in TIMESTAMP_COLUMNS:
            values[column.name] = func.to_char(column, literal_column(TIMESTAMP_FORMAT))
        elif column.name not in {*PRIVATE_COLUMNS, *omitted_columns}:
            values[column.name] = column
    arguments: list[Any] = []
    for name, value in values.items():
        arguments += [literal_column(f"'{to_camel(name)}'"), value]
    return cast(func.json_build_object(*arguments), Text)


def load_records(
    session: Session, record_type: str, record_ids: list[UUID]
) -> dict[UUID, dict[str, Any]]:
    """Return records by id, as a pull would deliver them."""
    table = TABLES[record_type]
    statement = select(table.id, build_record_json(record_type)).where(
        col(table.id).in_(record_ids)
    )
    return {record_id: pydantic_core.from_json(text) for record_id, text in session.exec(statement)}


def load_record(session: Session, record_type: str, record_id: UUID) -> dict[str, Any]:
    return load_records(session, record_type, [record_id])[record_id]
