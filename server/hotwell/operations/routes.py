from typing import Literal

from apiflask import APIBlueprint
from pydantic import Field
from sqlalchemy import select

from hotwell.database import db
from hotwell.rate_limits import is_shared_storage_reachable
from hotwell_adapter.camel_model import CamelModel

blueprint = APIBlueprint("operations", __name__)


class HealthResponse(CamelModel):
    status: Literal["ok", "degraded"] = Field(description="Degraded while Redis is unreachable.")


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Answer 503 while PostgreSQL is unreachable."""
    db.session.execute(select(1))
    return HealthResponse(status="ok" if is_shared_storage_reachable() else "degraded")
