"""Invite mail."""

from hayloft.accounts.models import User
from hayloft.extensions import db
from hayloft.households.models import Household, Role
from hayloft.invites.models import Invite
from hayloft.mail.content import Action, Detail, MailContent, format_local_time
from hayloft.mail.outbox import queue_mail
from hayloft.pages.urls import build_public_url

ROLE_DESCRIPTIONS: dict[str, str] = {
    Role.OWNER: "As an owner, you can log care and manage its rabbits and members.",
    Role.CAREGIVER: "As a caregiver, you can log care, complete reminders and add vet records.",
    Role.VIEWER: "As a viewer, you can follow its logs, reminders, vet records and photos.",
}


def queue_invite_mail(invite: Invite, recipient: str) -> None:
    """Mail `invite` to `recipient` after the commit."""
    household = db.session.get_one(Household, invite.household_id)
    issuer = db.session.get_one(User, invite.created_by)
    queue_mail(recipient, build_invite_mail(invite, household, issuer.display_name))


def build_invite_mail(invite: Invite, household: Household, issuer_name: str) -> MailContent:
    details = [Detail("Use it by", format_local_time(invite.expires_at, household.time_zone))]
    if invite.access_expires_at:
        access_end = format_local_time(invite.access_expires_at, household.time_zone)
        details.append(Detail("Your access ends", access_end))
    url = build_public_url("app_links.show_invite_link", code=invite.code)
    return MailContent(
        subject=f"{issuer_name} invited you to {household.name} on Hayloft",
        heading=f"You’re invited to {household.name}",
        introduction=(
            f"{issuer_name} keeps this household’s rabbit care in Hayloft. "
            f"{ROLE_DESCRIPTIONS[invite.role]}"
        ),
        code=f"{invite.code[:4]}-{invite.code[4:]}",
        details=details,
        action=Action("Join the household", url),
        note="Or open Hayloft on your phone, sign in and enter the code. It works once.",
        footer="If you weren’t expecting this invite, you can ignore this email.",
    )
