"""The cover page."""

from reportlab.platypus import Flowable

from tussock.reports.content.features import list_photos
from tussock.reports.content.selection import Selection
from tussock.reports.content.value_formats import format_count, format_date, join_details
from tussock.reports.pdf import style
from tussock.reports.pdf.canvas import Box, ReportCanvas
from tussock.reports.pdf.figures import Figure
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.text import build_text
from tussock.reports.schemas import ReportCreate

LOGO_BOX = Box(0, 578, 240, 90)
BAND_BOX = Box(-style.SIDE_MARGIN, 310, style.PAGE_WIDTH, 230)
TITLE_BOX = Box(0, 330, style.CONTENT_WIDTH, 190)
FACTS_BOX = Box(0, 60, style.CONTENT_WIDTH, 235)
HEADER_TEXT_BOX = Box(0, 0, style.CONTENT_WIDTH, 30)
FACT_LABEL = style.create_style(style.BOLD_FONT, 7.5, style.MUTED_COLOR, spaceBefore=13)
FACT_VALUE = style.create_style(style.REGULAR_FONT, 12)
NOT_APPROVED_NOTE = style.create_style(style.BOLD_FONT, 9, style.ALERT_COLOR, spaceBefore=2)


def build_facts(request: ReportCreate, selection: Selection, brand: Brand) -> list[Flowable]:
    surveys = selection.surveys
    dates = sorted({survey.field_date for survey in surveys if survey.field_date})
    photo_count = len(list_photos(surveys))
    facts = {
        "Prepared for": selection.project.client,
        "Prepared by": brand.name,
        "Date": format_date(request.issue_date),
        "Fieldwork": " to ".join(format_date(date) for date in dates[:1] + dates[1:][-1:]),
        "Includes": join_details(
            format_count(len(surveys), "survey"),
            format_count(photo_count, "photo") if photo_count else "",
        ),
    }
    flowables = []
    for label, text in facts.items():
        if text:
            flowables += [build_text(label.upper(), FACT_LABEL), build_text(text, FACT_VALUE)]
    if unapproved_count := sum(not survey.is_approved for survey in surveys):
        note = f"{format_count(unapproved_count, 'survey')} not approved"
        flowables.append(build_text(note, NOT_APPROVED_NOTE))
    return flowables


def build_cover(request: ReportCreate, selection: Selection, brand: Brand) -> Flowable:
    project = selection.project
    titles = [
        build_text(request.title, style.create_style(style.BOLD_FONT, 30, brand.on_color)),
        build_text(
            join_details(project.name, project.state),
            style.create_style(style.REGULAR_FONT, 15, brand.on_color, spaceBefore=10),
        ),
    ]

    def draw_cover(canvas: ReportCanvas) -> None:
        canvas.draw_logo(brand, LOGO_BOX, name_size=18)
        canvas.setFillColor(brand.color)
        canvas.rect(*BAND_BOX, stroke=False, fill=True)
        canvas.draw_fitted(titles, TITLE_BOX)
        canvas.draw_fitted(build_facts(request, selection, brand), FACTS_BOX)
        canvas.draw_fitted_text(brand.header_text, style.LABEL, HEADER_TEXT_BOX)

    return Figure(style.CONTENT_WIDTH, style.CONTENT_HEIGHT, draw_cover)
