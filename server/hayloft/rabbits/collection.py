from hayloft.households.access import OWNER_ROLES
from hayloft.rabbits.models import Rabbit, RabbitRecord
from hayloft.rabbits.schemas import RabbitCreateSchema, RabbitSchema, RabbitUpdateSchema
from hayloft.records.collection import Collection
from hayloft.reminders.collection import remove_rabbit_from_reminders
from hayloft.sync.revisions import Revision
from hayloft.sync.tombstones import replace_with_tombstones


class RabbitCollection(Collection[Rabbit]):
    def delete_record(self, revision: Revision, record: Rabbit) -> None:
        for model in RabbitRecord.__subclasses__():
            replace_with_tombstones(revision, model, model.rabbit_id == record.id)
        remove_rabbit_from_reminders(revision, record.id)
        super().delete_record(revision, record)


RABBITS = RabbitCollection(
    Rabbit,
    RabbitSchema,
    RabbitCreateSchema,
    RabbitUpdateSchema,
    writer_roles=OWNER_ROLES,
)
