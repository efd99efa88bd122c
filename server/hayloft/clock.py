"""The server's clock."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return normalize_instant(datetime.now(UTC))


def normalize_instant(instant: datetime) -> datetime:
    """Convert to UTC and truncate to milliseconds, so that the app can name the same instant."""
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


def cap_at_current_time(instant: datetime | None) -> datetime:
    """Return a client's timestamp, or the current time if it is missing or in the future."""
    now = get_current_time()
    return min(instant or now, now)


def format_instant(instant: datetime) -> str:
    """Format as JavaScript's toISOString does, which every Date.parse must accept."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
