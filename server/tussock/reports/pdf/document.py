"""The document template, with its running header, footer, bookmarks and page numbers."""

from pathlib import Path

from reportlab.platypus import ActionFlowable, BaseDocTemplate, Frame, PageTemplate

from tussock.reports.pdf import style
from tussock.reports.pdf.style import Brand

LEFT = style.SIDE_MARGIN
RIGHT = style.PAGE_WIDTH - style.SIDE_MARGIN
FOOTER_BASELINE = 30


class FooterText(ActionFlowable):  # type: ignore[misc]
    """Sets the footer's left text, from the current page to the end of the survey."""

    def __init__(self, text: str) -> None:
        super().__init__()
        self.text = text

    def apply(self, document: "ReportDocument") -> None:
        document.footer_text = self.text


class ReportDocument(BaseDocTemplate):  # type: ignore[misc]
    def __init__(self, path: Path, title: str, brand: Brand) -> None:
        frame = Frame(
            LEFT, style.BOTTOM_MARGIN, style.CONTENT_WIDTH, style.CONTENT_HEIGHT, 0, 0, 0, 0
        )
        super().__init__(
            str(path),
            pagesize=(style.PAGE_WIDTH, style.PAGE_HEIGHT),
            pageTemplates=[PageTemplate(frames=[frame])],
            title=title,
            author=brand.name,
        )
        self.footer_text = ""

    def afterPage(self) -> None:  # noqa: N802
        self.canv.setFont(style.CAPTION.fontName, style.CAPTION.fontSize)
        self.canv.drawString(LEFT, FOOTER_BASELINE, self.footer_text)
