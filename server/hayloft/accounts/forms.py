"""The forms of the account pages. FlaskForm adds and checks the CSRF token."""

import marshmallow
from flask_wtf import FlaskForm
from wtforms import EmailField, Field, Form, PasswordField, StringField, ValidationError
from wtforms.validators import DataRequired, InputRequired, Length
from wtforms.widgets import PasswordInput

from hayloft.accounts.models import MAX_DISPLAY_NAME_LENGTH
from hayloft.api.fields import MAX_EMAIL_LENGTH, UNSTORABLE_CHARACTER, WHITESPACE

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
TOO_LONG_MESSAGE = "Use %(max)d characters or fewer."
VERBATIM_INPUT = {"autocapitalize": "none", "autocorrect": "off", "spellcheck": "false"}


def _trim_text(text: str | None) -> str:
    return (text or "").strip(WHITESPACE)


def _validate_storable(_form: Form, field: Field) -> None:
    if UNSTORABLE_CHARACTER.search(field.data):
        raise ValidationError("This has a hidden character that we can’t save. Try typing it.")


def _validate_email_format(_form: Form, field: Field) -> None:
    try:
        marshmallow.validate.Email()(field.data)
    except marshmallow.ValidationError as error:
        raise ValidationError("Enter an email like name@example.com.") from error


def _create_email_field() -> EmailField:
    return EmailField(
        "Email",
        filters=[_trim_text],
        validators=[
            DataRequired("Enter your email."),
            Length(max=MAX_EMAIL_LENGTH, message=TOO_LONG_MESSAGE),
            _validate_storable,
            _validate_email_format,
        ],
        render_kw={"autocomplete": "username", **VERBATIM_INPUT},
    )


def _create_new_password_field(label: str) -> PasswordField:
    return PasswordField(
        label,
        description=f"At least {MIN_PASSWORD_LENGTH} characters.",
        validators=[
            InputRequired("Choose a password."),
            Length(min=MIN_PASSWORD_LENGTH, message="Use at least %(min)d characters."),
            Length(max=MAX_PASSWORD_LENGTH, message=TOO_LONG_MESSAGE),
        ],
        # Retains the password when another field is invalid. The page is sent with no-store.
        widget=PasswordInput(hide_value=False),
        render_kw={"autocomplete": "new-password", **VERBATIM_INPUT},
    )


class SignInForm(FlaskForm):
    email = _create_email_field()
    password = PasswordField(
        "Password",
        validators=[InputRequired("Enter your password.")],
        widget=PasswordInput(hide_value=False),
        render_kw={"autocomplete": "current-password", **VERBATIM_INPUT},
    )


class RegistrationForm(FlaskForm):
    display_name = StringField(
        "Your name",
        description="Your household sees this name.",
        filters=[_trim_text],
        validators=[
            DataRequired("Enter your name."),
            Length(max=MAX_DISPLAY_NAME_LENGTH, message=TOO_LONG_MESSAGE),
            _validate_storable,
        ],
        render_kw={"autocomplete": "name", "autocapitalize": "words"},
    )
    email = _create_email_field()
    password = _create_new_password_field("Password")


class ResetRequestForm(FlaskForm):
    email = _create_email_field()


class NewPasswordForm(FlaskForm):
    password = _create_new_password_field("New password")
