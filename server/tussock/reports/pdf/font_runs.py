"""Assigns Chinese, Japanese and Korean text, which the bundled font lacks, to Adobe's CJK fonts.

These fonts are not embedded: the PDF viewer supplies them.
"""

import re
from functools import cache
from typing import NamedTuple

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfgen.textobject import PDFTextObject

HANGUL = "\u3130-\u318f\uac00-\ud7a3"
KANA = "\u3040-\u30ff\uff61-\uff9f"
HAN_AND_PUNCTUATION = "\u3001-\u303f\u3400-\u9fff\uf900-\ufaff\uff01-\uff60"
CJK_RUN = re.compile(f"([{HANGUL}]+|[{KANA}{HAN_AND_PUNCTUATION}]+)")


class FontRun(NamedTuple):
    text: str
    font: str


@cache
def register_cjk_font(font: str) -> str:
    pdfmetrics.registerFont(UnicodeCIDFont(font))
    return font


def select_cjk_font(text: str) -> str:
    """Return the font for text, a match of CJK_RUN. Han without kana counts as Chinese."""
    if re.search(f"[{HANGUL}]", text):
        return register_cjk_font("HYGothic-Medium")
    if re.search(f"[{KANA}]", text):
        return register_cjk_font("HeiseiKakuGo-W5")
    return register_cjk_font("STSong-Light")


def split_font_runs(text: str, font: str) -> list[FontRun]:
    """Return the consecutive parts of text, each in font or else in a CJK font."""
    return [
        FontRun(part, select_cjk_font(part) if CJK_RUN.match(part) else font)
        for part in CJK_RUN.split(text)
        if part
    ]


def measure_width(text: str, font: str, size: float) -> float:
    if not CJK_RUN.search(text):
        return float(pdfmetrics.stringWidth(text, font, size))
    runs = split_font_runs(text, font)
    return float(sum(pdfmetrics.stringWidth(run.text, run.font, size) for run in runs))


def write_line(text_object: PDFTextObject, text: str, font: str, size: float) -> None:
    """Write text to text_object, whose current font must be font at size and remains so."""
    if not CJK_RUN.search(text):
        text_object.textLine(text)
        return
    for run in split_font_runs(text, font):
        text_object.setFont(run.font, size)
        text_object.textOut(run.text)
    text_object.setFont(font, size)
