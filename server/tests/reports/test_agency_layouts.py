from tests.reports.support import build_field, create_pdf, find_library_template, save_survey

AGENCY_PROPERTIES = {"reportLayout": "agencyForm"}


def test_every_built_in_form_prints_when_empty(team, project, library):
    templates = [
        template for template in team.admin.list_records("template") if template["builtIn"]
    ]
    surveys = [
        save_survey(team, project, template, {}, name=template["libraryKey"])
        for template in templates
    ]

    outline = create_pdf(team.manager, *surveys).reader.outline

    titles = {children[0].title for children in outline if isinstance(children, list)}
    assert titles == {survey["name"] for survey in surveys}


def test_prints_only_the_item_numbers_that_labels_have(team, add_survey):
    fields = [build_field("county", "text", label="P2a. County"), build_field("landform", "text")]
    survey = add_survey(fields, {"county": "Inyo", "landform": "Mesa"}, AGENCY_PROPERTIES)

    assert "P2a. County Inyo Landform Mesa" in create_pdf(team.manager, survey).text


def test_choice_prints_a_checkbox_for_every_option(team, add_survey):
    field = build_field("age", "choice", options=["Historic", "Archaic"], allowsOther=True)
    survey = add_survey([field], {"age": ["Archaic"], "ageOther": "Obsolete"}, AGENCY_PROPERTIES)

    text = create_pdf(team.manager, survey).text

    assert "☐ Historic ☒ Archaic ☐ Other" in text
    assert "Obsolete" not in text


def test_each_dpr_form_has_its_own_page_with_the_resource_numbers(team, project):
    values = {"resourceName": "Mill site", "primaryNumber": "P-34-001234", "lengthM": 40}
    survey = save_survey(team, project, find_library_template(team, "californiaDpr523"), values)

    pdf = create_pdf(team.manager, survey)

    assert "· DPR 523A" in pdf.find_page_text("Primary Record")
    assert "· DPR 523C" in pdf.find_page_text("A1a. Length 40 m")
    assert all("Mill site · Primary number: P-34-001234" in page for page in pdf.page_texts[2:])


def test_cram_scoring_sheet_has_the_stored_scores_and_ratings(team, project):
    values = {"waterSource": "B", "scores": {"hydrologyScore": 83.33, "indexScore": 71}}
    survey = save_survey(team, project, find_library_template(team, "cramRiverine"), values)

    page = create_pdf(team.manager, survey).find_page_text("Scoring sheet")

    assert "Hydrology 83.33 Water source B" in page
    assert "Physical structure Incomplete" in page
    assert "Index score 71" in page
