"""Flowables of a fixed size: photos, sketches, signatures and anything drawn by a function."""

from collections.abc import Callable
from io import BytesIO

import PIL.Image
from PIL import ImageOps
from reportlab.platypus import Flowable, Image

from tussock.reports.content.answers import NumberedPhoto
from tussock.reports.content.values import Drawing
from tussock.reports.pdf import style
from tussock.reports.pdf.canvas import Box, ReportCanvas

ROUND = 1
FULL_WIDTH_PIXELS = 2000
MAX_FIGURE_HEIGHT = 490


class Figure(Flowable):  # type: ignore[misc]
    """Calls draw_content(canvas) with the origin at the figure's bottom left."""

    def __init__(self, width: float, height: float, draw_content: Callable[[ReportCanvas], None]):
        super().__init__()
        self.width, self.height, self.draw_content = width, height, draw_content

    def draw(self) -> None:
        self.draw_content(self.canv)


def build_photo(photo: NumberedPhoto, width: float, height: float) -> Flowable:
    def draw_photo(canvas: ReportCanvas) -> None:
        canvas.setFillColor(style.SHADE_COLOR)
        canvas.rect(0, 0, width, height, stroke=False, fill=True)
        canvas.draw_fitted_image(photo.rendition_path, Box(0, 0, width, height))

    return Figure(width, height, draw_photo)


def build_full_width_photo(photo: NumberedPhoto) -> Flowable:
    """Return a photographed map or sketch, whose small print needs more pixels than a rendition."""
    jpeg = BytesIO()
    with PIL.Image.open(photo.original_path) as original:
        original.thumbnail((FULL_WIDTH_PIXELS, FULL_WIDTH_PIXELS))
        # Pillow writes no EXIF unless asked to, but it does copy a JPEG comment.
        ImageOps.exif_transpose(original).convert("RGB").save(jpeg, "JPEG", comment="")
    return Image(jpeg, style.CONTENT_WIDTH, MAX_FIGURE_HEIGHT, kind="proportional")


def build_strokes(drawing: Drawing, max_width: float, max_height: float) -> Flowable:
    scale = min(max_width / drawing.width, max_height / drawing.height)
    width, height = drawing.width * scale, drawing.height * scale

    def draw_strokes(canvas: ReportCanvas) -> None:
        canvas.clip_to_size(width, height)
        canvas.setStrokeColor(style.TEXT_COLOR)
        canvas.setLineCap(ROUND)
        canvas.setLineJoin(ROUND)
        for stroke in drawing.strokes:
            points = [(x * scale, height - y * scale) for x, y in stroke]
            canvas.draw_outline([points], is_filled=False)

    return Figure(width, height, draw_strokes)
