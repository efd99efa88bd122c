"""Photo history and milestones."""

from uuid import UUID, uuid4

from dev.seed.pictures import COATS, SCENES, draw_picture
from dev.seed.rabbits import SeedRabbits
from dev.seed.seeder import HISTORY_DAYS, Seeder
from hayloft.media.storage import store_image
from hayloft.milestones.models import Milestone
from hayloft.photos.models import Photo
from hayloft.rabbits.models import Rabbit


def seed_photos(seeder: Seeder, rabbits: SeedRabbits) -> None:
    clover, pepper, maple = rabbits
    for rabbit, days_ago, scene_name, caption in [
        (clover, 1, "meadow", "Back on the lawn"),
        (clover, 3, "night", "Late patrol"),
        (clover, 6, "snow", "Frosty morning"),
        (clover, 19, "sunset", "Golden hour"),
        (clover, 27, "blossom", None),
        (clover, 58, "autumn", "Leaf inspector"),
        (pepper, 4, "sunset", "Waiting for dinner"),
        (pepper, 40, "autumn", None),
        (maple, 2, "blossom", "Freshly brushed"),
    ]:
        taken_at = seeder.get_instant(days_ago, "16:20")
        seeder.add_record(
            Photo,
            taken_at,
            rabbit_id=rabbit.id,
            key=_store_picture(seeder, rabbit, scene_name),
            caption=caption,
            taken_at=taken_at,
            author_id=seeder.choose_author_id(),
        )


def seed_milestones(seeder: Seeder, rabbits: SeedRabbits) -> None:
    clover, pepper, maple = rabbits
    for rabbit, days_ago, category, title, note in [
        (clover, 1140, "gotchaDay", "Came home", "Hid for an hour, then found the basil."),
        (clover, 1131, "first", "First binky", None),
        (clover, 1020, "neutered", "Spayed", None),
        (clover, 930, "bonded", "Bonded with Pepper", "Five weeks of dates in the hallway."),
        (clover, 114, "birthday", "Third birthday", None),
        (clover, 33, "other", "Learned to come when called", "Works best with a basil leaf."),
        (pepper, 965, "gotchaDay", "Came home", "Adopted from the shelter."),
        (maple, 140, "gotchaDay", "Came home", None),
    ]:
        seeder.add_record(
            Milestone,
            seeder.get_instant(min(days_ago, HISTORY_DAYS)),
            rabbit_id=rabbit.id,
            category=category,
            title=title,
            date=seeder.get_date(days_ago),
            note=note,
            photo_key=_store_picture(seeder, rabbit, "blossom") if category == "birthday" else None,
            author_id=seeder.choose_author_id(),
        )


def _store_picture(seeder: Seeder, rabbit: Rabbit, scene_name: str) -> UUID:
    key = uuid4()
    picture = draw_picture(COATS[rabbit.name], SCENES[scene_name], seeder.random)
    store_image(seeder.household_id, key, picture)
    return key
