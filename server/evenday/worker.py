"""Entry point of the Celery worker and of beat: `celery --app evenday.worker`."""

from celery import Celery
from celery.schedules import crontab

from evenday import create_app
from evenday.account.erasure import erase_deleted_accounts
from evenday.auth.codes import delete_expired_codes
from evenday.auth.sessions import revoke_expired_sessions

flask_app = create_app()
celery_app = Celery(flask_app.name)
celery_app.config_from_object(flask_app.config["CELERY"])


@celery_app.task(shared=False)
def run_sweep() -> None:
    """Erase what is due. The task is idempotent, so the next run completes an interrupted one."""
    with flask_app.app_context():
        erase_deleted_accounts()
        delete_expired_codes()
        revoke_expired_sessions()


celery_app.conf.beat_schedule = {
    "sweep": {"task": run_sweep.name, "schedule": crontab(minute="*/15")}
}
