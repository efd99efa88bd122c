import ssl
import subprocess
from smtplib import SMTP, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from aiosmtpd.controller import Controller
from flask import Flask
from flask_mail import Mail, Message

from hayloft.mail.transport import SmtpMailTransport
from tests.support.deployment import Inbox
from tests.support.processes import LOOPBACK, TIMEOUT_SECONDS, find_free_ports

RECIPIENT = "sam@hayloft.test"
SUBJECT = "Zoë 🐇 invited you to Le Terrier des Lapins Très Heureux de Montréal on Hayloft"


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for the loopback address, beside its key."""
    command = "openssl req -x509 -newkey ed25519 -nodes -keyout smtp.key -out smtp.pem"
    subject_options = ["-subj", "/CN=smtp", "-addext", f"subjectAltName=IP:{LOOPBACK}"]
    subprocess.run([*command.split(), *subject_options], cwd=tmp_path, check=True)
    return tmp_path / "smtp.pem"


@pytest.fixture
def inbox(certificate_path):
    """The inbox of a server that requires STARTTLS, inside an app context that is set to use it."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_path.with_suffix(".key"))
    (port,) = find_free_ports(1)
    server = Controller(
        Inbox(),
        LOOPBACK,
        port,
        tls_context=context,
        require_starttls=True,
        ready_timeout=TIMEOUT_SECONDS,
    )
    app = Flask(__name__)
    app.config.update(MAIL_SERVER=LOOPBACK, MAIL_PORT=port, MAIL_USE_TLS=True)
    Mail(app)
    server.start()
    with app.app_context():
        yield server.handler
    server.stop()


def send_message(text):
    SmtpMailTransport().send(Message(SUBJECT, [RECIPIENT], text, sender="hello@hayloft.test"))


@pytest.mark.parametrize("text", ["Grüße 🐇", "n" * 5000], ids=["non-ASCII", "long line"])
def test_text_is_delivered_over_starttls(inbox, certificate_path, monkeypatch, text):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_message(text)

    assert inbox.wait_for_text(RECIPIENT, SUBJECT).strip() == text


def test_disconnection_after_acceptance_is_not_an_error(inbox, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    with patch.object(SMTP, "quit", side_effect=SMTPServerDisconnected):
        send_message("Hello")

    assert inbox.wait_for_text(RECIPIENT, SUBJECT).strip() == "Hello"


@pytest.mark.usefixtures("inbox")
def test_untrusted_certificate_is_refused():
    with pytest.raises(ssl.SSLCertVerificationError):
        send_message("Hello")
