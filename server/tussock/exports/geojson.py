"""The GeoJSON export (RFC 7946)."""

from pathlib import Path
from typing import Any

import pydantic_core

from tussock.exports.features import group_features_by_form, list_vertices
from tussock.reports.content.features import Feature
from tussock.reports.content.notes import describe_confidentiality
from tussock.reports.content.selection import Selection


def build_geometry(feature: Feature) -> dict[str, Any]:
    vertices = list_vertices(feature)
    if feature.shape == "point":
        return {"type": "Point", "coordinates": vertices[0]}
    if feature.shape == "line":
        return {"type": "LineString", "coordinates": vertices}
    return {"type": "Polygon", "coordinates": [vertices]}


def write_geojson(path: Path, selection: Selection) -> None:
    features = [
        {"type": "Feature", "geometry": build_geometry(feature), "properties": properties}
        for group in group_features_by_form(selection).values()
        for feature, properties in group
    ]
    collection = {
        "type": "FeatureCollection",
        "name": selection.project.name,
        "description": describe_confidentiality(selection),
        "features": features,
    }
    path.write_bytes(pydantic_core.to_json(collection))
