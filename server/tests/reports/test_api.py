from tests.reports.support import create_pdf, save_survey


def test_report_prints_the_chosen_survey(team, project, template):
    survey = save_survey(team, project, template, {"site": "North swale"})

    pdf = create_pdf(team.manager, survey)

    assert "Site North swale" in pdf.text
