from apiflask import APIBlueprint

from hotwell.accounts.authentication import token_auth
from hotwell.heaters.access import Permission, require_permission
from hotwell.heaters.models import Membership
from hotwell.services import get_now
from hotwell.solar import queries
from hotwell.solar.schemas import (
    PLAN_RESOURCE,
    STORM_RESOURCE,
    SolarPlanResponse,
    StormReserveResponse,
)

blueprint = APIBlueprint("solar", __name__, url_prefix="/heaters/<uuid:heater_id>")


@blueprint.get(f"/{PLAN_RESOURCE}")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(SolarPlanResponse)
def get_solar_plan(membership: Membership) -> SolarPlanResponse:
    return queries.describe_solar_plan(membership.heater, get_now())


@blueprint.get(f"/{STORM_RESOURCE}")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(StormReserveResponse)
def get_storm_reserve(membership: Membership) -> StormReserveResponse:
    return queries.describe_storm_reserve(membership.heater, get_now())
