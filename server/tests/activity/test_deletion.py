import pytest

from dawuro.activity.models import Confirmation, Follow, ReportUpdate
from dawuro.media.models import Media
from dawuro.reports.models import Report, ReportStatus
from tests.activity.helpers import delete_report
from tests.factories import create_confirmation, create_follow, create_report, create_update
from tests.helpers import count_rows, get_error, reload_row
from tests.media.helpers import add_report_media, list_stored_files


def test_deletion_removes_dependent_rows(client, report, author, neighbour):
    create_update(report, neighbour)
    create_follow(report, neighbour)
    create_confirmation(report, neighbour)

    delete_report(client, report, author)

    models = (Report, Media, ReportUpdate, Follow, Confirmation)
    assert [model for model in models if count_rows(model)] == []


@pytest.mark.parametrize("url_field", ["remoteUrl", "thumbUrl"])
def test_media_is_not_found_before_worker_runs(client, report, author, url_field):
    media = add_report_media(client, report, author)

    delete_report(client, report, author)

    assert client.get(media[url_field]).status_code == 404


def test_worker_removes_files_of_report_and_updates(
    client, report, author, neighbour, settings, run_tasks
):
    add_report_media(client, report, author)
    add_report_media(client, report, neighbour, update=create_update(report, neighbour))

    delete_report(client, report, author)
    run_tasks()

    assert list_stored_files(settings) == []


@pytest.mark.parametrize("user_fixture", ["neighbour", "moderator"])
def test_only_author_can_delete(client, report, request, user_fixture):
    response = delete_report(client, report, request.getfixturevalue(user_fixture))

    assert get_error(response) == (403, "forbidden")


def test_deleting_original_restores_its_duplicate(client, report, author):
    duplicate = create_report(
        status=ReportStatus.DUPLICATE,
        previous_status=ReportStatus.ACKNOWLEDGED_BY_COMMUNITY,
        duplicate_of_id=report.id,
    )

    delete_report(client, report, author)

    detail = client.get(f"/reports/{duplicate.id}").json()
    assert (detail["status"], detail["duplicateOfId"]) == ("acknowledged_by_community", None)


def test_deleting_original_leaves_hidden_duplicate_hidden(client, report, author):
    duplicate = create_report(status=ReportStatus.HIDDEN, duplicate_of_id=report.id)

    delete_report(client, report, author).raise_for_status()

    assert reload_row(duplicate).status is ReportStatus.HIDDEN
