from uuid import UUID

from sqlmodel import Field

from tussock.sync.models import SyncedRow


class Favorite(SyncedRow, table=True):
    user_id: UUID = Field(foreign_key="user_account.id")
    species_id: str
