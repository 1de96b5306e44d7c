"""The report job, which runs in a worker process."""

from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID, uuid4

from reportlab.lib.colors import HexColor
from sqlmodel import Session

from tussock.config import Settings
from tussock.media.storage import get_media_path
from tussock.reports.builder import write_pdf
from tussock.reports.content.selection import SelectionError, load_selection
from tussock.reports.models import BrandingProfile, Report
from tussock.reports.pdf.style import Brand
from tussock.reports.schemas import ReportCreate, ReportPublic
from tussock.reports.worker import open_worker_session
from tussock.sync.clock import save_server_rows
from tussock.sync.serialization import load_record


def load_brand(session: Session, media_directory: Path, org_id: UUID, profile_id: UUID) -> Brand:
    profile = session.get(BrandingProfile, profile_id)
    if profile is None or profile.deleted or profile.org_id != org_id:
        raise SelectionError("This branding profile is not on the server. Choose another one.")
    logo_path = (
        get_media_path(media_directory, profile.remote_path, "print")
        if profile.remote_path
        else None
    )
    return Brand(profile.name, profile.header_text, HexColor(profile.brand_color), logo_path)


def save_report(session: Session, report: Report) -> ReportPublic:
    save_server_rows(session, report.org_id, [report])
    return ReportPublic.model_validate(load_record(session, "report", report.id))


def generate_report(settings: Settings, author_id: UUID, request: ReportCreate) -> ReportPublic:
    with open_worker_session(settings, "REPEATABLE READ") as session:
        selection = load_selection(session, settings.media_directory, request)
        org_id = selection.project.org_id
        profile_id = request.branding_profile_id or org_id
        brand = load_brand(session, settings.media_directory, org_id, profile_id)

    report_id = uuid4()
    pdf_path = f"reports/{report_id}.pdf"
    path = settings.media_directory / pdf_path
    path.parent.mkdir(parents=True, exist_ok=True)
    page_count = write_pdf(path, request, selection, brand)

    report = Report(
        id=report_id,
        org_id=org_id,
        project_id=request.project_id,
        author_id=author_id,
        branding_profile_id=profile_id,
        title=request.title,
        survey_ids=[survey.id for survey in selection.surveys],
        options={
            "photosPerPage": request.photos_per_page,
            "includesSiteMap": request.includes_site_map,
            "includesConfidentialLocations": selection.includes_confidential_locations,
        },
        pdf_path=pdf_path,
        page_count=page_count,
        size_bytes=path.stat().st_size,
        created_at=datetime.now(UTC),
    )
    with open_worker_session(settings, "READ COMMITTED") as session:
        return save_report(session, report)
