"""The synced record types, each with its table, request schema and permission guards."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from tussock.accounts.models import User
from tussock.plants.guards import check_favorite
from tussock.plants.models import Favorite, PlantList
from tussock.plants.schemas import FavoritePush
from tussock.projects.guards import can_replace_project, check_project, check_project_file
from tussock.projects.models import Document, MapLayer, Project
from tussock.projects.schemas import DocumentPush, MapLayerPush, ProjectPush
from tussock.reports.guards import check_branding_profile
from tussock.reports.models import BrandingProfile, Report
from tussock.reports.schemas import BrandingProfilePush
from tussock.surveys.guards import (
    assign_survey_fields,
    can_replace_attachment,
    can_replace_conflict,
    can_replace_survey,
    check_attachment,
    check_conflict,
    check_survey,
)
from tussock.surveys.models import GeoPoint, Photo, Survey, SurveyConflict
from tussock.surveys.schemas import GeoPointPush, PhotoPush, SurveyConflictPush, SurveyPush
from tussock.sync.context import PushContext
from tussock.sync.models import SyncedRow
from tussock.sync.schemas import RecordPush
from tussock.templates.guards import assign_template_version, can_replace_template, check_template
from tussock.templates.models import Template
from tussock.templates.schemas import TemplatePush

TABLES: dict[str, type[SyncedRow]] = {
    "member": User,
    "brandingProfile": BrandingProfile,
    "favorite": Favorite,
    "plantList": PlantList,
    "template": Template,
    "project": Project,
    "document": Document,
    "mapLayer": MapLayer,
    "survey": Survey,
    "point": GeoPoint,
    "photo": Photo,
    "surveyConflict": SurveyConflict,
    "report": Report,
}


@dataclass(frozen=True)
class PushRules:
    """Each function takes the context, the stored row (or None) and the incoming record."""

    schema: type[RecordPush]
    # Raises RecordRejectedError if the user may not write the record.
    check_permission: Callable[[PushContext, Any, Any], None]
    # Returns False if the stored row's state forbids the change, however new it is.
    can_replace: Callable[[PushContext, Any, Any], bool] = lambda *_: True
    # Returns the columns that the server owns.
    assign_fields: Callable[[PushContext, Any, Any], dict[str, Any]] = lambda *_: {}


# A push is applied in this order, so that a record's parent is written before it.
PUSH_RULES = {
    "brandingProfile": PushRules(BrandingProfilePush, check_branding_profile),
    "favorite": PushRules(FavoritePush, check_favorite),
    "template": PushRules(
        TemplatePush, check_template, can_replace_template, assign_template_version
    ),
    "project": PushRules(ProjectPush, check_project, can_replace_project),
    "document": PushRules(DocumentPush, check_project_file),
    "mapLayer": PushRules(MapLayerPush, check_project_file),
    "survey": PushRules(SurveyPush, check_survey, can_replace_survey, assign_survey_fields),
    "point": PushRules(GeoPointPush, check_attachment, can_replace_attachment),
    "photo": PushRules(PhotoPush, check_attachment, can_replace_attachment),
    "surveyConflict": PushRules(SurveyConflictPush, check_conflict, can_replace_conflict),
}
