"""The KML export, with a folder for each form."""

import re
from pathlib import Path
from xml.etree.ElementTree import Element, ElementTree, SubElement

from tussock.exports.features import Properties, group_features_by_form, list_vertices
from tussock.reports.content.features import Feature
from tussock.reports.content.notes import describe_confidentiality
from tussock.reports.content.selection import Selection

COORDINATE_PATHS = {
    "point": "Point/coordinates",
    "line": "LineString/coordinates",
    "polygon": "Polygon/outerBoundaryIs/LinearRing/coordinates",
}
FORBIDDEN_IN_XML = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
STYLE_ID = "survey"
# KML colors are alpha, blue, green, red. Yellow is visible on aerial imagery.
LINE_COLOR = "ff00d7ff"
FILL_COLOR = "4000d7ff"


def add_text(parent: Element, path: str, text: str) -> None:
    """Add the nested elements that path names, with text in the innermost."""
    for tag in path.split("/"):
        parent = SubElement(parent, tag)
    parent.text = FORBIDDEN_IN_XML.sub("", text)


def add_placemark(folder: Element, feature: Feature, properties: Properties) -> None:
    placemark = SubElement(folder, "Placemark")
    add_text(placemark, "name", feature.name)
    add_text(placemark, "styleUrl", f"#{STYLE_ID}")
    extended_data = SubElement(placemark, "ExtendedData")
    for name, value in properties.items():
        data = SubElement(extended_data, "Data", name=FORBIDDEN_IN_XML.sub("", name))
        add_text(data, "value", str(value))
    coordinates = " ".join(f"{lon},{lat}" for lon, lat in list_vertices(feature))
    add_text(placemark, COORDINATE_PATHS[feature.shape], coordinates)


def write_kml(path: Path, selection: Selection) -> None:
    root = Element("kml", xmlns="http://www.opengis.net/kml/2.2")
    document = SubElement(root, "Document")
    add_text(document, "name", selection.project.name)
    add_text(document, "description", describe_confidentiality(selection))
    style = SubElement(document, "Style", id=STYLE_ID)
    add_text(style, "LineStyle/color", LINE_COLOR)
    add_text(style, "PolyStyle/color", FILL_COLOR)
    for form_name, group in group_features_by_form(selection).items():
        folder = SubElement(document, "Folder")
        add_text(folder, "name", form_name)
        for feature, properties in group:
            add_placemark(folder, feature, properties)
    ElementTree(root).write(path, encoding="UTF-8", xml_declaration=True)
