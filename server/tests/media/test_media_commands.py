import os
from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import update
from typer.testing import CliRunner

from tests.factories import build_photo, build_survey, create_id, edit_record
from tussock.media.cli import app
from tussock.surveys.models import Photo


@pytest.fixture
def run_media_command(settings):
    env = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }

    def run_command(*arguments, **variables):
        return CliRunner().invoke(app, arguments, env=env | variables, catch_exceptions=False)

    return run_command


def delete_photo(engine, caller, survey, photo, days_ago):
    caller.save(edit_record(survey, values={}), edit_record(photo, deleted=True))
    synced_at = datetime.now(UTC) - timedelta(days=days_ago)
    with engine.begin() as connection:
        connection.execute(update(Photo).where(Photo.id == photo["id"]).values(synced_at=synced_at))


def test_check_media_lists_a_missing_file_and_changes_nothing(
    team, settings, photo_path, run_media_command
):
    (settings.media_directory / photo_path).unlink()

    result = run_media_command("check-media")

    assert (result.exit_code, photo_path in result.output) == (1, True)
    assert team.manager.list_records("photo")[0]["remotePath"] == photo_path


def test_request_uploads_clears_the_remote_path_of_a_missing_file(
    team, settings, photo_path, run_media_command
):
    (settings.media_directory / photo_path).unlink()
    since = team.technician.pull()["nextSince"]

    run_media_command("check-media", "--request-uploads")

    assert team.technician.list_records("photo", since=since)[0]["remotePath"] is None


def test_request_uploads_changes_nothing_when_the_media_directory_does_not_exist(
    team, tmp_path, photo_path, run_media_command
):
    run_media_command("check-media", "--request-uploads", MEDIA_DIRECTORY=str(tmp_path / "typo"))

    assert team.manager.get(f"/media/{photo_path}").status_code == 200


@pytest.mark.usefixtures("photo_path")
@pytest.mark.parametrize(("days_ago", "expected_file_count"), [(29, 4), (31, 0)])
def test_purge_media_removes_a_file_and_its_renditions_30_days_after_deletion(
    engine, team, survey, photo, run_media_command, list_stored_names, days_ago, expected_file_count
):
    delete_photo(engine, team.technician, survey, photo, days_ago)

    run_media_command("purge-media")

    assert len(list_stored_names()) == expected_file_count


def test_purge_media_keeps_a_file_that_another_record_shares(
    engine, team, project, survey, photo, photo_path, run_media_command
):
    copy_id = create_id()
    other_survey = build_survey(project, team.technician, values={"photos": [copy_id]})
    team.technician.save(other_survey, build_photo(other_survey, id=copy_id, mediaId=photo["id"]))
    delete_photo(engine, team.technician, survey, photo, days_ago=31)

    run_media_command("purge-media")

    assert team.manager.get(f"/media/{photo_path}").status_code == 200


def test_purge_media_removes_an_abandoned_staging_directory(settings, run_media_command):
    directory = settings.media_directory / "staging" / "abandoned"
    directory.mkdir(parents=True)
    os.utime(directory, (0, 0))

    run_media_command("purge-media")

    assert not directory.exists()
