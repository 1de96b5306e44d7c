import pytest

from tests.reports.support import build_field, create_pdf, save_survey


@pytest.mark.parametrize("site", ["北侧湿地", "きたの湿地", "북쪽 습지", "North 湿地 <2>"])
def test_prints_a_cjk_answer(team, project, template, site):
    survey = save_survey(team, project, template, {"site": site})

    assert site in create_pdf(team.manager, survey).text


def test_contents_list_a_cjk_survey_name(team, project, template):
    survey = save_survey(team, project, template, {}, name="湿地-01")

    contents, _, _ = create_pdf(team.manager, survey).page_texts[1].rpartition("Summary")

    assert "湿地-01" in contents


def test_prints_a_checked_cjk_option(team, add_survey):
    field = build_field("habitat", "choice", options=["湿地", "森林"])
    survey = add_survey([field], {"habitat": "森林"}, {"reportLayout": "agencyForm"})

    assert "☐ 湿地 ☒ 森林" in create_pdf(team.manager, survey).text
