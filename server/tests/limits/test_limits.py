from datetime import timedelta

import pytest

from dawuro.clock import get_current_time
from dawuro.database import open_transaction
from dawuro.errors import ApiError, ErrorCode
from dawuro.limits.models import LimitUsage
from dawuro.limits.service import RateLimit, consume_limit, lock_user
from dawuro.limits.tasks import delete_expired_limit_usages
from tests.factories import create_user
from tests.helpers import count_rows, update_row

TWICE_AN_HOUR = RateLimit("example", 2, timedelta(hours=1), ErrorCode.REPORT_LIMIT_REACHED)


def record_action(user):
    with open_transaction() as session:
        lock_user(session, user)
        consume_limit(session, user, TWICE_AN_HOUR)


def test_retry_time_is_when_the_oldest_action_leaves_the_window(time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    user = create_user()
    record_action(user)
    time_machine.shift(timedelta(minutes=40))
    record_action(user)

    with pytest.raises(ApiError) as raised:
        record_action(user)

    assert raised.value.retry_after_s == 20 * 60


def test_write_is_refused_if_the_account_was_deleted_after_authentication():
    user = create_user()
    update_row(user, deletion_requested_at=get_current_time())

    with pytest.raises(ApiError, match="account is deleted"):
        record_action(user)


def test_cleanup_keeps_the_actions_that_still_count(time_machine):
    user = create_user()
    record_action(user)
    time_machine.move_to(timedelta(hours=1))
    record_action(user)

    delete_expired_limit_usages()

    assert count_rows(LimitUsage) == 1
