from hotwell.commands.lifecycle import emit_to_adapter, list_open_commands
from hotwell.commands.models import CommandState
from hotwell.heaters.models import Heater
from hotwell.services import get_now


def resend_unanswered_commands(heater: Heater) -> None:
    """Repeat the commands that a lost connection may have dropped. An adapter runs an ID once."""
    now = get_now()
    for command in sorted(list_open_commands(heater), key=lambda command: command.sequence):
        if command.state is CommandState.SENT and command.deadline_at > now:
            emit_to_adapter(command)
