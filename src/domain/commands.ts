import type { Command } from "@/domain/api-types";

const TERMINAL_RANK = 3;
const STATE_RANKS: Record<Command["state"], number> = {
  pending: 0,
  sent: 1,
  accepted: 2,
  done: TERMINAL_RANK,
  failed: TERMINAL_RANK,
  expired: TERMINAL_RANK,
};
const BATH_COMMAND_TYPES: Command["type"][] = ["fillBath", "stopBath", "reheatBath"];

export class CommandFailedError extends Error {
  readonly command: Command;

  constructor(command: Command) {
    super(`Command id=${command.id} ended with state=${command.state}`);
    this.name = "CommandFailedError";
    this.command = command;
  }
}

export function isCommandOpen(command: Command): boolean {
  return STATE_RANKS[command.state] < TERMINAL_RANK;
}

export function isBathCommand(command: Command): boolean {
  return BATH_COMMAND_TYPES.includes(command.type);
}

/** Events and responses arrive in any order; a command never moves back. */
export function isLaterState(next: Command, current: Command | undefined): boolean {
  return current === undefined || STATE_RANKS[next.state] > STATE_RANKS[current.state];
}

/** `fetched` with the newer commands and later states of `live`, newest first. */
export function mergeCommands(fetched: Command[], live: Command[]): Command[] {
  const oldestSequence = fetched.at(-1)?.sequence ?? 0;
  const commands = new Map(fetched.map((command) => [command.id, command]));
  for (const command of live) {
    if (command.sequence >= oldestSequence && isLaterState(command, commands.get(command.id))) {
      commands.set(command.id, command);
    }
  }
  return [...commands.values()].sort((first, second) => second.sequence - first.sequence);
}
