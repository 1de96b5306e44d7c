"""How points, lines and polygons look on the map and in its legend."""

import math
from dataclasses import dataclass

from reportlab.lib.colors import Color, white

from tussock.reports.pdf.canvas import ReportCanvas
from tussock.reports.pdf.figures import ROUND
from tussock.reports.site_map.projection import Point

CIRCLE_SIDE_COUNT = 20
FILL_OPACITY = 0.25


@dataclass(frozen=True)
class Symbol:
    name: str
    kind: str
    color: Color
    side_count: int = CIRCLE_SIDE_COUNT
    radius: float = 4.5
    is_dashed: bool = False


@dataclass(frozen=True)
class Shape:
    symbol: Symbol
    rings: list[list[Point]]
    label: str = ""


def build_marker_ring(center: Point, symbol: Symbol) -> list[Point]:
    angles = [math.tau * index / symbol.side_count for index in range(symbol.side_count + 1)]
    x, y = center
    return [
        (x + symbol.radius * math.sin(angle), y + symbol.radius * math.cos(angle))
        for angle in angles
    ]


def draw_shape(canvas: ReportCanvas, shape: Shape) -> None:
    symbol = shape.symbol
    canvas.saveState()
    canvas.setLineJoin(ROUND)
    if symbol.kind == "point":
        canvas.setLineWidth(0.6)
        canvas.setStrokeColor(white)
        canvas.setFillColor(symbol.color)
        canvas.draw_outline([build_marker_ring(shape.rings[0][0], symbol)], is_filled=True)
    else:
        is_polygon = symbol.kind == "polygon"
        canvas.setLineWidth(1.2)
        canvas.setDash([4, 3] if symbol.is_dashed else [])
        canvas.setStrokeColor(symbol.color)
        canvas.setFillColor(symbol.color, FILL_OPACITY)
        rings = [[*ring, ring[0]] for ring in shape.rings] if is_polygon else shape.rings
        canvas.draw_outline(rings, is_filled=is_polygon and not symbol.is_dashed)
    canvas.restoreState()
