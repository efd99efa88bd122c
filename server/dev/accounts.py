"""The test logins."""

from hayloft.accounts.models import MAX_DISPLAY_NAME_LENGTH, User
from hayloft.accounts.service import create_user, find_user_by_email

DEV_PASSWORD = "timothy-hay"  # noqa: S105

OWNER_EMAIL = "owner@hayloft.test"
CAREGIVER_EMAIL = "caregiver@hayloft.test"
VIEWER_EMAIL = "viewer@hayloft.test"
NEW_USER_EMAIL = "new@hayloft.test"

DISPLAY_NAMES = {
    OWNER_EMAIL: "Alex",
    CAREGIVER_EMAIL: "Sam",
    VIEWER_EMAIL: "Robin",
    NEW_USER_EMAIL: "Jordan",
}


def get_or_create_user(email: str) -> User:
    """Return the user, creating a verified account with DEV_PASSWORD if there is none."""
    if user := find_user_by_email(email):
        return user
    display_name = DISPLAY_NAMES.get(email) or email.partition("@")[0].capitalize()
    user = create_user(email, DEV_PASSWORD, display_name[:MAX_DISPLAY_NAME_LENGTH])
    user.email_verified = True
    return user
