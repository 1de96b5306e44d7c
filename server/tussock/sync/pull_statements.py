"""The SQL of a pull. Each statement is built once, and its values are bound by name."""

from collections.abc import Callable
from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Subquery,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
    union_all,
)
from sqlmodel import col

from tussock.plants.models import Favorite
from tussock.projects.models import Project
from tussock.surveys.models import Survey
from tussock.sync.models import ProjectRow, SyncedRow
from tussock.sync.record_types import TABLES
from tussock.sync.serialization import build_record_json
from tussock.units import BYTES_PER_MEGABYTE

MAX_PAGE_BYTES = 5 * BYTES_PER_MEGABYTE
RECORDS_PER_CURSOR = 500


def build_visibility_filter(table: type[SyncedRow]) -> ColumnElement[bool]:
    is_in_org = col(table.org_id) == bindparam("org_id")
    project_ids = any_(bindparam("project_ids", type_=ARRAY(Uuid)))
    if issubclass(table, Project):
        return is_in_org & (col(table.id) == project_ids)
    if issubclass(table, ProjectRow):
        return is_in_org & (col(table.project_id) == project_ids)
    if issubclass(table, Favorite):
        return is_in_org & (col(table.user_id) == bindparam("user_id"))
    return is_in_org


def build_changed_rows(
    is_backfill: bool, build_columns: Callable[[str], list[ColumnElement[Any]]]
) -> Subquery:
    """Select synced_at and build_columns(record_type). A backfill reads only a project's tables."""
    table_statements = [
        select(col(table.synced_at), *build_columns(record_type))
        .where(
            build_visibility_filter(table),
            col(table.synced_at) > bindparam("since"),
            col(table.synced_at) <= bindparam("until"),
            (col(table.sync_id) == bindparam("sync_id")).is_not(True),
        )
        .order_by(col(table.synced_at))
        .limit(bindparam("row_limit"))
        for record_type, table in TABLES.items()
        if not is_backfill or issubclass(table, Project | ProjectRow)
    ]
    return union_all(*table_statements).subquery()


@cache
def build_page_statement(is_backfill: bool, separates_values: bool) -> Select[Any]:
    """Select synced_at, record and values_json in stamp order."""

    def build_columns(record_type: str) -> list[ColumnElement[Any]]:
        if separates_values and record_type == "survey":
            return [
                build_record_json(record_type, "values").label("record"),
                cast(col(Survey.values), Text).label("values_json"),
            ]
        return [
            build_record_json(record_type).label("record"),
            literal_column("''::text").label("values_json"),
        ]

    rows = build_changed_rows(is_backfill, build_columns)
    row_bytes = func.octet_length(rows.c.record) + func.octet_length(rows.c.values_json)
    preceding_bytes = (
        func.sum(row_bytes).over(order_by=rows.c.synced_at, rows=(None, 0)) - row_bytes
    )
    # A row past MAX_PAGE_BYTES comes back without its JSON, and shows that there is more.
    json_columns = [
        case((preceding_bytes < MAX_PAGE_BYTES, column)).label(column.name)
        for column in (rows.c.record, rows.c.values_json)
    ]
    return (
        select(rows.c.synced_at, *json_columns)
        .order_by(rows.c.synced_at)
        .limit(bindparam("row_limit"))
    )


@cache
def build_cursors_statement(is_backfill: bool) -> Select[Any]:
    """Select the stamp of one row in every RECORDS_PER_CURSOR."""
    rows = build_changed_rows(is_backfill, lambda _: [])
    row_number = func.row_number().over(order_by=rows.c.synced_at).label("row_number")
    numbered_rows = (
        select(rows.c.synced_at, row_number)
        .order_by(rows.c.synced_at)
        .limit(bindparam("row_limit"))
        .subquery()
    )
    return select(numbered_rows.c.synced_at).where(
        numbered_rows.c.row_number % RECORDS_PER_CURSOR == 0
    )
