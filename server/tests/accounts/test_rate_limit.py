from datetime import timedelta
from functools import partial

from fastapi.testclient import TestClient
from sqlmodel import Session

from tests.accounts.support import (
    change_password,
    log_in,
    refresh_tokens,
    reset_password,
    send_concurrently,
)
from tussock.accounts.models import PasswordFailureCounter
from tussock.accounts.tokens import hash_text
from tussock.main import create_app

LIMIT_MESSAGE = (
    "Too many wrong passwords. Try again in 15 min, or ask your admin to reset your password."
)


def fail_logins(client, email, attempt_count=10):
    return [log_in(client, email, "wrong password").status_code for _ in range(attempt_count)]


def test_correct_password_is_refused_after_10_failures(client, team):
    fail_logins(client, team.technician.email)

    response = log_in(client, team.technician.email)

    assert (response.status_code, response.json()["detail"]) == (429, LIMIT_MESSAGE)
    assert 840 < int(response.headers["Retry-After"]) <= 900


def test_unknown_email_is_limited_like_an_account(client, team):
    unknown_email = f"unknown.{team.technician.email}"

    assert fail_logins(client, unknown_email) == [401] * 10
    assert log_in(client, unknown_email).json()["detail"] == LIMIT_MESSAGE


def test_spellings_of_one_email_share_the_limit(client, team):
    fail_logins(client, f" {team.technician.email.upper()}")

    assert log_in(client, team.technician.email).status_code == 429


def test_limit_does_not_affect_other_users(client, team):
    fail_logins(client, team.technician.email)

    assert log_in(client, team.manager.email).status_code == 200


def test_limit_does_not_affect_a_phone_that_is_signed_in(client, team, tokens):
    fail_logins(client, team.technician.email)

    assert refresh_tokens(client, tokens).status_code == 200


def test_limit_ends_after_15_minutes(client, team, clock):
    fail_logins(client, team.technician.email)

    clock.offset = timedelta(minutes=15)

    assert log_in(client, team.technician.email).status_code == 200


def test_successful_login_resets_the_failure_count(client, team):
    fail_logins(client, team.technician.email, 9)

    log_in(client, team.technician.email)

    assert fail_logins(client, team.technician.email, 2) == [401, 401]


def test_password_reset_ends_the_limit(client, team):
    fail_logins(client, team.technician.email)

    password = reset_password(team.admin, team.technician).json()["temporaryPassword"]

    assert log_in(client, team.technician.email, password).status_code == 200


def test_wrong_current_passwords_count_toward_the_limit(team):
    for _ in range(10):
        change_password(team.technician, current_password="wrong password")

    assert change_password(team.technician).status_code == 429


def test_concurrent_attempts_on_two_servers_share_the_limit(client, settings, team):
    with TestClient(create_app(settings)) as second_client:
        senders = [
            partial(log_in, server_client, team.technician.email, "wrong password")
            for server_client in [client, second_client] * 8
        ]

        assert send_concurrently(*senders) == [401] * 10 + [429] * 6


def test_expired_counters_are_deleted(client, engine, team, clock):
    fail_logins(client, team.technician.email, 1)
    clock.offset = timedelta(minutes=15)

    fail_logins(client, team.manager.email, 1)

    with Session(engine) as session:
        assert session.get(PasswordFailureCounter, hash_text(team.technician.email)) is None
