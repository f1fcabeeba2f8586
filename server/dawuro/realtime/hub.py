"""Routes events to the WebSocket connections of one API process."""

import asyncio
from asyncio import get_running_loop
from collections import defaultdict
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass, field
from uuid import UUID

from dawuro.realtime.schemas import NotificationEvent, ReportChangedEvent, SignalEvent

# Each event makes its subscribers refetch or wakes their radio, so bursts are coalesced.
REPORT_EVENT_INTERVAL_S = 1.0
NEW_REPORTS_EVENT_INTERVAL_S = 5.0
MAX_QUEUED_EVENTS = 100
NEW_REPORTS_TOPIC = "new_reports"

Event = ReportChangedEvent | NotificationEvent | SignalEvent


def get_report_topic(report_id: UUID) -> str:
    return f"report:{report_id}"


def get_user_topic(user_id: UUID) -> str:
    return f"user:{user_id}"


@dataclass(eq=False)
class Subscriber:
    topics: set[str] = field(default_factory=set)
    events: asyncio.Queue[Event] = field(default_factory=lambda: asyncio.Queue(MAX_QUEUED_EVENTS))

    def enqueue_event(self, event: Event) -> None:
        # A client that stopped reading also misses its pong, so it reconnects and refetches.
        with suppress(asyncio.QueueFull):
            self.events.put_nowait(event)


class Hub:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscribers_by_topic: defaultdict[str, set[Subscriber]] = defaultdict(set)
        # A topic is present during its interval, with the event that waits for the end of it.
        self._deferred_events: dict[str, Event | None] = {}

    def set_topics(self, subscriber: Subscriber, topics: Iterable[str]) -> None:
        for topic in subscriber.topics:
            self._subscribers_by_topic[topic].remove(subscriber)
            if not self._subscribers_by_topic[topic]:
                del self._subscribers_by_topic[topic]
        subscriber.topics = set(topics)
        for topic in subscriber.topics:
            self._subscribers_by_topic[topic].add(subscriber)

    def send_report_changed(self, report_id: UUID) -> None:
        event = ReportChangedEvent(type="report_changed", report_id=report_id)
        self._send_throttled_event(get_report_topic(report_id), event, REPORT_EVENT_INTERVAL_S)

    def send_reports_created(self) -> None:
        event = SignalEvent(type="reports_created")
        self._send_throttled_event(NEW_REPORTS_TOPIC, event, NEW_REPORTS_EVENT_INTERVAL_S)

    def send_notification(self, user_id: UUID, notification_id: UUID) -> None:
        event = NotificationEvent(type="notification", notification_id=notification_id)
        self._send_event(get_user_topic(user_id), event)

    def send_resync(self) -> None:
        event = SignalEvent(type="resync")
        for subscriber in set[Subscriber]().union(*self._subscribers_by_topic.values()):
            subscriber.enqueue_event(event)

    def _send_event(self, topic: str, event: Event) -> None:
        for subscriber in self._subscribers_by_topic.get(topic, ()):
            subscriber.enqueue_event(event)

    def _send_throttled_event(self, topic: str, event: Event, interval_s: float) -> None:
        """Send the first event at once, then at most one for each `interval_s`."""
        if topic in self._deferred_events:
            self._deferred_events[topic] = event
        elif topic in self._subscribers_by_topic:
            self._send_event(topic, event)
            self._deferred_events[topic] = None
            get_running_loop().call_later(interval_s, self._end_interval, topic, interval_s)

    def _end_interval(self, topic: str, interval_s: float) -> None:
        if event := self._deferred_events.pop(topic):
            self._send_throttled_event(topic, event, interval_s)
