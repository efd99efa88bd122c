from dataclasses import replace
from datetime import UTC, datetime
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from bs4 import BeautifulSoup

from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.mail.content import MailContent, format_local_time
from hayloft.mail.outbox import DEFAULT_LIFETIME, queue_mail
from hayloft.mail.tasks import retry_pending_mail

RECIPIENT = "sam@example.com"
CONTENT = MailContent(subject="Subject", heading="Heading", introduction="Text", note="Note")


def commit_mail(**overrides):
    queue_mail(RECIPIENT, replace(CONTENT, **overrides))
    db.session.commit()


def commit_failing_mail(services, error):
    with patch.object(services.mail_transport, "send", side_effect=error):
        commit_mail()


def test_delivered_mail_is_not_retried(messages):
    commit_mail()

    retry_pending_mail.run()

    assert len(messages) == 1


@pytest.mark.parametrize(
    ("error", "expected_count"),
    [
        (ConnectionRefusedError(), 1),
        (SMTPRecipientsRefused({RECIPIENT: (450, b"Try again later")}), 1),
        (SMTPRecipientsRefused({RECIPIENT: (550, b"No such user")}), 0),
    ],
)
def test_only_a_temporary_failure_is_retried(services, messages, error, expected_count):
    commit_failing_mail(services, error)

    retry_pending_mail.run()

    assert len(messages) == expected_count


def test_expired_mail_is_not_retried(services, messages, time_machine):
    commit_failing_mail(services, ConnectionRefusedError())
    time_machine.move_to(get_current_time() + DEFAULT_LIFETIME)

    retry_pending_mail.run()

    assert messages == []


def test_line_break_in_a_subject_becomes_a_space(messages):
    commit_mail(subject="Burrow\r\nBcc: other@example.com")

    assert messages[0].subject == "Burrow Bcc: other@example.com"


def test_markup_stays_text_in_both_parts(messages):
    commit_mail(heading="<b>Salt & Pepper</b>")

    assert BeautifulSoup(messages[0].html, "html.parser").h1.string == "<b>Salt & Pepper</b>"
    assert "<b>Salt & Pepper</b>" in messages[0].body


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [
        ("Europe/Berlin", "Sunday, January 10 at 12:30 AM (Berlin time)"),
        ("America/New_York", "Saturday, January 9 at 6:30 PM (New York time)"),
        ("Etc/GMT+5", "Saturday, January 9 at 6:30 PM (UTC-0500 time)"),
    ],
)
def test_format_local_time_uses_the_household_time_zone(time_zone, expected):
    assert format_local_time(datetime(2027, 1, 9, 23, 30, tzinfo=UTC), time_zone) == expected
