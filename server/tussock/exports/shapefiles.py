"""The shapefile export: a zip with a layer for each form, shape and datum."""

import re
from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from io import BytesIO
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

import shapefile

from tussock.exports.archives import to_file_name, write_readme
from tussock.exports.cells import CellValue, make_unique, tabulate_records
from tussock.exports.features import build_attributes, list_vertices, require_features
from tussock.reports.content.features import Feature
from tussock.reports.content.notes import describe_confidentiality
from tussock.reports.content.selection import Selection

MAX_FIELD_COUNT = 255
MAX_FIELD_NAME_LENGTH = 10
MAX_TEXT_BYTES = 254
LIMITS_NOTE = (
    f"A shapefile holds {MAX_FIELD_COUNT} fields, with names of {MAX_FIELD_NAME_LENGTH} characters "
    f"and text of {MAX_TEXT_BYTES} bytes. The GeoJSON and Excel exports have no such limits."
)
WGS84_SPHEROID = '"WGS_1984",6378137.0,298.257223563'
GRS80_SPHEROID = '"GRS_1980",6378137.0,298.257222101'
# Esri's names for the coordinate system and the datum, and the datum's spheroid.
ESRI_DATUMS = {
    "WGS84": ("GCS_WGS_1984", "D_WGS_1984", WGS84_SPHEROID),
    "NAD83(2011)": ("GCS_NAD_1983_2011", "D_NAD_1983_2011", GRS80_SPHEROID),
    "NAD83(PA11)": ("GCS_NAD_1983_PA11", "D_NAD_1983_PA11", GRS80_SPHEROID),
    "NAD83(MA11)": ("GCS_NAD_1983_MA11", "D_NAD_1983_MA11", GRS80_SPHEROID),
    "ITRF2014": ("ITRF2014", "International_Terrestrial_Reference_Frame_2014", GRS80_SPHEROID),
    "ITRF2020": (
        "GCS_ITRF2020",
        "D_International_Terrestrial_Reference_Frame_2020",
        GRS80_SPHEROID,
    ),
}


def build_projection_file(datum: str) -> str:
    """Return the text of a .prj file. A shape whose flags mix datums is declared as WGS84."""
    system_name, datum_name, spheroid = ESRI_DATUMS.get(datum, ESRI_DATUMS["WGS84"])
    return (
        f'GEOGCS["{system_name}",DATUM["{datum_name}",SPHEROID[{spheroid}]],'
        'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]'
    )


def add_shape(writer: shapefile.Writer, feature: Feature) -> None:
    vertices = list_vertices(feature)
    if feature.shape == "point":
        writer.point(*vertices[0])
    elif feature.shape == "line":
        writer.line([list(vertices)])
    else:
        # A shapefile's outer ring is clockwise.
        writer.poly([list(reversed(vertices))])


def truncate_to_field(value: CellValue) -> str:
    encoded = ("" if value is None else str(value)).encode()
    if len(encoded) <= MAX_TEXT_BYTES:
        return encoded.decode()
    return encoded[: MAX_TEXT_BYTES - 3].decode(errors="ignore") + "..."


def add_field(writer: shapefile.Writer, name: str, values: Sequence[CellValue]) -> list[CellValue]:
    """Declare a field of the type that values share, and return them as that field stores them."""
    types = {type(value) for value in values if value is not None}
    if types and types <= {int, float}:
        writer.field(name, "N", 24, 10)
    elif types == {date}:
        writer.field(name, "D")
    else:
        texts = [truncate_to_field(value) for value in values]
        writer.field(name, "C", max(1, *(len(text.encode()) for text in texts)))
        return list(texts)
    return list(values)


def write_layer(archive: ZipFile, name: str, features: list[Feature]) -> list[str]:
    """Add a layer's files to archive, and return a line that explains each field name."""
    headers, rows = tabulate_records([build_attributes(feature) for feature in features])
    short_names = (re.sub(r"\W+", "_", header, flags=re.ASCII).strip("_") for header in headers)
    field_names = make_unique(
        (name if name[:1].isalpha() else f"F{name}" for name in short_names),
        MAX_FIELD_NAME_LENGTH,
        "_",
    )[:MAX_FIELD_COUNT]
    shp, shx, dbf = BytesIO(), BytesIO(), BytesIO()
    with shapefile.Writer(shp=shp, shx=shx, dbf=dbf) as writer:
        columns = [
            add_field(writer, field_name, [row[index] for row in rows])
            for index, field_name in enumerate(field_names)
        ]
        for index, feature in enumerate(features):
            add_shape(writer, feature)
            writer.record(*(column[index] for column in columns))
    for extension, file in {"shp": shp, "shx": shx, "dbf": dbf}.items():
        archive.writestr(f"{name}.{extension}", file.getvalue())
    archive.writestr(f"{name}.prj", build_projection_file(features[0].datum))
    archive.writestr(f"{name}.cpg", "UTF-8")
    return [f"  {short}: {header}" for short, header in zip(field_names, headers, strict=False)]


def write_shapefile_archive(path: Path, selection: Selection) -> None:
    layers = defaultdict(list)
    for feature in require_features(selection):
        layers[feature.survey.form.name, f"{feature.shape}s", feature.datum].append(feature)
    names = make_unique(("_".join(map(to_file_name, key)) for key in layers), separator="_")
    lines = [describe_confidentiality(selection), LIMITS_NOTE]
    with ZipFile(path, "w", ZIP_DEFLATED) as archive:
        for name, features in zip(names, layers.values(), strict=True):
            lines += ["", name, *write_layer(archive, name, features)]
        write_readme(archive, selection, lines)
