import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, PlainSerializer, TypeAdapter, WithJsonSchema

from hotwell_adapter.camel_model import CamelModel
from hotwell_adapter.commands import TimeOfDay
from hotwell_adapter.reports import HeatingRunKind

MIN_YEAR = 2000
MAX_YEAR = 2200


def _check_year(value: dt.date) -> dt.date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be from {MIN_YEAR} to {MAX_YEAR}")
    return value


QueryDate = Annotated[dt.date, AfterValidator(_check_year)]
ClockTime = Annotated[
    dt.time,
    PlainSerializer(lambda value: f"{value:%H:%M}"),
    WithJsonSchema(TypeAdapter(TimeOfDay).json_schema()),
]


class UsageQuery(CamelModel):
    first: QueryDate = Field(alias="from")
    last: QueryDate = Field(alias="to", description="Inclusive.")


class HeatingRunResponse(CamelModel):
    """The date and times are local, in the time zone that the heater had during the run."""

    id: UUID
    kind: HeatingRunKind
    date: dt.date
    start_time: ClockTime
    end_time: ClockTime | None
    minutes: int | None = Field(description="Null until the adapter reports the end.")


class UsageDayResponse(CamelModel):
    date: dt.date
    hot_water_l: int | None = Field(description="Null for a day without data.")
    heating_minutes: int | None
    heating_start: ClockTime | None
    heating_end: ClockTime | None
    bath_l: int
    bath_count: int
    is_away: bool
    hourly_litres: list[int]
    hourly_heating_minutes: list[int]
    missing_hours: list[int] = Field(description="Local hours without data, including future ones.")
    heating_runs: list[HeatingRunResponse] = Field(description="Cut at the day's boundaries.")


class UsageResponse(CamelModel):
    days: list[UsageDayResponse]
    first_date: dt.date = Field(description="The first day of the heater's history.")
    has_history: bool = Field(description="False on the first day, until a report arrives.")
    average_hot_water_l: int | None = Field(description="The mean of the range's complete days.")
    usual_hot_water_l: int | None = Field(description="The same mean for the weeks before `from`.")


class HeatingRunQuery(CamelModel):
    before: UUID | None = Field(default=None, description="The previous page's `nextCursor`.")
    limit: int = Field(default=40, ge=1, le=100)


class HeatingRunList(CamelModel):
    items: list[HeatingRunResponse]
    next_cursor: UUID | None
