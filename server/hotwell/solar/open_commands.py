from collections.abc import Iterable
from uuid import UUID

from hotwell.commands.lifecycle import list_open_commands
from hotwell.commands.models import CommandOrigin
from hotwell.heaters.models import Heater


def find_heater_ids_with_open_command(
    heaters: Iterable[Heater], origin: CommandOrigin
) -> set[UUID]:
    commands = list_open_commands(*heaters)
    return {command.heater_id for command in commands if command.origin is origin}
