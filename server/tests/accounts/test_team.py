from functools import partial
from threading import Barrier

import pytest
from sqlmodel import Session

from tests.accounts.support import (
    add_member,
    log_in,
    refresh_tokens,
    reset_password,
    send_concurrently,
    update_member,
)
from tests.factories import create_id
from tussock.accounts.models import User
from tussock.accounts.team import has_active_admin
from tussock.sync.clock import lock_org

ADMIN_REMOVALS = [{"role": "manager"}, {"isActive": False}]


def test_added_member_signs_in_with_the_temporary_password(client, team):
    added = add_member(team.admin).json()

    user = log_in(client, added["user"]["email"], added["temporaryPassword"]).json()["user"]

    assert (user["orgId"], user["role"]) == (team.org_id, "manager")
    assert user["hasTemporaryPassword"] is True


def test_added_member_reaches_other_phones(team):
    since = team.technician.pull()["nextSince"]

    add_member(team.admin)

    [member] = team.technician.list_records("member", since=since)
    assert member["displayName"] == "Noa Kealoha"


def test_add_member_normalizes_email_and_name(team):
    email = f"{create_id()}@example.com"

    user = add_member(team.admin, email=f" {email.upper()} ", displayName=" Noa ").json()["user"]

    assert (user["email"], user["displayName"]) == (email, "Noa")


@pytest.mark.parametrize(
    "overrides",
    [
        {"email": "noa"},
        {"email": "<noa@example.com>"},
        {"email": "noa\x00@example.com"},
        {"displayName": "  "},
        {"displayName": "Noa\x00"},
        {"role": "owner"},
    ],
)
def test_add_member_returns_422_for_invalid_input(team, overrides):
    assert add_member(team.admin, **overrides).status_code == 422


def test_add_member_returns_409_for_an_email_in_use(team):
    response = add_member(team.admin, email=team.technician.email.upper())

    assert response.status_code == 409
    assert response.json()["detail"] == "This e-mail address already has an account."


def test_concurrent_additions_of_one_email_create_one_account(team, other_team):
    email = f"{create_id()}@example.com"

    status_codes = send_concurrently(
        partial(add_member, team.admin, email=email),
        partial(add_member, other_team.admin, email=email),
    )

    assert status_codes == [201, 409]


def test_member_added_again_after_a_restore_has_the_same_id(engine, team):
    user = add_member(team.admin).json()["user"]
    with Session(engine) as session, session.begin():
        session.delete(session.get(User, user["id"]))

    assert add_member(team.admin, email=user["email"]).json()["user"]["id"] == user["id"]


def test_former_email_of_a_member_can_be_given_to_a_new_one(team):
    user = add_member(team.admin).json()["user"]
    team.admin.request("PATCH", f"/members/{user['id']}", json={"email": f"new.{user['email']}"})

    assert add_member(team.admin, email=user["email"]).json()["user"]["id"] != user["id"]


def test_role_change_reaches_the_phone_of_the_member(team):
    since = team.technician.pull()["nextSince"]

    update_member(team.admin, team.technician, role="manager")

    [member] = team.technician.list_records("member", since=since)
    assert (member["role"], member["displayName"]) == ("manager", "Jordan Mendez")


def test_demotion_applies_to_an_access_token_issued_before_it(team):
    update_member(team.admin, team.manager, role="admin")

    update_member(team.manager, team.admin, role="technician")

    assert add_member(team.admin).status_code == 403


def test_member_signs_in_with_a_corrected_email(client, team):
    email = f"{create_id()}@example.com"

    update_member(team.admin, team.technician, email=email)

    assert log_in(client, email).json()["user"]["id"] == team.technician.id


def test_update_member_returns_409_for_an_email_in_use(team):
    response = update_member(team.admin, team.technician, email=team.manager.email)

    assert response.status_code == 409


def test_reactivated_member_signs_in_with_their_password(client, team):
    update_member(team.admin, team.technician, isActive=False)

    update_member(team.admin, team.technician, isActive=True)

    assert log_in(client, team.technician.email).status_code == 200


def test_reactivation_does_not_restore_revoked_tokens(client, team, tokens):
    update_member(team.admin, team.technician, isActive=False)

    update_member(team.admin, team.technician, isActive=True)

    assert refresh_tokens(client, tokens).status_code == 401


@pytest.mark.parametrize("changes", ADMIN_REMOVALS)
def test_last_admin_cannot_be_removed(team, changes):
    response = update_member(team.admin, team.admin, **changes)

    assert response.json()["detail"].startswith("Priya Raman is the only admin.")
    assert add_member(team.admin).status_code == 201


def test_deactivated_admin_does_not_count_as_an_admin(team):
    update_member(team.admin, team.manager, role="admin", isActive=False)

    assert update_member(team.admin, team.admin, role="manager").status_code == 409


@pytest.mark.parametrize("changes", ADMIN_REMOVALS)
def test_two_admins_cannot_remove_each_other_concurrently(engine, team, monkeypatch, changes):
    update_member(team.admin, team.manager, role="admin")
    barrier = Barrier(2, timeout=30)

    def lock_after_both_are_authorized(session, org_id):
        barrier.wait()
        lock_org(session, org_id)

    monkeypatch.setattr("tussock.accounts.team.lock_org", lock_after_both_are_authorized)

    status_codes = send_concurrently(
        partial(update_member, team.admin, team.manager, **changes),
        partial(update_member, team.manager, team.admin, **changes),
    )

    assert status_codes == [204, 409]
    with Session(engine) as session:
        assert has_active_admin(session, team.org_id)


def test_reset_replaces_the_password_with_a_temporary_one(client, team):
    password = reset_password(team.admin, team.technician).json()["temporaryPassword"]

    user = log_in(client, team.technician.email, password).json()["user"]
    assert user["hasTemporaryPassword"] is True
    assert log_in(client, team.technician.email).status_code == 401


def test_reset_signs_the_member_out(client, team, tokens):
    reset_password(team.admin, team.technician)

    assert refresh_tokens(client, tokens).status_code == 401


def test_admin_cannot_reset_their_own_password(team):
    assert reset_password(team.admin, team.admin).status_code == 409
