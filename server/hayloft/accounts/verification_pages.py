"""The page that verifies an email address.

Verification takes a POST, because mail scanners open every link in a message.
"""

from http import HTTPStatus

from flask import abort, make_response, render_template, request
from flask_wtf import FlaskForm

from hayloft.accounts.link_tokens import find_user_by_link_token
from hayloft.accounts.models import User
from hayloft.extensions import db
from hayloft.pages.blueprint import Page, PageBlueprint, render_message_page

blueprint = PageBlueprint("verification", __name__)


@blueprint.get("/auth/verify-email")
def show_verification_form() -> Page:
    """Ask for confirmation. The `token` query parameter comes from the verification mail."""
    user = _require_link_user()
    if user.email_verified:
        return _render_confirmation()
    return render_template("pages/verify_email.html", form=FlaskForm(), email=user.email)


@blueprint.post("/auth/verify-email")
def submit_verification_form() -> Page:
    """Mark the account's email address as verified."""
    user = _require_link_user()
    form = FlaskForm(request.form)
    if not form.validate():
        page = render_template("pages/verify_email.html", form=form, email=user.email)
        return page, HTTPStatus.UNPROCESSABLE_ENTITY
    user.email_verified = True
    db.session.commit()
    return _render_confirmation()


def _require_link_user() -> User:
    user = find_user_by_link_token("email-verification", request.args.get("token", ""))
    if user is None:
        description = "You can send yourself a new one from the Household tab in Hayloft."
        page = render_message_page("This link has expired", description)
        abort(make_response(page, HTTPStatus.GONE))
    return user


def _render_confirmation() -> str:
    description = "You’re all set. Choose which emails you get in the Household tab."
    return render_message_page("Email confirmed", description)
