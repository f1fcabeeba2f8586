from dawuro.clock import get_current_time
from dawuro.reports.models import ReportStatus
from tests.activity.helpers import get_timeline, post_action
from tests.factories import create_report, create_update
from tests.helpers import get_error
from tests.media.helpers import add_report_media


def test_timeline_is_paged_in_posting_order(client, report, neighbour):
    texts = [f"Comment {index}" for index in range(21)]
    created_at = get_current_time()
    for text in texts:
        create_update(report, neighbour, text=text, created_at=created_at)

    pages = [client.get(f"/reports/{report.id}/updates?page={page}").json() for page in (1, 2)]

    assert [page["nextPage"] for page in pages] == [2, None]
    assert [entry["text"] for page in pages for entry in page["items"]] == texts


def test_newest_sort_starts_with_the_last_entry(client, report, neighbour):
    for text in ("First", "Second"):
        create_update(report, neighbour, text=text)

    page = client.get(f"/reports/{report.id}/updates?sort=newest").json()

    assert [entry["text"] for entry in page["items"]] == ["Second", "First"]


def test_entry_identifies_its_author(client, report, author, neighbour):
    create_update(report, author)
    create_update(report, neighbour)

    entries = get_timeline(client, report, neighbour)

    assert [(item["authorName"], item["isByReporter"], item["isAuthor"]) for item in entries] == [
        ("Abena Owusu", True, False),
        ("Kofi Annor", False, True),
    ]


def test_acknowledge_resolve_and_reopen_make_three_entries(client, author, neighbour):
    report = create_report(author, confirm_count=4)

    post_action(client, report, neighbour, "confirm")
    post_action(client, report, author, "resolve")
    post_action(client, report, author, "reopen")

    entries = get_timeline(client, report)
    assert [(entry["previousStatus"], entry["newStatus"]) for entry in entries] == [
        ("open", "acknowledged_by_community"),
        ("acknowledged_by_community", "resolved"),
        ("resolved", "open"),
    ]


def test_hidden_comment_is_omitted_for_other_users(client, report, author, neighbour):
    create_update(report, neighbour, hidden=True)

    assert get_timeline(client, report, author) == []


def test_hidden_status_change_is_listed_without_its_note_and_photo(client, report, author):
    update = create_update(report, author, kind="status_change", new_status="resolved", hidden=True)
    add_report_media(client, report, author, update=update)

    [entry] = get_timeline(client, report)

    assert (entry["newStatus"], entry["text"], entry["media"]) == ("resolved", None, None)


def test_author_of_hidden_comment_can_load_its_photo(client, report, neighbour):
    add_report_media(
        client, report, neighbour, update=create_update(report, neighbour, hidden=True)
    )

    [entry] = get_timeline(client, report, neighbour)

    assert client.get(entry["media"]["remoteUrl"]).status_code == 200


def test_timeline_of_hidden_report_is_not_found(client):
    report = create_report(status=ReportStatus.HIDDEN)

    assert get_error(client.get(f"/reports/{report.id}/updates")) == (404, "not_found")
