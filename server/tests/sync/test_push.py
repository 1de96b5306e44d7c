"""Rules that only the real server has. test/contract covers those it shares with the fake one."""

import json

import pytest

from tests.factories import (
    build_point,
    build_project,
    build_record,
    build_survey,
    build_template,
    edit_record,
)


def test_survey_of_another_organization_is_rejected(team, other_team, project):
    survey = team.technician.save(build_survey(project, team.technician))

    [result] = other_team.admin.push(edit_record(survey, name="Renamed"))

    assert result == {"status": "rejected", "reason": "It does not belong to your organization."}


def test_new_survey_in_a_project_of_another_organization_is_rejected(other_team, project):
    [result] = other_team.admin.push(build_survey(project, other_team.admin))

    assert result["status"] == "rejected"


def test_survey_with_a_template_of_another_organization_is_rejected(team, other_team, project):
    template = other_team.admin.save(build_template())

    [result] = team.technician.push(
        build_survey(project, team.technician, templateId=template["id"])
    )

    assert result["reason"] == "This survey's template is not on the server."


def test_records_apply_parent_first_whatever_their_order(team):
    template = build_template()
    project = build_project(templateIds=[template["id"]])
    survey = build_survey(project, team.admin)

    results = team.admin.push(build_point(survey), survey, project, template)

    assert [result["status"] for result in results] == ["applied"] * 4


def test_new_favorite_is_stored(team):
    fields = {"userId": team.technician.id, "speciesId": "salix-exigua"}

    team.technician.save(build_record("favorite", fields))

    assert team.technician.list_records("favorite")[0]["speciesId"] == "salix-exigua"


def test_second_copy_of_a_record_in_one_push_is_rejected(team, project):
    survey = build_survey(project, team.technician)

    results = team.technician.push(survey, survey)

    assert [result["status"] for result in results] == ["applied", "rejected"]


@pytest.mark.parametrize(
    "changes",
    [
        {"values": {"site": "\ud83c"}},
        {"values": {"\ud83c": 1}},
        {"values": {"slope": float("nan")}},
        {"values": {"slope": float("inf")}},
        {"values": {"rows": json.loads("[" * 300 + "]" * 300)}},
        {"values": {"rows": json.loads("[" * 220 + "]" * 220)}},
        {"values": []},
        {"name": "a\x00"},
        {"name": "\ud83c"},
        {"name": " "},
        {"history": [{"comment": "\ud83c"}]},
        {"id": "7"},
        {"type": ["survey"]},
        {"status": "archived"},
        {"updatedAt": "9999-12-31T23:59:59.999Z"},
        {"updatedAt": "2026-06-30T17:00:00"},
        {"receipt": "é"},
    ],
)
def test_malformed_record_is_rejected_alone(team, project, changes):
    records = [
        build_survey(project, team.technician) | changes,
        build_survey(project, team.technician),
    ]
    body = json.dumps({"deviceId": team.technician.device_id, "records": records})

    results = team.technician.post("/sync/push", content=body).json()["results"]

    assert [result["status"] for result in results] == ["rejected", "applied"]


@pytest.mark.parametrize("value_json", [b"1e999", b'"\xff"'], ids=["overflow", "invalid UTF-8"])
def test_record_with_an_unreadable_value_is_rejected_alone(team, project, value_json):
    records = [
        build_survey(project, team.technician, values={"slope": "PLACEHOLDER"}),
        build_survey(project, team.technician),
    ]
    body = json.dumps({"deviceId": team.technician.device_id, "records": records}).encode()

    response = team.technician.post(
        "/sync/push", content=body.replace(b'"PLACEHOLDER"', value_json)
    )

    assert [result["status"] for result in response.json()["results"]] == ["rejected", "applied"]


def test_text_that_resembles_an_invalid_value_is_kept(team, project):
    values = {"site": 'NaN Infinity \\u0000 Kāneʻohe 🌾 "records":[]', "lat": 38.50000001}

    team.technician.save(build_survey(project, team.technician, values=values))

    assert team.manager.list_records("survey")[0]["values"] == values
