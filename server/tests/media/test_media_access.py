import pytest

from tests.factories import build_photo, build_project, build_survey, edit_record
from tests.media_support import build_jpeg, post_media, upload_media


@pytest.fixture
def photo_url(photo_path):
    return f"/media/{photo_path}"


@pytest.fixture
def other_project(team, template):
    return team.non_member.save(
        build_project(memberIds=[team.non_member.id], templateIds=[template["id"]])
    )


def test_upload_returns_401_without_a_token(client):
    assert client.post("/media", files={"file": build_jpeg()}).status_code == 401


def test_upload_returns_404_to_a_non_member(team, project):
    assert post_media(team.non_member, project, build_jpeg()).status_code == 404


def test_upload_returns_404_to_another_org(other_team, project):
    assert post_media(other_team.admin, project, build_jpeg()).status_code == 404


def test_logo_upload_returns_403_to_a_manager(team):
    assert post_media(team.manager, None, build_jpeg(), "logo").status_code == 403


def test_logo_is_readable_only_within_its_org(team, other_team):
    url = f"/media/{upload_media(team.admin, None, build_jpeg(), 'logo')}"

    assert team.technician.get(url).status_code == 200
    assert other_team.admin.get(url).status_code == 404


def test_download_returns_401_without_a_token(client, photo_url):
    assert client.get(photo_url).status_code == 401


def test_download_returns_404_to_a_non_member(team, photo_url):
    assert team.non_member.get(photo_url).status_code == 404


def test_download_returns_404_to_another_org(other_team, photo_url):
    assert other_team.admin.get(photo_url).status_code == 404


@pytest.mark.parametrize("path", ["unlisted.jpg", "staging/%2e%2e/unlisted.jpg", "a%00b"])
def test_download_returns_404_for_a_path_that_the_server_did_not_issue(team, settings, path):
    (settings.media_directory / "unlisted.jpg").write_bytes(build_jpeg())

    assert team.admin.get(f"/media/{path}").status_code == 404


def test_record_is_not_linked_to_a_file_of_another_project(team, other_project, photo, photo_url):
    survey = team.non_member.save(build_survey(other_project, team.non_member))

    [result] = team.non_member.push(build_photo(survey, mediaId=photo["mediaId"]))

    assert result["serverFields"]["remotePath"] is None


def test_moved_photo_uploads_again_into_its_new_project(team, other_project, photo, photo_url):
    path = upload_media(team.non_member, other_project, build_jpeg(), media_id=photo["mediaId"])

    assert team.non_member.get(f"/media/{path}").status_code == 200


def test_download_returns_404_once_the_survey_is_deleted(team, survey, photo_url):
    team.technician.save(edit_record(survey, deleted=True))

    assert team.manager.get(photo_url).status_code == 404


def test_download_returns_404_for_a_deleted_photo(team, survey, photo, photo_url):
    team.technician.save(edit_record(survey, values={}), edit_record(photo, deleted=True))

    assert team.manager.get(photo_url).status_code == 404


def test_deleted_photo_is_readable_again_after_undo(team, survey, photo, photo_url):
    edited_survey, deleted_photo = edit_record(survey, values={}), edit_record(photo, deleted=True)
    team.technician.save(edited_survey, deleted_photo)

    team.technician.save(
        edit_record(edited_survey, values=survey["values"]),
        edit_record(deleted_photo, deleted=False),
    )

    assert team.manager.get(photo_url).status_code == 200


def test_deleted_photo_stays_readable_while_a_conflict_copy_lists_it(
    team, survey, photo, photo_url
):
    team.technician.save(edit_record(survey, name="Edited on the first phone"))

    team.technician.add_device().save(
        edit_record(survey, 5, values={"photos": []}), edit_record(photo, 5, deleted=True)
    )

    assert team.manager.get(photo_url).status_code == 200
