"""The graticule, scale bar and north arrow."""

import math

from reportlab.lib.colors import white

from tussock.reports.content.value_formats import format_number
from tussock.reports.pdf import style
from tussock.reports.pdf.canvas import ReportCanvas
from tussock.reports.site_map.projection import MAP_HEIGHT, MAP_WIDTH, Projection, wrap_longitude

METERS_PER_FOOT = 0.3048
FEET_PER_MILE = 5280
MAX_BAR_WIDTH = 150
BAR_SEGMENT_COUNT = 4
MAX_GRID_SPACING = 220
# A grid line nearer to the frame than this has no room for its label.
GRID_INSET = 36
GRID_LABEL = style.create_style(style.REGULAR_FONT, 6, style.MUTED_COLOR)


def round_down_to_step(value: float) -> float:
    """Return the largest of 1, 2 or 5 times a power of ten that does not exceed value."""
    magnitude = 10.0 ** math.floor(math.log10(value))
    return next((step for step in (5, 2) if step * magnitude <= value), 1) * magnitude


def list_grid_lines(
    center: float, points_per_degree: float, size: float
) -> list[tuple[float, float]]:
    """Return (degrees, position in the frame) for each grid line along one axis."""
    step = round_down_to_step(MAX_GRID_SPACING / points_per_degree)
    half_span = (size / 2 - GRID_INSET) / points_per_degree
    indexes = range(
        math.ceil((center - half_span) / step), math.floor((center + half_span) / step) + 1
    )
    return [
        (index * step, size / 2 + (index * step - center) * points_per_degree) for index in indexes
    ]


def draw_graticule(canvas: ReportCanvas, projection: Projection) -> None:
    canvas.setStrokeColor(style.RULE_COLOR)
    canvas.setLineWidth(0.4)
    canvas.set_text_style(GRID_LABEL)
    for lon, x in list_grid_lines(projection.center_lon, projection.points_per_lon, MAP_WIDTH):
        canvas.line(x, 0, x, MAP_HEIGHT)
        canvas.drawString(x + 2, MAP_HEIGHT - 9, f"{format_number(wrap_longitude(lon), 6)}°")
    for lat, y in list_grid_lines(projection.center_lat, projection.points_per_lat, MAP_HEIGHT):
        canvas.line(0, y, MAP_WIDTH, y)
        canvas.drawString(3, y + 2, f"{format_number(lat, 6)}°")


def choose_scale_bar(projection: Projection) -> tuple[str, float]:
    """Return the scale bar's label and its width in points."""
    unit, points_per_unit = "ft", projection.points_per_meter * METERS_PER_FOOT
    if MAX_BAR_WIDTH / points_per_unit >= FEET_PER_MILE:
        unit, points_per_unit = "mi", points_per_unit * FEET_PER_MILE
    length = round_down_to_step(MAX_BAR_WIDTH / points_per_unit)
    return f"{format_number(length)} {unit}", length * points_per_unit


def draw_scale_bar(canvas: ReportCanvas, projection: Projection) -> None:
    label, width = choose_scale_bar(projection)
    left, bottom = 16, 12
    canvas.setFillColor(white)
    canvas.rect(left - 8, bottom - 5, width + 30, 25, stroke=False, fill=True)
    canvas.setStrokeColor(style.TEXT_COLOR)
    segment_width = width / BAR_SEGMENT_COUNT
    for index in range(BAR_SEGMENT_COUNT):
        canvas.setFillColor(white if index % 2 else style.TEXT_COLOR)
        canvas.rect(left + index * segment_width, bottom, segment_width, 4, fill=True)
    canvas.set_text_style(style.CELL)
    canvas.drawCentredString(left, bottom + 8, "0")
    canvas.drawCentredString(left + width, bottom + 8, label)


def draw_north_arrow(canvas: ReportCanvas) -> None:
    x, y = MAP_WIDTH - 22, MAP_HEIGHT - 50
    canvas.set_text_style(style.BODY_BOLD)
    canvas.draw_outline(
        [[(x, y + 24), (x + 8, y), (x, y + 6), (x - 8, y), (x, y + 24)]], is_filled=True
    )
    canvas.drawCentredString(x, y + 28, "N")
