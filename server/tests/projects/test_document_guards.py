import pytest

from tests.factories import build_record, create_id, edit_record


@pytest.fixture
def document(team, project):
    """A document that the manager added."""
    fields = {
        "projectId": project["id"],
        "authorId": team.manager.id,
        "mediaId": create_id(),
        "name": "Permit.pdf",
        "mime": "application/pdf",
        "sizeBytes": 15,
    }
    return team.manager.save(build_record("document", fields))


def test_technician_can_rename_the_document_of_another_member(team, document):
    [result] = team.technician.push(edit_record(document, name="404 permit.pdf"))

    assert result["status"] == "applied"


def test_technician_cannot_replace_the_file_of_another_member(team, document):
    [result] = team.technician.push(edit_record(document, mediaId=create_id()))

    assert result["reason"] == "Only a manager or the person who added this can replace it."
