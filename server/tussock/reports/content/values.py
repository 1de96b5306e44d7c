"""The shapes of the values that a survey stores."""

from datetime import date, datetime, time
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    ConfigDict,
    Field,
    PositiveFloat,
    StrictBool,
    StrictFloat,
    TypeAdapter,
)

from tussock.schemas import ApiModel
from tussock.surveys.schemas import Latitude, Longitude


class Position(ApiModel):
    """A recorded point, or a flag of a line or boundary."""

    lat: Latitude
    lon: Longitude
    accuracy_m: float | None = None
    altitude_m: float | None = None
    source: str = ""
    datum: str = "WGS84"


class Geometry(ApiModel):
    shape: Literal["line", "polygon"]
    flags: list[Position]
    length_ft: float | None = None
    area_acres: float | None = None


class Drawing(ApiModel):
    width: PositiveFloat
    height: PositiveFloat
    strokes: list[Annotated[list[tuple[float, float]], Field(min_length=1)]]
    name: str | None = None
    title: str | None = None
    signed_at: datetime | None = None


class PhotographedDrawing(ApiModel):
    photo_id: UUID


class SurveyLink(ApiModel):
    name: str


class Species(ApiModel):
    """The plant list's data in a row of a species field."""

    model_config = ConfigDict(coerce_numbers_to_str=True, frozen=True)

    scientific_name: str
    common_name: str | None = None
    indicator_status: str | None = None
    region: str | None = None
    edition: str | None = None


class Override(ApiModel):
    remark: str | None = None


STORED_ROWS: TypeAdapter[Any] = TypeAdapter(list[dict[str, Any]])
VALUE_ADAPTERS: dict[str, TypeAdapter[Any]] = {
    "text": TypeAdapter(str),
    "munsell": TypeAdapter(str),
    "number": TypeAdapter(StrictFloat),
    "choice": TypeAdapter(str | int | float | list[str | int | float]),
    "yesNo": TypeAdapter(StrictBool),
    "date": TypeAdapter(Annotated[str, AfterValidator(date.fromisoformat)]),
    "time": TypeAdapter(
        Annotated[str, Field(pattern=r"^[\d:]+$"), AfterValidator(time.fromisoformat)]
    ),
    "dateTime": TypeAdapter(Annotated[str, AfterValidator(datetime.fromisoformat)]),
    "point": TypeAdapter(UUID),
    "photo": TypeAdapter(list[UUID]),
    "species": STORED_ROWS,
    "table": STORED_ROWS,
    "checklist": STORED_ROWS,
    "surveyLink": TypeAdapter(SurveyLink),
    "drawing": TypeAdapter(PhotographedDrawing | Drawing),
    "geometry": TypeAdapter(Geometry),
    "computed": TypeAdapter(dict[str, Any]),
}
