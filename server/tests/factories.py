"""Records as a phone pushes them."""

from datetime import datetime, timedelta
from uuid import uuid4

from tussock.schemas import format_timestamp

CREATED_AT = "2026-06-30T17:00:00.000Z"


def create_id():
    return str(uuid4())


def build_record(record_type, fields):
    return {
        "type": record_type,
        "id": create_id(),
        "updatedAt": CREATED_AT,
        "baseUpdatedAt": None,
        "deleted": False,
    } | fields


def edit_record(record, delay_seconds=1, **changes):
    """Return the version that results from editing record delay_seconds later."""
    updated_at = datetime.fromisoformat(record["updatedAt"]) + timedelta(seconds=delay_seconds)
    return (
        record
        | {"updatedAt": format_timestamp(updated_at), "baseUpdatedAt": record["updatedAt"]}
        | changes
    )


def build_project(**overrides):
    fields = {
        "name": "Laguna Creek Delineation",
        "client": "Delta Water Authority",
        "discipline": "wetland",
        "state": "CA",
        "wetlandRegion": 3,
        "status": "active",
        "memberIds": [],
        "templateIds": [],
    }
    return build_record("project", fields | overrides)


def build_template(**overrides):
    template_id = create_id()
    fields = {
        "id": template_id,
        "familyId": template_id,
        "name": "Site visit",
        "discipline": "general",
        "fields": [{"key": "site", "label": "Site", "type": "text"}],
    }
    return build_record("template", fields | overrides)


def build_survey(project, author, **overrides):
    fields = {
        "projectId": project["id"],
        "templateId": project["templateIds"][0],
        "authorId": author.id,
        "name": "SV-JM-01",
        "status": "draft",
        "values": {"site": "North swale"},
        "createdAt": CREATED_AT,
    }
    return build_record("survey", fields | overrides)


def build_point(survey, **overrides):
    fields = {
        "projectId": survey["projectId"],
        "surveyId": survey["id"],
        "lat": 38.5,
        "lon": -121.4,
        "accuracyM": 2.4,
        "source": "device",
        "capturedAt": CREATED_AT,
    }
    return build_record("point", fields | overrides)


def build_photo(survey, **overrides):
    photo_id = overrides.get("id", create_id())
    fields = {
        "id": photo_id,
        "mediaId": photo_id,
        "projectId": survey["projectId"],
        "surveyId": survey["id"],
    }
    return build_record("photo", fields | overrides)
