"""A household's daily use of its taps, the same for the same date."""

import random
from datetime import date, time
from functools import lru_cache

# (earliest hour, latest hour, mean tank litres)
_USES = ((6, 7, 32), (7, 8, 18), (12, 13, 9), (18, 19, 22), (19, 20, 16), (21, 22, 38))
_WEEKEND_FACTOR = 1.15


@lru_cache(maxsize=4)
def plan_draws(day: date) -> dict[time, float]:
    """Return tank litres by local time of day."""
    generator = random.Random(day.toordinal())
    day_factor = generator.uniform(0.85, 1.15) * (_WEEKEND_FACTOR if day.weekday() >= 5 else 1)
    return {
        time(generator.randint(first_hour, last_hour), generator.randrange(60)): round(
            mean_l * day_factor * generator.uniform(0.7, 1.3), 1
        )
        for first_hour, last_hour, mean_l in _USES
    }
