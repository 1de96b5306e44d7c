import pytest
from sqlmodel import Session

from tests.accounts.support import change_password, log_in, pull_with_tokens, update_member
from tests.support import PASSWORD
from tussock.accounts.service import find_user


def test_login_returns_the_user(client, team):
    user = log_in(client, team.technician.email).json()["user"]

    assert user == {
        "id": team.technician.id,
        "orgId": team.org_id,
        "email": team.technician.email,
        "role": "technician",
        "displayName": "Jordan Mendez",
        "hasTemporaryPassword": False,
    }


def test_login_ignores_email_case_and_surrounding_spaces(client, team):
    response = log_in(client, f"  {team.technician.email.upper()} ")

    assert response.status_code == 200


def test_login_returns_401_for_a_wrong_password(client, team):
    response = log_in(client, team.technician.email, "wrong password")

    assert response.status_code == 401


def test_login_returns_an_access_token_that_authorizes_requests(client, tokens):
    assert pull_with_tokens(client, tokens).status_code == 200


def test_login_ignores_spaces_around_a_pasted_password(client, team):
    response = log_in(client, team.technician.email, f" {PASSWORD}\n")

    assert response.status_code == 200


def test_login_accepts_either_encoding_of_an_accented_password(client, team):
    change_password(team.technician, new_password="ci\u00e9naga grande")

    response = log_in(client, team.technician.email, "cie\u0301naga grande")

    assert response.status_code == 200


@pytest.mark.parametrize("email", ["unknown@example.com", "", "o'brien%@example.com"])
def test_login_answers_an_unknown_email_like_a_wrong_password(client, team, email):
    expected = log_in(client, team.technician.email, "wrong password")

    response = log_in(client, email)

    assert (response.status_code, response.json()) == (401, expected.json())


def test_login_answers_a_deactivated_user_like_a_wrong_password(client, team):
    update_member(team.admin, team.technician, isActive=False)

    response = log_in(client, team.technician.email)

    assert (response.status_code, response.json()["detail"]) == (401, "Wrong e-mail or password.")


@pytest.mark.parametrize(
    ("email", "password"),
    [("a\x00@example.com", PASSWORD), ("a@example.com", "x" * 1025)],
    ids=["null character in email", "oversized password"],
)
def test_login_returns_422_for_malformed_credentials(client, email, password):
    assert log_in(client, email, password).status_code == 422


def test_login_refuses_invalid_unicode_without_echoing_the_password(client):
    body = r'{"email": "a@example.com", "password": "sedges\ud800"}'

    response = client.post(
        "/auth/login", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
    assert "sedges" not in response.text


def test_password_is_stored_as_an_argon2id_hash(engine, team):
    change_password(team.technician)

    with Session(engine) as session:
        assert find_user(session, team.technician.email).password_hash.startswith("$argon2id$")


def test_pulled_members_hold_no_password_hash(team):
    members = team.technician.list_records("member")

    assert len(members) == 5
    assert "argon2" not in str(members)
