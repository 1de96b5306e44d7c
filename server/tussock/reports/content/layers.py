"""A project's imported map layers."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlmodel import Session, col, select

from tussock.media.storage import get_media_path
from tussock.projects.models import MapLayer


@dataclass(frozen=True)
class Layer:
    name: str
    color: str
    is_outlined: bool
    # The southwest and northeast corners as (longitude, latitude), or none if they are unknown.
    corners: list[tuple[float, float]]
    path: Path


def parse_corners(bounds: Any) -> list[tuple[float, float]]:
    match bounds:
        case [west, south, east, north] if all(isinstance(edge, int | float) for edge in bounds):
            return [(west, south), (east, north)]
    return []


def load_layers(session: Session, media_directory: Path, project_id: UUID) -> list[Layer]:
    statement = select(MapLayer).where(
        MapLayer.project_id == project_id, MapLayer.kind == "layer", ~col(MapLayer.deleted)
    )
    return [
        Layer(
            name=layer.name,
            color=layer.color,
            is_outlined=bool(layer.properties.get("isOutlined")),
            corners=parse_corners(layer.properties.get("bounds")),
            path=get_media_path(media_directory, layer.remote_path),
        )
        for layer in session.exec(statement.order_by(MapLayer.name))
        if layer.remote_path
    ]
