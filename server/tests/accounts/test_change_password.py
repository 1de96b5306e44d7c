import pytest

from tests.accounts.support import (
    NEW_PASSWORD,
    change_password,
    log_in,
    pull_with_tokens,
    refresh_tokens,
    reset_password,
)


def test_new_password_replaces_the_old_one(client, team):
    change_password(team.technician)

    assert log_in(client, team.technician.email, NEW_PASSWORD).status_code == 200
    assert log_in(client, team.technician.email).status_code == 401


def test_change_keeps_the_calling_phone_signed_in(team):
    change_password(team.technician).raise_for_status()

    assert team.technician.get("/sync/pull").status_code == 200


@pytest.mark.parametrize("send_request", [refresh_tokens, pull_with_tokens])
def test_change_signs_out_other_phones(client, team, tokens, send_request):
    change_password(team.technician)

    assert send_request(client, tokens).status_code == 401


def test_change_keeps_other_users_signed_in(team):
    change_password(team.technician).raise_for_status()

    assert team.manager.get("/sync/pull").status_code == 200


def test_wrong_current_password_changes_nothing(client, team):
    response = change_password(team.technician, current_password="wrong password")

    assert response.status_code == 403
    assert log_in(client, team.technician.email).status_code == 200


@pytest.mark.parametrize("new_password", ["123456789", "  short     "])
def test_new_password_needs_10_characters(team, new_password):
    assert change_password(team.technician, new_password=new_password).status_code == 422


def test_change_clears_has_temporary_password(client, team):
    member = team.technician
    password = reset_password(team.admin, member).json()["temporaryPassword"]
    access_token = log_in(client, member.email, password).json()["accessToken"]
    member.headers = {"Authorization": f"Bearer {access_token}"}

    change_password(member, current_password=password)

    user = log_in(client, member.email, NEW_PASSWORD).json()["user"]
    assert user["hasTemporaryPassword"] is False
