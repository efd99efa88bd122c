"""The text of an urgent-alert mail."""

from collections.abc import Sequence

from hayloft.alerts.urgent_signs import list_urgent_signs
from hayloft.households.models import Household
from hayloft.logs.models import LogEntry
from hayloft.mail.content import Detail, MailContent, build_open_app_action, format_local_time
from hayloft.vet_contacts.models import VetContact

VET_LABELS = {"regular": "Your vet", "outOfHours": "Out-of-hours vet"}


def build_alert_mail(
    log: LogEntry,
    household: Household,
    rabbit_name: str,
    reporter_name: str,
    vet_contacts: Sequence[VetContact],
) -> MailContent:
    signs = list_urgent_signs(log.data)
    details = [
        Detail("What was logged", ", ".join(signs).capitalize()),
        Detail("When", format_local_time(log.at, household.time_zone)),
    ]
    if log.notes:
        details.append(Detail("Notes", log.notes))
    details += [Detail(VET_LABELS[vet.kind], vet.name, vet.phone) for vet in vet_contacts]
    return MailContent(
        subject=f"Contact a vet now about {rabbit_name}: {signs[0].lower()}",
        heading="Contact a vet now",
        introduction=(
            f"{reporter_name} logged an urgent sign for {rabbit_name}. "
            "Rabbits hide illness, and hours matter."
        ),
        details=details,
        action=build_open_app_action(household.id),
        note=(
            f"Hayloft is not a substitute for a vet. {rabbit_name}’s emergency card in the app "
            "has the details that a vet will ask for."
        ),
        footer=f"Sent to members of {household.name}. Turn off alert emails in the Household tab.",
        is_urgent=True,
    )
