"""The clock, members and record builder that all parts of the seed share."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.records.collection import Model
from hayloft.sync.revisions import Revision

HISTORY_DAYS = 90


@dataclass(frozen=True)
class Seeder:
    revision: Revision
    owner_id: UUID
    caregiver_id: UUID
    now: datetime = field(default_factory=get_current_time)
    random: Random = field(default_factory=lambda: Random(1))

    @property
    def household_id(self) -> UUID:
        return self.revision.household_id

    @property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.revision.time_zone)

    def get_date(self, days_ago: int) -> date:
        return self.now.astimezone(self.time_zone).date() - timedelta(days=days_ago)

    def get_instant(self, days_ago: int, wall_time: str = "12:00") -> datetime:
        return datetime.combine(
            self.get_date(days_ago), time.fromisoformat(wall_time), self.time_zone
        )

    def add_delay(self, instant: datetime) -> datetime:
        return instant + timedelta(minutes=self.random.randint(1, 14))

    def choose_author_id(self) -> UUID:
        return self.random.choice([self.owner_id, self.caregiver_id])

    def add_record(self, model: type[Model], created_at: datetime, **values: object) -> Model:
        """Add a record. `id` defaults to a random one, and `author_id` to the owner."""
        record = model(
            **{"id": uuid4(), "author_id": self.owner_id} | values,
            household_id=self.household_id,
            revision=self.revision.number,
            created_at=created_at,
            updated_at=created_at,
        )
        db.session.add(record)
        return record
