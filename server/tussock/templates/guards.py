"""The permission guard and server-owned columns of pushed templates."""

from typing import Any

from tussock.sync.context import PushContext, RecordRejectedError
from tussock.templates.models import Template
from tussock.templates.schemas import TemplatePush
from tussock.templates.service import find_latest_version


def check_template(context: PushContext, stored: Template | None, incoming: TemplatePush) -> None:
    if not context.user.is_admin:
        raise RecordRejectedError("Only an admin can change a template.")
    latest = find_latest_version(context.session, context.user.org_id, incoming.family_id)
    if latest and latest.built_in:
        raise RecordRejectedError("A built-in template cannot be changed. Duplicate it first.")


def can_replace_template(context: PushContext, stored: Template, incoming: TemplatePush) -> bool:
    """Return False: surveys refer to a version, so it never changes."""
    return False


def assign_template_version(
    context: PushContext, stored: Template | None, incoming: TemplatePush
) -> dict[str, Any]:
    versions = context.latest_template_versions
    if incoming.family_id not in versions:
        latest = find_latest_version(context.session, context.user.org_id, incoming.family_id)
        versions[incoming.family_id] = latest.version if latest else 0
    versions[incoming.family_id] += 1
    return {"version": versions[incoming.family_id], "built_in": False}
