from sqlalchemy import text

from tests.factories import build_survey


def test_project_of_another_organization_is_not_delivered(team, other_team, project):
    team.technician.save(build_survey(project, team.technician))

    page = other_team.admin.pull(projectId=project["id"])

    assert (page["records"], page["projectIds"]) == ([], [])


def test_member_record_has_no_private_column(team):
    member = team.technician.list_records("member")[0]

    assert member.keys().isdisjoint({"passwordHash", "deviceId", "syncId", "syncedAt"})


def test_page_of_large_surveys_ends_at_its_byte_limit(team, project):
    since = team.manager.pull()["nextSince"]
    values = {"site": "a" * 1_000_000}
    team.technician.save(*(build_survey(project, team.technician, values=values) for _ in range(8)))

    first_page = team.manager.pull(since=since)
    second_page = team.manager.pull(since=first_page["nextSince"])

    assert (len(first_page["records"]), first_page["hasMore"]) == (6, True)
    assert (len(second_page["records"]), second_page["hasMore"]) == (2, False)


def test_page_is_gzipped_for_a_client_that_accepts_it(team):
    response = team.manager.get("/sync/pull", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


def test_page_is_in_brotli_for_a_client_that_accepts_it(team, project):
    response = team.manager.get("/sync/pull", headers={"Accept-Encoding": "gzip, deflate, br"})

    assert response.headers["Content-Encoding"] == "br"
    assert response.json()["projectIds"] == [project["id"]]


def test_lines_count_toward_the_byte_limit(team, project):
    since = team.manager.pull()["nextSince"]
    values = {"site": "a" * 1_000_000}
    team.technician.save(*(build_survey(project, team.technician, values=values) for _ in range(8)))

    response = team.manager.get("/sync/pull", params={"since": since, "format": "lines"})

    assert response.text.count("\n") == 6


def test_values_that_are_stored_with_a_line_break_stay_on_one_line(team, project, engine):
    since = team.manager.pull()["nextSince"]
    survey = team.technician.save(build_survey(project, team.technician))
    with engine.begin() as connection:
        statement = text('UPDATE survey SET "values" = :values_json WHERE id = :id')
        connection.execute(statement, {"values_json": '{\n"slope":3}', "id": survey["id"]})

    response = team.manager.get("/sync/pull", params={"since": since, "format": "lines"})

    assert response.text.split("\n")[0] == '{ "slope":3}'


def test_malformed_cursor_returns_422(team):
    assert team.manager.get("/sync/pull", params={"since": "yesterday"}).status_code == 422
