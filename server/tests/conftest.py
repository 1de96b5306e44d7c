import os

import pytest
from dotenv import dotenv_values
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from tests.factories import build_project, build_template
from tests.support import add_library, create_team
from tussock.config import Settings
from tussock.database import create_database_engine, migrate_database
from tussock.main import create_app


@pytest.fixture(scope="session")
def database_url():
    """A new, migrated database on the server of DATABASE_URL, for this worker process alone."""
    variables = dotenv_values("../.env") | os.environ
    url = make_url(variables.get("DATABASE_URL", "postgresql:///tussock_dev"))
    name = f"tussock_test_{os.getpid()}"
    maintenance_url, test_url = (
        url.set(database=database).render_as_string(hide_password=False)
        for database in ("postgres", name)
    )
    engine = create_database_engine(maintenance_url).execution_options(isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        migrate_database(create_database_engine(test_url))
        yield test_url
        connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key="x" * 32,
        media_directory=tmp_path_factory.mktemp("media"),
    )


@pytest.fixture(scope="session")
def client(settings):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture(scope="session")
def engine(client):
    return client.app.state.engine


@pytest.fixture
def team(client):
    """A new organization. Tests are isolated from each other by organization."""
    return create_team(client)


@pytest.fixture
def library(team):
    add_library(team)


@pytest.fixture
def other_team(client):
    return create_team(client)


@pytest.fixture
def template(team):
    return team.admin.save(build_template())


@pytest.fixture
def project(team, template):
    """A project of everyone in team except non_member."""
    members = [team.manager, team.technician, team.second_technician]
    return team.manager.save(
        build_project(memberIds=[member.id for member in members], templateIds=[template["id"]])
    )
