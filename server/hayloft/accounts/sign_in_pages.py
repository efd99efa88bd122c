"""The sign-in and registration pages. Both end in a redirect with an authorization code."""

from http import HTTPStatus

from authlib.oauth2 import OAuth2Error
from authlib.oauth2.rfc6749 import AuthorizationEndpointMixin
from flask import Response, abort, current_app, render_template, request
from sqlalchemy.exc import IntegrityError

from hayloft.accounts import rate_limits
from hayloft.accounts.forms import RegistrationForm, SignInForm
from hayloft.accounts.mail import build_verification_mail
from hayloft.accounts.models import User
from hayloft.accounts.oauth import AppClient, authorization_server, get_oauth_parameters
from hayloft.accounts.service import check_password, create_user, find_user_by_email
from hayloft.extensions import db
from hayloft.mail.outbox import queue_mail
from hayloft.pages.blueprint import Page, PageBlueprint

blueprint = PageBlueprint("sign_in", __name__)
blueprint.add_app_template_global(get_oauth_parameters)


@blueprint.get("/auth/authorize")
def show_sign_in_form() -> Page:
    """Start the OAuth authorization-code flow.

    Requires the query parameters `response_type=code`, `client_id=hayloft-app`, `redirect_uri`,
    `code_challenge` and `code_challenge_method=S256`. `state` is returned in the redirect.
    """
    _validate_authorization_request()
    return render_template("pages/sign_in.html", form=SignInForm())


@blueprint.post("/auth/authorize")
@rate_limits.limit_sign_in_by_address
@rate_limits.limit_sign_in_failures_by_address_and_email
@rate_limits.limit_sign_in_failures_by_email
def submit_sign_in_form() -> Page | Response:
    """Check the email and password, and redirect to the app."""
    grant = _validate_authorization_request()
    form = SignInForm(request.form)
    if form.validate():
        user = find_user_by_email(form.data["email"])
        if user and check_password(user, form.data["password"]):
            return _redirect_to_app(grant, user)
        form.password.errors = ["That email and password don’t match."]
    return render_template("pages/sign_in.html", form=form), HTTPStatus.UNPROCESSABLE_ENTITY


@blueprint.get("/auth/register")
def show_registration_form() -> Page:
    """Show the registration page. Takes the query parameters of /auth/authorize."""
    _validate_authorization_request()
    return render_template("pages/register.html", form=RegistrationForm())


@blueprint.post("/auth/register")
@rate_limits.limit_mail_by_address
def submit_registration_form() -> Page | Response:
    """Create an account, send its verification mail and redirect to the app."""
    grant = _validate_authorization_request()
    form = RegistrationForm(request.form)
    if form.validate():
        try:
            user = create_user(form.data["email"], form.data["password"], form.data["display_name"])
        except IntegrityError:
            db.session.rollback()
            form.email.errors = ["This email already has an account. Sign in instead."]
        else:
            queue_mail(user.email, build_verification_mail(user))
            return _redirect_to_app(grant, user)
    return render_template("pages/register.html", form=form), HTTPStatus.UNPROCESSABLE_ENTITY


def _validate_authorization_request() -> AuthorizationEndpointMixin[AppClient, User]:
    try:
        return authorization_server.get_consent_grant()
    except OAuth2Error as error:
        current_app.logger.warning("Refused an authorization request: %s", error)
        abort(HTTPStatus.BAD_REQUEST)


def _redirect_to_app(grant: AuthorizationEndpointMixin[AppClient, User], user: User) -> Response:
    response = authorization_server.create_authorization_response(grant=grant, grant_user=user)
    db.session.commit()
    return response
