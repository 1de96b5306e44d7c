"""Flowables of a fixed size: photos, sketches, signatures and anything drawn by a function."""

from collections.abc import Callable
from io import BytesIO

import PIL.Image
from reportlab.platypus import Flowable, Image

from tussock.media.renditions import decode_image, flatten_on_white
from tussock.reports.content.answers import NumberedPhoto
from tussock.reports.content.values import Drawing
from tussock.reports.pdf import style
from tussock.reports.pdf.canvas import Box, ReportCanvas

ROUND = 1
FULL_WIDTH_PIXELS = 2000
MAX_FIGURE_HEIGHT = 490
FIGURE_GAP = 6


class Figure(Flowable):  # type: ignore[misc]
    """Calls draw_content(canvas) with the origin at the figure's bottom left."""

    def __init__(self, width: float, height: float, draw_content: Callable[[ReportCanvas], None]):
        super().__init__()
        self.width, self.height, self.draw_content = width, height, draw_content

    def draw(self) -> None:
        self.draw_content(self.canv)


def keep_whole(flowable: Flowable) -> Flowable:
    """Return flowable as a figure, which never splits across pages, with a gap below it.

    A flowable taller than MAX_FIGURE_HEIGHT is returned unchanged, so that it can still split.
    """
    width, height = flowable.wrap(style.CONTENT_WIDTH, style.CONTENT_HEIGHT)
    if height > MAX_FIGURE_HEIGHT:
        return flowable
    return Figure(width, height + FIGURE_GAP, lambda canvas: flowable.drawOn(canvas, 0, FIGURE_GAP))


def build_photo(photo: NumberedPhoto, width: float, max_height: float) -> Flowable:
    with PIL.Image.open(photo.rendition_path) as image:
        height = min(max_height, width * image.height / image.width)
    box = Box(0, 0, width, height)
    return Figure(
        width, height, lambda canvas: canvas.draw_fitted_image(photo.rendition_path, box, "sw")
    )


def build_full_width_photo(photo: NumberedPhoto) -> Flowable:
    """Return a photographed map or sketch, whose small print needs more pixels than a rendition."""
    jpeg = BytesIO()
    image = decode_image(photo.original_path, FULL_WIDTH_PIXELS)
    image.thumbnail((FULL_WIDTH_PIXELS, FULL_WIDTH_PIXELS))
    flatten_on_white(image).save(jpeg, "JPEG")
    return keep_whole(Image(jpeg, style.CONTENT_WIDTH, MAX_FIGURE_HEIGHT, kind="proportional"))


def build_strokes(
    drawing: Drawing, max_width: float, max_height: float, has_border: bool = False
) -> Flowable:
    scale = min(max_width / drawing.width, max_height / drawing.height)
    width, height = drawing.width * scale, drawing.height * scale

    def draw_strokes(canvas: ReportCanvas) -> None:
        canvas.setStrokeColor(style.RULE_COLOR)
        canvas.rect(0, 0, width, height, stroke=has_border)
        canvas.clip_to_size(width, height)
        canvas.setStrokeColor(style.TEXT_COLOR)
        canvas.setLineCap(ROUND)
        canvas.setLineJoin(ROUND)
        for stroke in drawing.strokes:
            points = [(x * scale, height - y * scale) for x, y in stroke]
            canvas.draw_outline([points], is_filled=False)

    return Figure(width, height, draw_strokes)
