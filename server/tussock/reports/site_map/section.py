"""The site map page, with its legend."""

from itertools import cycle

from reportlab.lib.colors import HexColor, white
from reportlab.platypus import Flowable, PageBreak, Spacer

from tussock.reports.content.features import Feature, list_features
from tussock.reports.content.formatting import format_summary
from tussock.reports.content.layers import Layer
from tussock.reports.content.selection import Selection
from tussock.reports.pdf import style
from tussock.reports.pdf.canvas import Box, ReportCanvas
from tussock.reports.pdf.figures import Figure
from tussock.reports.pdf.headings import start_section
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.tables import build_table
from tussock.reports.pdf.text import build_text
from tussock.reports.site_map.labels import MAP_LABEL, position_labels
from tussock.reports.site_map.layers import read_layer_shapes
from tussock.reports.site_map.projection import (
    MAP_HEIGHT,
    MAP_WIDTH,
    Point,
    Projection,
    fit_projection,
)
from tussock.reports.site_map.reference_marks import (
    draw_graticule,
    draw_north_arrow,
    draw_scale_bar,
)
from tussock.reports.site_map.symbols import CIRCLE_SIDE_COUNT, Shape, Symbol, draw_shape

# Markers differ in outline as well as color, so that the map survives a photocopier.
COLORS = ["#00694D", "#0062A3", "#9C3D78", "#C25400", "#7A6400", "#3C3C3C", "#5B4BB7"]
SIDE_COUNTS = [CIRCLE_SIDE_COUNT, 3, 4]
# The map zooms out by at most this factor to show the whole of a layer, such as a study area.
MAX_LAYER_ZOOM_OUT = 3
DRAWING_ORDER = ["polygon", "line", "point"]
LABEL_BACKING_OPACITY = 0.7
LEGEND_SAMPLES: dict[str, list[Point]] = {
    "point": [(8, 5)],
    "line": [(0, 5), (16, 5)],
    "polygon": [(1, 1), (15, 1), (15, 9), (1, 9)],
}


def choose_projection(features: list[Feature], layers: list[Layer]) -> Projection:
    coordinates = [point for feature in features for point in feature.coordinates]
    min_scale = fit_projection(coordinates).points_per_meter / MAX_LAYER_ZOOM_OUT
    for layer in layers:
        if fit_projection(coordinates + layer.corners).points_per_meter >= min_scale:
            coordinates += layer.corners
    return fit_projection(coordinates)


def name_category(feature: Feature) -> str:
    """Return the legend text: the form, and its result if that is one of a few options."""
    form = feature.survey.form
    summary = feature.survey.values.answers.get(form.properties.summary_field)
    if summary is None or summary.value is None or summary.field.is_multiple:
        return form.name
    quantity = summary.field.outputs[0] if summary.field.outputs else summary.field
    result = format_summary(feature.survey) if quantity.options else ""
    return f"{form.name}: {result}" if result else form.name


def build_survey_shapes(features: list[Feature], projection: Projection) -> list[Shape]:
    """Return the features' shapes in drawing order, with points on top."""
    features = sorted(features, key=lambda feature: DRAWING_ORDER.index(feature.shape))
    categories = dict.fromkeys((name_category(feature), feature.shape) for feature in features)
    symbols = {
        category: Symbol(*category, HexColor(color), side_count)
        for category, color, side_count in zip(categories, cycle(COLORS), cycle(SIDE_COUNTS))
    }
    return [
        Shape(
            symbols[name_category(feature), feature.shape],
            [[projection.project_position(point) for point in feature.coordinates]],
            feature.name,
        )
        for feature in features
    ]


def build_map(
    projection: Projection, shapes: list[Shape], labels: list[tuple[str, Box]]
) -> Flowable:
    def draw_map(canvas: ReportCanvas) -> None:
        canvas.clip_to_size(MAP_WIDTH, MAP_HEIGHT)
        draw_graticule(canvas, projection)
        for shape in shapes:
            draw_shape(canvas, shape)
        for text, box in labels:
            canvas.setFillColor(white, LABEL_BACKING_OPACITY)
            canvas.rect(*box, stroke=False, fill=True)
            canvas.draw_text(box.x, box.y + 1, text, MAP_LABEL)
        draw_scale_bar(canvas, projection)
        draw_north_arrow(canvas)
        canvas.setLineWidth(1.5)
        canvas.rect(0, 0, MAP_WIDTH, MAP_HEIGHT)

    return Figure(MAP_WIDTH, MAP_HEIGHT, draw_map)


def build_legend_entry(symbol: Symbol) -> list[Flowable]:
    sample = Shape(symbol, [LEGEND_SAMPLES[symbol.kind]])
    return [
        Figure(16, 10, lambda canvas: draw_shape(canvas, sample)),
        build_text(symbol.name, style.CELL),
    ]


def build_legend(shapes: list[Shape]) -> Flowable:
    symbols = dict.fromkeys(shape.symbol for shape in shapes)
    entries = [*map(build_legend_entry, symbols), ["", ""]]
    rows = [left + right for left, right in zip(entries[::2], entries[1::2], strict=False)]
    return build_table(rows, [24, MAP_WIDTH / 2 - 24] * 2)


def build_site_map(selection: Selection, brand: Brand) -> list[Flowable]:
    features = list_features(selection.surveys)
    if not features:
        return []
    projection = choose_projection(features, selection.layers)
    survey_shapes = build_survey_shapes(features, projection)
    labels = position_labels(survey_shapes)
    datums = sorted({position.datum for feature in features for position in feature.positions})
    notes = [f"Grid in decimal degrees. Datum as recorded: {', '.join(datums)}."]
    if len(labels) < len(survey_shapes):
        notes.append("Labels that would overlap are omitted.")
    if selection.withholds_locations:
        notes.append("Confidential locations and map layers are withheld.")
    layer_shapes: list[Shape] = []
    for layer in selection.layers:
        shapes = read_layer_shapes(layer, projection)
        if shapes is None:
            notes.append(f'The layer "{layer.name}" could not be read.')
        layer_shapes += shapes or []
    return [
        PageBreak(),
        *start_section("Site map", brand),
        build_map(projection, layer_shapes + survey_shapes, labels),
        Spacer(0, 6),
        build_legend(survey_shapes + layer_shapes),
        build_text(" ".join(notes), style.NOTE),
    ]
