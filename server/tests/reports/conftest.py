import pytest

from tests.reports.support import save_survey, save_template


@pytest.fixture
def add_survey(team, project):
    """A function that saves a survey of values on a new template of fields."""

    def save_with_template(fields, values, properties=None, **overrides):
        template = save_template(team, *fields, properties=properties or {})
        return save_survey(team, project, template, values, **overrides)

    return save_with_template


@pytest.fixture
def survey(team, project, template):
    return save_survey(team, project, template, {"site": "North swale"})
