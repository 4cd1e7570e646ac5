from datetime import datetime, timedelta
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from hotwell.heaters.schemas import TimezoneResponse

# Zones outside these areas are legacy aliases, such as "EST" and "US/Eastern".
_AREAS = {
    "Africa",
    "America",
    "Antarctica",
    "Arctic",
    "Asia",
    "Atlantic",
    "Australia",
    "Europe",
    "Indian",
    "Pacific",
    "UTC",
}


def describe_timezones(now: datetime) -> list[TimezoneResponse]:
    """Return the zones that a user can choose, by name, with their offsets at `now`."""
    return [
        TimezoneResponse(
            name=zone.key,
            utc_offset_minutes=(now.astimezone(zone).utcoffset() or timedelta())
            // timedelta(minutes=1),
        )
        for zone in _load_zones()
    ]


@cache
def _load_zones() -> list[ZoneInfo]:
    names = sorted(name for name in available_timezones() if name.partition("/")[0] in _AREAS)
    return [ZoneInfo(name) for name in names]
