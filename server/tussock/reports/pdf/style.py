"""The page geometry, fonts, colors and text styles of every report. Lengths are in points."""

from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from typing import Any

from reportlab import rl_config
from reportlab.lib.colors import Color, HexColor, black, white
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

PAGE_WIDTH: float = LETTER[0]
PAGE_HEIGHT: float = LETTER[1]
SIDE_MARGIN = 42
TOP_MARGIN = 76
BOTTOM_MARGIN = 48
CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN
CONTENT_HEIGHT = PAGE_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN
CELL_PADDING = 4

REGULAR_FONT = "DejaVuSansCondensed"
BOLD_FONT = "DejaVuSansCondensed-Bold"
ITALIC_FONT = "DejaVuSansCondensed-Oblique"
CHECKED_BOX = "☒"
UNCHECKED_BOX = "☐"

for font_name in (REGULAR_FONT, BOLD_FONT, ITALIC_FONT):
    pdfmetrics.registerFont(TTFont(font_name, Path(__file__).parent / "fonts" / f"{font_name}.ttf"))
pdfmetrics.registerFontFamily(REGULAR_FONT, REGULAR_FONT, BOLD_FONT, ITALIC_FONT)
rl_config.canvas_basefontname = REGULAR_FONT
# ASCII85 encoding makes photos a quarter larger and the build several times slower.
rl_config.useA85 = 0

TEXT_COLOR = HexColor("#14201B")
MUTED_COLOR = HexColor("#55625B")
RULE_COLOR = HexColor("#CDD4CF")
SHADE_COLOR = HexColor("#F0F2EF")
ALERT_COLOR = HexColor("#B3261E")
MIN_TEXT_CONTRAST = 4.5


def create_style(
    font: str, size: float, color: Color = TEXT_COLOR, **options: Any
) -> ParagraphStyle:
    return ParagraphStyle(
        f"{font}-{size}",
        fontName=font,
        fontSize=size,
        leading=size * 1.28,
        textColor=color,
        **options,
    )


BODY = create_style(REGULAR_FONT, 9)
BODY_BOLD = create_style(BOLD_FONT, 9)
LABEL = create_style(REGULAR_FONT, 9, MUTED_COLOR)
NOTE = create_style(ITALIC_FONT, 8, MUTED_COLOR, spaceBefore=3)
CAPTION = create_style(REGULAR_FONT, 7.5, MUTED_COLOR)
CELL = create_style(REGULAR_FONT, 8)
CELL_BOLD = create_style(BOLD_FONT, 8)
CELL_ITALIC = create_style(ITALIC_FONT, 8)
CELL_NUMBER = create_style(REGULAR_FONT, 8, alignment=TA_RIGHT)
CELL_ALERT = create_style(BOLD_FONT, 8, ALERT_COLOR)
BLOCK_LABEL = create_style(BOLD_FONT, 8.5, MUTED_COLOR, spaceBefore=5, spaceAfter=3)
SUBHEADING = create_style(BOLD_FONT, 9.5, spaceBefore=6, spaceAfter=3)


def calculate_luminance(color: Color) -> float:
    """Return color's relative luminance, as WCAG 2 defines it."""
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else ((channel + 0.055) / 1.055) ** 2.4
        for channel in color.rgb()
    )
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)


def calculate_contrast(first: Color, second: Color) -> float:
    darker, lighter = sorted([calculate_luminance(first), calculate_luminance(second)])
    return (lighter + 0.05) / (darker + 0.05)


@dataclass(frozen=True)
class Brand:
    name: str
    header_text: str
    color: Color
    logo_path: Path | None

    @cached_property
    def on_color(self) -> Color:
        """The color of text on a fill of the brand color."""
        return max(white, black, key=lambda color: calculate_contrast(color, self.color))

    @cached_property
    def text_color(self) -> Color:
        """The brand color, darkened until it is readable on white paper."""
        color = self.color
        while calculate_contrast(color, white) < MIN_TEXT_CONTRAST:
            color = Color(*(channel * 0.9 for channel in color.rgb()))
        return color
