from typing import Literal
from uuid import UUID

from tussock.schemas import Name
from tussock.sync.schemas import RecordPush


class FavoritePush(RecordPush):
    type: Literal["favorite"]
    user_id: UUID
    species_id: Name
