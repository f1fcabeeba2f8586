"""The text of alerts. It is composed on every read, so a name that was hidden never reappears."""

from collections.abc import Sequence

from dawuro.messaging.content import Card, Link, MessageContent
from dawuro.notifications.models import EventKind, Notification, ReportEvent
from dawuro.notifications.unsubscribe import build_unsubscribe_url
from dawuro.reports.models import Report
from dawuro.reports.responses import build_share_url
from dawuro.reports.visibility import get_author_name

HEADLINES = {
    EventKind.NEW_REPORT: "New report {proximity} your area",
    EventKind.COMMENT: "{author} commented",
    EventKind.PROGRESS: "{author} posted an update",
    EventKind.ACKNOWLEDGED: "{neighbours} confirmed {object}",
    EventKind.RESOLVED: "{subject} was resolved",
    EventKind.REOPENED: "{subject} was reopened",
    EventKind.HIDDEN: "{subject} was hidden by moderators",
    EventKind.DUPLICATE: "{subject} was marked as a duplicate",
    EventKind.RESTORED: "{subject} was restored",
}
# The link of a hidden report leads to a page that cannot show it.
HIDDEN_REPORT_NOTE = (
    "Other people can no longer see it. You can open it in the app, under My Reports."
)


def compose_headline(notification: Notification) -> str:
    event = notification.event
    report = event.report
    author = event.update.author if event.update else None
    is_own_report = report.author_id == notification.user_id
    report_phrase = "your report" if is_own_report else "a report you follow"
    return HEADLINES[event.kind].format(
        subject=report_phrase.capitalize(),
        object=report_phrase,
        author=get_author_name(report, author) if author else "",
        neighbours=format_count(report.confirm_count, "neighbour"),
        proximity=format_proximity(notification.distance_m or 0),
    )


def compose_alert(notification: Notification) -> MessageContent:
    event = notification.event
    report = event.report
    headline = compose_headline(notification)
    return MessageContent(
        subject=f"{headline}: {report.title}",
        heading=headline,
        short_text=f"Dawuro: {headline} - {report.title}",
        card=Card(
            title=report.title, caption=f"Report {report.report_number} · {report.area_name}"
        ),
        quote=get_quote(event),
        paragraphs=[] if report.is_public else [HIDDEN_REPORT_NOTE],
        link=build_report_link(report),
        unsubscribe_url=build_unsubscribe_url(notification.user_id),
    )


def compose_digest(notifications: Sequence[Notification]) -> MessageContent:
    """Summarise `notifications`, which are ordered newest first."""
    updates = [item for item in notifications if item.event.kind != EventKind.NEW_REPORT]
    count_by_noun = {"update": len(updates), "new nearby report": len(notifications) - len(updates)}
    summary = " and ".join(
        format_count(count, noun) for noun, count in count_by_noun.items() if count > 0
    )
    # A report that the user wrote or follows matters more to them than a nearby one.
    report = (updates or notifications)[0].event.report
    return MessageContent(
        subject=summary,
        heading=summary,
        short_text=f"Dawuro summary: {summary}. Latest: {report.title}",
        link=build_report_link(report),
    )


def get_quote(event: ReportEvent) -> str | None:
    if event.update is None:
        return event.report.description
    return None if event.update.hidden else event.update.text


def build_report_link(report: Report) -> Link:
    return Link(label="View report", url=build_share_url(report.report_number))


def format_count(count: int, noun: str) -> str:
    return f"1 {noun}" if count == 1 else f"{count:,} {noun}s"


def format_proximity(distance_m: float) -> str:
    rounded_m = round(distance_m, -2)
    if rounded_m == 0:
        return "in"
    if rounded_m < 1000:
        return f"{rounded_m:g} m from"
    return f"{rounded_m / 1000:g} km from"
