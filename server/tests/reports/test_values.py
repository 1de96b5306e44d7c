import pytest

from tests.factories import build_template, create_id
from tests.reports.support import (
    build_boundary,
    build_field,
    create_pdf,
    save_point,
    save_survey,
    save_template,
)

OPTIONS = [{"value": "pem", "label": "Emergent"}, {"value": "pfo", "label": "Forested"}]
RESULT_FIELD = build_field(
    "result",
    "computed",
    outputs=[
        {"key": "isMet", "label": "Met"},
        {"key": "index", "label": "Index", "decimals": 2},
        {"key": "due", "label": "Due", "type": "date"},
    ],
)
STROKES = {"width": 300, "height": 100, "strokes": [[[10, 10], [200, 80]]]}
SIGNATURE = STROKES | {"name": "Jo Park", "title": "QSP", "signedAt": "2026-06-30T18:30:00-07:00"}


@pytest.mark.parametrize(
    ("field_type", "options", "value", "expected"),
    [
        ("text", {}, "a <b> & ʻōhiʻa", "Answer a <b> & ʻōhiʻa"),
        ("number", {"unit": "ft"}, 1500.25, "Answer 1,500.25 ft"),
        ("number", {"unit": "%"}, 0, "Answer 0%"),
        ("number", {}, 2020, "Answer 2020"),
        ("number", {"unit": "ft"}, "1,500", "Answer 1,500 (as entered)"),
        ("choice", {"options": OPTIONS}, ["pem", "pfo"], "Answer Emergent; Forested"),
        ("yesNo", {}, False, "Answer No"),
        ("date", {}, "2026-06-30", "Answer Jun 30, 2026"),
        ("date", {}, "2026-02-30", "Answer 2026-02-30 (as entered)"),
        ("date", {}, 0, "Answer 0 (as entered)"),
        ("time", {}, "00:05", "Answer 12:05 AM"),
        ("dateTime", {}, "2026-06-30T18:30:00-07:00", "Answer Jun 30, 2026, 6:30 PM"),
        ("munsell", {}, "10YR 4/2", "Answer 10YR 4/2"),
        ("surveyLink", {}, {"surveyId": "1", "name": "SP-04"}, "Answer SP-04"),
        ("point", {}, "00000000-0000-4000-8000-000000000000", "Answer Point not yet synced"),
        ("geometry", {}, build_boundary((38.5, -121.4)), "Answer: 1.250 acres"),
        ("geometry", {}, {"flags": 3}, 'Answer {"flags":3} (as entered)'),
        ("drawing", {"isSignature": True}, SIGNATURE, "Jo Park · QSP · Jun 30, 2026, 6:30 PM"),
        ("drawing", {"isSignature": True}, None, "Answer Signature, printed name and date"),
        ("checklist", {"items": OPTIONS}, [{"id": "pfo"}], "Answer Item Forested"),
        ("table", {"columns": [build_field("depth", "number")]}, [{"depth": 7}], "No. Depth 1 7"),
        ("table", {"columns": [build_field("depth", "number")]}, [{}], "Answer No. 1"),
        (
            "species",
            {},
            [{"scientificName": "Typha latifolia", "stratum": "herb", "coverPct": 40}],
            "Typha latifolia Herb 40%",
        ),
        ("barcode", {}, "A-17", "Answer A-17 (as entered)"),
    ],
)
def test_prints_a_stored_value(team, add_survey, field_type, options, value, expected):
    survey = add_survey([build_field("answer", field_type, **options)], {"answer": value})

    assert expected in create_pdf(team.manager, survey).text


def test_prints_every_decimal_and_the_datum_of_a_point(team, add_survey):
    point_id = create_id()
    survey = add_survey([build_field("pit", "point")], {"pit": point_id})
    save_point(
        team,
        survey,
        point_id,
        lat=38.50000001,
        lon=-121.40000001,
        datum="NAD83(2011)",
        accuracyM=0.02,
        source="external",
    )

    text = create_pdf(team.manager, survey).text

    assert "38.50000001, -121.40000001 (NAD83(2011)) · ±0.02 m · external receiver" in text


def test_prints_the_text_of_other(team, add_survey):
    field = build_field("cover", "choice", options=OPTIONS, allowsOther=True)
    survey = add_survey([field], {"cover": "other", "coverOther": "Riprap"})

    assert "Cover Other: Riprap" in create_pdf(team.manager, survey).text


def test_prints_every_stored_output_of_a_result(team, add_survey):
    survey = add_survey(
        [RESULT_FIELD], {"result": {"isMet": False, "index": 3.2, "due": "2026-07-07"}}
    )

    assert "Met No Index 3.20 Due Jul 7, 2026" in create_pdf(team.manager, survey).text


def test_prints_an_override_with_the_calculated_result_and_remark(team, add_survey):
    values = {
        "result": {"isMet": True, "calculated": {"isMet": False}},
        "resultOverride": {"outputs": {"isMet": True}, "remark": "Mowed last week."},
    }

    text = create_pdf(team.manager, add_survey([RESULT_FIELD], values)).text

    assert "Met Yes Overridden (calculated: No). Mowed last week." in text


def test_omits_hidden_values_of_the_survey_and_its_rows(team, add_survey):
    fields = [build_field("shown", "text"), build_field("stale", "text")]
    values = {"shown": "Current", "stale": "Obsolete", "$hidden": ["stale"]}
    survey = add_survey(
        [*fields, build_field("rows", "table", columns=fields)], values | {"rows": [values]}
    )

    text = create_pdf(team.manager, survey).text

    assert (text.count("Current"), text.count("Obsolete")) == (2, 0)


def test_prints_a_nested_table_under_its_row(team, add_survey):
    defects = build_field("defects", "table", columns=[build_field("note", "text")])
    barrels = build_field("barrels", "table", rowLabel="Barrel", columns=[defects])
    survey = add_survey([barrels], {"barrels": [{"defects": [{"note": "Rust"}]}]})

    assert "Barrel 1 Defects No. Note 1 Rust" in create_pdf(team.manager, survey).text


def test_prints_each_survey_under_its_own_template_version(team, project):
    def build_soil_field(*options):
        return build_field("soil", "choice", options=options)

    first = save_template(team, build_field("slope", "number"), build_soil_field(*OPTIONS))
    second = team.admin.save(
        build_template(
            familyId=first["id"], fields=[build_soil_field({"value": "pfo", "label": "Woods"})]
        )
    )
    surveys = [
        save_survey(team, project, first, {"slope": 4, "soil": "pem"}, name="A"),
        save_survey(team, project, second, {"soil": "pfo"}, name="B"),
    ]

    *_, first_page, second_page = create_pdf(team.manager, *surveys).page_texts

    assert "Form version 1 Slope 4 Soil Emergent" in first_page
    assert "Form version 2 Soil Woods" in second_page


@pytest.mark.parametrize("layout", ["", "agencyForm", "cramScoreSheet"])
def test_keeps_every_word_of_remarks_longer_than_a_page(team, add_survey, layout):
    remark = build_field("remark", "text", isMultiline=True)
    fields = [remark, build_field("rows", "table", columns=[build_field("name", "text"), remark])]
    values = {"remark": "sedge " * 3000, "rows": [{"name": "Pit", "remark": "tule " * 3000}]}

    text = create_pdf(team.manager, add_survey(fields, values, {"reportLayout": layout})).text

    assert (text.count("sedge"), text.count("tule")) == (3000, 3000)


def test_prints_the_statement_of_a_signature_above_its_line(team, add_survey):
    field = build_field("inspector", "drawing", isSignature=True, help="I saw <all> of it.")

    text = create_pdf(team.manager, add_survey([field], {})).text

    assert "Inspector I saw <all> of it. Signature, printed name and date" in text


def test_keeps_every_word_of_a_statement_longer_than_a_page(team, add_survey):
    field = build_field("inspector", "drawing", isSignature=True, help="certify " * 2000)

    assert create_pdf(team.manager, add_survey([field], {})).text.count("certify") == 2000
