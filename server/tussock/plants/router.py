from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, HTTPException, Response, UploadFile, status

from tussock.accounts.dependencies import CurrentAdmin, CurrentUser
from tussock.dependencies import SessionDependency
from tussock.plants.parsing import parse_edition, parse_plant_list
from tussock.plants.schemas import PlantListContent, PlantListImportResult
from tussock.plants.service import find_content_json, publish_plant_list
from tussock.plants.workbook import PlantListError

router = APIRouter(prefix="/plant-lists", tags=["plants"])


@router.post("")
def import_plant_list(
    file: UploadFile, admin: CurrentAdmin, session: SessionDependency
) -> PlantListImportResult:
    """Import a National Wetland Plant List workbook for the caller's organization."""
    # React Native percent-encodes the file name.
    edition = parse_edition(unquote(file.filename or ""))
    try:
        content, warnings = parse_plant_list(file.file, edition)
    except PlantListError as error:
        raise HTTPException(status.HTTP_422_UNPROCESSABLE_CONTENT, str(error)) from error
    publish_plant_list(session, admin.org_id, content)
    return PlantListImportResult(
        edition=edition,
        regions=content.regions,
        species_count=len(content.species),
        warnings=warnings,
    )


@router.get("/{plant_list_id}", response_model=PlantListContent)
def download_plant_list(
    plant_list_id: UUID, user: CurrentUser, session: SessionDependency
) -> Response:
    content_json = find_content_json(session, user.org_id, plant_list_id)
    if content_json is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, "This plant list has been replaced.")
    return Response(content_json, media_type="application/json")
