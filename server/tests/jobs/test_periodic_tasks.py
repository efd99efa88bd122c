from datetime import timedelta

from sqlalchemy import select

from hayloft.accounts.models import UserSession
from hayloft.accounts.sessions import SESSION_LIFETIME
from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.households.models import Membership
from hayloft.invites.models import Invite
from hayloft.jobs.tasks import (
    delete_expired_credentials,
    mark_expired_invites,
    remove_expired_sitters,
)
from tests.support.factories import InviteFactory


def test_every_scheduled_task_is_registered(app):
    celery_app = app.extensions["celery"]
    celery_app.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_names <= set(celery_app.tasks)


def test_sitter_is_removed_after_the_grace_period(services, add_member, owner):
    recent_sitter = add_member("viewer", access_expires_at=get_current_time() - timedelta(days=1))
    add_member("viewer", access_expires_at=get_current_time() - timedelta(days=3))

    services.task_queue.enqueue(remove_expired_sitters.s())

    assert set(db.session.scalars(select(Membership.user_id))) == {owner.id, recent_sitter.id}


def test_invite_is_marked_as_expired(services):
    InviteFactory(expires_at=get_current_time() - timedelta(minutes=1))

    services.task_queue.enqueue(mark_expired_invites.s())

    assert db.session.scalar(select(Invite.status)) == "expired"


def test_only_expired_sessions_are_deleted(services, create_client, owner, viewer, time_machine):
    create_client(owner)
    time_machine.move_to(get_current_time() + SESSION_LIFETIME)
    create_client(viewer)

    services.task_queue.enqueue(delete_expired_credentials.s())

    assert db.session.scalars(select(UserSession.user_id)).all() == [viewer.id]
