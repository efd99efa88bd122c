"""Who receives a household's mail."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, select

from hayloft.accounts.models import User
from hayloft.extensions import db
from hayloft.households.models import Membership


def list_member_emails(
    household_id: UUID, *conditions: ColumnExpressionArgument[bool]
) -> Sequence[str]:
    """List the verified addresses of the members who have access and match `conditions`."""
    return db.session.scalars(
        select(User.email)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.household_id == household_id, Membership.has_access())
        .where(User.email_verified, *conditions)
    ).all()
