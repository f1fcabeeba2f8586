from sqlalchemy import delete, text

from dawuro.database import open_transaction
from dawuro.notifications.sending import claim_next_delivery
from dawuro.notifications.tasks import fan_out_events
from dawuro.reports.models import Report
from tests.factories import create_report
from tests.helpers import reload_row
from tests.notifications.factories import create_follower, post_comment


def test_report_is_deleted_while_its_alert_is_being_sent(session):
    report = create_report()
    create_follower(report, email=True)
    post_comment(report)
    fan_out_events()
    assert claim_next_delivery(session, "email") is not None

    with open_transaction() as deletion_session:
        deletion_session.execute(text("SET LOCAL lock_timeout = '1s'"))
        deletion_session.execute(delete(Report))

    assert reload_row(report) is None
