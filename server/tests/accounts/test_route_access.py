"""Calls every route as every kind of caller."""

from types import SimpleNamespace

import pytest
from sqlmodel import Session

from tests.accounts import route_calls
from tests.accounts.support import log_in, update_member
from tests.factories import build_survey, create_id
from tests.support import Caller, create_caller
from tussock.accounts.models import Org
from tussock.main import create_api

# non_member is a manager outside the project. other_org and deactivated are admins.
CALLER_NAMES = [
    "admin",
    "manager",
    "technician",
    "non_member",
    "other_org",
    "deactivated",
    "anonymous",
]

EXPECTED_OUTCOMES = {
    "log_in": [200, 200, 200, 200, 200, 401, 401],
    "refresh_access_token": [200, 200, 200, 200, 200, 401, 401],
    "log_out": [204, 204, 204, 204, 204, 204, 204],
    "change_password": [204, 204, 204, 204, 204, 401, 401],
    # This and import_plant_list name no resource, so other_org acts on its own organization.
    "add_member": [201, 403, 403, 403, 201, 401, 401],
    "update_member": [204, 403, 403, 403, 404, 401, 401],
    "reset_member_password": [200, 403, 403, 403, 404, 401, 401],
    "push_changes": ["applied", "applied", "applied", "rejected", "rejected", 401, 401],
    "pull_changes": ["visible", "visible", "visible", "hidden", "hidden", 401, 401],
    "upload_media": [200, 200, 200, 404, 404, 401, 401],
    "download_media": [200, 200, 200, 404, 404, 401, 401],
    "import_plant_list": [200, 403, 403, 403, 200, 401, 401],
    "download_plant_list": [200, 200, 200, 200, 404, 401, 401],
    "create_report": [201, 201, 403, 404, 404, 401, 401],
    "download_report": [200, 200, 403, 404, 404, 401, 401],
    "delete_report": [200, 200, 403, 404, 404, 401, 401],
    "create_export": [201, 201, 403, 404, 404, 401, 401],
    # Only the manager who made an export can download it.
    "download_export": [404, 200, 403, 404, 404, 401, 401],
    "check_health": [200, 200, 200, 200, 200, 200, 200],
}


def label_outcomes(outcomes):
    return dict(zip(CALLER_NAMES, outcomes, strict=True))


@pytest.fixture
def scenario(client, engine, team, other_team, project):
    """The callers in the order of CALLER_NAMES, their tokens by user id, and what they ask for."""
    with Session(engine) as session, session.begin():
        deactivated = create_caller(
            client, session, session.get(Org, team.org_id), "admin", "Kim Ito"
        )
    users = [
        team.admin,
        team.manager,
        team.technician,
        team.non_member,
        other_team.admin,
        deactivated,
    ]
    tokens = {user.id: log_in(client, user.email).json() for user in users}
    update_member(team.admin, deactivated, isActive=False).raise_for_status()
    anonymous = Caller(client, create_id(), f"{create_id()}@example.com", headers={})
    return SimpleNamespace(
        callers=[*users, anonymous],
        tokens=tokens | {anonymous.id: {"refreshToken": "unknown"}},
        team=team,
        project=project,
        survey=team.technician.save(build_survey(project, team.technician)),
    )


def test_table_lists_every_operation_of_the_openapi_file():
    paths = create_api().openapi()["paths"].values()

    operation_ids = [operation["operationId"] for path in paths for operation in path.values()]

    assert sorted(operation_ids) == sorted(EXPECTED_OUTCOMES)


@pytest.mark.parametrize("operation_id", EXPECTED_OUTCOMES)
def test_operation_has_the_expected_outcome_for_each_caller(scenario, operation_id):
    call_route = getattr(route_calls, operation_id)

    outcomes = [call_route(scenario, caller) for caller in scenario.callers]

    assert label_outcomes(outcomes) == label_outcomes(EXPECTED_OUTCOMES[operation_id])
