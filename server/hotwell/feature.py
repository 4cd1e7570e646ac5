from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime

from apiflask import APIBlueprint, APIFlask


@dataclass(frozen=True)
class Job:
    """A periodic search for due rows. `run` takes the current time and commits its own work."""

    run: Callable[[datetime], None]
    interval_seconds: float
    start_delay_seconds: float = 0


@dataclass(frozen=True)
class Feature:
    """What one package adds to the application."""

    blueprint: APIBlueprint | None = None
    jobs: Sequence[Job] = ()
    initialize: Callable[[APIFlask], None] | None = None
    """Registers signal receivers and socket handlers."""
