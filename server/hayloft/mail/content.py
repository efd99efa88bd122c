"""The structure of a mail, which the templates render as both text and HTML."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from flask import render_template

from hayloft.pages.urls import build_public_url


class Detail(NamedTuple):
    label: str
    value: str
    phone: str | None = None


class Action(NamedTuple):
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class MailContent:
    subject: str
    heading: str
    introduction: str
    caution: str | None = None
    code: str | None = None
    details: Sequence[Detail] = ()
    action: Action | None = None
    note: str
    footer: str | None = None
    is_urgent: bool = False

    def render_text(self) -> str:
        return render_template("mail/message.txt", content=self)

    def render_html(self) -> str:
        return render_template("mail/message.html", content=self, build_public_url=build_public_url)


def build_open_app_action(household_id: UUID) -> Action:
    url = build_public_url("app_links.show_today_link", household_id=household_id)
    return Action("Open Hayloft", url)


def format_local_time(instant: datetime, time_zone: str) -> str:
    """Format `instant` as in "Saturday, January 9 at 8:00 AM (Berlin time)"."""
    local = instant.astimezone(ZoneInfo(time_zone))
    clock_time = f"{local:%I:%M %p}".removeprefix("0")
    # The sign in a name such as Etc/GMT+5 is the opposite of its UTC offset.
    zone_name = f"UTC{local:%z}" if "GMT" in time_zone else time_zone.rpartition("/")[2]
    return f"{local:%A, %B} {local.day} at {clock_time} ({zone_name.replace('_', ' ')} time)"
