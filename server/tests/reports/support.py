"""Arranges surveys, requests their report and reads the PDF."""

from dataclasses import dataclass
from functools import cached_property
from io import BytesIO

from pypdf import PdfReader

from tests.factories import build_survey, build_template, edit_record


@dataclass
class Pdf:
    record: dict
    content: bytes

    @cached_property
    def reader(self):
        return PdfReader(BytesIO(self.content))

    @cached_property
    def page_texts(self):
        """Each page's text, with every run of whitespace as one space."""
        return [" ".join(page.extract_text().split()) for page in self.reader.pages]

    @property
    def text(self):
        return " ".join(self.page_texts)


def build_selection(surveys, **options):
    survey_ids = [survey["id"] for survey in surveys]
    return {"projectId": surveys[0]["projectId"], "surveyIds": survey_ids} | options


def request_report(caller, *surveys, **options):
    body = {"title": "Field report"} | build_selection(surveys, **options)
    return caller.post("/reports", json=body)


def create_pdf(caller, *surveys, **options):
    record = request_report(caller, *surveys, **options).raise_for_status().json()
    return Pdf(record, caller.get(f"/{record['pdfPath']}").raise_for_status().content)


def find_library_template(team, library_key):
    templates = team.admin.list_records("template")
    return next(template for template in templates if template["libraryKey"] == library_key)


def save_template(team, *fields, **overrides):
    return team.admin.save(build_template(fields=fields, **overrides))


def save_survey(team, project, template, values, **overrides):
    return team.technician.save(
        build_survey(
            project, team.technician, templateId=template["id"], values=values, **overrides
        )
    )


def approve_survey(team, survey):
    submitted = team.technician.save(edit_record(survey, status="submitted"))
    return team.manager.save(edit_record(submitted, status="approved"))
