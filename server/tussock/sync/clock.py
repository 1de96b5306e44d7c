"""The per-organization clock that orders every write to a synced table."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, func, update

from tussock.sync.models import OrgSyncState, SyncedRow

MILLISECOND = timedelta(milliseconds=1)


def reserve_timestamps(session: Session, org_id: UUID, timestamp_count: int) -> Iterator[datetime]:
    """Return timestamp_count ascending stamps, each later than every stamp issued before.

    The row lock lasts until commit, so stamp order is commit order and no pull skips a row.
    """
    now = func.date_trunc("milliseconds", func.clock_timestamp())
    start = func.greatest(col(OrgSyncState.last_synced_at), now)
    statement = (
        update(OrgSyncState)
        .where(col(OrgSyncState.org_id) == org_id)
        .values(last_synced_at=start + timestamp_count * MILLISECOND)
        .returning(col(OrgSyncState.last_synced_at))
    )
    last_timestamp: datetime = session.exec(statement).scalar_one()
    return (last_timestamp - offset * MILLISECOND for offset in reversed(range(timestamp_count)))


def lock_org(session: Session, org_id: UUID) -> None:
    """Serialize this transaction with the organization's other writers. Call before reading."""
    reserve_timestamps(session, org_id, 0)


def stamp_rows(session: Session, org_id: UUID, rows: Sequence[SyncedRow]) -> None:
    """Have phones pull rows again. updated_at is kept, so an offline edit still applies."""
    for row, timestamp in zip(rows, reserve_timestamps(session, org_id, len(rows)), strict=True):
        row.synced_at = timestamp
    session.add_all(rows)


def save_server_rows(session: Session, org_id: UUID, rows: Sequence[SyncedRow]) -> None:
    """Save rows that the server itself created or changed, as new versions."""
    stamp_rows(session, org_id, rows)
    for row in rows:
        row.updated_at = max(row.synced_at, row.updated_at + MILLISECOND)
    session.flush()
