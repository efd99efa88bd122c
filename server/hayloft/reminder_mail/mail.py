"""The text of reminder mail."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from hayloft.households.models import Household
from hayloft.mail.content import Detail, MailContent, build_open_app_action, format_local_time
from hayloft.reminders.models import Reminder


@dataclass(frozen=True)
class OccurrenceSummary:
    reminder: Reminder
    household: Household
    due_at: datetime
    rabbit_names: Sequence[str]
    assignee_name: str | None


def build_medication_mail(summary: OccurrenceSummary) -> MailContent:
    """Says that the dose is not recorded, never that it was not given: a phone may be offline."""
    dose = f"{summary.reminder.title} for {_join_names(summary.rabbit_names)}"
    return MailContent(
        subject=f"Not recorded yet: {dose}",
        heading="A dose isn’t recorded yet",
        introduction=f"{dose} was due more than an hour ago, and we have no record of it.",
        details=_list_details(summary),
        action=build_open_app_action(summary.household.id),
        caution=(
            "Check with your household before giving it. "
            "Someone may have given it while their phone was offline."
        ),
        note="If a dose was missed, ask your vet what to do.",
        footer=_build_footer(summary.household),
    )


def build_checkup_mail(summary: OccurrenceSummary) -> MailContent:
    names = _join_names(summary.rabbit_names)
    weekday = f"{summary.due_at.astimezone(ZoneInfo(summary.household.time_zone)):%A}"
    return MailContent(
        subject=f"{weekday}: {summary.reminder.title} for {names}",
        heading=f"A checkup on {weekday}",
        introduction=f"{summary.reminder.title} for {names} is coming up.",
        details=_list_details(summary),
        action=build_open_app_action(summary.household.id),
        note="Bring the vet summary from Trends. It has the last 30 days of weights and symptoms.",
        footer=_build_footer(summary.household),
    )


def _list_details(summary: OccurrenceSummary) -> list[Detail]:
    values = {
        "Due": format_local_time(summary.due_at, summary.household.time_zone),
        "Assigned to": summary.assignee_name,
        "Notes": summary.reminder.notes,
    }
    return [Detail(label, value) for label, value in values.items() if value]


def _build_footer(household: Household) -> str:
    return (
        f"Sent to the owners and caregivers of {household.name}. "
        "Turn off reminder emails in the Household tab."
    )


def _join_names(names: Sequence[str]) -> str:
    *other_names, last_name = names
    return f"{', '.join(other_names)} and {last_name}" if other_names else last_name
