from datetime import datetime, time

import pytest
from openpyxl import load_workbook

from tests.factories import build_template
from tests.reports.support import build_field, create_export, save_survey, save_template


def export_workbook(team, *surveys):
    return load_workbook(create_export(team.manager, "excel", *surveys))


def read_columns(worksheet):
    return {header: values for header, *values in worksheet.iter_cols(values_only=True)}


@pytest.mark.parametrize(
    ("field_type", "value", "expected"),
    [
        ("number", 0, 0),
        ("number", 1.5, 1.5),
        ("number", "1,500", "1,500 (as entered)"),
        ("text", "007", "007"),
        ("yesNo", False, "No"),
        ("date", "2026-06-30", datetime.fromisoformat("2026-06-30")),
        ("date", "1887-05-01", "1887-05-01"),
        ("time", "18:30", time(18, 30)),
        ("dateTime", "2026-06-30T18:30:00-07:00", datetime.fromisoformat("2026-06-30T18:30")),
    ],
)
def test_cell_has_the_type_of_its_value(team, add_survey, field_type, value, expected):
    survey = add_survey([build_field("answer", field_type)], {"answer": value})

    assert read_columns(export_workbook(team, survey)["Site visit"])["Answer"] == [expected]


@pytest.mark.parametrize("remark", ["=1+1", "{=SUM(A1)}"])
def test_remark_that_looks_like_a_formula_stays_text(team, project, template, remark):
    survey = save_survey(team, project, template, {"site": remark})

    cell = export_workbook(team, survey)["Site visit"]["C2"]

    assert (cell.value, cell.data_type) == (remark, "s")


def test_remark_that_looks_like_rich_text_xml_stays_text(team, project, template):
    survey = save_survey(team, project, template, {"site": "<r>muck & roots</r>"})

    assert export_workbook(team, survey)["Site visit"]["C2"].value == "<r>muck & roots</r>"


def test_says_where_it_cuts_text_at_the_cell_limit(team, project, template):
    survey = save_survey(team, project, template, {"site": "x" * 40000})

    assert export_workbook(team, survey)["Site visit"]["C2"].value.endswith("has the full text]")


def test_versions_share_a_sheet_and_no_column_shifts(team, project):
    soil = build_field("soil", "text")
    first = save_template(
        team, build_field("slope", "number"), build_field("depth", "number", unit="in"), soil
    )
    second = team.admin.save(
        build_template(
            familyId=first["id"], fields=[build_field("depth", "number", unit="cm"), soil]
        )
    )
    surveys = [
        save_survey(team, project, first, {"slope": 4, "depth": 12, "soil": "Clay"}, name="A"),
        save_survey(team, project, second, {"depth": 30, "soil": "Loam"}, name="B"),
    ]

    columns = read_columns(export_workbook(team, *surveys)["Site visit"])

    assert columns["Slope"] == [4, None]
    assert (columns["Depth (in)"], columns["Depth (cm)"]) == ([12, None], [None, 30])
    assert columns["Soil"] == ["Clay", "Loam"]


def test_nested_table_has_a_sheet_that_names_each_parent_row(team, add_survey):
    defects = build_field("defects", "table", columns=[build_field("width", "number")])
    barrels = build_field("barrels", "table", rowLabel="Barrel", columns=[defects])
    survey = add_survey([barrels], {"barrels": [{}, {"defects": [{"width": 2}, {"width": 3}]}]})

    workbook = export_workbook(team, survey)

    columns = read_columns(workbook["Defects - Site visit"])
    assert read_columns(workbook["Barrels - Site visit"])["No."] == [1, 2]
    assert (columns["In"], columns["Width"]) == (["Barrel 2", "Barrel 2"], [2, 3])


def test_result_has_a_column_for_each_output_and_its_override(team, add_survey):
    outputs = [{"key": "isMet", "label": "Met"}, {"key": "index", "label": "Index"}]
    values = {
        "test": {"isMet": True, "index": 3.2, "calculated": {"isMet": False}},
        "testOverride": {"remark": "Mowed."},
    }
    survey = add_survey([build_field("test", "computed", outputs=outputs)], values)

    columns = read_columns(export_workbook(team, survey)["Site visit"])

    assert (columns["Test: Met"], columns["Test: Index"]) == (["Yes"], [3.2])
    assert columns["Test: override"] == ["Overridden (calculated: No). Mowed."]


def test_sheet_names_are_valid_and_distinct(team, project):
    names = ["History", "Pre/post [storm] inspection form A", "Pre/post [storm] inspection form B"]
    surveys = [save_survey(team, project, save_template(team, name=name), {}) for name in names]

    assert export_workbook(team, *surveys).sheetnames == [
        "Surveys",
        "History 2",
        "Pre post  storm  inspection for",
        "Pre post  storm  inspection f 2",
    ]
