"""The document template, with its running header, footer, bookmarks and page numbers."""

from dataclasses import dataclass, field
from pathlib import Path
from uuid import uuid4

from reportlab.lib.enums import TA_RIGHT
from reportlab.platypus import ActionFlowable, BaseDocTemplate, Frame, PageTemplate

from tussock.reports.content.notes import CONFIDENTIAL_MARK
from tussock.reports.pdf import style
from tussock.reports.pdf.canvas import Box
from tussock.reports.pdf.style import Brand

LEFT = style.SIDE_MARGIN
RIGHT = style.PAGE_WIDTH - style.SIDE_MARGIN
MARK_BASELINE = style.PAGE_HEIGHT - 23
RULE_Y = style.PAGE_HEIGHT - 56
LOGO_BOX = Box(LEFT, RULE_Y + 4, 130, 24)
HEADER_TEXT_BOX = Box(LEFT + 140, RULE_Y + 4, style.CONTENT_WIDTH - 140, 24)
LABEL_BOX = Box(LEFT, RULE_Y - 16, style.CONTENT_WIDTH - 64, 15)
FOOTER_BOX = Box(LEFT, 22, style.CONTENT_WIDTH - 80, 20)
HEADER_TEXT = style.create_style(style.REGULAR_FONT, 8, style.MUTED_COLOR, alignment=TA_RIGHT)


@dataclass
class Part:
    """An entry of the contents and bookmarks, and what the header says on its pages."""

    title: str
    level: int = 0
    # Empty unless the part is a survey, whose pages are also counted as its own sheets.
    survey_label: str = ""
    status_mark: str = ""
    key: str = field(default_factory=lambda: uuid4().hex)
    first_page: int = 0
    page_count: int = 0


class PartStart(ActionFlowable):  # type: ignore[misc]
    def __init__(self, part: Part) -> None:
        super().__init__()
        self.part = part

    def apply(self, document: "ReportDocument") -> None:
        self.part.first_page = document.page
        document.part = self.part
        document.footer_text = document.title
        document.canv.bookmarkPage(self.part.key)
        document.canv.addOutlineEntry(self.part.title, self.part.key, self.part.level)


class FooterText(ActionFlowable):  # type: ignore[misc]
    """Sets the footer's left text, from the current page to the end of the survey."""

    def __init__(self, text: str) -> None:
        super().__init__()
        self.text = text

    def apply(self, document: "ReportDocument") -> None:
        document.footer_text = self.text


class ReportDocument(BaseDocTemplate):  # type: ignore[misc]
    """Build with canvasmaker=ReportCanvas. The first page is the cover, which has no header."""

    def __init__(
        self, path: Path, title: str, project_label: str, brand: Brand, is_confidential: bool
    ) -> None:
        frame = Frame(
            LEFT, style.BOTTOM_MARGIN, style.CONTENT_WIDTH, style.CONTENT_HEIGHT, 0, 0, 0, 0
        )
        super().__init__(
            str(path),
            pagesize=(style.PAGE_WIDTH, style.PAGE_HEIGHT),
            pageTemplates=[PageTemplate(frames=[frame])],
            title=title,
            subject=project_label,
            author=brand.name,
            creator="Tussock",
            lang="en-US",
        )
        self.brand = brand
        self.is_confidential = is_confidential
        self.part = Part("Cover")
        self.footer_text = title

    def afterPage(self) -> None:  # noqa: N802
        self.part.page_count += 1
        self.canv.set_text_style(style.CELL_ALERT)
        self.canv.drawString(LEFT, MARK_BASELINE, self.part.status_mark)
        if self.is_confidential:
            self.canv.drawRightString(RIGHT, MARK_BASELINE, CONFIDENTIAL_MARK)
        if self.page > 1:
            self.draw_header()
            self.draw_footer()

    def draw_header(self) -> None:
        canvas, brand, part = self.canv, self.brand, self.part
        canvas.draw_logo(brand, LOGO_BOX, name_size=8.5)
        canvas.draw_fitted_text(brand.header_text, HEADER_TEXT, HEADER_TEXT_BOX)
        canvas.setStrokeColor(brand.color)
        canvas.line(LEFT, RULE_Y, RIGHT, RULE_Y)
        canvas.draw_fitted_text(part.survey_label or self.subject, style.CAPTION, LABEL_BOX)
        if part.survey_label:
            sheet = part.page_count
            canvas.draw_deferred_text(
                RIGHT, RULE_Y - 11.2, style.CAPTION, lambda: f"Sheet {sheet} of {part.page_count}"
            )

    def draw_footer(self) -> None:
        self.canv.draw_fitted_text(self.footer_text, style.CAPTION, FOOTER_BOX)
        page = self.page
        self.canv.draw_deferred_text(
            RIGHT, FOOTER_BOX.y + 7.3, style.CAPTION, lambda: f"Page {page} of {self.page}"
        )
