from datetime import timedelta

import pytest
from sqlalchemy import Text, cast, inspect, literal_column, table

from dawuro.database import get_engine
from dawuro.privacy.tasks import enqueue_due_purges, purge_account
from tests.auth.helpers import sign_up
from tests.factories import (
    PHONE,
    create_confirmation,
    create_follow,
    create_report,
    create_user,
)
from tests.helpers import count_rows, reload_row, run_concurrent_calls
from tests.media.helpers import list_stored_files, publish_media
from tests.moderation.helpers import (
    flag_target,
    list_handled_items,
    list_waiting_items,
    mark_duplicate,
    moderate_target,
)
from tests.privacy.helpers import delete_account, list_user_columns
from tests.verification.helpers import request_sign_in_code, submit_sign_in_code


@pytest.fixture
def delete_and_purge_account(client, run_tasks, time_machine):
    def delete_and_purge_account(user, elapsed=timedelta(days=7)):
        delete_account(client, user).raise_for_status()
        run_tasks()
        time_machine.move_to(elapsed)
        enqueue_due_purges()
        run_tasks()

    return delete_and_purge_account


def find_tables_with_user_data(user):
    """Search the text of every row in the database for the user's id, number and words."""
    pattern = rf"{user.id}|{user.phone_e164[4:]}|\mYaa\M"
    return [
        table_name
        for table_name in inspect(get_engine()).get_table_names()
        if count_rows(
            table(table_name), cast(literal_column(table_name), Text).regexp_match(pattern, "i")
        )
    ]


def create_report_with_reactions(users):
    report = create_report()
    for user in users:
        create_confirmation(report, user)
        create_follow(report, user)
    return report


def get_counts(client, report):
    body = client.get(f"/reports/{report.id}").json()
    return body["confirmCount"], body["followerCount"]


def test_active_user_fixture_fills_every_column_that_refers_to_users(active_user):
    unfilled_columns = [
        str(column)
        for column in list_user_columns()
        if count_rows(column.table, column == active_user.id) == 0
    ]

    assert unfilled_columns == []


def test_no_table_holds_user_data_after_the_purge(active_user, delete_and_purge_account):
    assert "reports" in find_tables_with_user_data(active_user)

    delete_and_purge_account(active_user)

    assert find_tables_with_user_data(active_user) == []


def test_purge_removes_the_files_of_that_user_only(
    client, request, settings, delete_and_purge_account
):
    publish_media(client)
    other_files = set(list_stored_files(settings))
    user = request.getfixturevalue("active_user")
    assert set(list_stored_files(settings)) > other_files

    delete_and_purge_account(user)

    assert set(list_stored_files(settings)) == other_files


def test_account_is_not_purged_before_seven_days(delete_and_purge_account):
    user = create_user()

    delete_and_purge_account(user, elapsed=timedelta(days=6, hours=23))

    assert reload_row(user) is not None


def test_purge_corrects_the_counts_of_other_reports(client, delete_and_purge_account):
    user = create_user()
    report = create_report_with_reactions([user, create_user()])

    delete_and_purge_account(user)

    assert get_counts(client, report) == (1, 1)


def test_two_workers_correct_the_counts_once(client):
    user = create_user()
    create_report(user)
    report = create_report_with_reactions([user, create_user()])
    delete_account(client, user)

    run_concurrent_calls(purge_account, [str(user.id)] * 2)

    assert get_counts(client, report) == (1, 1)


def test_purge_of_the_only_flagger_deletes_the_case(
    client, report, moderator, delete_and_purge_account
):
    flagger = create_user()
    flag_target(client, report, flagger).raise_for_status()

    delete_and_purge_account(flagger)

    assert list_waiting_items(client, moderator) == []
    assert list_handled_items(client, moderator) == []


def test_purge_keeps_a_case_with_another_pending_flag(
    client, report, moderator, delete_and_purge_account
):
    flagger = create_user()
    flag_target(client, report, flagger).raise_for_status()
    flag_target(client, report)

    delete_and_purge_account(flagger)

    assert [item["flagCount"] for item in list_waiting_items(client, moderator)] == [1]


def test_purge_returns_a_dismissed_case_to_handled(
    client, report, moderator, delete_and_purge_account
):
    flag_target(client, report)
    moderate_target(client, report, moderator, "dismiss")
    [handled_item] = list_handled_items(client, moderator)
    flagger = create_user()
    flag_target(client, report, flagger).raise_for_status()

    delete_and_purge_account(flagger)

    assert list_handled_items(client, moderator) == [handled_item]


def test_purge_returns_an_actioned_case_to_handled(
    client, report, moderator, delete_and_purge_account
):
    mark_duplicate(client, report, create_report(), moderator)
    [handled_item] = list_handled_items(client, moderator)
    flagger = create_user()
    flag_target(client, report, flagger).raise_for_status()

    delete_and_purge_account(flagger)

    assert list_handled_items(client, moderator) == [handled_item]


def test_purge_frees_the_email(client, delete_and_purge_account):
    user = create_user()
    delete_and_purge_account(user)

    assert sign_up(client, email=user.email).status_code == 201


def test_purge_frees_the_phone_number(client, read_code, delete_and_purge_account):
    delete_and_purge_account(create_user(phone_e164=PHONE))

    request_sign_in_code(client)

    assert submit_sign_in_code(client, read_code()).json()["isNewUser"] is True
