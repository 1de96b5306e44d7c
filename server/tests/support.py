"""Signed-in users who call the API as their phones would."""

from dataclasses import dataclass, field, replace
from types import SimpleNamespace
from uuid import UUID, uuid4

from argon2 import PasswordHasher, profiles
from fastapi.testclient import TestClient
from sqlmodel import Session

from tests.factories import create_id
from tussock.accounts import tokens
from tussock.accounts.models import User
from tussock.accounts.service import create_empty_org
from tussock.sync.clock import save_server_rows
from tussock.templates.service import load_library, publish_template

PASSWORD = "correct horse battery"
# A hash holds its own parameters, so the server verifies this one at the lowest cost.
PASSWORD_HASH = PasswordHasher.from_parameters(profiles.CHEAPEST).hash(PASSWORD)
MEMBERS = {
    "admin": ("admin", "Priya Raman"),
    "manager": ("manager", "Dana Whitfield"),
    "technician": ("technician", "Jordan Mendez"),
    "second_technician": ("technician", "Sam Okafor"),
    "non_member": ("manager", "Lee Novak"),
}


@dataclass
class Caller:
    client: TestClient
    id: str
    email: str
    headers: dict
    device_id: str = field(default_factory=create_id)

    def request(self, method, url, headers=None, **options):
        return self.client.request(method, url, headers=self.headers | (headers or {}), **options)

    def get(self, url, **options):
        return self.request("GET", url, **options)

    def post(self, url, **options):
        return self.request("POST", url, **options)

    def push(self, *records):
        """Return the result of each record."""
        response = self.post("/sync/push", json={"deviceId": self.device_id, "records": records})
        return response.raise_for_status().json()["results"]

    def save(self, *records):
        """Push records that must apply, and return the first."""
        results = self.push(*records)
        assert all(result["status"] == "applied" for result in results), results
        return records[0]

    def pull(self, **params):
        return self.get("/sync/pull", params=params).raise_for_status().json()

    def list_records(self, record_type, **params):
        return [
            record for record in self.pull(**params)["records"] if record["type"] == record_type
        ]

    def add_device(self):
        """Return the same user on another phone."""
        return replace(self, device_id=create_id())


def create_caller(client, session, org, role, display_name):
    user = User(
        org_id=org.id,
        email=f"{uuid4().hex}@example.com",
        password_hash=PASSWORD_HASH,
        role=role,
        display_name=display_name,
    )
    save_server_rows(session, org.id, [user])
    _, stored_token = tokens.create_refresh_token(session, user)
    access_token = tokens.create_access_token(stored_token, client.app.state.settings.secret_key)
    return Caller(client, str(user.id), user.email, {"Authorization": f"Bearer {access_token}"})


def create_team(client):
    with Session(client.app.state.engine) as session, session.begin():
        org = create_empty_org(session, "Alder & Rush Environmental")
        callers = {
            key: create_caller(client, session, org, *member) for key, member in MEMBERS.items()
        }
        return SimpleNamespace(org_id=str(org.id), **callers)


def add_library(team, *library_keys):
    """Publish the built-in templates of library_keys, or else all, to team's organization."""
    library = load_library()
    with Session(team.admin.client.app.state.engine) as session, session.begin():
        for key in library_keys or library:
            publish_template(session, UUID(team.org_id), key, library[key])
