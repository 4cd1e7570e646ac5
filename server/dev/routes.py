from datetime import UTC, timedelta
from typing import Any

from apiflask import APIBlueprint
from flask import current_app
from pydantic import AwareDatetime

from dev.environment import get_dev_environment
from dev.support import use_sample_support_settings
from hotwell.errors import InvalidFieldError
from hotwell.scheduler import run_all_jobs
from hotwell.services import get_now
from hotwell_adapter.camel_model import CamelModel

MAX_CLOCK_MOVE = timedelta(days=400)

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev")
blueprint.record_once(use_sample_support_settings)


class ClockTime(CamelModel):
    now: AwareDatetime


@blueprint.get("/clock")
@blueprint.output(ClockTime)
def get_clock() -> ClockTime:
    return ClockTime(now=get_now())


@blueprint.put("/clock")
@blueprint.input(ClockTime, arg_name="body")
@blueprint.output(ClockTime)
def move_clock(body: ClockTime) -> ClockTime:
    """Move the clock forward. The adapters report, and then due jobs run."""
    if not timedelta() < body.now - get_now() <= MAX_CLOCK_MOVE:
        raise InvalidFieldError("now", f"must be up to {MAX_CLOCK_MOVE.days} days ahead")
    environment = get_dev_environment()
    environment.scheduler.pause()
    try:
        environment.clock.move_to(body.now.astimezone(UTC))
        environment.fleet.synchronize_all()
        run_all_jobs(current_app)
    finally:
        environment.scheduler.resume()
    return ClockTime(now=get_now())


@blueprint.get("/mail")
def list_mail() -> dict[str, Any]:
    return {"items": [mail.model_dump() for mail in get_dev_environment().sent_mail]}
