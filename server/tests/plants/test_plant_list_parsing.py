from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.plants.workbooks import BALTIC_RUSH, HEADER, build_workbook
from tussock.plants.parsing import parse_edition, parse_plant_list, to_species_id
from tussock.plants.workbook import MAX_UNCOMPRESSED_BYTES, MAX_WORKBOOK_BYTES, PlantListError


def parse_rows(*rows):
    return parse_plant_list(BytesIO(build_workbook(*rows)), "2022")


def build_archive(byte_count):
    file = BytesIO()
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("word/document.xml", bytes(byte_count))
    return file.getvalue()


@pytest.mark.parametrize(
    "rows",
    [
        pytest.param([HEADER, BALTIC_RUSH], id="clean"),
        pytest.param([[f"\u00a0 {label}\u00a0" for label in HEADER], BALTIC_RUSH], id="padded"),
        pytest.param([[label.lower() for label in HEADER], BALTIC_RUSH], id="lower-case header"),
        pytest.param([["NWPL 2022"], [], HEADER, [], BALTIC_RUSH, ["Cite as"]], id="title, footer"),
        pytest.param([HEADER[::-1], BALTIC_RUSH[::-1]], id="reordered columns"),
        pytest.param([[None, *HEADER, "Notes"], [1, *BALTIC_RUSH, "wet"]], id="extra columns"),
        pytest.param([HEADER, BALTIC_RUSH, HEADER, BALTIC_RUSH], id="repeated rows"),
        pytest.param(
            [HEADER, [" Juncus  balticus ", "obl", "FACW+ ", " ", "Baltic Rush"]], id="edited"
        ),
    ],
)
def test_layout_does_not_change_the_result(rows):
    content, warnings = parse_rows(*rows)

    assert warnings == []
    assert content.model_dump(by_alias=True) == {
        "edition": "2022",
        "regions": [1, 3],
        "species": [
            {
                "id": "juncus-balticus",
                "scientificName": "Juncus balticus",
                "commonName": "Baltic Rush",
                "indicatorByRegion": {1: "OBL", 3: "FACW"},
            }
        ],
    }


def test_placeholder_common_name_becomes_empty():
    content, _ = parse_rows(HEADER, ["Typha X glauca", "OBL", None, None, "_?_"])

    assert content.species[0].common_name == ""


def test_duplicate_keeps_the_first_rating_and_adds_other_regions():
    content, _ = parse_rows(HEADER, BALTIC_RUSH, ["Juncus balticus", "FAC", None, "UPL", ""])

    assert [species.indicator_by_region for species in content.species] == [
        {1: "OBL", 2: "UPL", 3: "FACW"}
    ]


def test_conflicting_duplicate_is_reported():
    _, warnings = parse_rows(HEADER, BALTIC_RUSH, ["Juncus balticus", "FAC", None, None, ""])

    assert warnings == [
        "Juncus balticus is listed twice for AGCP, as OBL and, in row 3, as FAC. OBL is used."
    ]


@pytest.mark.parametrize(
    ("rows", "message"),
    [
        ([HEADER], "no rated species"),
        ([["Site", "Depth"], ["SP-1", 12]], "no rated species"),
        ([HEADER, BALTIC_RUSH, ["Salix nigra", "WET"]], "Row 3 has “WET” under AGCP"),
        ([HEADER, [None, "OBL"]], "Row 2 has a rating but no scientific name"),
    ],
)
def test_wrong_table_names_the_cause(rows, message):
    with pytest.raises(PlantListError, match=message):
        parse_rows(*rows)


@pytest.mark.parametrize(
    ("build_content", "message"),
    [
        (lambda: b"", "not an Excel workbook"),
        (lambda: b"Scientific Name,AW,Common Name", "not an Excel workbook"),
        (lambda: build_archive(10), "not an Excel workbook"),
        (lambda: build_workbook(HEADER, BALTIC_RUSH)[:-200], "damaged"),
        (lambda: bytes(MAX_WORKBOOK_BYTES + 1), "larger than 10 MB"),
        (lambda: build_archive(MAX_UNCOMPRESSED_BYTES + 1), "more than 50 MB"),
    ],
)
def test_wrong_file_names_the_cause(build_content, message):
    with pytest.raises(PlantListError, match=message):
        parse_plant_list(BytesIO(build_content()), "2022")


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Typha X glauca", "typha-x-glauca"),
        ("Typha \u00d7glauca", "typha-x-glauca"),
        ("Cyanea st.-johnii", "cyanea-st-johnii"),
        ("Isoëtes howellii", "isoetes-howellii"),
    ],
)
def test_species_id_ignores_spelling_conventions(name, expected):
    assert to_species_id(name) == expected


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("2022_NWPL_National (1).xlsx", "2022"),
        ("National_2020v1.xlsx", "2020"),
        ("download-20270109.xlsx", "Undated"),
    ],
)
def test_edition_is_the_year_in_the_file_name(file_name, expected):
    assert parse_edition(file_name) == expected
