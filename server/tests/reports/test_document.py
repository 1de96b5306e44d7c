import pytest
from PIL import Image
from reportlab.lib.colors import HexColor, white

from tests.factories import build_record, create_id
from tests.media_support import encode_image
from tests.reports.support import (
    approve_survey,
    build_field,
    create_pdf,
    save_survey,
    upload_file,
)
from tussock.reports.pdf.style import Brand, calculate_contrast


def save_profile(team, **overrides):
    fields = {"name": "Basin Consulting", "brandColor": "#1D4E89"} | overrides
    return team.admin.save(build_record("brandingProfile", fields))


def test_cover_has_the_title_client_firm_and_date(team, survey):
    cover = create_pdf(
        team.manager, survey, title="Delineation", issueDate="2026-07-02"
    ).page_texts[0]

    assert "Delineation Laguna Creek Delineation · CA PREPARED FOR Delta Water Authority" in cover
    assert "PREPARED BY Alder & Rush Environmental DATE Jul 2, 2026" in cover


def test_pages_after_the_cover_have_the_header_text_and_page_number(team, survey):
    profile = save_profile(team, headerText="12 Levee Rd <Suite 4>")

    pdf = create_pdf(team.manager, survey, brandingProfileId=profile["id"])

    for number in (2, 3):
        assert "12 Levee Rd <Suite 4>" in pdf.page_texts[number - 1]
        assert f"Page {number} of 3" in pdf.page_texts[number - 1]


def test_contents_give_the_page_of_each_survey_in_natural_order(team, project, template):
    surveys = [save_survey(team, project, template, {}, name=name) for name in ("SP-10", "SP-2")]

    contents = create_pdf(team.manager, *surveys).page_texts[1]

    assert "Contents Summary 2 Site visit 3 SP-2 3 SP-10 4" in contents


def test_bookmarks_lead_to_each_part(team, survey):
    reader = create_pdf(team.manager, survey).reader

    *sections, [survey_bookmark] = reader.outline

    assert [bookmark.title for bookmark in sections] == ["Contents", "Summary", "Site visit"]
    assert reader.get_destination_page_number(survey_bookmark) == 2


def test_summary_has_the_local_date_and_result(team, add_survey):
    fields = [build_field("seen", "dateTime"), build_field("condition", "text")]
    values = {"seen": "2026-06-30T18:30:00-07:00", "condition": "Poor"}
    survey = add_survey(
        fields, values, {"summaryField": "condition"}, createdAt="2026-07-01T01:30:00.000Z"
    )

    summary = create_pdf(team.manager, approve_survey(team, survey)).page_texts[1]

    assert "SV-JM-01 Site visit Jun 30, 2026 Jordan Mendez Poor Approved" in summary


def test_summary_labels_a_calculated_date(team, add_survey):
    fields = [build_field("repair", "computed", outputs=[build_field("due", "date")])]
    survey = add_survey(fields, {"repair": {"due": "2026-05-01"}}, {"summaryField": "repair"})

    assert "Jordan Mendez Due: May 1, 2026" in create_pdf(team.manager, survey).page_texts[1]


def test_summary_starts_a_page_after_long_contents(team, project, template):
    surveys = [save_survey(team, project, template, {}) for _ in range(24)]

    assert "Contents Summary 3" in create_pdf(team.manager, *surveys).page_texts[1]


def test_marks_only_the_pages_of_a_survey_that_is_not_approved(team, project, template):
    draft = save_survey(team, project, template, {"site": "swale " * 1500}, name="A")
    approved = approve_survey(team, save_survey(team, project, template, {}, name="B"))

    pages = create_pdf(team.manager, draft, approved).page_texts[2:]

    assert ["NOT APPROVED (DRAFT)" in page for page in pages] == [True, True, False]
    assert "Approved by Dana Whitfield" in pages[-1]


@pytest.mark.parametrize("size", [(600, 60), (60, 600), (200, 200)])
def test_logo_is_drawn_in_its_own_proportions(team, survey, size):
    profile = save_profile(team, mediaId=create_id())
    upload_file(
        team.admin, "logo", profile["mediaId"], encode_image(Image.new("RGBA", size, "navy"), "PNG")
    )

    pdf = create_pdf(team.manager, survey, brandingProfileId=profile["id"])

    for page_index in (0, 1):
        [(width, height)] = pdf.list_drawn_sizes(page_index)
        assert width / height == pytest.approx(size[0] / size[1], rel=0.02)


@pytest.mark.parametrize("color", ["#FFFFFF", "#FFE600", "#777777", "#14523F", "#000000"])
def test_text_is_readable_with_any_brand_color(color):
    brand = Brand("Firm", "", HexColor(color), None)

    assert calculate_contrast(brand.on_color, brand.color) >= 4.5
    assert calculate_contrast(brand.text_color, white) >= 4.5
