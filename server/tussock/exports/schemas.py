from typing import Literal

from tussock.reports.schemas import SelectionRequest
from tussock.schemas import ApiModel

ExportFormat = Literal["excel", "geojson", "kml", "shapefile", "photos"]


class ExportCreate(SelectionRequest):
    format: ExportFormat


class ExportPublic(ApiModel):
    download_path: str
    size_bytes: int
