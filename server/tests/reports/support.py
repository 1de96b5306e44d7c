"""Arranges surveys, requests their report and reads the PDF."""

import json
from dataclasses import dataclass
from functools import cached_property
from io import BytesIO
from itertools import pairwise

from PIL import ExifTags, Image
from pypdf import PdfReader

from tests.factories import (
    build_photo,
    build_point,
    build_record,
    build_survey,
    build_template,
    create_id,
    edit_record,
)
from tests.media_support import encode_image
from tests.support import add_library


@dataclass
class Pdf:
    record: dict
    content: bytes

    @cached_property
    def reader(self):
        return PdfReader(BytesIO(self.content))

    @cached_property
    def page_texts(self):
        """Each page's text, with every run of whitespace as one space."""
        return [" ".join(page.extract_text().split()) for page in self.reader.pages]

    @property
    def text(self):
        return " ".join(self.page_texts)

    def find_page_index(self, text):
        """Return the index of the last page with text, since the contents also name each part."""
        return max(index for index, page_text in enumerate(self.page_texts) if text in page_text)

    def find_page_text(self, text):
        return self.page_texts[self.find_page_index(text)]

    def list_images(self, page_index):
        return [image.image for image in self.reader.pages[page_index].images]

    def list_drawn_sizes(self, page_index):
        """Return the width and height in points at which the page draws each image."""
        page = self.reader.pages[page_index]
        objects = page["/Resources"]["/XObject"]
        return [
            (float(matrix[0]), float(matrix[3]))
            for (matrix, _), (operands, operator) in pairwise(page.get_contents().operations)
            if operator == b"Do" and objects[operands[0]]["/Subtype"] == "/Image"
        ]


def build_selection(surveys, **options):
    survey_ids = [survey["id"] for survey in surveys]
    return {"projectId": surveys[0]["projectId"], "surveyIds": survey_ids} | options


def request_report(caller, *surveys, **options):
    body = {"title": "Field report"} | build_selection(surveys, **options)
    return caller.post("/reports", json=body)


def create_pdf(caller, *surveys, **options):
    record = request_report(caller, *surveys, **options).raise_for_status().json()
    return Pdf(record, caller.get(f"/{record['pdfPath']}").raise_for_status().content)


def find_library_template(team, library_key):
    add_library(team, library_key)
    templates = team.admin.list_records("template")
    return next(template for template in templates if template["libraryKey"] == library_key)


def save_template(team, *fields, **overrides):
    return team.admin.save(build_template(fields=fields, **overrides))


def save_survey(team, project, template, values, **overrides):
    return team.technician.save(
        build_survey(
            project, team.technician, templateId=template["id"], values=values, **overrides
        )
    )


def approve_survey(team, survey):
    submitted = team.technician.save(edit_record(survey, status="submitted"))
    return team.manager.save(edit_record(submitted, status="approved"))


def build_field(key, field_type, **options):
    return {"key": key, "label": key.capitalize(), "type": field_type} | options


def build_boundary(*coordinates, **overrides):
    flags = [
        {"lat": lat, "lon": lon, "source": "device", "datum": "WGS84"} for lat, lon in coordinates
    ]
    return {"shape": "polygon", "flags": flags, "lengthFt": 1200.4, "areaAcres": 1.25} | overrides


def create_jpeg(orientation=1, **options):
    """Return a 64 by 48 JPEG whose EXIF has orientation and a position."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 7.0, 24.0)}
    return encode_image(Image.effect_noise((64, 48), 40).convert("RGB"), exif=exif, **options)


def upload_file(caller, kind, media_id, content, **fields):
    data = {"id": media_id, "kind": kind} | fields
    caller.post("/media", data=data, files={"file": ("file", content)}).raise_for_status()


def save_photo(team, survey, photo_id, content=None, **overrides):
    team.technician.save(build_photo(survey, id=photo_id, **overrides))
    upload_file(
        team.technician, "photo", photo_id, content or create_jpeg(), projectId=survey["projectId"]
    )


def save_point(team, survey, point_id, **overrides):
    team.technician.save(build_point(survey, id=point_id, **overrides))


def save_layer(team, project, name, *geometries):
    media_id = create_id()
    features = [{"type": "Feature", "geometry": geometry} for geometry in geometries]
    content = json.dumps({"type": "FeatureCollection", "features": features}).encode()
    fields = {
        "projectId": project["id"],
        "authorId": team.manager.id,
        "mediaId": media_id,
        "kind": "layer",
        "url": "",
        "name": name,
        "status": "ready",
        "featureCount": len(features),
        "color": "#B45309",
    }
    team.manager.save(build_record("mapLayer", fields))
    upload_file(team.manager, "layer", media_id, content, projectId=project["id"])


def request_export(caller, export_format, *surveys, **options):
    return caller.post("/exports", json=build_selection(surveys, format=export_format, **options))


def create_export(caller, export_format, *surveys, **options):
    export = request_export(caller, export_format, *surveys, **options).raise_for_status().json()
    return BytesIO(caller.get(f"/{export['downloadPath']}").raise_for_status().content)
