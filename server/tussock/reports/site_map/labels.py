"""Positions each shape's label where it covers no marker and no other label."""

from statistics import fmean

from tussock.reports.pdf import style
from tussock.reports.pdf.canvas import Box
from tussock.reports.pdf.text import measure_text, truncate_text
from tussock.reports.site_map.projection import MAP_WIDTH, Point
from tussock.reports.site_map.symbols import Shape

MAP_LABEL = style.create_style(style.BOLD_FONT, 6.5)
LABEL_HEIGHT = 7
MAX_LABEL_WIDTH = 130
MARKER_RADIUS = 4
OFFSET = 5.5


def find_anchor(shape: Shape) -> Point:
    points = shape.rings[0]
    if shape.symbol.kind == "polygon":
        return fmean(x for x, _ in points), fmean(y for _, y in points)
    return points[len(points) // 2]


def has_overlap(box: Box, others: list[Box]) -> bool:
    return any(
        box.x < other.x + other.width
        and other.x < box.x + box.width
        and box.y < other.y + other.height
        and other.y < box.y + box.height
        for other in others
    )


def list_candidates(anchor: Point, width: float) -> list[Box]:
    """Return the boxes right of, left of, above and below anchor that are inside the frame."""
    x, y = anchor
    corners = [
        (x + OFFSET, y - LABEL_HEIGHT / 2),
        (x - OFFSET - width, y - LABEL_HEIGHT / 2),
        (x - width / 2, y + OFFSET),
        (x - width / 2, y - OFFSET - LABEL_HEIGHT),
    ]
    return [
        Box(left, bottom, width, LABEL_HEIGHT)
        for left, bottom in corners
        if 0 < left < MAP_WIDTH - width
    ]


def position_labels(shapes: list[Shape]) -> list[tuple[str, Box]]:
    """Return the labels that fit, each with its box."""
    anchors = [find_anchor(shape) for shape in shapes]
    occupied = [
        Box(x - MARKER_RADIUS, y - MARKER_RADIUS, 2 * MARKER_RADIUS, 2 * MARKER_RADIUS)
        for x, y in anchors
    ]
    labels = []
    for shape, anchor in zip(shapes, anchors, strict=True):
        text = truncate_text(shape.label, MAP_LABEL, MAX_LABEL_WIDTH)
        for box in list_candidates(anchor, measure_text(text, MAP_LABEL)):
            if not has_overlap(box, occupied):
                occupied.append(box)
                labels.append((text, box))
                break
    return labels
