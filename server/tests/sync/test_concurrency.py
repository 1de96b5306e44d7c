from concurrent.futures import ThreadPoolExecutor, wait
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import UUID

from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlmodel import Session

from tests.factories import build_survey, edit_record
from tussock.main import create_app
from tussock.surveys.models import Survey
from tussock.sync.clock import lock_org, stamp_rows


def pull_survey_ids(caller, since):
    page = caller.pull(since=since)
    return [record["id"] for record in page["records"]], page["nextSince"]


def test_slow_transaction_is_delivered_before_a_later_one(team, project, engine):
    slow_survey = team.technician.save(build_survey(project, team.technician))
    fast_survey = build_survey(project, team.technician)
    since = team.manager.pull()["nextSince"]

    with ThreadPoolExecutor() as executor, Session(engine) as session, session.begin():
        stamp_rows(session, UUID(team.org_id), [session.get(Survey, slow_survey["id"])])
        wait([executor.submit(team.technician.save, fast_survey)], timeout=0.5)
        early_ids, since = pull_survey_ids(team.manager, since)
    late_ids, _ = pull_survey_ids(team.manager, since)

    assert (early_ids, late_ids) == ([], [slow_survey["id"], fast_survey["id"]])


def test_pull_reads_membership_and_records_from_one_snapshot(team, project, engine):
    since = team.technician.pull()["nextSince"]
    pending_records = [
        build_survey(project, team.manager),
        edit_record(project, memberIds=[team.manager.id]),
    ]

    def push_during_pull(statement, **_):
        if "org_sync_state" in statement and pending_records:
            team.manager.save(pending_records.pop(), pending_records.pop())

    event.listen(engine, "before_cursor_execute", push_during_pull, named=True)
    page = team.technician.pull(since=since)
    event.remove(engine, "before_cursor_execute", push_during_pull)

    assert (pending_records, page["records"], page["nextSince"]) == ([], [], since)


def test_survey_is_delivered_after_the_server_clock_steps_back(team, project, engine):
    with Session(engine) as session, session.begin():
        lock_org(session, UUID(team.org_id)).last_synced_at = datetime.now(UTC) + timedelta(days=1)
    since = team.manager.pull()["nextSince"]

    survey = team.technician.save(build_survey(project, team.technician))

    assert pull_survey_ids(team.manager, since)[0] == [survey["id"]]


def test_reader_receives_each_survey_once_from_writers_on_two_servers(team, project, settings):
    surveys = [build_survey(project, team.technician) for _ in range(40)]
    since = team.manager.pull()["nextSince"]
    pulled_ids = []

    with TestClient(create_app(settings)) as client, ThreadPoolExecutor(8) as executor:
        writers = [team.technician, replace(team.technician, client=client)]
        futures = [
            executor.submit(writers[index % 2].save, survey) for index, survey in enumerate(surveys)
        ]
        is_finished = False
        while not is_finished:
            is_finished = all(future.done() for future in futures)
            page_ids, since = pull_survey_ids(team.manager, since)
            pulled_ids += page_ids

    assert sorted(pulled_ids) == sorted(survey["id"] for survey in surveys)


def test_200_simultaneous_pushes_all_apply(team, project):
    surveys = [build_survey(project, team.technician) for _ in range(200)]

    with ThreadPoolExecutor(200) as executor:
        results = list(executor.map(team.technician.push, surveys))

    assert [result["status"] for [result] in results] == ["applied"] * 200
