from sqlalchemy.orm import Session

from dawuro.background import celery_app, schedule_task
from dawuro.database import open_transaction
from dawuro.messaging.delivery import POLL_INTERVAL
from dawuro.notifications import fan_out
from dawuro.notifications.models import ReportEvent


@celery_app.task
def fan_out_events() -> None:
    while True:
        with open_transaction() as session:
            event = fan_out.claim_next_event(session)
            if event is None:
                return
            _fan_out_event(session, event)


def _fan_out_event(session: Session, event: ReportEvent) -> None:
    fan_out.create_notifications(session, event)
    fan_out.publish_push_messages(session, event)
    event.is_fanned_out = True
    event.actor_id = None


schedule_task(fan_out_events, POLL_INTERVAL)
