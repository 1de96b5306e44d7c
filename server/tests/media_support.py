"""Files to upload, and the upload request."""

from io import BytesIO

from PIL import Image

from tests.factories import create_id

PDF_BYTES = b"%PDF-1.7\n%%EOF\n"


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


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
