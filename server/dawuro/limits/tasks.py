from celery.schedules import crontab
from sqlalchemy import delete

from dawuro.background import celery_app, schedule_task
from dawuro.clock import get_current_time
from dawuro.database import open_transaction
from dawuro.limits.models import LimitUsage


@celery_app.task
def delete_expired_limit_usages() -> None:
    with open_transaction() as session:
        session.execute(delete(LimitUsage).where(LimitUsage.expires_at <= get_current_time()))


schedule_task(delete_expired_limit_usages, crontab(minute=10))
