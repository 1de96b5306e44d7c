from tests.factories import build_survey, edit_record


def test_pushed_survey_reaches_another_member(team, project):
    survey = team.technician.save(build_survey(project, team.technician))

    [pulled] = team.manager.list_records("survey")

    assert (pulled["values"], pulled["updatedAt"]) == (survey["values"], survey["updatedAt"])


def test_draft_that_meets_an_approved_survey_is_kept_as_a_conflict(team, project):
    survey = team.technician.save(build_survey(project, team.technician, status="submitted"))
    team.manager.save(edit_record(survey, status="approved"))

    [result] = team.technician.push(
        edit_record(survey, delay_seconds=60, status="draft", values={"site": "South"})
    )

    [conflict] = team.manager.list_records("surveyConflict")
    assert (result["status"], result["record"]["status"]) == ("conflict", "approved")
    assert conflict["values"] == {"site": "South"}
