from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.media_support import (
    PDF_BYTES,
    build_jpeg,
    encode_image,
    encode_oriented_jpeg,
    upload_media,
)


def fetch_rendition(caller, remote_path, rendition="print"):
    response = caller.get(f"/media/{remote_path}", params={"rendition": rendition})
    return Image.open(BytesIO(response.raise_for_status().content))


@pytest.mark.parametrize(
    ("rendition", "size"),
    [("print", (1000, 750)), ("compact", (720, 540)), ("thumbnail", (400, 300))],
)
def test_rendition_size(team, project, rendition, size):
    remote_path = upload_media(team.technician, project, build_jpeg((4000, 3000)))

    assert fetch_rendition(team.manager, remote_path, rendition).size == size


@pytest.mark.parametrize("orientation", range(1, 9))
def test_rendition_is_upright_for_each_exif_orientation(team, project, orientation):
    image = Image.new("L", (80, 40))
    image.paste(255, (0, 0, 40, 20))
    remote_path = upload_media(team.technician, project, encode_oriented_jpeg(image, orientation))

    rendition = fetch_rendition(team.manager, remote_path).convert("L")

    assert rendition.size == (80, 40)
    assert rendition.point(lambda level: level > 128).getbbox() == (0, 0, 40, 20)


def test_rendition_has_no_position_or_other_metadata(team, project):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (38, 30, 0)}
    content = build_jpeg(exif=exif, comment=b"38.5, -121.4", xmp=b"<lat>38.5</lat>")
    remote_path = upload_media(team.technician, project, content)

    rendition = fetch_rendition(team.manager, remote_path)

    assert rendition.info.keys().isdisjoint({"exif", "comment", "xmp"})


def test_logo_rendition_keeps_transparency(team):
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")
    remote_path = upload_media(team.admin, None, content, "logo")

    assert fetch_rendition(team.admin, remote_path).getpixel((0, 0)) == (0, 0, 0, 0)


@pytest.mark.parametrize(
    ("image", "expected_pixel"),
    [
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), (255, 255, 255)),
        (Image.new("I;16", (8, 8), 32768), (128, 128, 128)),
    ],
    ids=["transparent", "16-bit gray"],
)
def test_photo_rendition_of_a_png(team, project, image, expected_pixel):
    remote_path = upload_media(team.technician, project, encode_image(image, "PNG"))

    assert fetch_rendition(team.manager, remote_path).getpixel((0, 0)) == expected_pixel


def test_pdf_has_no_rendition(team, project):
    remote_path = upload_media(team.manager, project, PDF_BYTES, "document")

    assert team.manager.get(f"/media/{remote_path}?rendition=print").status_code == 404
