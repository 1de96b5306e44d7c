"""How each region's form differs in layout. The indicator tables are in the template."""

from dataclasses import dataclass

# A header line is its fields, each as (label, key, width in points).
HeaderLine = list[tuple[str, str, int]]

PROJECT = ("Project/Site:", "projectSite", 222)
DATE = ("Sampling Date:", "samplingDate", 120)
APPLICANT = ("Applicant/Owner:", "applicant", 328)
SAMPLING_POINT = ("Sampling Point:", "samplingPoint", 120)
INVESTIGATORS = ("Investigator(s):", "investigators", 264)

MAINLAND_HEADER = [
    [PROJECT, ("City/County:", "cityCounty", 186), DATE],
    [APPLICANT, ("State:", "state", 80), SAMPLING_POINT],
    [INVESTIGATORS, ("Section, Township, Range:", "sectionTownshipRange", 264)],
]
ALASKA_HEADER = [
    [PROJECT, ("Borough/City:", "boroughCity", 186), DATE],
    [("Applicant/Owner:", "applicant", 408), SAMPLING_POINT],
    [("Investigator(s):", "investigators", 528)],
]
CARIBBEAN_HEADER = [
    [PROJECT, ("Municipality/Town:", "municipality", 186), DATE],
    [APPLICANT, ("PR or USVI:", "state", 80), SAMPLING_POINT],
    [INVESTIGATORS, ("Ward/Estate:", "wardEstate", 264)],
]
PACIFIC_HEADER = [
    [PROJECT, ("City:", "city", 116), DATE, ("Time:", "samplingTime", 70)],
    [
        ("Applicant/Owner:", "applicant", 208),
        ("State/Terr./Comlth.:", "state", 104),
        ("Island:", "island", 96),
        SAMPLING_POINT,
    ],
    [INVESTIGATORS, ("TMK/Parcel:", "parcel", 264)],
]
HEADERS = {"AK": ALASKA_HEADER, "CB": CARIBBEAN_HEADER, "HI": PACIFIC_HEADER}


@dataclass(frozen=True)
class RegionForm:
    form_number: str
    report_number: str
    # Hydrology shares the first page with the header, and vegetation has a page of its own.
    is_hydrology_first: bool = False
    prints_thresholds: bool = False
    has_rapid_test: bool = True
    has_non_vascular_indicator: bool = False


REGION_FORMS = {
    "AGCP": RegionForm("6116-2", "10-20", is_hydrology_first=True, prints_thresholds=True),
    "AK": RegionForm(
        "6116",
        "07-24",
        prints_thresholds=True,
        has_rapid_test=False,
        has_non_vascular_indicator=True,
    ),
    "AW": RegionForm("6116-1", "08-28", has_rapid_test=False),
    "CB": RegionForm("6116-3", "11-4"),
    "EMP": RegionForm("6116-4", "12-9", is_hydrology_first=True, prints_thresholds=True),
    "GP": RegionForm("6116-5", "10-1"),
    "HI": RegionForm("6116-6", "12-5"),
    "MW": RegionForm("6116-7", "10-16"),
    "NCNE": RegionForm("6116-8", "12-1", is_hydrology_first=True),
    "WMVC": RegionForm("6116-9", "10-3", has_non_vascular_indicator=True),
}
