"""Lists the locations and photos of surveys, from every depth of their values."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Literal

from tussock.reports.content.answers import Answer, NumberedPhoto, PhotoSet, Row, SurveyContent
from tussock.reports.content.formatting import format_key
from tussock.reports.content.values import Geometry, Position


@dataclass(frozen=True)
class Feature:
    """The answer to a point or geometry field, in the row that holds it."""

    survey: SurveyContent
    row: Row
    answer: Answer
    positions: list[Position]

    @property
    def shape(self) -> Literal["point", "line", "polygon"]:
        """The shape that the positions can form. An unfinished boundary has too few for its own."""
        if len(self.positions) == 1:
            return "point"
        is_polygon = self.answer.value.shape == "polygon" and len(self.positions) > 2
        return "polygon" if is_polygon else "line"

    @property
    def coordinates(self) -> list[tuple[float, float]]:
        return [(position.lon, position.lat) for position in self.positions]

    @property
    def datum(self) -> str:
        return " and ".join(sorted({position.datum for position in self.positions}))

    @property
    def name(self) -> str:
        return f"{self.survey.name} {self.row.identifier}".strip()


@dataclass(frozen=True)
class PhotoEntry:
    survey: SurveyContent
    row: Row
    answer: Answer
    photo: NumberedPhoto

    # A row of the Photo log or Photo point form records its photo's caption and bearing.
    @property
    def caption(self) -> str:
        texts = [format_key(self.row, "caption") if self.row.label else "", self.photo.caption]
        return "\n".join(text for text in dict.fromkeys(texts) if text)

    @property
    def bearing_deg(self) -> int | None:
        row_bearing = self.row.get_value("bearingDeg") if self.row.label else None
        return round(row_bearing) if isinstance(row_bearing, float) else self.photo.bearing_deg


def walk_surveys(surveys: list[SurveyContent]) -> Iterator[tuple[SurveyContent, Row, Answer]]:
    for survey in surveys:
        for row, answer in survey.values.walk_answers():
            yield survey, row, answer


def list_features(surveys: list[SurveyContent]) -> list[Feature]:
    features = []
    for survey, row, answer in walk_surveys(surveys):
        if isinstance(answer.value, Position):
            features.append(Feature(survey, row, answer, [answer.value]))
        elif isinstance(answer.value, Geometry) and answer.value.flags:
            features.append(Feature(survey, row, answer, answer.value.flags))
    return features


def list_photos(surveys: list[SurveyContent]) -> list[PhotoEntry]:
    return [
        PhotoEntry(survey, row, answer, photo)
        for survey, row, answer in walk_surveys(surveys)
        if isinstance(answer.value, PhotoSet)
        for photo in answer.value.photos
    ]


def count_missing_photos(surveys: list[SurveyContent]) -> int:
    values = (answer.value for _, _, answer in walk_surveys(surveys))
    return sum(value.missing_count for value in values if isinstance(value, PhotoSet))
