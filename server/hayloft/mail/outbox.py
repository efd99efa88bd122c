"""The transactional outbox: mail commits with its cause, and outlasts a Redis or SMTP outage."""

from datetime import timedelta
from uuid import uuid4

from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.jobs.after_commit import enqueue_after_commit
from hayloft.mail.content import MailContent
from hayloft.mail.models import OutgoingMail
from hayloft.mail.tasks import deliver_mail

DEFAULT_LIFETIME = timedelta(days=1)


def queue_mail(
    recipient: str, content: MailContent, lifetime: timedelta = DEFAULT_LIFETIME
) -> None:
    """Deliver `content` after the commit, retrying until `lifetime` has passed."""
    mail = OutgoingMail(
        id=uuid4(),
        recipient=recipient,
        # A subject can contain users' text, and a header must not contain a line break.
        subject=" ".join(content.subject.split()),
        text_body=content.render_text(),
        html_body=content.render_html(),
        expires_at=get_current_time() + lifetime,
    )
    db.session.add(mail)
    enqueue_after_commit(deliver_mail.s(str(mail.id)))
