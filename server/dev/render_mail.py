"""Writes a sample of every mail as HTML and as text: python -m dev.render_mail OUTPUT_DIRECTORY."""

from argparse import ArgumentParser
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

from dev.application import DEV_CONFIG, create_app
from hayloft.accounts.mail import (
    build_account_deleted_mail,
    build_password_reset_mail,
    build_verification_mail,
)
from hayloft.accounts.models import User
from hayloft.alerts.mail import build_alert_mail
from hayloft.households.models import Household
from hayloft.invites.mail import build_invite_mail
from hayloft.invites.models import Invite
from hayloft.logs.models import LogEntry
from hayloft.mail.content import MailContent
from hayloft.reminder_mail.mail import OccurrenceSummary, build_checkup_mail, build_medication_mail
from hayloft.reminders.models import Reminder
from hayloft.vet_contacts.models import VetContact

SAMPLE_TIME = datetime(2027, 1, 12, 8, tzinfo=UTC)


def build_samples() -> dict[str, MailContent]:
    """Build each mail from unsaved models, so that no database is needed."""
    user = User(id=uuid4(), password_hash="")
    household = Household(id=uuid4(), name="Burrow", time_zone="Europe/Berlin")
    invite = Invite(
        code="HAYS2345",
        role="caregiver",
        expires_at=SAMPLE_TIME + timedelta(days=7),
        access_expires_at=SAMPLE_TIME + timedelta(days=12),
    )
    log = LogEntry(
        at=SAMPLE_TIME,
        data={"tags": ["notEating", "hunched"], "severity": "moderate"},
        notes="Left her breakfast and is sitting in the corner.",
    )
    vet_contacts = [
        VetContact(kind="regular", name="Meadow Lane Vets", phone="+1 202 555 0142"),
        VetContact(kind="outOfHours", name="Night Owl Animal Hospital", phone="+1 202 555 0199"),
    ]
    medication = Reminder(title="Meloxicam", notes="Give with food.")
    checkup = Reminder(title="Dental recheck", notes="Meadow Lane Vets. Take the large carrier.")
    return {
        "verification": build_verification_mail(user),
        "password-reset": build_password_reset_mail(user),
        "account-deleted": build_account_deleted_mail(),
        "invite": build_invite_mail(invite, household, "Alex"),
        "urgent-alert": build_alert_mail(log, household, "Clover", "Sam", vet_contacts),
        "medication": build_medication_mail(
            OccurrenceSummary(medication, household, SAMPLE_TIME, ["Clover"], "Sam")
        ),
        "checkup": build_checkup_mail(
            OccurrenceSummary(checkup, household, SAMPLE_TIME, ["Clover", "Pepper"], None)
        ),
    }


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument(
        "--public-url", default=DEV_CONFIG["PUBLIC_URL"], help="serves the banner and the font"
    )
    arguments = parser.parse_args()

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    with create_app(PUBLIC_URL=arguments.public_url).app_context():
        for name, content in build_samples().items():
            path = arguments.output_directory / name
            path.with_suffix(".html").write_text(content.render_html(), encoding="utf-8")
            path.with_suffix(".txt").write_text(content.render_text(), encoding="utf-8")


if __name__ == "__main__":
    main()
