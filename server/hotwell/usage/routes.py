from apiflask import APIBlueprint

from hotwell.accounts.authentication import token_auth
from hotwell.heaters.access import Permission, require_permission
from hotwell.heaters.models import Membership
from hotwell.usage import heating_runs, service
from hotwell.usage.schemas import HeatingRunList, HeatingRunQuery, UsageQuery, UsageResponse

blueprint = APIBlueprint("usage", __name__, url_prefix="/heaters/<uuid:heater_id>")


@blueprint.get("/usage")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.input(UsageQuery, location="query", arg_name="query")
@blueprint.output(UsageResponse)
def get_usage(membership: Membership, query: UsageQuery) -> UsageResponse:
    return service.get_usage(membership.heater, query.first, query.last)


@blueprint.get("/heating-runs")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.input(HeatingRunQuery, location="query", arg_name="query")
@blueprint.output(HeatingRunList)
def list_heating_runs(membership: Membership, query: HeatingRunQuery) -> HeatingRunList:
    return heating_runs.list_heating_runs(membership.heater, query)
