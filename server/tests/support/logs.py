from uuid import uuid4

from hayloft.clock import get_current_time


def build_feeding_log(rabbit_id, appetite="all", **overrides):
    """Build the body of a log create. Appetite `none` makes the log urgent."""
    return {
        "id": str(uuid4()),
        "rabbitId": str(rabbit_id),
        "type": "feeding",
        "at": get_current_time().isoformat(),
        "data": {"appetite": appetite},
    } | overrides
