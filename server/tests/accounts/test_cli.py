import subprocess
import sys

import pytest
from sqlalchemy import make_url, text
from typer.testing import CliRunner

from tests.accounts.support import log_in, refresh_tokens, update_member
from tests.factories import create_id
from tests.support import PASSWORD
from tussock.cli import app


@pytest.fixture(autouse=True)
def environment(database_url, monkeypatch, tmp_path):
    """Valid settings, in a working directory that has no .env file."""
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SECRET_KEY", "x" * 32)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))


@pytest.fixture
def empty_database_url(database_url, engine):
    name = f"{engine.url.database}_empty"
    with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
        yield replace_database_name(database_url, name)
        connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def replace_database_name(database_url, name):
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def run_command(*arguments, **variables):
    return CliRunner().invoke(app, arguments, env=variables, catch_exceptions=False)


def build_create_org_arguments(name="Alder & Rush", email="priya@example.com", password=PASSWORD):
    return [
        "create-org",
        f"--name={name}",
        "--admin-name=Priya Raman",
        f"--admin-email={email}",
        f"--password={password}",
    ]


def test_migrate_prepares_an_empty_database(empty_database_url):
    run_command("migrate", DATABASE_URL=empty_database_url)

    result = run_command(*build_create_org_arguments(), DATABASE_URL=empty_database_url)

    assert result.stdout == "Created Alder & Rush. Sign in as priya@example.com.\n"


def test_migrate_can_be_repeated(empty_database_url):
    run_command("migrate", DATABASE_URL=empty_database_url)
    run_command(*build_create_org_arguments(), DATABASE_URL=empty_database_url)

    result = run_command("migrate", DATABASE_URL=empty_database_url)

    assert (result.exit_code, result.stdout) == (0, "The database is up to date.\n")


@pytest.mark.parametrize(
    "arguments", [build_create_org_arguments(), ["reset-password", "priya@example.com"], ["serve"]]
)
def test_command_names_migrate_for_an_unmigrated_database(empty_database_url, arguments):
    result = run_command(*arguments, DATABASE_URL=empty_database_url)

    assert result.exit_code == 1
    assert result.stderr.endswith("Run: tussock migrate\n")


@pytest.mark.parametrize(
    ("command", "variables", "expected_message"),
    [
        ("migrate", {"DATABASE_URL": None}, "DATABASE_URL: Field required"),
        ("migrate", {"DATABASE_URL": "tussock"}, "DATABASE_URL must have the form"),
        ("serve", {"SECRET_KEY": None}, "SECRET_KEY: Field required"),
        ("serve", {"SECRET_KEY": "short"}, "at least 32"),
        ("serve", {"MEDIA_DIRECTORY": None}, "MEDIA_DIRECTORY: Field required"),
        ("serve", {"MEDIA_DIRECTORY": __file__}, "Cannot write to MEDIA_DIRECTORY"),
        ("serve", {"CORS_ORIGINS": "https://example.com"}, "A list must be JSON"),
    ],
)
def test_invalid_setting_is_reported_in_one_line(command, variables, expected_message):
    result = run_command(command, **variables)

    [line] = result.stderr.splitlines()
    assert result.exit_code == 1
    assert expected_message in line


def test_missing_database_is_reported_in_one_line(database_url):
    missing_url = replace_database_name(database_url, "tussock_missing")

    [line] = run_command("migrate", DATABASE_URL=missing_url).stderr.splitlines()

    assert line.startswith("Cannot use DATABASE_URL")
    assert "tussock_missing" in line


def test_database_that_refuses_writes_is_reported_in_one_line(engine, empty_database_url):
    name = make_url(empty_database_url).database
    with engine.begin() as connection:
        connection.execute(text(f"ALTER DATABASE {name} SET default_transaction_read_only = on"))

    [line] = run_command("migrate", DATABASE_URL=empty_database_url).stderr.splitlines()

    assert line.startswith("Cannot use DATABASE_URL: cannot execute CREATE TABLE")


def test_commands_share_no_import_of_the_api_or_report_libraries(pytestconfig):
    script = "import sys, tussock.cli; print(*sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=pytestconfig.rootpath)

    libraries = {"fastapi", "uvicorn", "openpyxl", "PIL", "reportlab"}
    assert libraries.intersection(output.decode().split()) == set()


def test_create_org_prompts_for_an_admin_who_can_sign_in(client):
    email = f"{create_id()}@example.com"
    answers = ["Alder & Rush", "Priya Raman", f" {email.upper()} ", PASSWORD, PASSWORD]

    CliRunner().invoke(app, ["create-org"], input="\n".join(answers))

    user = log_in(client, email).json()["user"]
    assert (user["role"], user["displayName"]) == ("admin", "Priya Raman")


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"name": " "}, "name: The organization needs a name"),
        ({"email": "priya"}, "email: Enter an address such as name@company.com"),
        ({"password": "short"}, "password: String should have at least 10 characters"),
    ],
)
def test_create_org_names_the_invalid_option(overrides, expected_message):
    result = run_command(*build_create_org_arguments(**overrides))

    assert (result.exit_code, result.stderr.strip()) == (1, expected_message)


def test_create_org_publishes_the_built_in_templates(client):
    email = f"{create_id()}@example.com"
    run_command(*build_create_org_arguments(email=email))
    headers = {"Authorization": f"Bearer {log_in(client, email).json()['accessToken']}"}

    records = client.get("/sync/pull", headers=headers).json()["records"]

    assert "wetlandDetermination" in [record.get("libraryKey") for record in records]


def test_create_org_creates_nothing_for_an_email_in_use(engine, team):
    result = run_command(*build_create_org_arguments(name="Second firm", email=team.admin.email))

    assert result.stderr == "email: This e-mail address already has an account.\n"
    with engine.connect() as connection:
        assert "Second firm" not in connection.scalars(text("SELECT name FROM org")).all()


def test_reset_password_prints_a_temporary_password(client, team):
    result = run_command("reset-password", f" {team.admin.email.upper()}")

    response = log_in(client, team.admin.email, result.stdout.split()[-1])
    assert response.json()["user"]["hasTemporaryPassword"] is True


def test_reset_password_signs_the_user_out(client, team, tokens):
    run_command("reset-password", team.technician.email)

    assert refresh_tokens(client, tokens).status_code == 401


def test_reset_password_names_an_unknown_email():
    result = run_command("reset-password", "unknown@example.com")

    assert result.exit_code == 1
    assert result.stderr == "email: No account has the address unknown@example.com\n"


def test_reset_password_refuses_a_deactivated_user(team):
    update_member(team.admin, team.technician, isActive=False)

    result = run_command("reset-password", team.technician.email)

    assert result.exit_code == 1
    assert "is deactivated" in result.stderr
