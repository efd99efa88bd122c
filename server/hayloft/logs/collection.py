from typing import Any

from marshmallow import ValidationError

from hayloft.alerts.service import raise_alert_if_urgent
from hayloft.api.fields import Document
from hayloft.logs.data_schemas import DATA_SCHEMAS
from hayloft.logs.models import LogEntry
from hayloft.logs.schemas import LogEntryCreateSchema, LogEntrySchema, LogEntryUpdateSchema
from hayloft.records.collection import RABBIT_PARENT, Collection
from hayloft.sync.revisions import Revision


class LogCollection(Collection[LogEntry]):
    def insert_record(self, revision: Revision, record: LogEntry) -> None:
        super().insert_record(revision, record)
        raise_alert_if_urgent(record)

    def update_record(self, revision: Revision, record: LogEntry, changes: dict[str, Any]) -> None:
        if changes.get("type", record.type) != record.type:
            raise ValidationError(f"Must equal the stored type, {record.type}.", "type")
        if "data" in changes:
            changes = changes | {"data": _load_data(record.type, changes["data"])}
        super().update_record(revision, record, changes)
        raise_alert_if_urgent(record)


def _load_data(log_type: str, data: object) -> object:
    try:
        return Document(DATA_SCHEMAS[log_type]).deserialize(data)
    except ValidationError as error:
        raise ValidationError(error.messages, "data") from error


LOGS = LogCollection(
    LogEntry,
    LogEntrySchema,
    LogEntryCreateSchema,
    LogEntryUpdateSchema,
    parent=RABBIT_PARENT,
    has_expiry_grace=True,
)
