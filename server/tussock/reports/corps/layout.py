"""Assembles one sampling point's data sheet."""

from dataclasses import replace

from pydantic import ValidationError
from reportlab.platypus import Flowable, PageBreak

from tussock.reports.content.answers import SurveyContent
from tussock.reports.corps.header import build_header
from tussock.reports.corps.hydrology import build_hydrology
from tussock.reports.corps.regions import REGION_FORMS
from tussock.reports.corps.sheet import read_sheet
from tussock.reports.corps.soil import build_soil
from tussock.reports.corps.vegetation import build_vegetation, build_vegetation_continuation
from tussock.reports.layouts.general import build_general_layout
from tussock.reports.pdf.document import FooterText
from tussock.reports.pdf.style import Brand
from tussock.templates.service import load_library

HYDROLOGY_FIRST_SECTIONS = [build_hydrology, build_vegetation, build_soil]
VEGETATION_FIRST_SECTIONS = [build_vegetation, build_soil, build_hydrology]


def build_added_fields(survey: SurveyContent, brand: Brand) -> list[Flowable]:
    """Return a page for the fields that an organization added to its copy of the template."""
    built_in_keys = {field["key"] for field in load_library()["wetlandDetermination"].fields}
    answers = {
        key: answer for key, answer in survey.values.answers.items() if key not in built_in_keys
    }
    if not answers:
        return []
    added_part = replace(survey, values=replace(survey.values, answers=answers))
    return [PageBreak(), *build_general_layout(added_part, brand)]


def build_corps_data_sheet(survey: SurveyContent, brand: Brand) -> list[Flowable]:
    """Print survey on its region's form.

    A survey with no region or with unreadable results fits no form, so its values are printed in
    the general layout.
    """
    try:
        sheet = read_sheet(survey)
    except ValidationError:
        return build_general_layout(survey, brand)
    if sheet.results.site.region_code not in REGION_FORMS:
        return build_general_layout(survey, brand)

    form = sheet.region_form
    region_name = sheet.results.site.region_name
    sections = HYDROLOGY_FIRST_SECTIONS if form.is_hydrology_first else VEGETATION_FIRST_SECTIONS
    flowables: list[Flowable] = [
        FooterText(f"Based on ENG FORM {form.form_number}, SEP 2024 · {region_name} – Version 2.0")
    ]
    for build_section in [build_header, *sections, build_vegetation_continuation]:
        flowables += build_section(sheet)
    return flowables + build_added_fields(survey, brand)
