import pytest
from PIL import Image

from tests.factories import build_photo, create_id
from tests.media_support import encode_image, encode_oriented_jpeg
from tests.reports.support import build_field, create_pdf, save_photo

PHOTO_FIELD = build_field("photos", "photo")


@pytest.fixture
def add_photo_survey(team, add_survey):
    def save_with_photos(photo_count, **overrides):
        photo_ids = [create_id() for _ in range(photo_count)]
        survey = add_survey([PHOTO_FIELD], {"photos": photo_ids})
        for photo_id in photo_ids:
            save_photo(team, survey, photo_id, **overrides)
        return survey

    return save_with_photos


def test_prints_the_number_caption_direction_position_and_local_time(team, add_photo_survey):
    survey = add_photo_survey(
        1,
        caption="Kāneʻohe ≤5% <muck> & roots",
        bearingDeg=338,
        lat=38.412706,
        lon=-121.384519,
        takenAt="2026-06-30T18:30:00-07:00",
    )

    page = create_pdf(team.manager, survey).page_texts[-1]

    assert "Photo 1 · SV-JM-01 Kāneʻohe ≤5% <muck> & roots" in page
    assert "Facing N (338°) · 38.412706, -121.384519 · Jun 30, 2026, 6:30 PM" in page


def test_prints_four_uploaded_photos_and_a_note_for_the_pending_one(team, add_survey):
    pending_id, *uploaded_ids = photo_ids = [create_id() for _ in range(5)]
    survey = add_survey([PHOTO_FIELD], {"photos": photo_ids})
    team.technician.save(build_photo(survey, id=pending_id))
    for photo_id in uploaded_ids:
        save_photo(team, survey, photo_id)

    pdf = create_pdf(team.manager, survey)

    assert len(pdf.list_images(-1)) == 4
    assert "Not yet uploaded, and so not included: 1 photo of SV-JM-01." in pdf.page_texts[-1]


def test_omits_a_photo_that_the_values_no_longer_list(team, add_photo_survey):
    survey = add_photo_survey(1)
    save_photo(team, survey, create_id())

    assert len(create_pdf(team.manager, survey).list_images(-1)) == 1


@pytest.mark.parametrize(("per_page", "expected"), [(2, [2, 2, 2, 1]), (4, [4, 3]), (6, [6, 1])])
def test_fills_each_page_with_the_chosen_number_of_photos(
    team, add_photo_survey, per_page, expected
):
    survey = add_photo_survey(7, caption="Looking upstream at the eroded bank. " * 3)

    pdf = create_pdf(team.manager, survey, photosPerPage=per_page)

    assert [len(page.images) for page in pdf.reader.pages[3:]] == expected


def test_keeps_a_caption_longer_than_a_page(team, add_photo_survey):
    survey = add_photo_survey(3, caption="rush\n" * 200)

    assert create_pdf(team.manager, survey).text.count("rush") == 600


def test_takes_the_caption_and_bearing_from_the_row_that_holds_the_photo(team, add_survey):
    columns = [PHOTO_FIELD, build_field("caption", "text"), build_field("bearingDeg", "number")]
    row = {"photos": [create_id()], "caption": "Outfall", "bearingDeg": 90}
    survey = add_survey(
        [build_field("views", "table", rowLabel="View", columns=columns)], {"views": [row]}
    )
    save_photo(team, survey, row["photos"][0])

    page = create_pdf(team.manager, survey).page_texts[-1]

    assert "Photo 1 · SV-JM-01 · View 1 Outfall Facing E (90°)" in page


@pytest.mark.parametrize("orientation", range(1, 9))
def test_photo_is_upright_and_unstretched(team, add_photo_survey, orientation):
    image = Image.new("RGB", (80, 40))
    image.paste("white", (0, 0, 40, 20))
    jpeg = encode_oriented_jpeg(image, orientation)

    pdf = create_pdf(team.manager, add_photo_survey(1, content=jpeg))

    [(width, height)] = pdf.list_drawn_sizes(-1)
    assert width / height == pytest.approx(2)
    assert pdf.list_images(-1)[0].convert("L").getpixel((5, 5)) > 240


def test_inline_photos_also_print_together_in_their_survey(team, add_survey):
    values = {"baseline": [create_id()], "repeat": [create_id()]}
    survey = add_survey([build_field(key, "photo", isPrintedInline=True) for key in values], values)
    for [photo_id] in values.values():
        save_photo(team, survey, photo_id)

    pdf = create_pdf(team.manager, survey)

    assert len(pdf.list_images(pdf.find_page_index("Photo 1 · Baseline Photo 2 · Repeat"))) == 2


@pytest.mark.parametrize(("noise_level", "expected_width"), [(1, 1000), (60, 720)])
def test_embeds_fewer_pixels_of_a_photo_that_compresses_badly(
    team, add_photo_survey, noise_level, expected_width
):
    jpeg = encode_image(Image.effect_noise((1000, 750), noise_level))

    [image] = create_pdf(team.manager, add_photo_survey(1, content=jpeg)).list_images(-1)

    assert image.width == expected_width
