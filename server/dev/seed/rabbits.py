from typing import NamedTuple
from uuid import UUID

from dev.seed.seeder import HISTORY_DAYS, Seeder
from hayloft.extensions import db
from hayloft.rabbits.models import Rabbit


class SeedRabbits(NamedTuple):
    clover: Rabbit
    pepper: Rabbit
    maple: Rabbit


def seed_rabbits(seeder: Seeder) -> SeedRabbits:
    """Return the unarchived rabbits. Ids are fixed, since the app derives colors from them."""
    created_at = seeder.get_instant(HISTORY_DAYS + 1)
    clover = seeder.add_record(
        Rabbit,
        created_at,
        id=UUID("04398759-160b-4efa-86b4-0cba05dae439"),
        name="Clover",
        sex="female",
        birth_date=seeder.get_date(1210),
        breed="Holland Lop",
        neutered=True,
        color="Fawn",
        microchip="900000000123456",
        notes="Dislikes being picked up. Takes medicine best from a basil leaf.",
    )
    pepper = seeder.add_record(
        Rabbit,
        created_at,
        id=UUID("4702ed69-ce71-4381-a2a1-f91e70a2c75a"),
        name="Pepper",
        sex="male",
        birth_date=seeder.get_date(1640),
        breed="Mini Rex",
        neutered=True,
        color="Blue",
        microchip="900000000654321",
        notes="Bonded with Clover. Chews cables, so keep the study door shut.",
    )
    maple = seeder.add_record(
        Rabbit,
        created_at,
        id=UUID("ba393ce4-12f9-4e23-8fb7-ef70d647978c"),
        name="Maple",
        sex="female",
        birth_date=seeder.get_date(222),
        breed="Lionhead",
        neutered=True,
        color="Cream",
        notes="Her mane mats behind the ears.",
    )
    seeder.add_record(
        Rabbit,
        created_at,
        id=UUID("3419b296-261b-4320-8c4f-2fd7bc8d24e5"),
        name="Biscuit",
        sex="male",
        breed="Dutch",
        neutered=True,
        color="Brown and white",
        notes="Fostered until he was adopted.",
        archived=True,
    )
    db.session.flush()
    return SeedRabbits(clover, pepper, maple)
