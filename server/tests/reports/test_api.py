import os
from concurrent.futures import ThreadPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from contextlib import contextmanager
from multiprocessing import active_children

import pytest

from tests.factories import build_project, create_id, edit_record
from tests.reports.support import (
    build_boundary,
    build_field,
    create_pdf,
    request_export,
    request_report,
    save_layer,
    save_survey,
)
from tussock.media.storage import get_media_path


def test_report_record_syncs_with_its_page_count_and_size(team, survey):
    pdf = create_pdf(team.manager, survey)

    [pulled] = team.admin.list_records("report")
    assert pulled.items() >= pdf.record.items()
    assert (pdf.record["pageCount"], pdf.record["sizeBytes"]) == (3, len(pdf.content))


@pytest.mark.parametrize(("role", "status_code"), [("technician", 403), ("non_member", 404)])
def test_only_a_manager_of_the_project_can_use_the_routes(team, survey, role, status_code):
    record = create_pdf(team.manager, survey).record
    caller = getattr(team, role)

    responses = [
        request_report(caller, survey),
        request_export(caller, "excel", survey),
        caller.get(f"/{record['pdfPath']}"),
        caller.request("DELETE", f"/reports/{record['id']}"),
    ]

    assert [response.status_code for response in responses] == [status_code] * 4


def test_download_returns_404_for_a_report_of_another_org(team, other_team, survey):
    record = create_pdf(team.manager, survey).record

    assert other_team.admin.get(f"/{record['pdfPath']}").status_code == 404


def test_media_route_does_not_serve_a_report(team, survey):
    record = create_pdf(team.manager, survey).record

    assert team.technician.get(f"/media/{record['pdfPath']}").status_code == 404


def test_returns_409_for_a_survey_of_another_project(team, template, survey):
    other_project = team.admin.save(
        build_project(memberIds=[team.technician.id], templateIds=[template["id"]])
    )
    other_survey = save_survey(team, other_project, template, {})

    response = request_report(team.manager, survey, other_survey)

    assert response.status_code == 409
    assert response.json()["detail"].startswith("The server does not have 1 of the chosen surveys")


def test_returns_409_for_the_branding_of_another_org(team, other_team, survey):
    response = request_report(team.manager, survey, brandingProfileId=other_team.org_id)

    assert response.status_code == 409


def test_names_the_limit_above_500_surveys(team, survey):
    response = request_report(team.manager, survey, surveyIds=[create_id() for _ in range(501)])

    assert response.json()["detail"] == "A report or export can hold at most 500 surveys."


def test_names_the_invalid_setting_of_a_malformed_template(team, add_survey):
    survey = add_survey([build_field("rows", "table", columns=7)], {})

    response = request_report(team.manager, survey)

    assert "its setting fields.0.columns is not valid" in response.json()["detail"]


def test_delete_removes_the_file_and_syncs_a_tombstone(team, settings, survey):
    record = create_pdf(team.manager, survey).record

    team.manager.request("DELETE", f"/reports/{record['id']}").raise_for_status()

    assert not (settings.media_directory / record["pdfPath"]).exists()
    assert team.admin.list_records("report")[0]["deleted"] is True


@pytest.fixture
def pause_report(team, project, settings, add_survey):
    """A context that holds a report in mid-build, and yields the future of its response."""
    boundary = build_boundary((38.5, -121.4), (38.501, -121.4), (38.5, -121.401))
    survey = add_survey([build_field("edge", "geometry")], {"edge": boundary})
    save_layer(team, project, "Parcels")
    # The worker blocks reading the layer while its file is an open named pipe.
    path = get_media_path(
        settings.media_directory, team.admin.list_records("mapLayer")[0]["remotePath"]
    )
    path.unlink()
    os.mkfifo(path)

    @contextmanager
    def hold_layer_open():
        with ThreadPoolExecutor() as executor:
            future = executor.submit(request_report, team.manager, survey)
            with path.open("wb"):
                yield future

    return hold_layer_open


def test_building_holds_no_pooled_connection_or_sync_lock(team, engine, survey, pause_report):
    with pause_report() as future:
        assert engine.pool.checkedout() == 0
        team.technician.save(edit_record(survey, name="SV-JM-02"))

    assert future.result().status_code == 201


def test_killed_build_leaves_no_report_and_blocks_no_later_one(team, survey, pause_report):
    with pause_report() as future:
        [worker] = active_children()
        worker.kill()
        assert isinstance(future.exception(), BrokenProcessPool)

    assert team.manager.list_records("report") == []
    assert request_report(team.manager, survey).status_code == 201
