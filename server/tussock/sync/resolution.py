"""The newer-wins rule that every record type shares."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from tussock.sync.models import EPOCH, SyncedRow
from tussock.sync.schemas import PushStatus, RecordPush


@dataclass(frozen=True)
class Resolution:
    """The outcome for one record. incoming, stored and superseded have its record type."""

    status: PushStatus
    incoming: Any
    stored: Any
    # The version, incoming or stored, whose content is lost unless it is kept as a conflict.
    superseded: Any = None


def has_same_content(stored: SyncedRow, incoming: RecordPush, *ignored_names: str) -> bool:
    return all(
        getattr(stored, name) == value
        for name, value in incoming.get_content().items()
        if name not in ignored_names
    )


def is_replay(stored: SyncedRow, incoming: RecordPush, device_id: UUID) -> bool:
    """Return whether incoming is the stored version, sent again after a lost response."""
    is_same_version = (stored.device_id, stored.updated_at) == (device_id, incoming.updated_at)
    return is_same_version and has_same_content(stored, incoming)


def is_descendant(stored: SyncedRow, incoming: RecordPush, device_id: UUID) -> bool:
    """Return whether incoming, which is newer than stored, includes stored's edits."""
    # After a lost response, a phone's next edit has the same base as the one it already sent.
    is_next_edit = (stored.device_id, stored.base_updated_at) == (
        device_id,
        incoming.base_updated_at,
    )
    return is_next_edit or incoming.base_updated_at == stored.updated_at


def is_ancestor(stored: SyncedRow, incoming: RecordPush, device_id: UUID) -> bool:
    """Return whether incoming is a delayed request that its own phone has since superseded."""
    return (
        stored.device_id == device_id
        and incoming.updated_at < stored.updated_at
        and (incoming.base_updated_at or EPOCH) <= (stored.base_updated_at or EPOCH)
    )


def resolve_push(
    stored: SyncedRow, incoming: RecordPush, device_id: UUID, is_allowed: bool
) -> Resolution:
    """Decide between two versions. is_allowed is False when the stored one is locked."""
    if is_allowed and incoming.updated_at > stored.updated_at:
        is_lossless = is_descendant(stored, incoming, device_id) or has_same_content(
            stored, incoming
        )
        return Resolution("applied", incoming, stored, None if is_lossless else stored)
    is_equal = has_same_content(stored, incoming) and stored.deleted == incoming.deleted
    if is_equal or is_ancestor(stored, incoming, device_id):
        return Resolution("unchanged", incoming, stored)
    return Resolution("conflict", incoming, stored, superseded=incoming)
