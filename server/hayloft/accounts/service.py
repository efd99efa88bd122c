"""Account creation and passwords. The caller commits."""

import unicodedata

from sqlalchemy import delete, select
from werkzeug.security import check_password_hash, generate_password_hash

from hayloft.accounts.models import AuthorizationCode, User, UserSession
from hayloft.api.fields import WHITESPACE
from hayloft.extensions import db


def normalize_email(email: str) -> str:
    return email.strip(WHITESPACE).lower()


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == normalize_email(email)))


def create_user(email: str, password: str, display_name: str) -> User:
    """Insert a user. Raises IntegrityError if `email` is already registered."""
    user = User(
        email=normalize_email(email),
        password_hash=generate_password_hash(_normalize_password(password)),
        display_name=display_name,
    )
    db.session.add(user)
    db.session.flush()
    return user


def check_password(user: User, password: str) -> bool:
    return check_password_hash(user.password_hash, _normalize_password(password))


def change_password(user: User, password: str) -> None:
    """Set the password, and revoke everything that the previous password obtained."""
    user.password_hash = generate_password_hash(_normalize_password(password))
    db.session.execute(delete(AuthorizationCode).where(AuthorizationCode.user_id == user.id))
    db.session.execute(delete(UserSession).where(UserSession.user_id == user.id))


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return unicodedata.normalize("NFC", password)
