"""One function for each API operation, named after its operation id.

Each sends a valid request about the resources of scenario.team as caller, and returns the
outcome: the status code or, where the status alone would hide a refusal, what the body says.
"""

from tests.accounts import support
from tests.factories import build_survey
from tests.media_support import build_jpeg, post_media
from tests.plants.workbooks import BALTIC_RUSH, HEADER, build_workbook
from tests.reports.support import build_selection, request_report


def post_plant_list(caller):
    workbook = build_workbook(HEADER, BALTIC_RUSH)
    return caller.post("/plant-lists", files={"file": ("plants.xlsx", workbook)})


def post_export(scenario, caller):
    return caller.post("/exports", json=build_selection([scenario.survey], format="excel"))


def log_in(scenario, caller):
    return support.log_in(caller.client, caller.email).status_code


def refresh_access_token(scenario, caller):
    return support.refresh_tokens(caller.client, scenario.tokens[caller.id]).status_code


def log_out(scenario, caller):
    return support.log_out(caller.client, scenario.tokens[caller.id]).status_code


def change_password(scenario, caller):
    return support.change_password(caller).status_code


def add_member(scenario, caller):
    return support.add_member(caller).status_code


def update_member(scenario, caller):
    return support.update_member(caller, scenario.team.second_technician, role="admin").status_code


def reset_member_password(scenario, caller):
    return support.reset_password(caller, scenario.team.second_technician).status_code


def push_changes(scenario, caller):
    body = {"deviceId": caller.device_id, "records": [build_survey(scenario.project, caller)]}
    response = caller.post("/sync/push", json=body)
    return response.json()["results"][0]["status"] if response.is_success else response.status_code


def pull_changes(scenario, caller):
    response = caller.get("/sync/pull")
    if not response.is_success:
        return response.status_code
    return "visible" if scenario.project["id"] in response.text else "hidden"


def upload_media(scenario, caller):
    return post_media(caller, scenario.project, build_jpeg()).status_code


def download_media(scenario, caller):
    upload = post_media(scenario.team.technician, scenario.project, build_jpeg()).json()
    return caller.get(f"/media/{upload['remotePath']}").status_code


def import_plant_list(scenario, caller):
    return post_plant_list(caller).status_code


def download_plant_list(scenario, caller):
    post_plant_list(scenario.team.admin)
    plant_list = scenario.team.admin.list_records("plantList")[-1]
    return caller.get(f"/plant-lists/{plant_list['id']}").status_code


def create_report(scenario, caller):
    return request_report(caller, scenario.survey).status_code


def download_report(scenario, caller):
    report = request_report(scenario.team.manager, scenario.survey).json()
    return caller.get(f"/{report['pdfPath']}").status_code


def delete_report(scenario, caller):
    report = request_report(scenario.team.manager, scenario.survey).json()
    return caller.request("DELETE", f"/reports/{report['id']}").status_code


def create_export(scenario, caller):
    return post_export(scenario, caller).status_code


def download_export(scenario, caller):
    export = post_export(scenario, scenario.team.manager).json()
    return caller.get(f"/{export['downloadPath']}").status_code


def check_health(scenario, caller):
    return caller.get("/health").status_code
