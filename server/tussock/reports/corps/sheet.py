"""The stored results that a data sheet prints. Nothing here is calculated."""

from dataclasses import dataclass

from tussock.reports.content.answers import Row, SurveyContent
from tussock.reports.content.form import FormModel
from tussock.reports.content.formatting import format_key, format_override
from tussock.reports.corps.regions import REGION_FORMS, RegionForm


class Site(FormModel):
    region_code: str = ""
    region_name: str = ""
    lrr: str = ""
    mlra: str = ""


class SpeciesRow(FormModel):
    scientific_name: str = ""
    cover_pct: float | None = None
    indicator_status: str = ""
    is_dominant: bool | None = None


class Stratum(FormModel):
    key: str
    label: str
    definition: str = ""
    total_cover_pct: float | None = None
    threshold_50_pct: float | None = None
    threshold_20_pct: float | None = None
    note: str = ""
    rows: list[SpeciesRow] = []


class PrevalenceRow(FormModel):
    status: str
    weight: int
    cover_pct: float | None = None
    product: float | None = None


class Worksheets(FormModel):
    strata: list[Stratum] = []
    rapid_test_met: bool = False
    hydrophytic_dominant_count: int | None = None
    dominant_count: int | None = None
    dominance_pct: float | None = None
    dominance_test_met: bool = False
    prevalence_rows: list[PrevalenceRow] = []
    prevalence_cover_total: float | None = None
    prevalence_weighted_total: float | None = None
    prevalence_index: float | None = None
    prevalence_index_met: bool = False
    adaptations_met: bool = False
    notes: list[str] = []
    species_remarks: list[str] = []


class VegetationDecision(FormModel):
    hydrophytic: bool | None = None
    deciding_indicator: str = ""


class Findings(FormModel):
    """The codes of a factor's checked indicators, by the group in which each counts."""

    checked_codes: list[str] = []
    approved: list[str] = []
    problematic: list[str] = []
    primary: list[str] = []
    secondary: list[str] = []
    remarks: list[str] = []


class Factor(FormModel):
    is_present: bool | None = None


class Determination(FormModel):
    is_wetland: bool | None = None


class Results(FormModel):
    """The template's computed fields. A finding of None is undetermined."""

    site: Site = Site()
    vegetation_worksheets: Worksheets = Worksheets()
    hydrophytic_vegetation: VegetationDecision = VegetationDecision()
    soil_findings: Findings = Findings()
    hydric_soil: Factor = Factor()
    hydrology_findings: Findings = Findings()
    wetland_hydrology: Factor = Factor()
    determination: Determination = Determination()


class Listing(FormModel):
    group: str
    regions: list[str]
    label: str = ""
    notes: dict[str, str] = {}


class Indicator(FormModel):
    """An item of the template's soil or hydrology checklist."""

    value: str
    label: str
    has_code: bool = True
    listings: list[Listing] = []


@dataclass(frozen=True)
class Sheet:
    sampling_point: str
    values: Row
    results: Results
    soil_table: list[Indicator]
    hydrology_table: list[Indicator]

    @property
    def region_form(self) -> RegionForm:
        return REGION_FORMS[self.results.site.region_code]

    def format_value(self, key: str) -> str:
        return format_key(self.values, key)

    def describe_override(self, key: str) -> str:
        """Return the remark for the computed field key, or "" unless the user overrode it."""
        answer = self.values.answers.get(key)
        if not answer or answer.override_remark is None:
            return ""
        return f"{answer.field.label}: {format_override(answer)}"


def read_indicator_table(survey: SurveyContent, key: str) -> list[Indicator]:
    answer = survey.values.answers.get(key)
    return [Indicator.model_validate(dict(item)) for item in answer.field.items] if answer else []


def read_sheet(survey: SurveyContent) -> Sheet:
    stored_results = {
        key: answer.value
        for key, answer in survey.values.answers.items()
        if answer.field.type == "computed"
    }
    return Sheet(
        survey.name,
        survey.values,
        Results.model_validate(stored_results),
        read_indicator_table(survey, "soilIndicators"),
        read_indicator_table(survey, "hydrologyIndicators"),
    )
