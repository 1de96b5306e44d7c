"""Fits an area to the map frame, with north up and true scale at its center."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from tussock.reports.pdf import style

Point = tuple[float, float]

MAP_WIDTH = style.CONTENT_WIDTH
MAP_HEIGHT = 520
# Keeps features clear of the frame, the scale bar and the north arrow.
MAP_PADDING = 60
MIN_EXTENT_M = 100
EQUATORIAL_RADIUS_M = 6378137
ECCENTRICITY_SQUARED = 0.00669437999014


def wrap_longitude(degrees: float) -> float:
    return (degrees + 180) % 360 - 180


def calculate_meters_per_degree(lat: float) -> Point:
    """Return the lengths of a degree of longitude and of latitude on the WGS84 ellipsoid."""
    factor = 1 - ECCENTRICITY_SQUARED * math.sin(math.radians(lat)) ** 2
    degree_m = math.radians(EQUATORIAL_RADIUS_M)
    return (
        degree_m * math.cos(math.radians(lat)) / math.sqrt(factor),
        degree_m * (1 - ECCENTRICITY_SQUARED) / factor**1.5,
    )


@dataclass(frozen=True)
class Projection:
    center_lon: float
    center_lat: float
    points_per_meter: float
    points_per_lon: float
    points_per_lat: float

    def project_position(self, coordinates: Sequence[float]) -> Point:
        """Return the position in the frame of [longitude, latitude]."""
        return (
            MAP_WIDTH / 2 + wrap_longitude(coordinates[0] - self.center_lon) * self.points_per_lon,
            MAP_HEIGHT / 2 + (coordinates[1] - self.center_lat) * self.points_per_lat,
        )


def fit_projection(coordinates: Sequence[Point]) -> Projection:
    first_lon = coordinates[0][0]
    # Offsets from one longitude keep a site that spans the antimeridian together.
    lon_offsets = [wrap_longitude(lon - first_lon) for lon, _ in coordinates]
    lats = [lat for _, lat in coordinates]
    center_lat = (min(lats) + max(lats)) / 2
    lon_degree_m, lat_degree_m = calculate_meters_per_degree(center_lat)
    width_m = max((max(lon_offsets) - min(lon_offsets)) * lon_degree_m, MIN_EXTENT_M)
    height_m = max((max(lats) - min(lats)) * lat_degree_m, MIN_EXTENT_M)
    scale = min((MAP_WIDTH - 2 * MAP_PADDING) / width_m, (MAP_HEIGHT - 2 * MAP_PADDING) / height_m)
    center_lon = first_lon + (min(lon_offsets) + max(lon_offsets)) / 2
    return Projection(center_lon, center_lat, scale, scale * lon_degree_m, scale * lat_degree_m)
