from datetime import timedelta

import jwt
import pytest
from sqlmodel import Session, select

from tests.accounts.support import log_in, log_out, pull_with_tokens, refresh_tokens
from tussock.accounts.models import RefreshToken


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(10, 200), (16, 401)])
def test_access_token_lasts_15_minutes(client, team, clock, age_minutes, expected_status):
    clock.offset = -timedelta(minutes=age_minutes)
    tokens = log_in(client, team.technician.email).json()

    assert pull_with_tokens(client, tokens).status_code == expected_status


@pytest.mark.parametrize(("key", "algorithm"), [("y" * 32, "HS256"), (None, "none")])
def test_access_token_without_the_server_signature_is_refused(client, tokens, key, algorithm):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})

    response = pull_with_tokens(client, {"accessToken": jwt.encode(claims, key, algorithm)})

    assert response.status_code == 401


def test_refresh_token_is_not_an_access_token(client, tokens):
    response = pull_with_tokens(client, {"accessToken": tokens["refreshToken"]})

    assert response.status_code == 401


def test_refresh_returns_an_access_token_that_authorizes_requests(client, tokens):
    refreshed_tokens = refresh_tokens(client, tokens).json()

    assert pull_with_tokens(client, refreshed_tokens).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    refresh_tokens(client, tokens)

    assert refresh_tokens(client, tokens).status_code == 200


def test_refresh_token_outlasts_a_60_day_field_season(client, tokens, clock):
    clock.offset = timedelta(days=61)

    assert refresh_tokens(client, tokens).status_code == 200


def test_refresh_token_expires_after_180_days_without_use(client, tokens, clock):
    clock.offset = timedelta(days=181)

    assert refresh_tokens(client, tokens).status_code == 401


def test_each_refresh_extends_the_refresh_token(client, tokens, clock):
    clock.offset = timedelta(days=170)
    refresh_tokens(client, tokens)

    clock.offset = timedelta(days=340)

    assert refresh_tokens(client, tokens).status_code == 200


def test_refresh_returns_401_for_an_unknown_token(client):
    response = refresh_tokens(client, {"refreshToken": "unknown"})

    assert (response.status_code, response.json()["detail"]) == (401, "Sign in again.")


def test_refresh_token_is_not_stored_in_plain_text(engine, tokens):
    with Session(engine) as session:
        assert tokens["refreshToken"] not in session.exec(select(RefreshToken.token_hash)).all()


@pytest.mark.parametrize("send_request", [refresh_tokens, pull_with_tokens])
def test_logout_revokes_both_tokens(client, tokens, send_request):
    log_out(client, tokens)

    assert send_request(client, tokens).status_code == 401


def test_logout_keeps_other_phones_signed_in(client, team, tokens):
    log_out(client, tokens)

    assert team.technician.get("/sync/pull").status_code == 200


def test_logout_can_be_repeated(client, tokens):
    log_out(client, tokens)

    assert log_out(client, tokens).status_code == 204
