"""Creates the test logins and the household Burrow, with a history that ends now."""

from datetime import timedelta
from uuid import UUID

from dev.accounts import (
    CAREGIVER_EMAIL,
    NEW_USER_EMAIL,
    OWNER_EMAIL,
    VIEWER_EMAIL,
    get_or_create_user,
)
from dev.seed.logs import seed_logs
from dev.seed.photos import seed_milestones, seed_photos
from dev.seed.rabbits import seed_rabbits
from dev.seed.reminders import (
    seed_daily_reminders,
    seed_follow_up_reminders,
    seed_grooming_reminders,
)
from dev.seed.seeder import HISTORY_DAYS, Seeder
from dev.seed.vet_records import seed_dental_visit, seed_earlier_visits, seed_vet_contacts
from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.households.models import Household, Membership, Role
from hayloft.sync.revisions import Revision

HOUSEHOLD_ID = UUID("b0770000-0000-4000-8000-000000000001")
MEMBER_EMAILS = {
    Role.OWNER: OWNER_EMAIL,
    Role.CAREGIVER: CAREGIVER_EMAIL,
    Role.VIEWER: VIEWER_EMAIL,
}


def seed_database(time_zone: str) -> None:
    """Create whichever of the logins and the household is absent, and commit."""
    get_or_create_user(NEW_USER_EMAIL)
    user_ids = {role: get_or_create_user(email).id for role, email in MEMBER_EMAILS.items()}
    if db.session.get(Household, HOUSEHOLD_ID) is None:
        revision = seed_household(HOUSEHOLD_ID, user_ids, time_zone)
        _seed_records(Seeder(revision, user_ids[Role.OWNER], user_ids[Role.CAREGIVER]))
    db.session.commit()


def seed_household(household_id: UUID, user_ids: dict[Role, UUID], time_zone: str) -> Revision:
    revision = Revision(household_id, number=1, time_zone=time_zone)
    created_at = get_current_time() - timedelta(days=HISTORY_DAYS + 2)
    household = Household(
        id=household_id,
        name="Burrow",
        time_zone=time_zone,
        created_by=user_ids[Role.OWNER],
        created_at=created_at,
    )
    db.session.add_all(
        Membership(
            household=household,
            user_id=user_id,
            role=role,
            joined_at=created_at,
            revision=revision.number,
        )
        for role, user_id in user_ids.items()
    )
    db.session.flush()
    return revision


def _seed_records(seeder: Seeder) -> None:
    rabbits = seed_rabbits(seeder)
    seed_logs(seeder, rabbits)
    seed_vet_contacts(seeder)
    seed_earlier_visits(seeder, rabbits)
    seed_daily_reminders(seeder, rabbits)
    seed_grooming_reminders(seeder, rabbits)
    seed_follow_up_reminders(seeder, seed_dental_visit(seeder, rabbits.clover))
    seed_photos(seeder, rabbits)
    seed_milestones(seeder, rabbits)
