"""Creates the databases and organizations that development and end-to-end tests use."""

import json
import sys
from pathlib import Path
from typing import Any
from uuid import uuid4

import typer
from sqlalchemy import make_url, text
from sqlalchemy.exc import DBAPIError
from sqlmodel import Session

from tussock.accounts.schemas import UserCreate
from tussock.accounts.service import create_org, create_user, find_user
from tussock.cli import migrate_server
from tussock.commands import exit_with_error, open_transaction
from tussock.config import DatabaseSettings
from tussock.database import create_database_engine

LOGINS = json.loads(Path(__file__).with_name("logins.json").read_bytes())

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def create_database(should_replace: bool) -> None:
    url = make_url(DatabaseSettings().database_url)
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    engine = create_database_engine(maintenance_url).execution_options(isolation_level="AUTOCOMMIT")
    quoted_name = engine.dialect.identifier_preparer.quote(url.database or "")
    try:
        with engine.connect() as connection:
            if should_replace:
                connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
            if url.database not in connection.scalars(text("SELECT datname FROM pg_database")):
                connection.execute(
                    text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
                )
    except DBAPIError as error:
        exit_with_error(
            "Cannot use PostgreSQL. Start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST"
            f"/tussock_dev in .env ({str(error.orig).splitlines()[0]})"
        )


def create_team(session: Session, email_prefix: str = "") -> dict[str, Any]:
    """Create an organization with the users of logins.json, and return them by key."""
    org = create_org(session, LOGINS["orgName"])
    team = {}
    for key, login in LOGINS["users"].items():
        fields = login | {"email": email_prefix + login["email"], "password": LOGINS["password"]}
        user = create_user(session, org, UserCreate.model_validate(fields))
        team[key] = fields | {"id": str(user.id), "orgId": str(org.id)}
    return team


@app.command("seed")
def seed_database() -> None:
    """Create the database and the development organization, each unless it exists."""
    create_database(should_replace=False)
    migrate_server()
    with open_transaction() as session:
        if find_user(session, LOGINS["users"]["admin"]["email"]) is None:
            create_team(session)


@app.command("reset")
def reset_database(migrate: bool = True) -> None:
    """Replace the database with an empty one."""
    create_database(should_replace=True)
    if migrate:
        migrate_server()


@app.command("create-teams")
def create_teams() -> None:
    """For each line of standard input, create an organization and print its users as JSON."""
    for _ in sys.stdin:
        with open_transaction() as session:
            team = create_team(session, email_prefix=f"{uuid4().hex[:6]}.")
        print(json.dumps(team), flush=True)


if __name__ == "__main__":
    app()
