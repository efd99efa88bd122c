"""The Celery application and its periodic schedule."""

from datetime import timedelta

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

TASK_MODULES = [
    "hayloft.jobs.tasks",
    "hayloft.mail.tasks",
    "hayloft.media.tasks",
    "hayloft.push.tasks",
    "hayloft.reminder_mail.tasks",
]

SCHEDULES = {
    "hayloft.reminder_mail.tasks.send_reminder_mail": timedelta(minutes=1),
    "hayloft.mail.tasks.retry_pending_mail": timedelta(minutes=1),
    "hayloft.jobs.tasks.remove_expired_sitters": crontab(minute=10),
    "hayloft.jobs.tasks.mark_expired_invites": crontab(minute=15),
    "hayloft.jobs.tasks.delete_expired_credentials": crontab(minute=20),
    "hayloft.media.tasks.remove_orphaned_media": crontab(hour=3, minute=30),
}


def init_celery(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery_app.conf.update(
        task_ignore_result=True,
        beat_schedule={
            name: {"task": name, "schedule": schedule} for name, schedule in SCHEDULES.items()
        },
        **app.config.get("CELERY", {}),
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app
