from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from dawuro.background import celery_app, enqueue_after_commit, schedule_task
from dawuro.clock import get_current_time
from dawuro.database import open_transaction
from dawuro.messaging.channels import PAID_CHANNELS, Channel, get_alert_channels
from dawuro.messaging.delivery import POLL_INTERVAL, drain_channel
from dawuro.notifications import fan_out
from dawuro.notifications.limits import apply_daily_limits
from dawuro.notifications.models import AlertDelivery, ReportEvent
from dawuro.notifications.sending import send_next_alert
from dawuro.settings import get_settings

NOTIFICATION_RETENTION = timedelta(days=90)
DELIVERY_RETENTION = timedelta(days=7)


@celery_app.task
def fan_out_events() -> None:
    while True:
        with open_transaction() as session:
            event = fan_out.claim_next_event(session)
            if event is None:
                return
            fan_out_event(session, event)


@celery_app.task
def send_alerts(channel: str) -> None:
    if channel in PAID_CHANNELS:
        with open_transaction() as session:
            apply_daily_limits(session, get_settings().daily_paid_alert_limit)
    drain_channel(send_alerts, Channel(channel), send_next_alert)


@celery_app.task
def enqueue_due_alerts() -> None:
    with open_transaction() as session:
        channels = select(AlertDelivery.channel).where(AlertDelivery.is_due()).distinct()
        for channel in session.scalars(channels):
            enqueue_after_commit(session, send_alerts, channel)


@celery_app.task
def delete_old_notifications() -> None:
    now = get_current_time()
    with open_transaction() as session:
        session.execute(
            delete(AlertDelivery).where(AlertDelivery.next_attempt_at < now - DELIVERY_RETENTION)
        )
        session.execute(
            delete(ReportEvent).where(ReportEvent.created_at < now - NOTIFICATION_RETENTION)
        )


def fan_out_event(session: Session, event: ReportEvent) -> None:
    fan_out.create_notifications(session, event)
    fan_out.publish_push_messages(session, event)
    for channel in fan_out.create_deliveries(session, event, get_alert_channels(get_settings())):
        enqueue_after_commit(session, send_alerts, channel)
    event.is_fanned_out = True
    event.actor_id = None


schedule_task(fan_out_events, POLL_INTERVAL)
schedule_task(enqueue_due_alerts, POLL_INTERVAL)
schedule_task(delete_old_notifications, crontab(minute=40))
