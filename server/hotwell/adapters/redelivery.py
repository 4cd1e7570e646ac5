from hotwell.adapters.service import get_adapter_room
from hotwell.commands.lifecycle import list_open_commands
from hotwell.commands.models import CommandState
from hotwell.heaters.models import Heater
from hotwell.services import get_now
from hotwell.sockets import emit_after_commit
from hotwell_adapter.commands import CommandMessage
from hotwell_adapter.reports import NAMESPACE


def resend_unanswered_commands(heater: Heater) -> None:
    """Repeat the commands that a lost connection may have dropped. An adapter runs an ID once."""
    now = get_now()
    for command in sorted(list_open_commands(heater), key=lambda command: command.sequence):
        if command.state is CommandState.SENT and command.deadline_at > now:
            message = CommandMessage(
                id=command.id,
                type=command.type,
                params=command.params,
                expires_at=command.deadline_at,
            )
            emit_after_commit("command", message, get_adapter_room(heater.adapter_id), NAMESPACE)
