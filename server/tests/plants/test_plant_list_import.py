import json
from uuid import UUID

import pytest
from sqlmodel import Session
from typer.testing import CliRunner

from tests.plants.workbooks import BALTIC_RUSH, HEADER, build_workbook
from tussock.accounts.models import Org
from tussock.cli import app

WORKBOOK = build_workbook(HEADER, BALTIC_RUSH)
REGIONAL_WORKBOOK = build_workbook(
    ["Scientific Name", "AW", "Common Name"], ["Salix exigua", "FACW", "Narrow-Leaf Willow"]
)


def upload_workbook(caller, content=WORKBOOK, name="2022_NWPL_National.xlsx"):
    return caller.post("/plant-lists", files={"file": (name, content)})


def list_plant_lists(caller):
    return [record for record in caller.list_records("plantList") if not record["deleted"]]


def get_regions_by_edition(caller):
    return {record["edition"]: record["regions"] for record in list_plant_lists(caller)}


@pytest.fixture
def plant_list(team):
    upload_workbook(team.admin).raise_for_status()
    return list_plant_lists(team.technician)[0]


@pytest.fixture
def import_command(database_url, tmp_path):
    def run_import(*options, content=WORKBOOK):
        path = tmp_path / "2022_NWPL_National.xlsx"
        path.write_bytes(content)
        arguments = ["import-plant-list", str(path), *options]
        return CliRunner().invoke(app, arguments, env={"DATABASE_URL": database_url})

    return run_import


def test_upload_reports_the_edition_and_count(team):
    response = upload_workbook(team.admin, name="NWPL%202022.xlsx")

    assert response.json() == {
        "edition": "2022",
        "regions": [1, 3],
        "speciesCount": 1,
        "warnings": [],
    }


def test_upload_returns_403_for_a_manager(team):
    assert upload_workbook(team.manager).status_code == 403


def test_wrong_file_changes_nothing(team, plant_list):
    response = upload_workbook(team.admin, b"%PDF-1.7")

    assert response.status_code == 422
    assert list_plant_lists(team.technician) == [plant_list]


def test_technician_downloads_the_announced_list(team, plant_list):
    response = team.technician.get(f"/plant-lists/{plant_list['id']}")

    assert response.json()["species"][0]["indicatorByRegion"] == {"1": "OBL", "3": "FACW"}


def test_download_returns_404_for_another_org(other_team, plant_list):
    assert other_team.admin.get(f"/plant-lists/{plant_list['id']}").status_code == 404


@pytest.mark.usefixtures("plant_list")
def test_new_edition_replaces_the_old_one(team):
    upload_workbook(team.admin, name="2024_NWPL_National.xlsx")

    assert get_regions_by_edition(team.technician) == {"2024": [1, 3]}


@pytest.mark.usefixtures("plant_list")
def test_regional_workbook_takes_over_only_its_region(team):
    upload_workbook(team.admin, REGIONAL_WORKBOOK, "2024_NWPL_AW.xlsx")

    assert get_regions_by_edition(team.technician) == {"2022": [1], "2024": [3]}


def test_command_imports_into_every_org(team, other_team, import_command):
    result = import_command()

    assert "Imported 1 species (2022 edition; AGCP, AW)" in result.output
    assert [len(list_plant_lists(org.admin)) for org in (team, other_team)] == [1, 1]


def test_command_imports_into_the_named_org_only(engine, team, other_team, import_command):
    with Session(engine) as session, session.begin():
        session.get_one(Org, UUID(team.org_id)).name = "Sedge Partners"

    import_command("--org", "sedge partners")

    assert [len(list_plant_lists(org.admin)) for org in (team, other_team)] == [1, 0]


def test_command_fails_for_an_unknown_org(import_command):
    result = import_command("--org", "Nobody")

    assert (result.exit_code, result.output) == (1, "No organization is named “Nobody”.\n")


def test_command_writes_a_list_for_bundling(import_command, tmp_path):
    output_path = tmp_path / "list.json"

    import_command("--output", str(output_path), "--edition", "2024")

    assert json.loads(output_path.read_text())["edition"] == "2024"


def test_command_keeps_the_output_file_when_the_workbook_is_wrong(import_command, tmp_path):
    output_path = tmp_path / "list.json"
    output_path.write_text("{}")

    result = import_command("--output", str(output_path), content=b"")

    assert (result.exit_code, output_path.read_text()) == (1, "{}")
