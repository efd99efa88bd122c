"""Notifies a household's other members of an urgent log. The caller commits."""

from sqlalchemy import select

from hayloft.accounts.authentication import get_current_user
from hayloft.accounts.models import User
from hayloft.alerts.mail import build_alert_mail
from hayloft.alerts.models import UrgentAlert
from hayloft.alerts.urgent_signs import is_urgent_log
from hayloft.extensions import db
from hayloft.households.models import Household, Membership
from hayloft.logs.models import LogEntry
from hayloft.mail.outbox import queue_mail
from hayloft.mail.recipients import list_member_emails
from hayloft.push.tasks import queue_push
from hayloft.rabbits.models import Rabbit
from hayloft.vet_contacts.models import VetContact


def raise_alert_if_urgent(log: LogEntry) -> None:
    """Mail and push to everyone but the current user, the first time that `log` is urgent.

    The caller holds the household's lock.
    """
    if not is_urgent_log(log.data, log.at, log.created_at):
        return
    if db.session.get(UrgentAlert, log.id) is not None:
        return
    db.session.add(UrgentAlert(log_id=log.id))
    reporter = get_current_user()
    _push_to_other_members(log, reporter)
    _mail_other_members(log, reporter)


def _push_to_other_members(log: LogEntry, reporter: User) -> None:
    user_ids = db.session.scalars(
        select(Membership.user_id).where(
            Membership.household_id == log.household_id, Membership.user_id != reporter.id
        )
    )
    queue_push(
        user_ids, {"type": "urgentAlert", "household_id": log.household_id, "record_id": log.id}
    )


def _mail_other_members(log: LogEntry, reporter: User) -> None:
    vet_contacts = db.session.scalars(
        select(VetContact)
        .where(VetContact.household_id == log.household_id)
        .order_by(VetContact.kind != "regular", VetContact.created_at)
    ).all()
    content = build_alert_mail(
        log,
        household=db.session.get_one(Household, log.household_id),
        rabbit_name=db.session.get_one(Rabbit, log.rabbit_id).name,
        reporter_name=reporter.display_name,
        vet_contacts=vet_contacts,
    )
    for email in list_member_emails(
        log.household_id, User.alert_mail_enabled, User.id != reporter.id
    ):
        queue_mail(email, content)
