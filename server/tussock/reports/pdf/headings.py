"""The four levels of heading."""

from reportlab.platypus import Flowable, Paragraph

from tussock.reports.pdf import style
from tussock.reports.pdf.document import Part, PartStart
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.text import build_text, escape_text

BAND_PADDING = 3
SECTION_NOTE = style.NOTE.clone("sectionNote", spaceBefore=0, spaceAfter=4)


class Heading(Paragraph):  # type: ignore[misc]
    """A paragraph that must not end a page."""


def build_title(text: str, brand: Brand) -> Heading:
    title_style = style.create_style(
        style.BOLD_FONT, 16, brand.text_color, spaceBefore=20, spaceAfter=6
    )
    return Heading(escape_text(text), title_style)


def start_section(title: str, brand: Brand, *notes: str) -> list[Flowable]:
    """Return a title that the contents and bookmarks also list, and the section's notes.

    The notes precede the content, because one that follows a table can be alone on a page.
    """
    return [
        build_title(title, brand),
        PartStart(Part(title)),
        *(build_text(note, SECTION_NOTE) for note in notes),
    ]


def build_section_heading(text: str, brand: Brand) -> Heading:
    """Return a band of the brand color across the page."""
    band_style = style.create_style(
        style.BOLD_FONT,
        9.5,
        brand.on_color,
        backColor=brand.color,
        borderPadding=(BAND_PADDING, style.CELL_PADDING),
        leftIndent=style.CELL_PADDING,
        rightIndent=style.CELL_PADDING,
        spaceBefore=9,
        spaceAfter=BAND_PADDING,
    )
    return Heading(escape_text(text), band_style)


def build_subheading(text: str) -> Heading:
    return Heading(escape_text(text), style.SUBHEADING)


def build_block_label(text: str) -> Heading:
    return Heading(escape_text(text), style.BLOCK_LABEL)
