"""Publishes the built-in templates in library/ to organizations."""

from functools import cache
from pathlib import Path
from uuid import UUID, uuid4, uuid5

from sqlmodel import Session, col, select

from tussock.sync.clock import lock_org, save_server_rows
from tussock.templates.models import Template
from tussock.templates.schemas import TemplateBase

LIBRARY_DIRECTORY = Path(__file__).parent / "library"


@cache
def load_library() -> dict[str, TemplateBase]:
    """Return the built-in templates by library key, which is the file's stem."""
    return {
        path.stem: TemplateBase.model_validate_json(path.read_bytes())
        for path in sorted(LIBRARY_DIRECTORY.glob("*.json"))
    }


def publish_library(session: Session, org_id: UUID) -> None:
    lock_org(session, org_id)
    for library_key, definition in load_library().items():
        publish_template(session, org_id, library_key, definition)


def publish_template(
    session: Session, org_id: UUID, library_key: str, definition: TemplateBase
) -> None:
    """Add definition as a new version, unless the latest version already equals it."""
    family_id = uuid5(org_id, library_key)
    content = definition.model_dump()
    latest = find_latest_version(session, org_id, family_id)
    if latest and latest.model_dump(include=set(content)) == content:
        return
    template = Template(
        id=uuid4() if latest else family_id,
        org_id=org_id,
        family_id=family_id,
        library_key=library_key,
        version=latest.version + 1 if latest else 1,
        built_in=True,
        **content,
    )
    save_server_rows(session, org_id, [template])


def find_latest_version(session: Session, org_id: UUID, family_id: UUID) -> Template | None:
    statement = (
        select(Template)
        .where(Template.org_id == org_id, Template.family_id == family_id)
        .order_by(col(Template.version).desc())
        .limit(1)
    )
    return session.exec(statement).first()
