"""Writes the applied records of a push, and builds the result of each record."""

from datetime import datetime
from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel

from tussock.media.links import find_remote_paths
from tussock.media.models import MediaOwner
from tussock.schemas import format_timestamp
from tussock.sync.bulk import insert_rows, update_rows
from tussock.sync.clock import reserve_timestamps
from tussock.sync.context import PushContext
from tussock.sync.receipts import build_receipt
from tussock.sync.record_types import PUSH_RULES, TABLES
from tussock.sync.resolution import Resolution
from tussock.sync.schemas import PushResult
from tussock.sync.serialization import load_records

format_key = cache(to_camel)


def apply_resolutions(
    context: PushContext, record_type: str, resolutions: dict[int, Resolution]
) -> dict[int, PushResult]:
    """Write the applied records, and return the result of every resolution by request index."""
    applied = {index: item for index, item in resolutions.items() if item.status == "applied"}
    unapplied = {index: item for index, item in resolutions.items() if item.status != "applied"}
    results = write_records(context, record_type, applied) if applied else {}
    if unapplied:
        record_ids = [resolution.incoming.id for resolution in unapplied.values()]
        stored_records = load_records(context.session, record_type, record_ids)
        for index, resolution in unapplied.items():
            stored_record = stored_records[resolution.incoming.id]
            results[index] = PushResult(status=resolution.status, record=stored_record)
    return results


def write_records(
    context: PushContext, record_type: str, resolutions: dict[int, Resolution]
) -> dict[int, PushResult]:
    table = TABLES[record_type]
    has_media = issubclass(table, MediaOwner)
    records = [resolution.incoming for resolution in resolutions.values()]
    remote_paths = find_remote_paths(context, records) if has_media else {}
    timestamps = reserve_timestamps(context.session, context.user.org_id, len(resolutions))
    checkpoint = format_timestamp(timestamps[-1])
    results = {}
    new_rows: list[dict[str, Any]] = []
    changed_rows: list[dict[str, Any]] = []
    for (index, resolution), timestamp in zip(resolutions.items(), timestamps, strict=True):
        incoming = resolution.incoming
        columns = PUSH_RULES[record_type].assign_fields(context, resolution.stored, incoming)
        history = columns.get("history")
        columns["receipt"] = build_receipt(context.signing_key, checkpoint, incoming, history)
        if has_media:
            columns["remote_path"] = remote_paths.get(incoming.id)
        rows = changed_rows if resolution.stored else new_rows
        rows.append(build_row(context, resolution, timestamp) | columns)
        server_fields = {format_key(name): value for name, value in columns.items()}
        results[index] = PushResult(status="applied", server_fields=server_fields)
    insert_rows(context.session, table, new_rows)
    update_rows(context.session, table, changed_rows)
    return results


def build_row(context: PushContext, resolution: Resolution, timestamp: datetime) -> dict[str, Any]:
    incoming, stored = resolution.incoming, resolution.stored
    restored_updated_at = stored.restored_updated_at if stored else None
    if lost_version := context.get_lost_version(incoming):
        restored_updated_at = lost_version.updated_at
    return {
        **incoming.get_columns(),
        "id": incoming.id,
        "org_id": context.user.org_id,
        "updated_at": incoming.updated_at,
        "synced_at": timestamp,
        "deleted": incoming.deleted,
        "device_id": context.device_id,
        "sync_id": context.sync_id,
        "base_updated_at": incoming.base_updated_at,
        "restored_updated_at": restored_updated_at,
    }
