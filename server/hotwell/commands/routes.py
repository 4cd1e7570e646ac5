from uuid import UUID

from apiflask import APIBlueprint

from hotwell.accounts.authentication import token_auth
from hotwell.commands import service
from hotwell.commands.models import CommandOrigin
from hotwell.commands.schemas import CommandList, CommandQuery, CommandRequest, CommandResponse
from hotwell.database import db
from hotwell.heaters.access import Permission, require_permission
from hotwell.heaters.models import Membership
from hotwell.rate_limits import enforce_rate_limit

COMMAND_LIMIT_PER_USER = "60/minute"

blueprint = APIBlueprint("commands", __name__, url_prefix="/heaters/<uuid:heater_id>/commands")


def enforce_command_rate_limit(membership: Membership) -> None:
    enforce_rate_limit(COMMAND_LIMIT_PER_USER, "command", membership.user_id)


@blueprint.post("")
@blueprint.auth_required(token_auth)
@require_permission(Permission.OPERATE)
@blueprint.input(CommandRequest, arg_name="body")
@blueprint.output(CommandResponse, status_code=201)
def send_command(membership: Membership, body: CommandRequest) -> CommandResponse:
    enforce_command_rate_limit(membership)
    command = service.send_command(
        membership.heater,
        body.root.type,
        body.root.params,
        origin=CommandOrigin.USER,
        user_id=membership.user_id,
        command_id=body.root.id,
    )
    db.session.commit()
    return CommandResponse.model_validate(command)


@blueprint.get("")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.input(CommandQuery, location="query", arg_name="query")
@blueprint.output(CommandList)
def list_commands(membership: Membership, query: CommandQuery) -> CommandList:
    return CommandList.model_validate({"items": service.list_commands(membership.heater, query)})


@blueprint.get("/<uuid:command_id>")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(CommandResponse)
def get_command(membership: Membership, command_id: UUID) -> CommandResponse:
    return CommandResponse.model_validate(service.get_command(membership.heater, command_id))
