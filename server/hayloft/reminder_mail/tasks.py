"""The periodic task that queues reminder mail, at most once per occurrence."""

import logging
from datetime import datetime, timedelta

from celery import shared_task
from sqlalchemy import Select, and_, or_, select
from sqlalchemy.dialects.postgresql import insert

from hayloft.accounts.models import User
from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.households.access import WRITER_ROLES
from hayloft.households.models import Household, Membership
from hayloft.mail.outbox import queue_mail
from hayloft.mail.recipients import list_member_emails
from hayloft.rabbits.models import Rabbit
from hayloft.reminder_mail.mail import OccurrenceSummary, build_checkup_mail, build_medication_mail
from hayloft.reminder_mail.models import MailedOccurrence
from hayloft.reminder_mail.rules import (
    CHECKUP_LEAD_TIME,
    MEDICATION_DELAY,
    find_unanswered_dose,
    find_upcoming_checkup,
)
from hayloft.reminders.models import Reminder, ReminderEvent
from hayloft.reminders.schedules import build_schedule, load_open_events

logger = logging.getLogger(__name__)

OCCURRENCE_FINDERS = {"medication": find_unanswered_dose, "checkup": find_upcoming_checkup}
MAIL_BUILDERS = {"medication": build_medication_mail, "checkup": build_checkup_mail}
# Medication mail that an outage has delayed could arrive after the dose was given.
MAIL_LIFETIMES = {"medication": timedelta(minutes=15), "checkup": CHECKUP_LEAD_TIME}


@shared_task(expires=60)
def send_reminder_mail() -> None:
    now = get_current_time()
    for reminder, household in db.session.execute(_select_candidates(now)).all():
        try:
            _mail_reminder(reminder, household, now)
            db.session.commit()
        except Exception:
            # One failing reminder, such as one deleted meanwhile, must not block the others.
            db.session.rollback()
            logger.exception("Could not queue the mail of a reminder")


def _select_candidates(now: datetime) -> Select[Reminder, Household]:
    """Select a superset of the reminders that call for mail."""
    latest_action = (
        select(ReminderEvent.action)
        .where(ReminderEvent.reminder_id == Reminder.id)
        .order_by(ReminderEvent.due_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    # A snoozed reminder's next_due_at is the end of the snooze, and can hide an earlier dose.
    is_snoozed = latest_action == "snoozed"
    is_late_medication = and_(
        Reminder.category == "medication",
        Reminder.created_at <= now - MEDICATION_DELAY,
        or_(Reminder.next_due_at <= now - MEDICATION_DELAY, is_snoozed),
    )
    is_near_checkup = and_(
        Reminder.category == "checkup",
        or_(Reminder.next_due_at <= now + CHECKUP_LEAD_TIME, is_snoozed),
    )
    return (
        select(Reminder, Household)
        .join(Household, Household.id == Reminder.household_id)
        .where(Reminder.active, or_(is_late_medication, is_near_checkup))
    )


def _mail_reminder(reminder: Reminder, household: Household, now: datetime) -> None:
    schedule = build_schedule(reminder, household.time_zone)
    due_at = OCCURRENCE_FINDERS[reminder.category](schedule, load_open_events(reminder.id), now)
    if due_at is None:
        return
    summary = _load_summary(reminder, household, due_at)
    if not summary.rabbit_names or not _claim_occurrence(reminder, due_at):
        return
    content = MAIL_BUILDERS[reminder.category](summary)
    is_writer = Membership.role.in_(WRITER_ROLES)
    for email in list_member_emails(household.id, User.reminder_mail_enabled, is_writer):
        queue_mail(email, content, MAIL_LIFETIMES[reminder.category])


def _load_summary(reminder: Reminder, household: Household, due_at: datetime) -> OccurrenceSummary:
    rabbit_names = db.session.scalars(
        select(Rabbit.name)
        .where(Rabbit.id.in_(reminder.rabbit_ids), ~Rabbit.archived)
        .order_by(Rabbit.name)
    ).all()
    assignee_name = db.session.scalar(
        select(User.display_name).where(User.id == reminder.assignee_id)
    )
    return OccurrenceSummary(reminder, household, due_at, rabbit_names, assignee_name)


def _claim_occurrence(reminder: Reminder, due_at: datetime) -> bool:
    """Record the occurrence as mailed. Return False if another run already has."""
    claimed_due_at = db.session.scalar(
        insert(MailedOccurrence)
        .values(reminder_id=reminder.id, due_at=due_at)
        .on_conflict_do_nothing()
        .returning(MailedOccurrence.due_at)
    )
    return claimed_due_at is not None
