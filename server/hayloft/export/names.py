"""The readable names that accompany ids in CSV files."""

from uuid import UUID

from sqlalchemy import select, union_all

from hayloft.export.tables import Row
from hayloft.extensions import db
from hayloft.households.models import Membership
from hayloft.rabbits.models import Rabbit
from hayloft.reminders.models import Reminder

NAME_COLUMNS_BY_ID_COLUMN = {
    "assigneeId": "assigneeName",
    "authorId": "authorName",
    "byUserId": "byUserName",
    "rabbitId": "rabbitName",
    "rabbitIds": "rabbitNames",
    "reminderId": "reminderTitle",
}
# An author's id is null after account deletion, and names no member after they leave.
DEFAULT_NAMES_BY_ID_COLUMN = {"authorId": "Former member", "byUserId": "Former member"}


def load_names_by_id(household_id: UUID) -> dict[str, str]:
    names = union_all(
        select(Rabbit.id, Rabbit.name).filter_by(household_id=household_id),
        select(Reminder.id, Reminder.title).filter_by(household_id=household_id),
        select(Membership.user_id, Membership.display_name).filter_by(household_id=household_id),
    )
    return {str(record_id): name for record_id, name in db.session.execute(names)}


def resolve_names(row: Row, names_by_id: dict[str, str]) -> Row:
    """Return the name column of each id column in `row`."""
    names: Row = {}
    for id_column in NAME_COLUMNS_BY_ID_COLUMN.keys() & row.keys():
        value = row[id_column]
        names[NAME_COLUMNS_BY_ID_COLUMN[id_column]] = (
            [names_by_id[str(record_id)] for record_id in value]
            if isinstance(value, list)
            else names_by_id.get(value, DEFAULT_NAMES_BY_ID_COLUMN.get(id_column))
        )
    return names
