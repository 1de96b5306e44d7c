from typing import Literal
from uuid import UUID

from tussock.schemas import HexColor, Name, ShortText
from tussock.sync.schemas import RecordPush


class BrandingProfilePush(RecordPush):
    type: Literal["brandingProfile"]
    name: Name
    brand_color: HexColor
    header_text: ShortText = ""
    media_id: UUID | None = None
