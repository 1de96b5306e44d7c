"""The newer-wins rule that every record type shares."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from tussock.sync.models import SyncedRow
from tussock.sync.schemas import PushStatus, RecordPush

ENVELOPE_FIELDS = frozenset(RecordPush.model_fields)


@dataclass(frozen=True)
class Resolution:
    """The outcome for one record. incoming, stored and superseded have its record type."""

    status: PushStatus
    incoming: Any
    stored: Any
    # The version, incoming or stored, whose content is lost unless it is kept as a conflict.
    superseded: Any = None


def get_content(record: RecordPush) -> dict[str, Any]:
    """Return the fields that a user edits, without the id, timestamps and deleted flag."""
    return {name: value for name, value in vars(record).items() if name not in ENVELOPE_FIELDS}


def has_same_content(stored: SyncedRow, incoming: RecordPush) -> bool:
    return all(getattr(stored, name) == value for name, value in get_content(incoming).items())


def is_replay(stored: SyncedRow, incoming: RecordPush, device_id: UUID) -> bool:
    """Return whether incoming is the stored version, sent again after a lost response."""
    is_same_version = (stored.device_id, stored.updated_at) == (device_id, incoming.updated_at)
    return is_same_version and has_same_content(stored, incoming)


def resolve_push(
    stored: SyncedRow, incoming: RecordPush, device_id: UUID, is_allowed: bool
) -> Resolution:
    """Decide between two versions. is_allowed is False when the stored one is locked."""
    if is_allowed and incoming.updated_at > stored.updated_at:
        # After a lost response the base is stale, but the phone's own version is no conflict.
        is_descendant = incoming.base_updated_at == stored.updated_at or (
            stored.device_id == device_id
        )
        is_lossless = is_descendant or has_same_content(stored, incoming)
        return Resolution("applied", incoming, stored, None if is_lossless else stored)
    if has_same_content(stored, incoming) and stored.deleted == incoming.deleted:
        return Resolution("unchanged", incoming, stored)
    return Resolution("conflict", incoming, stored, superseded=incoming)
