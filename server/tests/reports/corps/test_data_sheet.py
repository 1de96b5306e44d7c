import json
from pathlib import Path

import pytest

from tests.factories import build_point, create_id
from tests.reports.support import create_pdf, find_library_template, save_survey, save_template

# scripts/generateDeterminationFixtures.js writes this file from the app's formulas.
FIXTURE_PATH = Path(__file__).parent / "determinations.json"


@pytest.fixture
def template(team):
    return find_library_template(team, "wetlandDetermination")


@pytest.fixture
def wetland():
    return json.loads(FIXTURE_PATH.read_bytes())["wetland"]


@pytest.fixture
def upland():
    return json.loads(FIXTURE_PATH.read_bytes())["upland"]


@pytest.fixture
def print_sheet(team, project, template):
    def create_sheet_pdf(values, template=template):
        return create_pdf(team.manager, save_survey(team, project, template, values, name="SP-07"))

    return create_sheet_pdf


def set_region(values, region_code):
    return values | {"site": values["site"] | {"regionCode": region_code}}


def test_prints_the_site_header_with_every_decimal_of_the_position(
    team, project, template, wetland
):
    point_id = create_id()
    survey = save_survey(team, project, template, wetland | {"samplePoint": point_id})
    team.technician.save(
        build_point(survey, id=point_id, lat=38.50000001, source="external", datum="NAD83(2011)")
    )

    text = create_pdf(team.manager, survey).text

    assert "Project/Site: Laguna Creek Delineation City/County: Elk Grove" in text
    assert "LRR C, MLRA 17 Lat: 38.50000001 Long: -121.400000 Datum: NAD83(2011)" in text


def test_prints_the_stored_findings_of_a_wetland(print_sheet, wetland):
    text = print_sheet(wetland).text

    assert "within a Wetland? Yes ☒ No ☐" in text
    assert "1. Juncus balticus 45 Yes FACW" in text
    assert "or FAC: 100.0% (A/B)" in text
    assert "Column Totals: 110 (A) 280 (B) Prevalence Index = B/A = 2.55" in text
    assert "4–14 10YR 4/2 90 7.5YR 5/8 10 C M Clay loam Prominent contrast" in text
    assert "☒ Depleted Matrix (F3) ☐ Redox Dark Surface (F6)" in text
    assert "☐ Surface Water (A1) ☒ High Water Table (A2) ☒ Saturation (A3)" in text


def test_prints_no_for_each_factor_of_an_upland(print_sheet, upland):
    text = print_sheet(upland).text

    assert (
        "Hydrophytic Vegetation Present? Yes ☐ No ☒ Hydric Soil Present? Yes ☐ No ☒"
        " Wetland Hydrology Present? Yes ☐ No ☒ Is the Sampled Area within a Wetland? Yes ☐ No ☒"
    ) in text


def test_leaves_both_boxes_empty_without_results(print_sheet, wetland):
    text = print_sheet({"site": wetland["site"]}).text

    assert "within a Wetland? Yes ☐ No ☐" in text
    assert "☒" not in text


def test_prints_a_depth_of_zero(print_sheet, wetland):
    text = print_sheet(wetland | {"saturationDepthIn": 0}).text

    assert "Saturation Present? Yes ☒ No ☐ Depth (inches): 0 " in text


@pytest.mark.parametrize(
    ("region_code", "form_number", "first_section", "regional_text"),
    [
        ("AGCP", "6116-2", "HYDROLOGY", "Sphagnum Moss (D8) (LRR T, U)"),
        ("AK", "6116", "VEGETATION", "Borough/City:"),
        ("AW", "6116-1", "VEGETATION", "% Cover of Biotic Crust 0%"),
        ("CB", "6116-3", "VEGETATION", "Ward/Estate:"),
        ("EMP", "6116-4", "HYDROLOGY", "50% of total cover: 47.5 20% of total cover: 19"),
        ("GP", "6116-5", "VEGETATION", "High Plains Depressions (F16)"),
        ("HI", "6116-6", "VEGETATION", "TMK/Parcel:"),
        ("MW", "6116-7", "VEGETATION", "Gauge or Well Data (D9)"),
        ("NCNE", "6116-8", "HYDROLOGY", "Mesic Spodic (A17)"),
        ("WMVC", "6116-9", "VEGETATION", "5 - Wetland Non-Vascular Plants"),
    ],
)
def test_uses_the_form_of_the_stored_region_whatever_the_project_has(
    print_sheet, wetland, region_code, form_number, first_section, regional_text
):
    text = print_sheet(set_region(wetland, region_code)).text

    assert f"Based on ENG FORM {form_number}," in text
    assert min(["HYDROLOGY", "VEGETATION", "SOIL"], key=text.index) == first_section
    assert regional_text in text


def test_checks_only_the_box_of_the_group_in_which_an_indicator_counts(print_sheet, wetland):
    wetland["hydrologyFindings"]["secondary"].append("B1")

    text = print_sheet(wetland).text

    assert "☐ Water Marks (B1) (Nonriverine)" in text
    assert "☒ Water Marks (B1) (Riverine)" in text


def test_leaves_the_prevalence_indicator_unchecked_without_hydric_soil(print_sheet, wetland):
    text = print_sheet(wetland | {"hydricSoil": {"isPresent": False}}).text

    assert "☐ Prevalence Index is ≤3.0" in text


def test_prints_an_override_with_its_remark_and_the_calculated_result(print_sheet, upland):
    override = {
        "hydricSoil": {"isPresent": True, "calculated": upland["hydricSoil"]},
        "hydricSoilOverride": {"outputs": {"isPresent": True}, "remark": "Recent <fill> & sod."},
    }

    text = print_sheet(upland | override).text

    assert "Hydric Soil Present? Yes ☒ No ☐" in text
    assert "Hydric soil: Overridden (calculated: Not hydric). Recent <fill> & sod." in text


def test_continues_a_long_stratum_on_a_page_that_names_the_point(print_sheet, wetland):
    herb_stratum = wetland["vegetationWorksheets"]["strata"][2]
    herb_stratum["rows"] = [{"scientificName": f"Carex sp{index}"} for index in range(1, 91)]

    text = print_sheet(wetland).text

    assert "VEGETATION Continued – Use scientific names of plants. Sampling Point: SP-07" in text
    assert [index for index in range(1, 91) if f" {index}. Carex sp{index} " not in text] == []


@pytest.mark.parametrize("key", ["soilRemarks", "projectSite", "restrictiveLayerType"])
def test_prints_every_word_of_a_text_longer_than_a_page(print_sheet, wetland, key):
    text = print_sheet(wetland | {key: "Kāneʻohe " * 1500}).text

    assert text.count("Kāneʻohe") == 1500


def test_prints_a_survey_without_a_region_in_the_general_layout(print_sheet, wetland):
    text = print_sheet(set_region(wetland, None)).text

    assert "ENG FORM" not in text
    assert "Juncus balticus" in text


def test_prints_a_copy_of_the_template_with_added_and_removed_fields(
    team, template, print_sheet, wetland
):
    fields = [field for field in template["fields"] if field["section"] != "soil"]
    added_field = {"key": "flagColor", "label": "Flag color", "type": "text"}
    copy = save_template(team, *fields, added_field, properties=template["properties"])

    text = print_sheet(wetland | {"flagColor": "Pink glo"}, copy).text

    assert "within a Wetland? Yes ☒ No ☐" in text
    assert "Flag color Pink glo" in text


def test_prints_cjk_text_on_a_line_of_the_sheet(print_sheet, wetland):
    text = print_sheet(wetland | {"investigators": "王芳, J. Marsh"}).text

    assert "Investigator(s): 王芳, J. Marsh" in text
