"""Draws a project's imported GeoJSON layers."""

from collections.abc import Iterator
from typing import Any

import pydantic_core
from reportlab.lib.colors import HexColor

from tussock.reports.content.layers import Layer
from tussock.reports.site_map.projection import MAP_HEIGHT, MAP_WIDTH, Point, Projection
from tussock.reports.site_map.symbols import Shape, Symbol


def list_simple_geometries(geometry: dict[str, Any] | None) -> Iterator[tuple[str, Any]]:
    """Yield (kind, rings) for each point, line and polygon in geometry."""
    match geometry:
        case {"type": "GeometryCollection", "geometries": members}:
            for member in members:
                yield from list_simple_geometries(member)
        case {
            "type": "MultiPoint" | "MultiLineString" | "MultiPolygon" as name,
            "coordinates": parts,
        }:
            part_type = name.removeprefix("Multi")
            for part in parts:
                yield from list_simple_geometries({"type": part_type, "coordinates": part})
        case {"type": "Point", "coordinates": coordinates}:
            yield "point", [[coordinates]]
        case {"type": "LineString", "coordinates": coordinates}:
            yield "line", [coordinates]
        case {"type": "Polygon", "coordinates": rings}:
            yield "polygon", rings


def overlaps_frame(points: list[Point]) -> bool:
    xs, ys = [x for x, _ in points], [y for _, y in points]
    return min(xs) <= MAP_WIDTH and max(xs) >= 0 and min(ys) <= MAP_HEIGHT and max(ys) >= 0


def read_layer_shapes(layer: Layer, projection: Projection) -> list[Shape] | None:
    """Return the layer's shapes that overlap the frame, or None if its file is not readable."""
    shapes = []
    color = HexColor(layer.color)
    try:
        for feature in pydantic_core.from_json(layer.path.read_bytes())["features"]:
            for kind, source_rings in list_simple_geometries(feature["geometry"]):
                rings = [
                    list(map(projection.project_position, ring)) for ring in source_rings if ring
                ]
                if rings and overlaps_frame(rings[0]):
                    symbol = Symbol(
                        layer.name, kind, color, radius=2.5, is_dashed=layer.is_outlined
                    )
                    shapes.append(Shape(symbol, rings))
    except (OSError, ValueError, LookupError, TypeError):
        return None
    return shapes
