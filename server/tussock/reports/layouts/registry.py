"""The layouts, by a template's properties.reportLayout."""

from collections.abc import Callable

from reportlab.platypus import Flowable

from tussock.reports.content.answers import SurveyContent
from tussock.reports.corps.layout import build_corps_data_sheet
from tussock.reports.layouts.agency import build_agency_layout
from tussock.reports.layouts.cram import build_cram_layout
from tussock.reports.layouts.general import build_general_layout
from tussock.reports.pdf.style import Brand

LAYOUTS: dict[str, Callable[[SurveyContent, Brand], list[Flowable]]] = {
    "agencyForm": build_agency_layout,
    "cramScoreSheet": build_cram_layout,
    "corpsDataSheet": build_corps_data_sheet,
}


def build_survey_layout(survey: SurveyContent, brand: Brand) -> list[Flowable]:
    build_layout = LAYOUTS.get(survey.form.properties.report_layout, build_general_layout)
    return build_layout(survey, brand)
