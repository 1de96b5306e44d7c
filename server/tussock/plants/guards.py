from tussock.plants.models import Favorite
from tussock.plants.schemas import FavoritePush
from tussock.sync.context import PushContext, RecordRejectedError


def check_favorite(context: PushContext, stored: Favorite | None, incoming: FavoritePush) -> None:
    owner_id = stored.user_id if stored else incoming.user_id
    if not owner_id == incoming.user_id == context.user.id:
        raise RecordRejectedError("You can change only your own favorites.")
