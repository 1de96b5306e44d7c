from tests.support import PASSWORD


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_login_returns_the_user(client, team):
    user = log_in(client, team.technician.email).json()["user"]

    assert user == {
        "id": team.technician.id,
        "orgId": team.org_id,
        "email": team.technician.email,
        "role": "technician",
        "displayName": "Jordan Mendez",
    }


def test_login_ignores_email_case_and_surrounding_spaces(client, team):
    response = log_in(client, f"  {team.technician.email.upper()} ")

    assert response.status_code == 200


def test_login_returns_401_for_a_wrong_password(client, team):
    response = log_in(client, team.technician.email, "wrong password")

    assert response.status_code == 401
