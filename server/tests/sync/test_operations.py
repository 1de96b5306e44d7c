import logging
import re

from fastapi.testclient import TestClient
from sqlalchemy import make_url

from tests.support import PASSWORD
from tussock.main import create_app


def test_health_returns_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_without_a_database(settings):
    url = make_url(settings.database_url)
    missing_url = url.set(database=f"{url.database}_missing").render_as_string(hide_password=False)

    with TestClient(
        create_app(settings.model_copy(update={"database_url": missing_url}))
    ) as client:
        response = client.get("/health")

    assert response.status_code == 503


def test_request_log_has_no_query_header_or_body(team, caplog):
    body = {"email": team.admin.email, "password": PASSWORD}

    with caplog.at_level(logging.INFO, "tussock.requests"):
        team.admin.post("/auth/login?token=secret", json=body)

    [message] = caplog.messages
    assert re.fullmatch(r"POST /auth/login 200 \d+ ms", message)


def test_request_log_escapes_a_line_break_in_the_path(client, caplog):
    with caplog.at_level(logging.INFO, "tussock.requests"):
        client.get("/a%0Ab")

    assert caplog.messages[0].startswith("GET /a%0Ab 404 ")
