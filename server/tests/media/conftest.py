import pytest

from tests.factories import build_photo, build_survey, create_id
from tests.media_support import build_jpeg, upload_media


@pytest.fixture
def survey(team, project):
    values = {"photos": [create_id()]}
    return team.technician.save(build_survey(project, team.technician, values=values))


@pytest.fixture
def photo(team, survey):
    return team.technician.save(build_photo(survey, id=survey["values"]["photos"][0]))


@pytest.fixture
def photo_path(team, project, photo):
    """The remote path of photo's uploaded file."""
    return upload_media(team.technician, project, build_jpeg(), media_id=photo["mediaId"])


@pytest.fixture
def list_stored_names(settings, team):
    """A function that returns the names of the organization's files and of any staged file."""
    directories = [settings.media_directory / name for name in (team.org_id, "staging")]
    return lambda: sorted(
        path.name for directory in directories for path in directory.rglob("*") if path.is_file()
    )
