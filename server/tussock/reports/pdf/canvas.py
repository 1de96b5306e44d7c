"""Drawing at fixed positions on a page."""

from collections.abc import Callable, Sequence
from pathlib import Path
from typing import Any, NamedTuple

from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, KeepInFrame

from tussock.reports.pdf import style
from tussock.reports.pdf.font_runs import write_line
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.text import build_text, measure_text


class Box(NamedTuple):
    x: float
    y: float
    width: float
    height: float


class ReportCanvas(Canvas):  # type: ignore[misc]
    def __init__(self, *arguments: Any, **options: Any) -> None:
        super().__init__(*arguments, **options)
        self.deferred_texts: list[tuple[ParagraphStyle, Callable[[], str]]] = []

    def set_text_style(self, text_style: ParagraphStyle) -> None:
        self.setFont(text_style.fontName, text_style.fontSize)
        self.setFillColor(text_style.textColor)

    def draw_text(
        self, left: float, baseline: float, text: str, text_style: ParagraphStyle
    ) -> None:
        self.set_text_style(text_style)
        text_object = self.beginText(left, baseline)
        write_line(text_object, text, text_style.fontName, text_style.fontSize)
        self.drawText(text_object)

    def draw_deferred_text(
        self, right: float, baseline: float, text_style: ParagraphStyle, get_text: Callable[[], str]
    ) -> None:
        """Draw text that depends on later pages, so that one layout pass is enough.

        The page refers to a PDF form object, and save defines it with the result of get_text.
        """
        self.saveState()
        self.translate(right, baseline)
        self.doForm(f"deferred{len(self.deferred_texts)}")
        self.restoreState()
        self.deferred_texts.append((text_style, get_text))

    def draw_fitted(self, flowables: Sequence[Flowable], box: Box) -> None:
        """Draw flowables vertically centered in box, scaled down if they are too tall."""
        frame = KeepInFrame(box.width, box.height, flowables, mode="shrink")
        _, height = frame.wrapOn(self, box.width, box.height)
        frame.drawOn(self, box.x, box.y + (box.height - height) / 2)

    def draw_fitted_text(self, text: str, text_style: ParagraphStyle, box: Box) -> None:
        spare_width = box.width - measure_text(text, text_style)
        if spare_width < 0 or not text.isprintable():
            self.draw_fitted([build_text(text, text_style)], box)
            return
        # One line needs no Paragraph, which is slow enough to matter on every page.
        left = box.x + (spare_width if text_style.alignment == TA_RIGHT else 0)
        baseline = box.y + (box.height + text_style.leading) / 2 - text_style.fontSize
        self.draw_text(left, baseline, text, text_style)

    def draw_fitted_image(self, path: Path, box: Box, anchor: str) -> None:
        # Given a path, ReportLab embeds a JPEG once and without decoding it.
        self.drawImage(str(path), *box, mask="auto", preserveAspectRatio=True, anchor=anchor)

    def draw_logo(self, brand: Brand, box: Box, name_size: float) -> None:
        """Draw brand's logo, or its name if it has none."""
        if brand.logo_path:
            self.draw_fitted_image(brand.logo_path, box, anchor="w")
        else:
            name_style = style.create_style(style.BOLD_FONT, name_size, brand.text_color)
            self.draw_fitted_text(brand.name, name_style, box)

    def draw_outline(self, rings: Sequence[Sequence[tuple[float, float]]], is_filled: bool) -> None:
        """Stroke each ring, and fill them by the even-odd rule, which leaves holes open."""
        path = self.beginPath()
        for ring in rings:
            path.moveTo(*ring[0])
            for point in ring:
                path.lineTo(*point)
        self.drawPath(path, fill=is_filled)

    def clip_to_size(self, width: float, height: float) -> None:
        path = self.beginPath()
        path.rect(0, 0, width, height)
        self.clipPath(path, stroke=False)

    def save(self) -> None:
        for index, (text_style, get_text) in enumerate(self.deferred_texts):
            self.beginForm(f"deferred{index}", -style.CONTENT_WIDTH, -20, 1, 20)
            self.set_text_style(text_style)
            self.drawRightString(0, 0, get_text())
            self.endForm()
        super().save()
