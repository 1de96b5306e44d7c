"""Restoring a backup. A phone gives a lost version back by pushing it as it was pulled."""

from contextlib import contextmanager
from uuid import UUID

import pytest
from sqlmodel import Session, SQLModel, func, select

from tests.factories import (
    build_photo,
    build_point,
    build_project,
    build_survey,
    build_template,
    edit_record,
)
from tussock.sync.clock import read_checkpoint

EAST = {"site": "East"}
WEST = {"site": "West"}


@pytest.fixture
def data_loss(engine, team, project):
    """A context manager that backs the organization up on entry and restores it on exit."""
    tables = [
        table
        for table in SQLModel.metadata.sorted_tables
        if "org_id" in table.c and table.name != "user_account"
    ]

    @contextmanager
    def back_up_and_restore():
        with engine.connect() as connection:
            backup = {
                table: connection.execute(table.select().where(table.c.org_id == team.org_id))
                .mappings()
                .all()
                for table in tables
            }
        yield
        with Session(engine) as session, session.begin():
            # A real restore outlasts the few milliseconds by which stamps can lead the clock.
            session.exec(select(func.pg_sleep_until(read_checkpoint(session, UUID(team.org_id)))))
            for table in reversed(tables):
                session.exec(table.delete().where(table.c.org_id == team.org_id))
            for table, rows in backup.items():
                if rows:
                    session.connection().execute(table.insert(), [dict(row) for row in rows])

    return back_up_and_restore


@pytest.fixture
def draft(team, project):
    return team.technician.save(build_survey(project, team.technician))


def save_and_pull(caller, survey):
    caller.save(survey)
    return caller.list_records("survey")[-1]


def approve_survey(team, draft):
    submitted = team.technician.save(edit_record(draft, status="submitted"))
    return save_and_pull(team.manager, edit_record(submitted, status="approved"))


def list_values(team, record_type):
    return [record["values"] for record in team.manager.list_records(record_type)]


def test_pull_with_a_lost_checkpoint_returns_the_time_of_the_backup(team, project, data_loss):
    backup_checkpoint = team.manager.pull()["checkpoint"]
    with data_loss():
        team.technician.save(build_survey(project, team.technician))
        lost_checkpoint = team.manager.pull()["checkpoint"]
    team.second_technician.save(build_survey(project, team.second_technician))

    assert team.manager.pull(checkpoint=lost_checkpoint) == {"restoredTo": backup_checkpoint}


def test_lost_checkpoint_is_detected_beside_a_later_known_one(team, project, data_loss):
    backup_checkpoint = team.manager.pull()["checkpoint"]
    with data_loss():
        team.technician.save(build_survey(project, team.technician))
        lost_checkpoint = team.manager.pull()["checkpoint"]
    team.technician.save(build_survey(project, team.technician))
    known_checkpoint = team.manager.pull()["checkpoint"]

    response = team.manager.pull(checkpoint=[lost_checkpoint, known_checkpoint])

    assert response == {"restoredTo": backup_checkpoint}


def test_push_with_a_lost_checkpoint_applies_nothing(team, project, data_loss):
    body = {
        "deviceId": team.technician.device_id,
        "records": [build_survey(project, team.technician)],
    }
    with data_loss():
        checkpoint = team.technician.post("/sync/push", json=body).json()["checkpoint"]

    response = team.technician.post("/sync/push", json=body, params={"checkpoint": checkpoint})

    assert list(response.json()) == ["restoredTo"]
    assert list_values(team, "survey") == []


def test_any_member_restores_an_approved_survey_with_its_history(team, project, data_loss):
    with data_loss():
        approved = approve_survey(team, build_survey(project, team.technician))

    restored = save_and_pull(team.second_technician, approved)

    assert restored | {"receipt": None} == approved | {"receipt": None}


def test_approval_of_a_lost_submission_restores_and_approves_it(team, project, data_loss):
    with data_loss():
        submission = build_survey(project, team.technician, status="submitted")
        submitted = save_and_pull(team.technician, submission)

    approved = save_and_pull(team.manager, edit_record(submitted, status="approved"))

    assert [event["userId"] for event in approved["history"]] == [
        team.technician.id,
        team.manager.id,
    ]


def test_technician_restores_a_project_with_its_template_survey_and_attachments(team, data_loss):
    since = team.technician.pull()["nextSince"]
    with data_loss():
        template = build_template()
        project = build_project(memberIds=[team.technician.id], templateIds=[template["id"]])
        survey = build_survey(project, team.admin)
        point, photo = build_point(survey, lat=38), build_photo(survey)
        survey["values"] = {"location": point["id"], "photos": [photo["id"]]}
        team.admin.save(template, project, survey, point, photo)
        records = team.technician.pull(since=since)["records"]

    results = team.technician.push(*records)

    assert [result["status"] for result in results] == ["applied"] * 5


def test_author_restores_a_conflict(team, draft, data_loss):
    point = build_point(draft, lat=38)
    team.technician.save(edit_record(draft, values={"location": point["id"]}), point)
    with data_loss():
        team.technician.add_device().save(edit_record(draft, delay_seconds=60, values=WEST))
        [conflict] = team.technician.list_records("surveyConflict")
    # JavaScript has one number type.
    conflict["points"][0]["lat"] = 38

    team.technician.save(conflict)

    assert list_values(team, "surveyConflict") == [{"location": point["id"]}]


@pytest.mark.parametrize(
    "changes",
    [
        {"values": EAST},
        {"history": []},
        {"receipt": "2030-01-01T00:00:00.000Z/AAAA"},
        {"receipt": "x"},
    ],
)
def test_approved_survey_that_does_not_match_its_receipt_is_rejected(
    team, project, data_loss, changes
):
    with data_loss():
        approved = approve_survey(team, build_survey(project, team.technician))

    [result] = team.technician.push(approved | changes)

    assert result["reason"] == "A survey must be submitted before it is reviewed."


def test_receipt_of_a_version_that_was_not_lost_grants_nothing(team, draft):
    [old_version] = team.second_technician.list_records("survey")
    team.technician.save(edit_record(draft, values=EAST))

    [result] = team.second_technician.push(old_version)

    assert result["reason"] == "Only its author can change a survey."


def test_non_member_cannot_restore_a_survey(team, project, data_loss):
    with data_loss():
        survey = save_and_pull(team.technician, build_survey(project, team.technician))

    assert team.non_member.push(survey)[0]["status"] == "rejected"


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
def test_two_lost_versions_restore_the_later_without_a_conflict(team, draft, data_loss, order):
    with data_loss():
        first = save_and_pull(team.technician, edit_record(draft, values=EAST))
        versions = [first, save_and_pull(team.technician, edit_record(first, values=WEST))]

    for index in order:
        team.manager.add_device().push(versions[index])

    assert (list_values(team, "survey"), list_values(team, "surveyConflict")) == ([WEST], [])


def test_edit_of_a_lost_version_applies_without_a_conflict(team, draft, data_loss):
    with data_loss():
        lost = save_and_pull(team.technician, edit_record(draft, values=EAST))

    team.technician.save(edit_record(lost, values=WEST))
    team.manager.push(lost)

    assert (list_values(team, "survey"), list_values(team, "surveyConflict")) == ([WEST], [])


@pytest.mark.parametrize(
    ("delay_seconds", "expected"), [(1, ([EAST], [WEST])), (60, ([WEST], [EAST]))]
)
def test_lost_version_and_an_edit_since_the_restore_are_both_kept(
    team, draft, data_loss, delay_seconds, expected
):
    with data_loss():
        lost = save_and_pull(team.technician, edit_record(draft, delay_seconds=30, values=EAST))
    team.technician.add_device().save(edit_record(draft, delay_seconds, values=WEST))

    team.manager.push(lost)

    assert (list_values(team, "survey"), list_values(team, "surveyConflict")) == expected


def test_lost_approval_replaces_a_newer_draft(team, draft, data_loss):
    with data_loss():
        approved = approve_survey(team, draft)
    team.technician.add_device().save(edit_record(draft, delay_seconds=60, values=WEST))

    restored = save_and_pull(team.manager, approved)

    assert (restored["status"], list_values(team, "surveyConflict")) == ("approved", [WEST])
