"""The pages that request a password-reset link and set a new password."""

from http import HTTPStatus

from flask import abort, make_response, render_template, request

from hayloft.accounts import rate_limits
from hayloft.accounts.forms import NewPasswordForm, ResetRequestForm
from hayloft.accounts.link_tokens import LINK_LIFETIMES, find_user_by_link_token
from hayloft.accounts.mail import build_password_reset_mail
from hayloft.accounts.models import User
from hayloft.accounts.service import change_password, find_user_by_email
from hayloft.extensions import db
from hayloft.mail.outbox import queue_mail
from hayloft.pages.blueprint import Page, PageBlueprint, render_message_page

blueprint = PageBlueprint("password_reset", __name__)


@blueprint.get("/auth/forgot-password")
def show_reset_request_form() -> Page:
    """Ask for the email of the account."""
    return render_template("pages/forgot_password.html", form=ResetRequestForm())


@blueprint.post("/auth/forgot-password")
@rate_limits.limit_mail_by_address
@rate_limits.limit_mail_by_email
def submit_reset_request_form() -> Page:
    """Send a reset link. The response is the same whether or not the account exists."""
    form = ResetRequestForm(request.form)
    if not form.validate():
        page = render_template("pages/forgot_password.html", form=form)
        return page, HTTPStatus.UNPROCESSABLE_ENTITY
    if user := find_user_by_email(form.data["email"]):
        queue_mail(user.email, build_password_reset_mail(user), LINK_LIFETIMES["password-reset"])
        db.session.commit()
    return render_template("pages/reset_link_sent.html", email=form.data["email"])


@blueprint.get("/auth/reset-password")
def show_password_form() -> Page:
    """Ask for a new password. The `token` query parameter comes from the reset mail."""
    user = _require_link_user()
    return render_template("pages/reset_password.html", form=NewPasswordForm(), email=user.email)


@blueprint.post("/auth/reset-password")
def submit_password_form() -> Page:
    """Set the password and revoke every session of the account."""
    user = _require_link_user()
    form = NewPasswordForm(request.form)
    if not form.validate():
        page = render_template("pages/reset_password.html", form=form, email=user.email)
        return page, HTTPStatus.UNPROCESSABLE_ENTITY
    change_password(user, form.data["password"])
    # Opening the link proves that the user receives mail at this address.
    user.email_verified = True
    db.session.commit()
    return render_message_page(
        "Password changed", "Open Hayloft and sign in with your new password."
    )


def _require_link_user() -> User:
    user = find_user_by_link_token("password-reset", request.args.get("token", ""))
    if user is None:
        abort(make_response(render_template("pages/reset_link_expired.html"), HTTPStatus.GONE))
    return user
