from http import HTTPStatus
from uuid import UUID

from hayloft.api.errors import ApiError


class RecordNotFoundError(ApiError):
    def __init__(self, record_id: UUID) -> None:
        message = f"This household has no record with id {record_id}."
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", message)


class RecordDeletedError(ApiError):
    def __init__(self, record_id: UUID) -> None:
        message = f"The record with id {record_id} has been deleted."
        super().__init__(HTTPStatus.GONE, "record_deleted", message)


class IdConflictError(ApiError):
    def __init__(self, record_id: UUID) -> None:
        message = f"The id {record_id} is already in use."
        super().__init__(HTTPStatus.CONFLICT, "id_conflict", message)
