"""SMTP delivery through Flask-Mail."""

import smtplib
import ssl
from contextlib import closing, suppress
from email import charset

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 30

# Importing Flask-Mail turns body encoding off. A long note would then exceed SMTP's limit of
# 998 bytes per line, and the server would refuse the mail.
charset.add_charset(
    "utf-8", header_enc=charset.SHORTEST, body_enc=charset.QP, output_charset="utf-8"
)


class SmtpMailTransport:
    def send(self, message: Message) -> None:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)


class VerifiedConnection(Connection):
    """Adds certificate verification and a timeout; Flask-Mail has a setting for neither."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if mail.use_ssl
            else smtplib.SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if mail.use_tls:
            host.starttls(context=context)
        if mail.username:
            host.login(mail.username, mail.password)
        return host

    def __exit__(self, *_exception_info: object) -> None:
        """Ignore a failed QUIT. Raising would make the outbox resend an accepted mail."""
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()
