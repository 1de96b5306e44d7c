from tussock.reports.models import BrandingProfile
from tussock.reports.schemas import BrandingProfilePush
from tussock.sync.context import PushContext, RecordRejectedError


def check_branding_profile(
    context: PushContext, stored: BrandingProfile | None, incoming: BrandingProfilePush
) -> None:
    if not context.user.is_admin:
        raise RecordRejectedError("Only an admin can change branding.")
    if incoming.deleted and incoming.id == context.user.org_id:
        raise RecordRejectedError("The organization's own branding cannot be deleted.")
