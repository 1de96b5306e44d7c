"""Loads the surveys that a report or export covers."""

import re
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from pydantic import ValidationError
from sqlmodel import Session, col, select

from tussock.accounts.models import User
from tussock.projects.models import Project
from tussock.reports.content.answers import Row, SurveyContent
from tussock.reports.content.attachments import Attachments
from tussock.reports.content.confidentiality import (
    find_confidential_fields,
    inherit_confidentiality,
)
from tussock.reports.content.form import Form
from tussock.reports.content.layers import Layer, load_layers
from tussock.reports.content.reader import SurveyReader
from tussock.reports.schemas import SelectionRequest
from tussock.surveys.models import Survey
from tussock.templates.models import Template


class SelectionError(Exception):
    """The selection cannot be printed. The message is a sentence for the user."""


@dataclass(frozen=True)
class Selection:
    project: Project
    layers: list[Layer]
    surveys: list[SurveyContent]

    @property
    def includes_confidential_locations(self) -> bool:
        return any(survey.includes_confidential_locations for survey in self.surveys)

    @property
    def withholds_locations(self) -> bool:
        return any(survey.withholds_locations for survey in self.surveys)


def build_natural_sort_key(name: str) -> list[str | int]:
    """Return a key that sorts "SP-2" before "SP-10"."""
    parts = re.split(r"(\d+)", name.casefold())
    return [int(part) if index % 2 else part for index, part in enumerate(parts)]


def parse_form(template: Template) -> Form:
    try:
        return Form.model_validate(template.model_dump())
    except ValidationError as error:
        location = ".".join(str(part) for part in error.errors()[0]["loc"])
        raise SelectionError(
            f'The form "{template.name}" cannot be printed because its setting {location} is not '
            "valid. Leave its surveys out and try again."
        ) from error


def load_forms(session: Session, template_ids: set[UUID]) -> dict[UUID, Form]:
    templates = session.exec(select(Template).where(col(Template.id).in_(template_ids)))
    forms = {template.id: parse_form(template) for template in templates}
    for form in forms.values():
        versions = select(Template).where(Template.family_id == form.family_id)
        latest = session.exec(versions.order_by(col(Template.version).desc()).limit(1)).one()
        if latest.version > form.version:
            inherit_confidentiality(form, parse_form(latest))
    return forms


def load_surveys(session: Session, request: SelectionRequest) -> list[Survey]:
    statement = select(Survey).where(
        Survey.project_id == request.project_id,
        col(Survey.id).in_(request.survey_ids),
        ~col(Survey.deleted),
    )
    surveys = list(session.exec(statement))
    if missing_count := len(set(request.survey_ids)) - len(surveys):
        raise SelectionError(
            f"The server does not have {missing_count} of the chosen surveys. Sync and try again."
        )
    return surveys


def load_selection(session: Session, media_directory: Path, request: SelectionRequest) -> Selection:
    """Return the requested surveys ordered by form and name. The caller checks project access."""
    project = session.get_one(Project, request.project_id)
    surveys = load_surveys(session, request)
    forms = load_forms(session, {survey.template_id for survey in surveys})
    confidential_fields = {key: find_confidential_fields(form) for key, form in forms.items()}
    users = session.exec(select(User).where(User.org_id == project.org_id))
    user_names = {str(user.id): user.display_name for user in users}
    attachments = Attachments(session, media_directory, request.survey_ids)

    def read_survey(survey: Survey) -> SurveyContent:
        form = forms[survey.template_id]
        fields = confidential_fields[survey.template_id]
        is_confidential = form.properties.is_confidential or bool(fields)
        withholds_locations = is_confidential and not request.includes_confidential_locations
        reader = SurveyReader(survey.id, attachments, fields, withholds_locations)
        approvals = [event for event in survey.history if event["status"] == "approved"]
        return SurveyContent(
            id=survey.id,
            name=survey.name,
            status=survey.status,
            author_name=user_names[str(survey.author_id)],
            approver_name=user_names[approvals[-1]["userId"]] if approvals else "",
            project=project,
            form=form,
            values=Row(str(survey.id), reader.read_answers(form.ordered_fields, survey.values)),
            includes_confidential_locations=is_confidential and not withholds_locations,
            withholds_locations=withholds_locations,
        )

    surveys.sort(
        key=lambda survey: (
            forms[survey.template_id].name,
            build_natural_sort_key(survey.name),
            survey.created_at,
            survey.id,
        )
    )
    contents = [read_survey(survey) for survey in surveys]
    # A layer, such as the result of a records search, can outline the withheld sites.
    omits_layers = any(content.withholds_locations for content in contents)
    layers = [] if omits_layers else load_layers(session, media_directory, project.id)
    return Selection(project, layers, contents)
