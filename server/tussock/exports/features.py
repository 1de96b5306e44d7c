"""The geometry and attributes that the three GIS formats share."""

from datetime import date, time
from itertools import groupby
from operator import attrgetter

from shapefile import is_cw

from tussock.exports.cells import (
    CellValue,
    Record,
    build_record,
    flatten_answer,
    flatten_geometry,
    flatten_position,
    identify_survey,
    tabulate_records,
)
from tussock.reports.content.features import Feature, list_features
from tussock.reports.content.formatting import format_summary
from tussock.reports.content.notes import CONFIDENTIAL_MARK
from tussock.reports.content.selection import Selection, SelectionError
from tussock.reports.content.values import Position

Properties = dict[str, str | float]


def require_features(selection: Selection) -> list[Feature]:
    features = list_features(selection.surveys)
    if features:
        return features
    if selection.withholds_locations:
        raise SelectionError(
            "These surveys have no locations that are not confidential. "
            "Include confidential locations to export them."
        )
    raise SelectionError("These surveys have no points or boundaries to export.")


def list_vertices(feature: Feature) -> list[tuple[float, float]]:
    """Return (longitude, latitude) pairs. A polygon's ring is closed and counterclockwise."""
    vertices = feature.coordinates
    if feature.shape != "polygon":
        return vertices
    ring = [*vertices, vertices[0]]
    return ring[::-1] if is_cw(ring) else ring


def build_attributes(feature: Feature) -> Record:
    """Return what identifies feature, then the other answers of its survey or row."""
    survey, value = feature.survey, feature.answer.value
    details: dict[str, CellValue] = {
        "Form": survey.form.name,
        "Field": feature.answer.field.label,
        "Survey date": survey.field_date,
        "Survey result": format_summary(survey),
        "Author": survey.author_name,
        **(flatten_position(value) if isinstance(value, Position) else flatten_geometry(value)),
        "Datum": feature.datum,
        "Survey ID": str(survey.id),
    }
    if survey.includes_confidential_locations:
        details["Notice"] = CONFIDENTIAL_MARK
    record = build_record({"Name": feature.name}) | identify_survey(survey) | build_record(details)
    for answer in feature.row.answers.values():
        if answer is not feature.answer:
            record |= flatten_answer(answer)
    return record


def build_properties(headers: list[str], values: list[CellValue]) -> Properties:
    """Return the non-empty values by header, with dates and times in ISO 8601."""
    return {
        header: value.isoformat() if isinstance(value, date | time) else value
        for header, value in zip(headers, values, strict=True)
        if value is not None and value != ""
    }


def group_features_by_form(selection: Selection) -> dict[str, list[tuple[Feature, Properties]]]:
    """Return each feature with its properties, by form name.

    A form's features share their headers, so two fields with one label never swap names.
    """
    groups = {}
    for form_name, group in groupby(require_features(selection), attrgetter("survey.form.name")):
        features = list(group)
        headers, rows = tabulate_records([build_attributes(feature) for feature in features])
        groups[form_name] = [
            (feature, build_properties(headers, row))
            for feature, row in zip(features, rows, strict=True)
        ]
    return groups
