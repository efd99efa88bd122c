"""Push delivery."""

from collections.abc import Iterable
from uuid import UUID

from celery import shared_task

from hayloft.accounts.models import UserSession
from hayloft.extensions import db
from hayloft.jobs.after_commit import enqueue_after_commit
from hayloft.push.models import PushToken
from hayloft.push.schemas import PushPayloadSchema
from hayloft.realtime.events import SELECT_MEMBER_SESSIONS, emit_event


def queue_push(user_ids: Iterable[UUID], payload: dict[str, object]) -> None:
    """Deliver `payload`, which has PushPayloadSchema's attributes, after the commit."""
    serialized_ids = [str(user_id) for user_id in user_ids]
    enqueue_after_commit(deliver_push.s(serialized_ids, PushPayloadSchema().dump(payload)))


# An open app syncs every minute, so an older push is redundant.
@shared_task(expires=60)
def deliver_push(user_ids: list[str], payload: dict[str, str]) -> None:
    """Send `payload` to the registered devices of those `user_ids` who are in its household."""
    statement = SELECT_MEMBER_SESSIONS.join(PushToken, PushToken.session_id == UserSession.id)
    session_ids = db.session.scalars(
        statement.where(PushToken.user_id.in_([UUID(user_id) for user_id in user_ids])),
        {"household_id": UUID(payload["householdId"])},
    )
    emit_event("push", payload, session_ids)
