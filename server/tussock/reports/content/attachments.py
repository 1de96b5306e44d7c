"""Resolves the point and photo ids in survey values."""

from collections.abc import Sequence
from datetime import datetime
from itertools import count
from pathlib import Path
from uuid import UUID

from sqlmodel import Session, col, select

from tussock.media.storage import get_media_path
from tussock.reports.content.answers import NumberedPhoto, PhotoSet
from tussock.reports.content.values import Position
from tussock.surveys.models import GeoPoint, Photo

# At this size 200 photos fit a PDF of 30 MB.
MAX_PRINT_BYTES = 140_000


def choose_rendition(media_directory: Path, remote_path: str) -> Path:
    """Return the print rendition, or the compact one of a photo that compresses badly."""
    path = get_media_path(media_directory, remote_path, "print")
    if path.is_file() and path.stat().st_size <= MAX_PRINT_BYTES:
        return path
    return get_media_path(media_directory, remote_path, "compact")


def parse_capture_time(text: str | None) -> datetime | None:
    try:
        return datetime.fromisoformat(text or "")
    except ValueError:
        # A camera whose clock was never set records the year 0000.
        return None


class Attachments:
    """The points and photos of a selection. Photos are numbered in the order they are read."""

    def __init__(self, session: Session, media_directory: Path, survey_ids: Sequence[UUID]) -> None:
        points = session.exec(select(GeoPoint).where(col(GeoPoint.survey_id).in_(survey_ids)))
        self.points = {(point.survey_id, point.id): point for point in points if not point.deleted}
        photos = session.exec(select(Photo).where(col(Photo.survey_id).in_(survey_ids)))
        self.photos = {(photo.survey_id, photo.id): photo for photo in photos if not photo.deleted}
        self.media_directory = media_directory
        self.photo_numbers = count(1)

    def find_position(self, survey_id: UUID, point_id: UUID) -> Position | None:
        point = self.points.get((survey_id, point_id))
        return Position.model_validate(point, from_attributes=True) if point else None

    def read_photos(
        self, survey_id: UUID, photo_ids: list[UUID], is_position_withheld: bool
    ) -> PhotoSet:
        photos = []
        for photo_id in photo_ids:
            photo = self.photos.get((survey_id, photo_id))
            if photo is None or photo.remote_path is None:
                continue
            original_path = get_media_path(self.media_directory, photo.remote_path)
            rendition_path = choose_rendition(self.media_directory, photo.remote_path)
            if not (original_path.is_file() and rendition_path.is_file()):
                continue
            position = None
            if photo.lat is not None and photo.lon is not None and not is_position_withheld:
                position = Position(lat=photo.lat, lon=photo.lon, source="device")
            photos.append(
                NumberedPhoto(
                    number=next(self.photo_numbers),
                    caption=photo.caption,
                    bearing_deg=photo.bearing_deg,
                    position=position,
                    is_position_withheld=is_position_withheld,
                    taken_at=parse_capture_time(photo.taken_at),
                    original_path=original_path,
                    rendition_path=rendition_path,
                )
            )
        return PhotoSet(photos, missing_count=len(photo_ids) - len(photos))
