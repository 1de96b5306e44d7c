"""The table of surveys and their results."""

from reportlab.platypus import Flowable

from tussock.reports.content.formatting import format_status, format_summary
from tussock.reports.content.notes import list_selection_notes
from tussock.reports.content.selection import Selection
from tussock.reports.content.value_formats import format_date, join_details
from tussock.reports.pdf import style
from tussock.reports.pdf.headings import start_section
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.tables import Cell, build_data_table

HEADERS = ["Survey", "Form", "Date", "Recorded by", "Result", "Status"]


def build_summary(selection: Selection, brand: Brand) -> list[Flowable]:
    rows = [
        [
            Cell(join_details(survey.name, survey.values.identifier), style.CELL_BOLD),
            Cell(survey.form.name),
            Cell(format_date(survey.field_date)),
            Cell(survey.author_name),
            Cell(format_summary(survey)),
            Cell(format_status(survey), style.CELL if survey.is_approved else style.CELL_ALERT),
        ]
        for survey in selection.surveys
    ]
    return [
        *start_section("Summary", brand, *list_selection_notes(selection)),
        build_data_table(HEADERS, rows),
    ]
