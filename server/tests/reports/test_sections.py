import pytest

from tests.factories import create_id
from tests.reports.support import (
    build_boundary,
    build_field,
    create_pdf,
    find_library_template,
    save_layer,
    save_point,
    save_survey,
    save_template,
)
from tussock.reports.site_map.projection import fit_projection
from tussock.reports.site_map.reference_marks import choose_scale_bar

TRIANGLE = [(38.5, -121.4), (38.503, -121.4), (38.5, -121.403)]


def build_entry(name, status, **overrides):
    return {"scientificName": name, "indicatorStatus": status, "edition": "2022"} | overrides


def test_aquatic_resources_total_polygon_acres_and_line_feet(team, project):
    template = find_library_template(team, "aquaticResource")
    boundaries = [
        build_boundary(*TRIANGLE, areaAcres=1.2504),
        build_boundary(*TRIANGLE, areaAcres=0.0004),
        build_boundary(*TRIANGLE, shape="line", areaAcres=None, lengthFt=1480.5),
        build_boundary(*TRIANGLE, areaAcres=None),
    ]
    surveys = [save_survey(team, project, template, {"boundary": value}) for value in boundaries]

    page = create_pdf(team.manager, *surveys).find_page_text("Linear feet")

    assert "38.50100, -121.40100 0.00040" in page
    assert "Total 1.251 1,481" in page
    assert "They exclude 1 not measured." in page


def test_plant_list_has_each_species_once_with_its_survey_count(team, add_survey):
    rush = build_entry("Juncus balticus", "FACW", commonName="Baltic rush")
    fields = [build_field("plants", "species")]
    surveys = [
        add_survey(fields, {"plants": [rush, rush, build_entry("Avena fatua", "UPL")]}),
        add_survey(fields, {"plants": [rush]}),
    ]

    page = create_pdf(team.manager, *surveys).page_texts[1]

    assert "Avena fatua UPL 1 Juncus balticus Baltic rush FACW 2" in page


def test_short_plant_list_moves_to_a_new_page_instead_of_splitting(team, project):
    entries = [build_entry(f"Carex {number}", "OBL") for number in range(10, 28)]
    template = save_template(team, build_field("plants", "species"))
    surveys = [save_survey(team, project, template, {"plants": entries}) for _ in range(8)]

    page = create_pdf(team.manager, *surveys).page_texts[2]

    assert page.count("Carex") == len(entries)


def test_plant_list_omits_free_text_animals(team, add_survey):
    values = {"birds": [build_entry("Buteo swainsoni", None)]}
    survey = add_survey([build_field("birds", "species", isFreeText=True)], values)

    assert "Plant list" not in create_pdf(team.manager, survey).text


def test_species_table_takes_strata_and_dominants_from_the_stored_worksheets(team, add_survey):
    rows = [{"scientificName": "Salix exigua", "isDominant": True}]
    values = {
        "plants": [build_entry("Salix exigua", "FACW", stratum="shrub", coverPct=30)],
        "tests": {"strata": [{"label": "Sapling/shrub", "storedValues": ["shrub"], "rows": rows}]},
    }
    survey = add_survey([build_field("plants", "species", inputs={"worksheets": "tests"})], values)

    assert "Salix exigua Sapling/shrub 30% FACW Yes" in create_pdf(team.manager, survey).text


@pytest.fixture
def pit(team, add_survey):
    point_id = create_id()
    pit = add_survey([build_field("pit", "point")], {"pit": point_id})
    save_point(team, pit, point_id, lat=38.5, lon=-121.4)
    return pit


def test_site_map_has_labels_a_scale_bar_north_and_the_layers_in_view(team, project, pit):
    line = {"type": "MultiLineString", "coordinates": [[[-121.5, 38.5, 9], [-121.3, 38.5, 9]]]}
    save_layer(team, project, "Streams", None, {"type": "GeometryCollection", "geometries": [line]})
    save_layer(team, project, "Distant wells", {"type": "Point", "coordinates": [-100, 30]})

    page = create_pdf(team.manager, pit).find_page_text("Site map")

    assert "SV-JM-01 0 100 ft N Site visit Streams Grid in decimal degrees" in page


@pytest.mark.parametrize(
    ("is_confidential", "expected_label"), [(False, "SV-JM-01 W-1"), (True, "SV-JM-01")]
)
def test_site_map_label_has_the_identifier_unless_withheld(
    team, add_survey, is_confidential, expected_label
):
    fields = [
        build_field("name", "text", isIdentifier=True, isConfidential=is_confidential),
        build_field("edge", "geometry"),
    ]
    survey = add_survey(fields, {"name": "W-1", "edge": build_boundary(*TRIANGLE)})

    assert f"{expected_label} 0 " in create_pdf(team.manager, survey).find_page_text("Site map")


def test_site_map_names_a_layer_that_it_cannot_read(team, project, pit):
    save_layer(team, project, "Parcels", {"type": "Polygon", "coordinates": 7})

    assert 'The layer "Parcels" could not be read.' in create_pdf(team.manager, pit).text


def test_site_map_can_be_left_out(team, pit):
    assert "Site map" not in create_pdf(team.manager, pit, includesSiteMap=False).text


def test_scale_bar_measures_a_known_distance():
    # On the WGS84 ellipsoid a degree of longitude at 45° north is 78,847 m.
    west, east = (-120, 45), (-119.99, 45)
    projection = fit_projection([west, east])

    label, bar_width = choose_scale_bar(projection)

    distance_ft = (
        (projection.project_position(east)[0] - projection.project_position(west)[0])
        / bar_width
        * 500
    )
    assert label == "500 ft"
    assert distance_ft == pytest.approx(2586.8, abs=0.1)


def test_projection_keeps_a_site_on_the_antimeridian_together():
    projection = fit_projection([(179.999, 51.9), (-179.999, 51.9)])

    assert choose_scale_bar(projection)[0] == "100 ft"
