"""Reads one page of the records that changed after a cursor."""

from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, any_, bindparam, select, union_all
from sqlmodel import Session, col

from tussock.accounts.models import User
from tussock.plants.models import Favorite
from tussock.projects.models import Project
from tussock.projects.service import list_accessible_project_ids
from tussock.schemas import format_timestamp
from tussock.sync.models import ProjectRow, SyncedRow
from tussock.sync.record_types import TABLES
from tussock.sync.schemas import PullResponse
from tussock.sync.serialization import build_record_json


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


@cache
def build_page_statement(is_backfill: bool) -> Select[Any]:
    """Merge the tables in stamp order. A backfill reads only the tables of a project."""
    table_statements = [
        select(col(table.synced_at), build_record_json(record_type).label("record"))
        .where(build_visibility_filter(table), col(table.synced_at) > bindparam("since"))
        .order_by(col(table.synced_at))
        .limit(bindparam("row_limit"))
        for record_type, table in TABLES.items()
        if not is_backfill or issubclass(table, Project | ProjectRow)
    ]
    rows = union_all(*table_statements).subquery()
    return select(rows).order_by(rows.c.synced_at).limit(bindparam("row_limit"))


def pull_page(
    session: Session, user: User, since: datetime, limit: int, project_id: UUID | None
) -> str:
    """Return a PullResponse as JSON text. With project_id, it holds only that project."""
    project_ids = list_accessible_project_ids(session, user)
    parameters = {
        "org_id": user.org_id,
        "user_id": user.id,
        "project_ids": list({project_id} & set(project_ids)) if project_id else project_ids,
        "since": since,
        "row_limit": limit + 1,
    }
    statement = build_page_statement(is_backfill=project_id is not None)
    rows = session.connection().execute(statement, parameters).all()
    page = rows[:limit]
    envelope = PullResponse(
        records=[],
        next_since=format_timestamp(page[-1].synced_at if page else since),
        has_more=len(rows) > limit,
        project_ids=project_ids,
        server_time=format_timestamp(datetime.now(UTC)),
    ).model_dump_json(by_alias=True)
    records = ",".join(row.record for row in page)
    return envelope.replace('"records":[]', f'"records":[{records}]', 1)
