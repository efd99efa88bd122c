"""Periodic maintenance."""

from celery import shared_task
from sqlalchemy import delete

from hayloft.accounts.models import AuthorizationCode, UserSession
from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.invites.service import expire_invites
from hayloft.members.service import remove_expired_members


@shared_task
def remove_expired_sitters() -> None:
    remove_expired_members()
    db.session.commit()


@shared_task
def mark_expired_invites() -> None:
    expire_invites()
    db.session.commit()


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(AuthorizationCode).where(AuthorizationCode.expires_at <= now))
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    db.session.commit()
