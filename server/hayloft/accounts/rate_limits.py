"""Rate limits of the account routes. Each route that uses a limit has its own counter."""

from http import HTTPStatus

from flask import request
from flask_limiter.util import get_remote_address
from werkzeug import Response

from hayloft.accounts.authentication import get_user_rate_limit_key
from hayloft.accounts.service import normalize_email
from hayloft.api.fields import MAX_EMAIL_LENGTH
from hayloft.extensions import limiter


def _get_email_key() -> str:
    return normalize_email(request.form.get("email", ""))[:MAX_EMAIL_LENGTH] or "-"


def _get_address_and_email_key() -> str:
    return f"{get_remote_address()} {_get_email_key()}"


def _is_failure(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY


def _is_success(response: Response) -> bool:
    return response.status_code == HTTPStatus.OK


limit_sign_in_by_address = limiter.limit("60 per minute")
# The strict limit includes the IP address, so that one stranger cannot lock a user out.
limit_sign_in_failures_by_address_and_email = limiter.limit(
    "10 per 15 minutes", key_func=_get_address_and_email_key, deduct_when=_is_failure
)
limit_sign_in_failures_by_email = limiter.limit(
    "100 per hour", key_func=_get_email_key, deduct_when=_is_failure
)

limit_mail_by_address = limiter.limit("30 per hour")
limit_mail_by_email = limiter.limit("5 per hour", key_func=_get_email_key, deduct_when=_is_success)
limit_mail_by_user = limiter.limit("5 per hour", key_func=get_user_rate_limit_key)
