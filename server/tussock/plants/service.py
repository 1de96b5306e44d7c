from uuid import UUID

from sqlmodel import Session, col, select

from tussock.plants.models import PlantList, PlantListFile
from tussock.plants.schemas import PlantListContent
from tussock.sync.clock import lock_org, save_server_rows


def release_regions(session: Session, org_id: UUID, regions: list[int]) -> None:
    """Take regions from the organization's lists, and delete each list that is left with none."""
    statement = select(PlantList).where(
        PlantList.org_id == org_id, col(PlantList.regions).op("&&")(regions)
    )
    plant_lists = session.exec(statement).all()
    for plant_list in plant_lists:
        plant_list.regions = [region for region in plant_list.regions if region not in regions]
        if not plant_list.regions:
            plant_list.deleted = True
            session.delete(session.get_one(PlantListFile, plant_list.id))
    save_server_rows(session, org_id, plant_lists)


def publish_plant_list(session: Session, org_id: UUID, content: PlantListContent) -> None:
    """Make content the organization's list for the regions that it covers.

    Lists are never merged. A species that a partial workbook omits would otherwise appear to be
    unlisted in its region, and count as an upland plant.
    """
    lock_org(session, org_id)
    release_regions(session, org_id, content.regions)
    plant_list = PlantList(
        org_id=org_id,
        edition=content.edition,
        regions=content.regions,
        species_count=len(content.species),
    )
    save_server_rows(session, org_id, [plant_list])
    content_json = content.model_dump_json(by_alias=True)
    session.add(PlantListFile(plant_list_id=plant_list.id, content_json=content_json))


def find_content_json(session: Session, org_id: UUID, plant_list_id: UUID) -> str | None:
    statement = (
        select(PlantListFile.content_json)
        .join(PlantList)
        .where(PlantList.id == plant_list_id, PlantList.org_id == org_id)
    )
    return session.exec(statement).first()
