from apiflask import APIBlueprint

from hotwell.accounts.authentication import token_auth
from hotwell.away import service
from hotwell.away.queries import find_active_period
from hotwell.away.schemas import AwayPeriodRequest, CurrentAwayPeriod
from hotwell.commands.routes import enforce_command_rate_limit
from hotwell.database import db
from hotwell.heaters.access import Permission, require_permission
from hotwell.heaters.models import Heater, Membership

blueprint = APIBlueprint("away", __name__, url_prefix="/heaters/<uuid:heater_id>/away-period")


@blueprint.get("")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(CurrentAwayPeriod)
def get_away_period(membership: Membership) -> CurrentAwayPeriod:
    return _build_response(membership.heater)


@blueprint.put("")
@blueprint.auth_required(token_auth)
@require_permission(Permission.OPERATE)
@blueprint.input(AwayPeriodRequest, arg_name="body")
@blueprint.output(CurrentAwayPeriod)
def save_away_period(membership: Membership, body: AwayPeriodRequest) -> CurrentAwayPeriod:
    enforce_command_rate_limit(membership)
    service.save_period(membership.heater, body, membership.user_id)
    return _commit_period(membership.heater)


@blueprint.delete("")
@blueprint.auth_required(token_auth)
@require_permission(Permission.OPERATE)
@blueprint.output(CurrentAwayPeriod)
def cancel_away_period(membership: Membership) -> CurrentAwayPeriod:
    """The period stays in the response until the heater has resumed."""
    service.cancel_period(membership.heater, membership.user_id)
    return _commit_period(membership.heater)


@blueprint.post("/retry")
@blueprint.auth_required(token_auth)
@require_permission(Permission.OPERATE)
@blueprint.output(CurrentAwayPeriod)
def retry_away_period(membership: Membership) -> CurrentAwayPeriod:
    enforce_command_rate_limit(membership)
    service.retry_period(membership.heater, membership.user_id)
    return _commit_period(membership.heater)


def _commit_period(heater: Heater) -> CurrentAwayPeriod:
    response = _build_response(heater)
    db.session.commit()
    return response


def _build_response(heater: Heater) -> CurrentAwayPeriod:
    return CurrentAwayPeriod.model_validate({"period": find_active_period(heater)})
