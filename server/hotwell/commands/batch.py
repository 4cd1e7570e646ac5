from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import and_, or_, select

from hotwell.accounts.models import User
from hotwell.commands import lifecycle
from hotwell.commands.due_work import LockedHeaters
from hotwell.commands.errors import CommandErrorCode
from hotwell.commands.models import (
    IS_OPEN,
    OPEN_STATES,
    Command,
    CommandOrigin,
    CommandState,
    FailReason,
)
from hotwell.commands.refusals import check_command_allowed
from hotwell.database import db
from hotwell.errors import ConflictError
from hotwell.heaters.models import Heater
from hotwell.services import get_now
from hotwell_adapter.commands import (
    BATH_COMMAND_TYPES,
    CommandParams,
    CommandType,
    FillBathParams,
)
from hotwell_adapter.reports import Capability


class CommandBatch:
    """Creates commands for locked heaters in a constant number of queries.

    `command_ids` are the IDs that `add_command` may be given; one that exists is not sent again.
    """

    def __init__(
        self,
        heaters: LockedHeaters,
        origin: CommandOrigin,
        user_id: UUID | None = None,
        command_ids: Iterable[UUID] = (),
    ) -> None:
        self.heaters = heaters
        self._origin = origin
        self._user = db.session.get(User, user_id) if user_id else None
        self._new_commands: list[Command] = []
        is_in_flight = and_(Command.heater_id.in_([heater.id for heater in heaters]), IS_OPEN)
        query = select(Command).where(or_(is_in_flight, Command.id.in_(list(command_ids))))
        self._commands = {
            command.id: command
            for command in db.session.scalars(query.execution_options(populate_existing=True))
        }

    def add_command(
        self,
        heater: Heater,
        command_type: CommandType,
        params: CommandParams,
        command_id: UUID | None = None,
    ) -> Command:
        """Create a pending command, or raise `ConflictError`."""
        command_id = command_id or uuid4()
        if (existing := self._commands.get(command_id)) is not None:
            if existing.heater_id != heater.id:
                raise ConflictError(
                    CommandErrorCode.COMMAND_ID_IN_USE, f"id={command_id} is in use"
                )
            return existing
        check_command_allowed(heater, self.heaters[heater], command_type, params)
        if command_type in BATH_COMMAND_TYPES:
            self._resolve_open_bath_command(heater, command_type)
        if isinstance(params, FillBathParams):
            params = _drop_unsupported_values(heater, params)
        now = get_now()
        command = Command(
            id=command_id,
            heater=heater,
            heater_id=heater.id,
            user=self._user,
            origin=self._origin,
            type=command_type,
            params=params.model_dump(mode="json"),
            state=CommandState.PENDING,
            created_at=now,
            updated_at=now,
            deadline_at=now + lifecycle.ACCEPTANCE_TIMEOUT,
        )
        db.session.add(command)
        self._commands[command_id] = command
        self._new_commands.append(command)
        return command

    def send_commands(self) -> None:
        """Pass the added commands to their adapters when the transaction commits."""
        db.session.flush()
        for command in self._new_commands:
            lifecycle.publish_command(command)
            lifecycle.change_state(command, CommandState.SENT)
            lifecycle.emit_to_adapter(command)

    def _resolve_open_bath_command(self, heater: Heater, new_type: CommandType) -> None:
        """A stop supersedes the bath command in flight; any other bath command is refused."""
        command = next(
            (
                item
                for item in self._commands.values()
                if item.heater_id == heater.id
                and item.type in BATH_COMMAND_TYPES
                and item.state in OPEN_STATES
            ),
            None,
        )
        if command is None:
            return
        if not lifecycle.time_out_if_overdue(command, get_now()):
            if new_type is not CommandType.STOP_BATH:
                raise ConflictError(
                    CommandErrorCode.BATH_COMMAND_IN_FLIGHT, f"Command id={command.id} is in flight"
                )
            lifecycle.change_state(command, CommandState.FAILED, FailReason.SUPERSEDED)
        db.session.flush()


def _drop_unsupported_values(heater: Heater, params: FillBathParams) -> FillBathParams:
    return FillBathParams(
        temp_c=params.temp_c if heater.has_capability(Capability.SET_BATH_TEMPERATURE) else None,
        level=params.level if heater.has_capability(Capability.SET_BATH_LEVEL) else None,
    )
