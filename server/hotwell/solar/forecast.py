from typing import Protocol


class ForecastSource(Protocol):
    pass
