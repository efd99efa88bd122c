"""Vet contacts and visits. The phone numbers are in a range reserved for fiction."""

from uuid import UUID, uuid4

from PIL import Image, ImageDraw

from dev.seed.rabbits import SeedRabbits
from dev.seed.seeder import HISTORY_DAYS, Seeder
from hayloft.media.storage import store_image
from hayloft.rabbits.models import Rabbit
from hayloft.vet_contacts.models import VetContact
from hayloft.vet_records.models import VetRecord

CLINIC = "Meadow Lane Vets"
DENTAL_VISIT_DAYS_AGO = 2
COURSE_END_DAYS_AGO = DENTAL_VISIT_DAYS_AGO - 6


def seed_vet_contacts(seeder: Seeder) -> None:
    created_at = seeder.get_instant(HISTORY_DAYS)
    seeder.add_record(
        VetContact,
        created_at,
        kind="regular",
        name=CLINIC,
        phone="+1 202 555 0142",
        address="14 Meadow Lane",
        notes="Ask for Dr. Okafor. Open Monday to Saturday.",
    )
    seeder.add_record(
        VetContact,
        created_at,
        kind="outOfHours",
        name="Riverside Animal Hospital",
        phone="+1 202 555 0177",
        address="220 River Road",
        notes="Open all night. Call on the way.",
    )


def seed_earlier_visits(seeder: Seeder, rabbits: SeedRabbits) -> None:
    for rabbit, grams in ((rabbits.clover, 1975), (rabbits.pepper, 1610)):
        _add_visit(
            seeder,
            rabbit,
            79,
            reason="Yearly checkup",
            notes="Teeth, heart and gut sounds checked.",
            procedures=["RHDV2 vaccination", "Nail trim"],
            vitals={"weightGrams": grams, "tempC": 39.1, "heartRate": 210, "respRate": 48},
        )
    _add_visit(
        seeder,
        rabbits.maple,
        37,
        reason="Spay",
        notes="Ate within two hours of waking. Keep her on one level for ten days.",
        procedures=["Spay"],
        vitals={"weightGrams": 1075, "tempC": 39.3},
    )


def seed_dental_visit(seeder: Seeder, clover: Rabbit) -> VetRecord:
    scan_text = (
        f"{CLINIC.upper()}\n"
        f"Patient: Clover   {seeder.get_date(DENTAL_VISIT_DAYS_AGO):%m/%d/%Y}\n"
        "Dx: Molar spurs\n"
        "Meloxicam oral suspension\n"
        "Twice daily for 7 days"
    )
    medication = {
        "id": str(uuid4()),
        "name": "Meloxicam",
        "dose": "As on the label",
        "frequency": "Twice daily",
        "until": seeder.get_date(COURSE_END_DAYS_AGO).isoformat(),
    }
    return _add_visit(
        seeder,
        clover,
        DENTAL_VISIT_DAYS_AGO,
        reason="Eating less and losing weight",
        notes="Spurs on both lower molars. Offer soft greens and weigh her every other day.",
        diagnoses=["Molar spurs"],
        procedures=["Molar filing under sedation"],
        medications=[medication],
        vitals={"weightGrams": 1790, "tempC": 38.9, "heartRate": 230, "respRate": 54},
        follow_up_at=seeder.get_date(-3),
        attachment_keys=[_store_scan(seeder, scan_text)],
        ocr_text=scan_text,
    )


def _add_visit(seeder: Seeder, rabbit: Rabbit, days_ago: int, **values: object) -> VetRecord:
    return seeder.add_record(
        VetRecord,
        seeder.get_instant(days_ago),
        rabbit_id=rabbit.id,
        date=seeder.get_date(days_ago),
        clinic=CLINIC,
        vet="Dr. Okafor",
        **values,
    )


def _store_scan(seeder: Seeder, text: str) -> UUID:
    image = Image.new("RGB", (1200, 800), "#f3eee2")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 1200, 56), fill="#2f5651")
    draw.multiline_text((600, 430), text, fill="#26302f", font_size=52, spacing=48, anchor="mm")
    key = uuid4()
    store_image(seeder.household_id, key, image)
    return key
