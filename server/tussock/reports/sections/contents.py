"""The table of contents."""

from reportlab.platypus import CondPageBreak, Flowable

from tussock.reports.pdf import style
from tussock.reports.pdf.canvas import ReportCanvas
from tussock.reports.pdf.document import Part
from tussock.reports.pdf.figures import Figure
from tussock.reports.pdf.headings import start_section
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.text import measure_text, truncate_text

LEVEL_INDENT = 14
LEADER_END = style.CONTENT_WIDTH - 26
BASELINE = 3
PART_HEIGHT = 21
SURVEY_HEIGHT = 14


def build_entry(part: Part) -> Flowable:
    text_style = style.BODY if part.level else style.BODY_BOLD
    height = SURVEY_HEIGHT if part.level else PART_HEIGHT
    left = part.level * LEVEL_INDENT
    title = truncate_text(part.title, text_style, LEADER_END - left - 12)

    def draw_entry(canvas: ReportCanvas) -> None:
        canvas.draw_text(left, BASELINE, title, text_style)
        canvas.setStrokeColor(style.RULE_COLOR)
        canvas.setDash(1, 2)
        canvas.line(LEADER_END, BASELINE, left + measure_text(title, text_style) + 6, BASELINE)
        canvas.draw_deferred_text(
            style.CONTENT_WIDTH, BASELINE, text_style, lambda: str(part.first_page)
        )
        canvas.linkRect(part.title, part.key, (0, 0, style.CONTENT_WIDTH, height))

    return Figure(style.CONTENT_WIDTH, height, draw_entry)


def build_contents(parts: list[Part], brand: Brand) -> list[Flowable]:
    flowables = start_section("Contents", brand)
    for part in parts:
        if not part.level:
            # A form's name stays on the page of its first survey.
            flowables.append(CondPageBreak(PART_HEIGHT + SURVEY_HEIGHT))
        flowables.append(build_entry(part))
    return flowables
