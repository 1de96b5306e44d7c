"""What a report or export says about its own confidentiality and completeness."""

from tussock.reports.content.features import count_missing_photos
from tussock.reports.content.selection import Selection
from tussock.reports.content.value_formats import format_count

CONFIDENTIAL_MARK = "CONFIDENTIAL: contains sensitive locations. Not for public release."


def describe_confidentiality(selection: Selection) -> str:
    if selection.includes_confidential_locations:
        return CONFIDENTIAL_MARK
    return "Confidential locations are withheld." if selection.withholds_locations else ""


def describe_missing_photos(selection: Selection) -> str:
    counts = [
        f"{format_count(count, 'photo')} of {survey.name}"
        for survey in selection.surveys
        if (count := count_missing_photos([survey]))
    ]
    return f"Not yet uploaded, and so not included: {', '.join(counts)}." if counts else ""


def list_selection_notes(selection: Selection) -> list[str]:
    notes = [describe_confidentiality(selection), describe_missing_photos(selection)]
    return [note for note in notes if note]
