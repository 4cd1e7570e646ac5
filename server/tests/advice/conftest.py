from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

ZONE = ZoneInfo("Asia/Tokyo")


@pytest.fixture
def record_days(clock):
    """Each day is a list of (local hour, litres, kind). The clock ends at the next day's noon."""

    def send_draws(household, days):
        link_date = clock.now.astimezone(ZONE).date()
        clock.advance(days=len(days) + 1)
        for offset, draws in enumerate(days, start=1):
            for hour, volume_l, kind in draws:
                started_at = datetime.combine(link_date + timedelta(days=offset), time(hour), ZONE)
                draw = {"startedAt": started_at.isoformat(), "volumeL": volume_l, "kind": kind}
                assert household.adapter.send("draw", draw | {"id": str(uuid4())}) == {}
        household.adapter.report_status()

    return send_draws
