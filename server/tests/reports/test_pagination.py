from tests.reports.support import build_field, create_pdf, save_survey, save_template


def test_no_page_ends_with_a_heading_or_starts_with_a_signature(team, project):
    fields = [
        build_field("notes", "text"),
        build_field("statement", "text", heading="Certification"),
        build_field("inspector", "drawing", isSignature=True),
    ]
    template = save_template(team, *fields)
    surveys = [
        save_survey(
            team, project, template, {"notes": "note\n" * line_count, "statement": "I certify"}
        )
        for line_count in range(38, 52)
    ]

    pages = create_pdf(team.manager, *surveys).page_texts[2:]

    parts = ("Certification", "I certify", "printed name")
    assert {tuple(part in page for part in parts) for page in pages} == {(True,) * 3, (False,) * 3}


def test_label_is_on_the_same_page_as_its_value(team, project):
    keys = [f"item{index}" for index in range(8)]
    template = save_template(team, *(build_field(key, "text") for key in ["notes", *keys]))
    values = dict.fromkeys(keys, "Answered " + "at length " * 9)
    surveys = [
        save_survey(team, project, template, values | {"notes": "note\n" * line_count})
        for line_count in range(44, 49)
    ]

    pages = create_pdf(team.manager, *surveys).page_texts

    assert [page.count("Item") for page in pages] == [page.count("Answered") for page in pages]


def test_table_row_is_never_alone_on_a_page(team, project):
    table = build_field("barrels", "table", columns=[build_field("material", "text")])
    template = save_template(team, table)
    rows = [{"id": str(index), "material": "Steel"} for index in range(40)]
    surveys = [
        save_survey(team, project, template, {"barrels": rows[:row_count]})
        for row_count in range(34, 41)
    ]

    pages = create_pdf(team.manager, *surveys).page_texts

    row_counts = [page.count("Steel") for page in pages if "Steel" in page]
    assert len(row_counts) > len(surveys)
    assert min(row_counts) >= 2
