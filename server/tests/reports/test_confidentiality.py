import re
from io import BytesIO
from zipfile import ZipFile, is_zipfile

import pytest
from PIL import ExifTags, Image

from tests.factories import build_template, create_id
from tests.reports.support import (
    build_boundary,
    build_field,
    create_export,
    create_jpeg,
    create_pdf,
    request_export,
    save_layer,
    save_photo,
    save_point,
)

EXPORT_FORMATS = ["excel", "geojson", "kml", "shapefile", "photos"]
# Every confidential number in the fixtures starts with 37.123, and every text with SECRET.
SECRET_PATTERN = re.compile(r"37\.123|SECRET")
SITE_FIELDS = [
    build_field("datum", "point"),
    build_field("utm", "computed", inputs={"lat": "datum.lat"}, outputs=[{"key": "text"}]),
    build_field("grid", "computed", inputs={"values": ["utm.text"]}, outputs=[{"key": "text"}]),
    build_field("quad", "text", isConfidential=True),
    build_field("access", "text", isLocation=True),
    build_field("edge", "geometry"),
    build_field(
        "finds", "table", columns=[build_field("spot", "point"), build_field("kind", "text")]
    ),
    build_field("damaged", "table", columns=[build_field("quad", "text", isConfidential=True)]),
    build_field("newer", "track"),
    build_field("photos", "photo"),
]


@pytest.fixture
def site(team, add_survey):
    datum_id, spot_id, photo_id = create_id(), create_id(), create_id()
    values = {
        "datum": datum_id,
        "utm": {"text": "SECRET UTM"},
        "grid": {"text": "SECRET GRID"},
        "quad": "SECRET QUAD",
        "access": "SECRET ROAD",
        "edge": build_boundary((37.1231, -118.1), (37.1232, -118.1), (37.1231, -118.2)),
        "finds": [{"spot": spot_id, "kind": "Biface"}],
        "damaged": {"quad": "SECRET ROW"},
        "newer": "37.1236 -118.1",
        "photos": [photo_id],
    }
    properties = {"isConfidential": True, "summaryField": "quad"}
    site = add_survey(SITE_FIELDS, values, properties, name="Site", summary="SECRET QUAD")
    save_point(team, site, datum_id, lat=37.1233)
    save_point(team, site, spot_id, lat=37.1234)
    jpeg = create_jpeg(6, xmp=b"SECRET XMP", comment="SECRET NOTE") + b"SECRET TRAILER"
    save_photo(team, site, photo_id, jpeg, lat=37.1235, lon=-118.1)
    return site


@pytest.fixture
def culvert(team, add_survey):
    point_id = create_id()
    culvert = add_survey([build_field("inlet", "point")], {"inlet": point_id}, name="Culvert")
    save_point(team, culvert, point_id, lat=38.456789, lon=-121.4)
    return culvert


def read_all_text(file):
    if not is_zipfile(file):
        return file.getvalue().decode()
    archive = ZipFile(file)
    return b"".join(map(archive.read, archive.namelist())).decode("latin-1")


def test_report_withholds_only_the_confidential_locations_by_default(team, site, culvert):
    pdf = create_pdf(team.manager, site, culvert)

    assert SECRET_PATTERN.findall(pdf.text) == []
    assert "1 Withheld (confidential) Biface" in pdf.text
    assert "38.456789" in pdf.text


@pytest.mark.parametrize("is_full_page", [False, True])
def test_report_embeds_no_photo_metadata(team, add_survey, is_full_page):
    photo_id = create_id()
    survey = add_survey(
        [build_field("photos", "photo", isFullPage=is_full_page)], {"photos": [photo_id]}
    )
    save_photo(team, survey, photo_id, create_jpeg(xmp=b"SECRET XMP", comment="SECRET NOTE"))

    content = create_pdf(team.manager, survey).content

    assert re.findall(rb"SECRET|Exif\0", content) == []


def test_site_map_omits_confidential_surveys(team, site, culvert):
    page = create_pdf(team.manager, site, culvert).find_page_text("Grid in decimal degrees")

    assert "Culvert" in page
    assert "Finds" not in page


def test_site_map_omits_layers_beside_a_confidential_survey(team, project, site, culvert):
    save_layer(team, project, "Known sites", {"type": "Point", "coordinates": [-121.4, 38.4568]})

    page = create_pdf(team.manager, site, culvert).find_page_text("Grid in decimal degrees")

    assert "Known sites" not in page


def test_report_has_no_site_map_when_every_location_is_withheld(team, site):
    assert "Site map" not in create_pdf(team.manager, site).text


def test_every_page_says_so_when_locations_are_included(team, site, culvert):
    pdf = create_pdf(team.manager, site, culvert, includesConfidentialLocations=True)

    assert "Quad SECRET QUAD" in pdf.text
    assert all("CONFIDENTIAL: contains sensitive locations" in page for page in pdf.page_texts)


def test_report_without_confidential_surveys_is_not_marked(team, culvert):
    pdf = create_pdf(team.manager, culvert, includesConfidentialLocations=True)

    assert "CONFIDENTIAL" not in pdf.text


def test_confidential_field_of_an_ordinary_form_is_withheld_with_photo_positions(team, add_survey):
    point_id, photo_id = create_id(), create_id()
    fields = [build_field("nest", "point", isConfidential=True), build_field("photos", "photo")]
    survey = add_survey(fields, {"nest": point_id, "photos": [photo_id]})
    save_point(team, survey, point_id, lat=37.1233)
    save_photo(team, survey, photo_id, lat=37.1235, lon=-118.1)

    assert SECRET_PATTERN.findall(create_pdf(team.manager, survey).text) == []


def test_making_a_form_confidential_protects_surveys_of_earlier_versions(team, culvert):
    properties = {"isConfidential": True}
    team.admin.save(build_template(familyId=culvert["templateId"], properties=properties))

    assert "Inlet Withheld (confidential)" in create_pdf(team.manager, culvert).text


def test_photographed_maps_are_withheld(team, add_survey):
    map_id, sketch_id = create_id(), create_id()
    fields = [build_field("map", "photo", isConfidential=True), build_field("sketch", "drawing")]
    survey = add_survey(
        fields, {"map": [map_id], "sketch": {"photoId": sketch_id}}, {"isConfidential": True}
    )
    save_photo(team, survey, map_id)
    save_photo(team, survey, sketch_id)

    pages = create_pdf(team.manager, survey).reader.pages

    assert sum(len(page.images) for page in pages) == 0


@pytest.mark.parametrize("export_format", EXPORT_FORMATS)
def test_export_withholds_confidential_locations_by_default(team, site, culvert, export_format):
    text = read_all_text(create_export(team.manager, export_format, site, culvert))

    assert SECRET_PATTERN.findall(text) == []
    assert "Confidential locations are withheld." in text


@pytest.mark.parametrize("export_format", EXPORT_FORMATS)
def test_export_is_marked_when_locations_are_included(team, site, export_format):
    text = read_all_text(
        create_export(team.manager, export_format, site, includesConfidentialLocations=True)
    )

    assert SECRET_PATTERN.search(text)
    assert "CONFIDENTIAL: contains sensitive locations" in text


def test_exported_photo_loses_its_position_and_keeps_its_pixels_and_orientation(team, site):
    def export_photo(**options):
        archive = ZipFile(create_export(team.manager, "photos", site, **options))
        return Image.open(BytesIO(archive.read("Site_001.jpg")))

    original, stripped = export_photo(includesConfidentialLocations=True), export_photo()

    assert ExifTags.IFD.GPSInfo in original.getexif()
    assert dict(stripped.getexif()) == {ExifTags.Base.Orientation: 6}
    assert stripped.tobytes() == original.tobytes()


def test_gis_export_says_why_it_would_be_empty(team, site):
    response = request_export(team.manager, "geojson", site)

    assert response.status_code == 409
    assert "Include confidential locations to export them" in response.json()["detail"]
