"""Requests that the account tests share."""

from concurrent.futures import ThreadPoolExecutor

from tests.factories import create_id
from tests.support import PASSWORD

NEW_PASSWORD = "sedges have edges"


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def pull_with_tokens(client, tokens):
    return client.get("/sync/pull", headers={"Authorization": f"Bearer {tokens['accessToken']}"})


def change_password(caller, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return caller.post("/auth/change-password", json=body)


def log_out(client, tokens):
    return client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


def add_member(admin, **overrides):
    body = {"email": f"{create_id()}@example.com", "displayName": "Noa Kealoha", "role": "manager"}
    return admin.post("/members", json=body | overrides)


def update_member(admin, member, **changes):
    return admin.request("PATCH", f"/members/{member.id}", json=changes)


def reset_password(admin, member):
    return admin.post(f"/members/{member.id}/reset-password")


def send_concurrently(*senders):
    """Call each of senders in its own thread, and return the sorted status codes."""
    with ThreadPoolExecutor(len(senders)) as executor:
        return sorted(executor.map(lambda send: send().status_code, senders))
