"""Delivery of the outbox."""

import logging
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from celery import shared_task
from flask_mail import Message
from sqlalchemy import select

from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.mail.models import OutgoingMail
from hayloft.services import get_services

logger = logging.getLogger(__name__)

MIN_PERMANENT_FAILURE_CODE = 500


# retry_pending_mail enqueues a row again every minute, so an older message is redundant.
@shared_task(expires=60)
def deliver_mail(mail_id: str) -> None:
    """Send one outbox row and delete it. After a failure the row remains for a retry."""
    # The row lock keeps a concurrent retry from sending the same mail.
    mail = db.session.get(OutgoingMail, UUID(mail_id), with_for_update={"skip_locked": True})
    if mail is None:
        return
    if mail.expires_at > get_current_time():
        _send_mail(mail)
    else:
        logger.warning("Discarding mail %s: it expired before it could be delivered", mail.id)
    db.session.delete(mail)
    db.session.commit()


@shared_task
def retry_pending_mail() -> None:
    for mail_id in db.session.scalars(select(OutgoingMail.id).order_by(OutgoingMail.expires_at)):
        get_services().task_queue.enqueue(deliver_mail.s(str(mail_id)))


def _send_mail(mail: OutgoingMail) -> None:
    message = Message(
        subject=mail.subject,
        recipients=[mail.recipient],
        body=mail.text_body,
        html=mail.html_body,
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
    try:
        get_services().mail_transport.send(message)
    except SMTPRecipientsRefused as error:
        ((reply_code, _),) = error.recipients.values()
        if reply_code < MIN_PERMANENT_FAILURE_CODE:
            raise
        logger.warning("Discarding mail %s: its recipient was refused with %d", mail.id, reply_code)
