from pathlib import Path
from typing import Annotated

import typer
from sqlmodel import col, func, select

from tussock.accounts.models import Org
from tussock.commands import exit_with_error, open_transaction
from tussock.plants.parsing import parse_edition, parse_plant_list
from tussock.plants.schemas import PlantListContent
from tussock.plants.service import publish_plant_list
from tussock.plants.workbook import REGION_CODES, PlantListError

app = typer.Typer()


def publish_to_orgs(content: PlantListContent, org_name: str | None) -> list[str]:
    """Return the names of the organizations that received content."""
    statement = select(Org).order_by(col(Org.id))
    if org_name is not None:
        statement = statement.where(func.lower(Org.name) == func.lower(org_name.strip()))
    with open_transaction() as session:
        orgs = session.exec(statement).all()
        if not orgs:
            exit_with_error(
                "There is no organization yet. Run create-org first."
                if org_name is None
                else f"No organization is named “{org_name}”."
            )
        for org in orgs:
            publish_plant_list(session, org.id, content)
        return sorted(org.name for org in orgs)


@app.command()
def import_plant_list(
    workbook: Annotated[typer.FileBinaryRead, typer.Argument(help="The Corps' .xlsx file.")],
    org: Annotated[
        str | None, typer.Option(help="An organization's name.", show_default="all organizations")
    ] = None,
    edition: Annotated[
        int | None, typer.Option(help="The edition's year.", show_default="from the file name")
    ] = None,
    output: Annotated[
        typer.FileTextWrite | None,
        typer.Option(encoding="utf-8", help="Write the list to this JSON file, not the database."),
    ] = None,
) -> None:
    """Import a national or regional workbook of the National Wetland Plant List."""
    try:
        content, warnings = parse_plant_list(
            workbook, str(edition or parse_edition(Path(workbook.name).name))
        )
    except PlantListError as error:
        exit_with_error(f"{error} Nothing was changed.")
    if output:
        output.write(content.model_dump_json(by_alias=True))
        destination = output.name
    else:
        destination = ", ".join(publish_to_orgs(content, org))
    for warning in warnings:
        typer.echo(f"Warning: {warning}", err=True)
    region_codes = ", ".join(REGION_CODES[region - 1] for region in content.regions)
    typer.echo(
        f"Imported {len(content.species):,} species ({content.edition} edition; {region_codes})"
        f" into {destination}."
    )
