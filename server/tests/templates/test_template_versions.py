from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlmodel import Session

from tests.factories import build_template, create_id, edit_record
from tussock.templates.service import load_library, publish_library, publish_template


def list_versions(caller, **criteria):
    templates = caller.list_records("template")
    matches = [template for template in templates if criteria.items() <= template.items()]
    return sorted(matches, key=lambda template: template["version"])


def build_version(template, name):
    return build_template(id=create_id(), familyId=template["familyId"], name=name)


def test_publishing_the_library_adds_version_1_of_every_template(team, library):
    templates = list_versions(team.technician, builtIn=True, version=1)

    assert {template["libraryKey"] for template in templates} == set(load_library())


def test_publishing_an_unchanged_library_adds_no_version(engine, team, library):
    with Session(engine) as session, session.begin():
        publish_library(session, UUID(team.org_id))

    assert {template["version"] for template in list_versions(team.admin)} == {1}


def test_changed_built_in_template_is_published_as_a_new_version(engine, team, library):
    changed = load_library()["photoLog"].model_copy(update={"name": "Photo record"})

    with Session(engine) as session, session.begin():
        publish_template(session, UUID(team.org_id), "photoLog", changed)

    [first, second] = list_versions(team.technician, libraryKey="photoLog")
    assert (first["version"], first["name"]) == (1, "Photo log")
    assert (second["version"], second["name"]) == (2, "Photo record")
    assert second["familyId"] == first["familyId"]


def test_concurrent_saves_become_consecutive_versions(team, template):
    names = ["First edit", "Second edit", "Third edit", "Fourth edit"]

    def save_version(name):
        team.admin.add_device().save(build_version(template, name))

    with ThreadPoolExecutor(len(names)) as executor:
        list(executor.map(save_version, names))

    versions = list_versions(team.admin, familyId=template["familyId"])
    assert [version["version"] for version in versions] == [1, 2, 3, 4, 5]
    assert {version["name"] for version in versions[1:]} == set(names)


def test_stored_version_is_not_replaced_by_a_later_push(team, template):
    team.admin.push(edit_record(template, name="Changed"))

    [stored] = list_versions(team.admin, familyId=template["familyId"])
    assert stored["name"] == "Site visit"


def test_version_of_a_built_in_template_is_rejected(team, library):
    [built_in] = list_versions(team.admin, libraryKey="photoLog")

    [result] = team.admin.push(build_version(built_in, "Changed"))

    assert result["reason"] == "A built-in template cannot be changed. Duplicate it first."
