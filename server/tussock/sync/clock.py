"""The per-organization clock that orders every write to a synced table."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, func, insert, select, update

from tussock.sync.models import OrgSyncState, SyncCheckpoint, SyncedRow

MILLISECOND = timedelta(milliseconds=1)


def reserve_timestamps(session: Session, org_id: UUID, timestamp_count: int) -> list[datetime]:
    """Return timestamp_count ascending stamps, each later than every stamp issued before.

    The row lock lasts until commit, so stamp order is commit order and no pull skips a row.
    The last stamp becomes a checkpoint.
    """
    if timestamp_count == 0:
        return []
    now = func.date_trunc("milliseconds", func.clock_timestamp())
    start = func.greatest(col(OrgSyncState.last_synced_at), now)
    statement = (
        update(OrgSyncState)
        .where(col(OrgSyncState.org_id) == org_id)
        .values(last_synced_at=start + timestamp_count * MILLISECOND)
        .returning(col(OrgSyncState.last_synced_at))
    )
    checkpoint: datetime = session.exec(statement).scalar_one()
    session.exec(insert(SyncCheckpoint).values(org_id=org_id, synced_at=checkpoint))
    return [checkpoint - offset * MILLISECOND for offset in reversed(range(timestamp_count))]


def read_checkpoint(session: Session, org_id: UUID) -> datetime:
    """Return the organization's latest stamp."""
    statement = select(OrgSyncState.last_synced_at).where(OrgSyncState.org_id == org_id)
    return session.exec(statement).one()


def lock_org(session: Session, org_id: UUID) -> OrgSyncState:
    """Serialize this transaction with the organization's other writers. Call before reading."""
    statement = select(OrgSyncState).where(OrgSyncState.org_id == org_id).with_for_update()
    return session.exec(statement).one()


def stamp_rows(session: Session, org_id: UUID, rows: Sequence[SyncedRow]) -> None:
    """Have phones pull rows again. updated_at is kept, so an offline edit still applies."""
    for row, timestamp in zip(rows, reserve_timestamps(session, org_id, len(rows)), strict=True):
        row.synced_at = timestamp
        row.sync_id = None
    session.add_all(rows)


def save_server_rows(session: Session, org_id: UUID, rows: Sequence[SyncedRow]) -> None:
    """Save rows that the server itself created or changed, as new versions."""
    stamp_rows(session, org_id, rows)
    for row in rows:
        row.updated_at = max(row.synced_at, row.updated_at + MILLISECOND)
        row.device_id = None
    session.flush()
