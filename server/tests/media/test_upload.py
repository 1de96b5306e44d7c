from concurrent.futures import ThreadPoolExecutor

import pytest
from PIL import Image

from tests.factories import build_photo, build_survey, create_id, edit_record
from tests.media_support import PDF_BYTES, build_jpeg, encode_image, post_media, upload_media

MAX_DOCUMENT_BYTES = 52_428_800
HEIC_BYTES = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


@pytest.mark.parametrize(
    ("kind", "content", "mime"),
    [
        ("photo", build_jpeg(), "image/jpeg"),
        ("drawing", encode_image(Image.new("L", (8, 8)), "PNG"), "image/png"),
        ("document", PDF_BYTES, "application/pdf"),
        ("document", b"\r\n\xef\xbb\xbf" + PDF_BYTES, "application/pdf"),
        ("layer", b'\xef\xbb\xbf {"type": "FeatureCollection"}', "application/json"),
        ("imagery", b"SQLite format 3\x00", "application/vnd.sqlite3"),
    ],
    ids=["photo", "drawing", "document", "document with a preamble", "layer", "imagery"],
)
def test_download_returns_the_uploaded_bytes_and_their_type(team, project, kind, content, mime):
    remote_path = upload_media(team.technician, project, content, kind)

    response = team.manager.get(f"/media/{remote_path}")

    assert (response.content, response.headers["content-type"]) == (content, mime)


def test_remote_path_ignores_the_file_name(team, project):
    media_id = create_id()

    remote_path = upload_media(
        team.technician, project, PDF_BYTES, "document", media_id, file_name="../../permit.html"
    )

    assert remote_path == f"{team.org_id}/{project['id']}/{media_id}.pdf"


def test_eight_resends_two_at_once_store_one_file(team, project, list_stored_names):
    media_id = create_id()

    def send_upload(_):
        return upload_media(team.technician, project, PDF_BYTES, "document", media_id)

    with ThreadPoolExecutor(2) as executor:
        remote_paths = set(executor.map(send_upload, range(8)))

    assert len(remote_paths) == 1
    assert list_stored_names() == [f"{media_id}.pdf"]


def test_second_upload_of_an_id_does_not_replace_the_file(team, project):
    media_id, content = create_id(), build_jpeg()
    upload_media(team.technician, project, content, media_id=media_id)

    remote_path = upload_media(team.manager, project, build_jpeg(color="red"), media_id=media_id)

    assert team.manager.get(f"/media/{remote_path}").content == content


def test_upload_restores_a_file_that_is_missing_from_disk(team, project, settings):
    media_id = create_id()
    remote_path = upload_media(team.technician, project, PDF_BYTES, "document", media_id)
    (settings.media_directory / remote_path).unlink()

    upload_media(team.technician, project, PDF_BYTES, "document", media_id)

    assert team.manager.get(f"/media/{remote_path}").content == PDF_BYTES


def test_upload_after_the_push_delivers_remote_path_to_every_owner(team, project, survey):
    photo = team.technician.save(build_photo(survey))
    team.technician.save(build_photo(survey, mediaId=photo["mediaId"]))
    since = team.manager.pull()["nextSince"]

    remote_path = upload_media(team.technician, project, build_jpeg(), media_id=photo["mediaId"])

    photos = team.manager.list_records("photo", since=since)
    assert [record["remotePath"] for record in photos] == [remote_path, remote_path]


def test_push_after_the_upload_returns_remote_path(team, project, survey):
    photo = build_photo(survey)
    remote_path = upload_media(team.technician, project, build_jpeg(), media_id=photo["mediaId"])

    [result] = team.technician.push(photo)

    assert result["serverFields"]["remotePath"] == remote_path


def test_photo_uploads_after_its_survey_is_approved(team, project):
    survey = build_survey(project, team.technician, status="submitted")
    photo = build_photo(survey)
    survey["values"] = {"photos": [photo["id"]]}
    team.technician.save(survey, photo)
    team.manager.save(edit_record(survey, status="approved"))

    remote_path = upload_media(team.technician, project, build_jpeg(), media_id=photo["mediaId"])

    assert team.manager.list_records("photo")[0]["remotePath"] == remote_path


def test_accepts_a_document_of_exactly_50_mb(team, project):
    response = post_media(team.manager, project, PDF_BYTES.ljust(MAX_DOCUMENT_BYTES), "document")

    assert response.status_code == 200


def test_returns_413_and_stores_nothing_one_byte_over_50_mb(team, project, list_stored_names):
    content = PDF_BYTES.ljust(MAX_DOCUMENT_BYTES + 1)

    response = post_media(team.manager, project, content, "document")

    assert response.status_code == 413
    assert response.json()["detail"] == "This file is over the 50 MB limit."
    assert list_stored_names() == []


def test_returns_413_when_the_file_precedes_the_kind(team):
    parts = [
        ("file", ("logo.jpg", build_jpeg().ljust(5 * 1024 * 1024 + 1))),
        ("id", (None, create_id())),
        ("kind", (None, "logo")),
    ]

    assert team.admin.post("/media", files=parts).status_code == 413


def test_returns_413_above_120_megapixels(team, project):
    content = encode_image(Image.new("1", (11_000, 11_000)), "PNG")

    with pytest.warns(Image.DecompressionBombWarning):
        response = post_media(team.technician, project, content)

    assert response.json()["detail"] == "This image is over the 120 megapixel limit."


@pytest.mark.parametrize(
    ("content", "status_code", "detail"),
    [
        (HEIC_BYTES, 415, "This is a HEIC file, not a JPEG or PNG file."),
        (PDF_BYTES, 415, "This is a PDF file, not a JPEG or PNG file."),
        (b"<html></html>", 415, "This is not a JPEG or PNG file."),
        (b"", 415, "This is not a JPEG or PNG file."),
        (build_jpeg((800, 600))[:2000], 422, "This image is damaged and cannot be read."),
    ],
    ids=["HEIC", "PDF", "HTML", "empty", "truncated"],
)
def test_refuses_other_bytes_named_jpg(
    team, project, list_stored_names, content, status_code, detail
):
    response = post_media(team.technician, project, content)

    assert (response.status_code, response.json()["detail"]) == (status_code, detail)
    assert list_stored_names() == []


@pytest.mark.parametrize("fields", [{"id": "../x"}, {"kind": "video"}, {"projectId": ""}])
def test_returns_422_for_an_invalid_field(team, project, fields):
    data = {"id": create_id(), "kind": "photo", "projectId": project["id"]} | fields

    response = team.technician.post("/media", data=data, files={"file": build_jpeg()})

    assert response.status_code == 422


def test_returns_422_for_a_json_body(team):
    assert team.technician.post("/media", json={}).status_code == 422


def test_returns_400_and_stores_nothing_for_a_truncated_body(
    client, team, project, list_stored_names
):
    data = {"id": create_id(), "kind": "document", "projectId": project["id"]}
    request = client.build_request("POST", "/media", data=data, files={"file": PDF_BYTES * 100})
    headers = {"Content-Type": request.headers["Content-Type"]}

    response = team.technician.post("/media", content=request.read()[:-200], headers=headers)

    assert response.status_code == 400
    assert list_stored_names() == []
