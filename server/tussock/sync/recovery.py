"""Detects that a backup was restored, and takes back the versions that phones still hold."""

from contextlib import suppress
from dataclasses import replace
from datetime import datetime
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy.orm import class_mapper
from sqlmodel import Session, col, func, select

from tussock.projects.models import Project
from tussock.schemas import Timestamp, format_timestamp
from tussock.surveys.guards import REVIEW_STATUSES
from tussock.surveys.models import Survey
from tussock.surveys.schemas import SurveyConflictPush, SurveyPush
from tussock.sync.context import NO_PROJECT_ACCESS, LostVersion, PushContext, RecordRejectedError
from tussock.sync.models import EPOCH, SyncCheckpoint, SyncedRow
from tussock.sync.receipts import get_receipt_checkpoint, verify_receipt
from tussock.sync.record_types import PUSH_RULES, TABLES
from tussock.sync.resolution import Resolution, resolve_push
from tussock.sync.schemas import RecordPush, RestoreResponse

TIMESTAMP_ADAPTER = TypeAdapter[datetime](Timestamp)


def detect_restore(
    session: Session, org_id: UUID, checkpoints: list[datetime]
) -> RestoreResponse | None:
    """Return the answer for a phone that has seen a checkpoint that this database lacks."""
    for checkpoint in sorted(checkpoints):
        statement = select(func.max(SyncCheckpoint.synced_at)).where(
            SyncCheckpoint.org_id == org_id, SyncCheckpoint.synced_at <= checkpoint
        )
        known_checkpoint = session.exec(statement).one() or EPOCH
        if known_checkpoint != checkpoint:
            return RestoreResponse(restored_to=format_timestamp(known_checkpoint))
    return None


def find_lost_checkpoints(context: PushContext, checkpoints: set[str]) -> set[str]:
    timestamps = []
    for checkpoint in checkpoints:
        with suppress(ValueError):
            timestamps.append(TIMESTAMP_ADAPTER.validate_python(checkpoint))
    statement = select(SyncCheckpoint.synced_at).where(
        SyncCheckpoint.org_id == context.user.org_id, col(SyncCheckpoint.synced_at).in_(timestamps)
    )
    return checkpoints - {format_timestamp(known) for known in context.session.exec(statement)}


def register_lost_versions(context: PushContext, records: list[RecordPush]) -> None:
    checkpoints = {get_receipt_checkpoint(record.receipt) for record in records if record.receipt}
    if not checkpoints:
        return
    lost_checkpoints = find_lost_checkpoints(context, checkpoints)
    for record in records:
        if record.receipt and get_receipt_checkpoint(record.receipt) in lost_checkpoints:
            is_verified = verify_receipt(context.signing_key, record, record.receipt)
            updated_at = record.updated_at if is_verified else record.base_updated_at or EPOCH
            context.lost_versions[record.type, record.id] = LostVersion(updated_at, is_verified)


def undo_review(record: RecordPush) -> RecordPush | None:
    """Return the version that record approves, returns or resolves, if it is such a change."""
    fields = dict(record) | {"updated_at": record.base_updated_at or EPOCH, "deleted": False}
    if isinstance(record, SurveyPush) and record.status in REVIEW_STATUSES:
        return SurveyPush.model_construct(**fields | {"status": "submitted", "review_comment": ""})
    if isinstance(record, SurveyConflictPush) and record.resolution:
        return SurveyConflictPush.model_construct(**fields | {"resolution": None})
    return None


def list_reviewed_lost_versions(
    context: PushContext, records: dict[int, RecordPush]
) -> dict[int, RecordPush]:
    """Return the lost versions that records review. The manager's phone may hold the only copy."""
    versions = {
        index: version
        for index, record in records.items()
        if record.receipt and (version := undo_review(record))
    }
    register_lost_versions(context, list(versions.values()))
    return {index: version for index, version in versions.items() if context.is_restored(version)}


def check_restorable(context: PushContext, stored: SyncedRow | None, incoming: RecordPush) -> None:
    # The lost version of a project may be the one that made the user a member. An older one
    # must not reveal the stored project to a former member.
    is_closed_project = isinstance(stored, Project) and stored.id not in context.project_ids
    if stored and is_closed_project and incoming.updated_at <= stored.updated_at:
        raise RecordRejectedError(NO_PROJECT_ACCESS)
    check_references(context, incoming)


def check_references(context: PushContext, record: RecordPush) -> None:
    """Reject a restored record until its author, template or survey is back on the server."""
    content = record.get_content()
    for foreign_key in class_mapper(TABLES[record.type]).local_table.foreign_keys:
        referenced_id = content.get(foreign_key.parent.name)
        statement = select(foreign_key.column).where(foreign_key.column == referenced_id)
        if referenced_id and context.session.exec(statement).first() is None:
            raise RecordRejectedError(
                "The server was restored from a backup that lacks its author, form or survey."
            )


def precedes_lost_version(stored: SyncedRow, incoming: RecordPush, lost: LostVersion) -> bool:
    """Return whether stored is an ancestor of lost, and not an edit made since the restore."""
    is_from_backup = (stored.receipt or "") < (incoming.receipt or "")
    is_restored = stored.updated_at == stored.restored_updated_at
    return is_from_backup or (is_restored and stored.updated_at <= lost.updated_at)


def is_approved(version: SyncedRow | RecordPush) -> bool:
    return isinstance(version, Survey | SurveyPush) and version.status == "approved"


def resolve_lost_version(
    context: PushContext, stored: SyncedRow, incoming: RecordPush, lost: LostVersion
) -> Resolution:
    """Decide between stored and incoming, which is the version lost or an edit of it."""
    is_successor = precedes_lost_version(stored, incoming, lost)
    if lost.is_verified and is_approved(incoming) and not is_approved(stored):
        return Resolution("applied", incoming, stored, None if is_successor else stored)
    if lost.is_verified and lost.updated_at <= (stored.restored_updated_at or EPOCH):
        return Resolution("unchanged", incoming, stored)
    base_updated_at = stored.updated_at if is_successor else None
    rebased = incoming.model_copy(update={"base_updated_at": base_updated_at})
    is_allowed = PUSH_RULES[incoming.type].can_replace(context, stored, rebased)
    # The lost version may be another phone's, so the sender's device id proves no ancestry.
    return replace(resolve_push(stored, rebased, uuid4(), is_allowed), incoming=incoming)
