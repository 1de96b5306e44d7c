from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, HTTPException, status
from fastapi.responses import FileResponse

from tussock.accounts.dependencies import CurrentManager
from tussock.dependencies import SessionDependency, SettingsDependency
from tussock.projects.service import list_accessible_project_ids
from tussock.reports.models import Report
from tussock.reports.schemas import ReportCreate, ReportPublic
from tussock.reports.service import generate_report, save_report
from tussock.reports.worker import run_job, start_fork_server

router = APIRouter(tags=["reports"], lifespan=start_fork_server)


@router.post("/reports", status_code=status.HTTP_201_CREATED)
async def create_report(
    body: ReportCreate,
    user: CurrentManager,
    session: SessionDependency,
    settings: SettingsDependency,
) -> ReportPublic:
    """Build a report, and respond once its PDF can be downloaded from pdfPath."""
    return await run_job(generate_report, session, settings, user, body)


def get_accessible_report(
    report_id: UUID, user: CurrentManager, session: SessionDependency
) -> Report:
    report = session.get(Report, report_id)
    if (
        report is None
        or report.deleted
        or report.project_id not in list_accessible_project_ids(session, user)
    ):
        raise HTTPException(status.HTTP_404_NOT_FOUND, "This report is not on the server.")
    return report


AccessibleReport = Annotated[Report, Depends(get_accessible_report)]


@router.get("/reports/{report_id}.pdf", response_class=FileResponse)
def download_report(report: AccessibleReport, settings: SettingsDependency) -> FileResponse:
    path = settings.media_directory / report.pdf_path
    if not path.is_file():
        raise HTTPException(
            status.HTTP_404_NOT_FOUND, "The server no longer has this file. Make the report again."
        )
    return FileResponse(path)


@router.delete("/reports/{report_id}")
def delete_report(
    report: AccessibleReport, session: SessionDependency, settings: SettingsDependency
) -> ReportPublic:
    """Delete the PDF, and return the record's tombstone."""
    report.deleted = True
    record = save_report(session, report)
    (settings.media_directory / report.pdf_path).unlink(missing_ok=True)
    return record
