"""Pages that lead into the app. Mail and chat apps do not link `hayloft://` URLs themselves."""

import re
from http import HTTPStatus
from uuid import UUID

from flask import render_template

from hayloft.invites.codes import normalize_code
from hayloft.pages.blueprint import Page, PageBlueprint, render_message_page
from hayloft.pages.urls import build_app_url

INVITE_CODE_PATTERN = re.compile(r"[A-Z2-9]{8}")

blueprint = PageBlueprint("app_links", __name__)


@blueprint.get("/join/<code>")
def show_invite_link(code: str) -> Page:
    """Show an invite code. Nothing is looked up, so the page does not reveal its validity."""
    code = normalize_code(code)
    if not INVITE_CODE_PATTERN.fullmatch(code):
        description = "Ask for the 8-character invite code, and enter it in Hayloft."
        return render_message_page("This link isn’t complete", description), HTTPStatus.NOT_FOUND
    return render_template("pages/join.html", code=code, app_url=build_app_url("join", code=code))


@blueprint.get("/today/<uuid:household_id>")
def show_today_link(household_id: UUID) -> Page:
    """Link to a household's Today screen. Nothing is looked up."""
    return render_message_page(
        "Continue in the app",
        "Open Hayloft on your phone to see what’s due and what’s been done today.",
        build_app_url("today", householdId=household_id),
    )
