"""The list of every plant recorded in a wetland project's surveys."""

from collections import defaultdict
from collections.abc import Iterable

from reportlab.platypus import Flowable

from tussock.reports.content.features import walk_surveys
from tussock.reports.content.selection import Selection
from tussock.reports.content.values import Species
from tussock.reports.pdf import style
from tussock.reports.pdf.headings import start_section
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.tables import Cell, build_data_table

HEADERS = ["Scientific name", "Common name", "Indicator status", "Surveys"]
STATUS_LEGEND = (
    "OBL obligate wetland; FACW facultative wetland; FAC facultative; FACU facultative upland; "
    "UPL upland; NL not listed; NI no indicator. Each status is as recorded in the surveys."
)


def join_distinct(texts: Iterable[str | None]) -> str:
    return ", ".join(sorted({text for text in texts if text}))


def build_plant_list(selection: Selection, brand: Brand) -> list[Flowable]:
    records: dict[str, set[Species]] = defaultdict(set)
    survey_ids = defaultdict(set)
    for survey, _, answer in walk_surveys(selection.surveys):
        for row in answer.rows:
            # A free-text species without a rating may be an animal.
            if row.species and (row.species.indicator_status or not answer.field.is_free_text):
                records[row.species.scientific_name].add(row.species)
                survey_ids[row.species.scientific_name].add(survey.id)
    if selection.project.discipline != "wetland" or not records:
        return []
    rows = [
        [
            Cell(name, style.CELL_ITALIC),
            Cell(join_distinct(record.common_name for record in records[name])),
            Cell(join_distinct(record.indicator_status for record in records[name])),
            Cell(str(len(survey_ids[name])), style.CELL_NUMBER),
        ]
        for name in sorted(records, key=str.casefold)
    ]
    editions = join_distinct(record.edition for group in records.values() for record in group)
    note = f"{STATUS_LEGEND} Plant list edition: {editions}." if editions else STATUS_LEGEND
    return [*start_section("Plant list", brand, note), build_data_table(HEADERS, rows)]
