from hayloft.alert_resolutions.models import AlertResolution
from hayloft.alert_resolutions.schemas import (
    AlertResolutionCreateSchema,
    AlertResolutionSchema,
)
from hayloft.records.collection import RABBIT_PARENT, Collection

ALERT_RESOLUTIONS = Collection(
    model=AlertResolution,
    schema=AlertResolutionSchema,
    create_schema=AlertResolutionCreateSchema,
    parent=RABBIT_PARENT,
)
