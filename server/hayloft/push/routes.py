from typing import Any

from sqlalchemy.dialects.postgresql import insert

from hayloft.accounts.authentication import get_current_identity, get_user_rate_limit_key
from hayloft.accounts.blueprint import create_authenticated_blueprint
from hayloft.clock import get_current_time
from hayloft.extensions import db, limiter
from hayloft.households.access import WRITER_ROLES, require_member
from hayloft.push.models import PushToken
from hayloft.push.schemas import PushNotificationSchema, PushRegistrationSchema
from hayloft.push.tasks import queue_push

blueprint = create_authenticated_blueprint("push", "/push")


@blueprint.post("/register")
@blueprint.arguments(PushRegistrationSchema)
@blueprint.response(204)
def register_push_token(registration: dict[str, Any]) -> None:
    """Register the current session for the Socket.IO event `push`."""
    user_id, session_id = get_current_identity()
    values = registration | {"updated_at": get_current_time()}
    db.session.execute(
        insert(PushToken)
        .values(session_id=session_id, user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[PushToken.session_id], set_=values)
    )
    db.session.commit()


@blueprint.post("/notify")
@limiter.limit("120 per minute", key_func=get_user_rate_limit_key)
@blueprint.arguments(PushNotificationSchema)
@blueprint.response(202)
@blueprint.errors(403, 429)
def send_push(notification: dict[str, Any]) -> None:
    """Push `payload` to members of its household. Other ids in `userIds` are ignored."""
    require_member(notification["payload"]["household_id"], WRITER_ROLES)
    queue_push(notification["user_ids"], notification["payload"])
    db.session.commit()
