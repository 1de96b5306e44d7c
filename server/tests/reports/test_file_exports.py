import json
import os
from datetime import date
from io import BytesIO
from xml.etree import ElementTree
from zipfile import ZipFile

import pytest
import shapefile

from tests.factories import create_id
from tests.reports.support import (
    build_boundary,
    build_field,
    create_export,
    create_jpeg,
    request_export,
    save_photo,
    save_point,
    save_survey,
    save_template,
)

CLOCKWISE_FLAGS = [(38.5, -121.4), (38.6, -121.4), (38.5, -121.3)]
REMARK = "Kāneʻohe ≤5% <muck> & roots"


@pytest.fixture
def wetland(team, add_survey):
    types = {
        "date": "date",
        "pit": "point",
        "edge": "geometry",
        "remark": "text",
        "depth": "number",
    }
    values = {
        "date": "2026-06-30",
        "pit": create_id(),
        "edge": build_boundary(*CLOCKWISE_FLAGS),
        "remark": REMARK,
        "depth": 0,
    }
    wetland = add_survey([build_field(*pair) for pair in types.items()], values)
    save_point(
        team, wetland, values["pit"], lat=38.50000001, lon=-121.40000001, datum="NAD83(2011)"
    )
    return wetland


def read_layer(archive, name):
    return shapefile.Reader(
        **{part: BytesIO(archive.read(f"{name}.{part}")) for part in ("shp", "dbf")}
    )


def test_geojson_point_keeps_every_decimal_its_datum_and_typed_answers(team, wetland):
    point, _ = json.load(create_export(team.manager, "geojson", wetland))["features"]

    assert point["geometry"] == {"type": "Point", "coordinates": [-121.40000001, 38.50000001]}
    assert (
        point["properties"].items()
        >= {"Datum": "NAD83(2011)", "Date": "2026-06-30", "Remark": REMARK, "Depth": 0}.items()
    )


def test_geojson_polygon_is_closed_and_counterclockwise(team, wetland):
    _, polygon = json.load(create_export(team.manager, "geojson", wetland))["features"]

    assert polygon["geometry"]["coordinates"] == [
        [[-121.4, 38.5], [-121.3, 38.5], [-121.4, 38.6], [-121.4, 38.5]]
    ]
    assert polygon["properties"]["Area (acres)"] == 1.25


@pytest.mark.parametrize(("flag_count", "expected"), [(1, "Point"), (2, "LineString")])
def test_unfinished_boundary_exports_as_a_valid_geometry(team, add_survey, flag_count, expected):
    survey = add_survey(
        [build_field("edge", "geometry")], {"edge": build_boundary(*CLOCKWISE_FLAGS[:flag_count])}
    )

    [feature] = json.load(create_export(team.manager, "geojson", survey))["features"]

    assert feature["geometry"]["type"] == expected


def test_hidden_field_does_not_pass_its_property_name_to_another(team, project):
    inlet, outlet = (build_field(key, "text", label="Damage") for key in ("inlet", "outlet"))
    template = save_template(team, build_field("edge", "geometry"), inlet, outlet)
    values = {"edge": build_boundary(*CLOCKWISE_FLAGS), "inlet": "Rust", "outlet": "Scour"}
    surveys = [
        save_survey(team, project, template, values, name="A"),
        save_survey(team, project, template, values | {"$hidden": ["inlet"]}, name="B"),
    ]

    features = json.load(create_export(team.manager, "geojson", *surveys))["features"]

    assert [feature["properties"].get("Damage") for feature in features] == ["Rust", None]


def read_placemark(team, survey):
    return ElementTree.parse(create_export(team.manager, "kml", survey)).find(".//{*}Placemark")


def test_kml_has_longitude_first(team, wetland):
    placemark = read_placemark(team, wetland)

    assert placemark.findtext("{*}Point/{*}coordinates") == "-121.40000001,38.50000001"


def test_kml_keeps_text_literal(team, wetland):
    placemark = read_placemark(team, wetland)

    assert placemark.findtext(".//{*}Data[@name='Remark']/{*}value") == REMARK


def test_shapefile_has_typed_fields(team, wetland):
    archive = ZipFile(create_export(team.manager, "shapefile", wetland))

    [feature] = read_layer(archive, "Site_visit_points_NAD83_2011")
    assert tuple(feature.shape.points[0]) == (-121.40000001, 38.50000001)
    assert [feature.record[name] for name in ("Date", "Remark", "Depth")] == [
        date(2026, 6, 30),
        REMARK,
        0,
    ]


def test_shapefile_has_the_projection_of_its_datum(team, wetland):
    archive = ZipFile(create_export(team.manager, "shapefile", wetland))

    assert b"D_NAD_1983_2011" in archive.read("Site_visit_points_NAD83_2011.prj")


def test_shapefile_polygon_is_clockwise(team, wetland):
    archive = ZipFile(create_export(team.manager, "shapefile", wetland))

    [feature] = read_layer(archive, "Site_visit_polygons_WGS84")
    assert shapefile.is_cw(feature.shape.points)


def test_shapefile_cuts_long_text_between_characters(team, add_survey):
    fields = [build_field("edge", "geometry"), build_field("remark", "text")]
    survey = add_survey(fields, {"edge": build_boundary(*CLOCKWISE_FLAGS), "remark": "ā" * 200})

    archive = ZipFile(create_export(team.manager, "shapefile", survey))

    assert read_layer(archive, "Site_visit_polygons_WGS84").record(0)["Remark"] == "ā" * 125 + "..."


def test_photo_archive_has_the_originals_named_by_survey_and_number(team, add_survey):
    jpegs = {create_id(): create_jpeg() for _ in range(2)}
    survey = add_survey([build_field("photos", "photo")], {"photos": list(jpegs)}, name="../SP 1/a")
    for photo_id, jpeg in jpegs.items():
        save_photo(team, survey, photo_id, jpeg)

    archive = ZipFile(create_export(team.manager, "photos", survey))

    assert archive.namelist() == ["SP_1_a_001.jpg", "SP_1_a_002.jpg"]
    assert list(map(archive.read, archive.namelist())) == list(jpegs.values())


def test_only_its_author_can_download_an_export(team, survey):
    export = request_export(team.manager, "excel", survey).json()

    assert team.admin.get(f"/{export['downloadPath']}").status_code == 404


def create_expired_export(team, settings, survey):
    """Return an export's download path and its file, dated past the expiry."""
    export = request_export(team.manager, "excel", survey).json()
    [path] = (settings.media_directory / "exports").glob(f"{team.manager.id}_*")
    os.utime(path, (0, 0))
    return export["downloadPath"], path


def test_expired_export_returns_404(team, settings, survey):
    download_path, _ = create_expired_export(team, settings, survey)

    assert team.manager.get(f"/{download_path}").status_code == 404


def test_expired_export_is_removed_by_the_next_one(team, settings, survey):
    _, path = create_expired_export(team, settings, survey)

    request_export(team.manager, "excel", survey)

    assert not path.exists()
