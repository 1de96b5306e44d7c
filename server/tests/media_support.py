"""Files to upload, and the upload request."""

from io import BytesIO

from PIL import ExifTags, Image

from tests.factories import create_id

PDF_BYTES = b"%PDF-1.7\n%%EOF\n"
# By EXIF orientation, the change from an upright image to the pixels that a camera stores.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def encode_oriented_jpeg(image, orientation):
    """Return the upright image as a camera stores it with that EXIF orientation."""
    if orientation in STORED_TRANSPOSITIONS:
        image = image.transpose(STORED_TRANSPOSITIONS[orientation])
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_image(image, exif=exif)


def build_jpeg(size=(64, 48), color="green", **options):
    return encode_image(Image.new("RGB", size, color), **options)


def post_media(caller, project, content, kind="photo", media_id=None, file_name="photo.jpg"):
    """Return the response. project is None for a logo."""
    fields = {"id": media_id or create_id(), "kind": kind}
    if project:
        fields["projectId"] = project["id"]
    return caller.post("/media", data=fields, files={"file": (file_name, content, "image/jpeg")})


def upload_media(*arguments, **options):
    """Return the remote path of an upload that must succeed."""
    return post_media(*arguments, **options).raise_for_status().json()["remotePath"]
