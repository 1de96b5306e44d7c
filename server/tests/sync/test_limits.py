import gzip
import json

import pytest

from tests.factories import build_survey, build_template

MEGABYTE = 1024 * 1024
GZIP_HEADERS = {"Content-Encoding": "gzip"}


def test_gzipped_push_is_applied(team, project):
    body = {
        "deviceId": team.technician.device_id,
        "records": [build_survey(project, team.technician)],
    }
    content = gzip.compress(json.dumps(body).encode())

    response = team.technician.post("/sync/push", content=content, headers=GZIP_HEADERS)

    assert response.json()["results"][0]["status"] == "applied"


@pytest.mark.parametrize(
    ("encode_body", "headers"),
    [(bytes, {}), (gzip.compress, GZIP_HEADERS), (lambda body: iter([body]), {})],
    ids=["plain", "gzipped", "without Content-Length"],
)
def test_push_above_20_mb_returns_413(team, encode_body, headers):
    content = encode_body(b" " * (20 * MEGABYTE + 1))

    response = team.technician.post("/sync/push", content=content, headers=headers)

    assert (response.status_code, response.json()) == (
        413,
        {"detail": "A request can hold at most 20 MB."},
    )


def test_push_without_a_token_is_refused_before_its_body_is_parsed(client):
    assert client.post("/sync/push", content=b"{").status_code == 401


def test_login_above_1_mb_returns_413(client):
    response = client.post("/auth/login", json={"email": "a" * MEGABYTE, "password": ""})

    assert (response.status_code, response.json()) == (
        413,
        {"detail": "A request can hold at most 1 MB."},
    )


@pytest.mark.parametrize(
    ("content", "headers"),
    [
        (b"{", {}),
        (b"\xff", {}),
        (b"[" * 100_000, {}),
        (b"{}", GZIP_HEADERS),
        (gzip.compress(b"{}")[:-4], GZIP_HEADERS),
    ],
    ids=["invalid JSON", "invalid UTF-8", "deep nesting", "not gzip", "truncated gzip"],
)
def test_unreadable_push_returns_400(team, content, headers):
    assert team.technician.post("/sync/push", content=content, headers=headers).status_code == 400


def test_push_without_a_device_id_returns_422(team):
    response = team.technician.post("/sync/push", json={"records": []})

    assert (response.status_code, response.json()) == (
        422,
        {"detail": "Field required (deviceId)."},
    )


def test_record_that_a_phone_could_not_read_is_rejected(team):
    [result] = team.admin.push(build_template(properties={"description": "a" * 2 * MEGABYTE}))

    assert result["reason"] == "A record can hold at most 1.75 MB."
