"""An anonymous author's identity is in no response, live event or alert.

The routes come from the OpenAPI schema, so a new read route is covered without a change here. It
fails the test only if it leaks, or if none of the values below makes it answer 2xx.
"""

from itertools import product
from uuid import uuid4

import pytest

from dawuro.reports.models import Report
from tests.activity.helpers import patch_report, post_action, post_update
from tests.factories import KANESHIE, create_auth_headers
from tests.media.helpers import post_media
from tests.notifications.factories import create_subscriber
from tests.notifications.helpers import get_notifications
from tests.realtime.sockets import record_events, register_for_push
from tests.reports.helpers import build_report_body

REQUIRED_QUERY_VALUES = {
    **KANESHIE,
    "bbox": "-0.3,5.5,-0.2,5.6",
    "zoom": 14,
    "q": "Kaneshie",
    "category": "flooding",
}


def upload_photo(client, user, report_id):
    return post_media(client, user, reportId=report_id).json()["id"]


def publish_report(client, author, anonymous):
    report_id = uuid4()
    media_ids = [upload_photo(client, author, report_id)]
    body = build_report_body(report_id, media_ids, anonymous=anonymous)
    response = client.post("/reports", headers=create_auth_headers(author), json=body)
    return response.raise_for_status().json()


def moderate_comment(client, comment, flagger, moderator):
    """Put the comment and its author in the action log, the suspensions and a block list."""
    target = {"targetType": "update", "targetId": comment["id"]}
    for user, path, body in (
        (flagger, f"/updates/{comment['id']}/flag", {"reason": "spam"}),
        (moderator, f"/moderation/updates/{comment['id']}/dismiss", None),
        (moderator, "/moderation/suspensions", target),
        (moderator, "/me/blocks", target),
    ):
        client.post(path, headers=create_auth_headers(user), json=body).raise_for_status()


def read_every_route(client, viewers, path_ids):
    """Return the responses by path, for a guest and each of `viewers`, with each of `path_ids`."""
    all_headers = [None, *map(create_auth_headers, viewers)]
    responses_by_path = {}
    for path, operations in client.app.openapi()["paths"].items():
        if "get" not in operations:
            continue
        query = {
            parameter["name"]: REQUIRED_QUERY_VALUES[parameter["name"]]
            for parameter in operations["get"].get("parameters", [])
            if parameter["in"] == "query" and parameter["required"]
        }
        urls = {path.format(id=path_id, extension="jpg") for path_id in path_ids}
        responses_by_path[path] = [
            client.get(url, params=query, headers=headers)
            for url, headers in product(urls, all_headers)
        ]
    return responses_by_path


@pytest.mark.parametrize(
    "is_posted_anonymously", [True, False], ids=["always", "name hidden later"]
)
def test_nothing_identifies_anonymous_author(
    client, socket, author, moderator, run_tasks, sent_messages, is_posted_anonymously
):
    follower = create_subscriber(nearby_radius_km=1, email=True, sms=True)
    register_for_push(client, socket, follower)
    with record_events(socket, new_reports=True) as creation_events:
        detail = publish_report(client, author, is_posted_anonymously)
    report = Report(id=detail["id"])
    with record_events(socket, [report.id]) as activity_events:
        post_action(client, report, follower, "follow").raise_for_status()
        reply = post_update(client, report, follower).json()
        comment = post_update(client, report, author).json()
        photo_id = upload_photo(client, author, report.id)
        post_action(client, report, author, "resolve", mediaId=photo_id).raise_for_status()
        post_action(client, report, author, "reopen").raise_for_status()
        patch_report(client, report, author, anonymous=True).raise_for_status()
        run_tasks()
    post_action(client, report, follower, "flag", reason="spam").raise_for_status()
    moderate_comment(client, comment, follower, moderator)
    events = creation_events + activity_events
    notification_ids = [item["id"] for item in get_notifications(client, follower)]

    responses_by_path = read_every_route(
        client,
        viewers=[follower, moderator],
        path_ids=[report.id, comment["id"], reply["id"], photo_id, *notification_ids],
    )
    responses_by_path["/r/{reportNumber}"] = [client.get(f"/r/{detail['reportNumber']}")]

    text_by_source = {"live events": repr(events), "alerts": repr(sent_messages)}
    for path, responses in responses_by_path.items():
        assert any(response.is_success for response in responses), f"{path} never answered 2xx"
        text_by_source[path] = repr([(response.headers, response.text) for response in responses])
    assert {event["type"] for event in events} == {
        "reports_created",
        "report_changed",
        "notification",
    }
    assert "Community member" in text_by_source["alerts"]
    identifiers = (author.display_name, author.email, str(author.id), author.id.hex)
    leaks = [
        (source, identifier)
        for (source, text), identifier in product(text_by_source.items(), identifiers)
        if identifier in text
    ]
    assert leaks == []
