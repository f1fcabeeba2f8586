from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the time in UTC. Rules use this, not SQL's now(), so that tests can control it."""
    return datetime.now(UTC)
