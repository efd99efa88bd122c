"""/me: the signed-in user's account."""

from typing import Any

from hayloft.accounts import rate_limits
from hayloft.accounts.authentication import get_current_user, lock_current_user
from hayloft.accounts.blueprint import create_authenticated_blueprint
from hayloft.accounts.mail import build_account_deleted_mail, build_verification_mail
from hayloft.accounts.models import User
from hayloft.accounts.schemas import AccountSchema, AccountUpdateSchema
from hayloft.extensions import db
from hayloft.mail.outbox import queue_mail
from hayloft.members.accounts import remove_user_from_all_households, touch_memberships

blueprint = create_authenticated_blueprint("account", "/me")


@blueprint.get("")
@blueprint.response(200, AccountSchema)
def get_account() -> User:
    """Get the account and the households that it has access to."""
    return get_current_user()


@blueprint.patch("")
@blueprint.arguments(AccountUpdateSchema)
@blueprint.response(200, AccountSchema)
def update_account(changes: dict[str, Any]) -> User:
    """Change the display name, units or mail settings."""
    user = lock_current_user()
    if "display_name" in changes:
        touch_memberships(user.id)
    for name, value in changes.items():
        setattr(user, name, value)
    db.session.commit()
    return user


@blueprint.delete("")
@blueprint.response(204)
@blueprint.errors(409)
def delete_account() -> None:
    """Delete the account, and each household in which it is the only member.

    Its entries in other households remain without an author. The last owner of a household with
    other members gets 409 `last_owner`.
    """
    user = lock_current_user()
    remove_user_from_all_households(user.id)
    # Sessions, authorization codes, push tokens and article notes are deleted by cascade.
    db.session.delete(user)
    queue_mail(user.email, build_account_deleted_mail())
    db.session.commit()


@blueprint.post("/verification-mail")
@rate_limits.limit_mail_by_user
@blueprint.response(202)
@blueprint.errors(429)
def request_verification_mail() -> None:
    """Send the verification mail again, unless the address is already verified."""
    user = get_current_user()
    if not user.email_verified:
        queue_mail(user.email, build_verification_mail(user))
        db.session.commit()
