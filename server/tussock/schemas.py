"""The base class and field types of request and response bodies."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 200


class ApiModel(BaseModel):
    """A body with camelCase keys in JSON and snake_case attributes in Python."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    """Drop the precision and the UTC offset that a JavaScript Date cannot send back."""
    return timestamp.astimezone(UTC).replace(microsecond=timestamp.microsecond // 1000 * 1000)


def format_timestamp(timestamp: datetime) -> str:
    """Return timestamp in the format of JavaScript's Date.toISOString."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(truncate_to_milliseconds),
]
Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)
]
ShortText = Annotated[str, StringConstraints(max_length=200)]
LongText = Annotated[str, StringConstraints(max_length=4000)]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]
