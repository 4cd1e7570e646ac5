import json
import sqlite3
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from hotwell_adapter.reports import DrawReport, UsageReport

# A command expires after 60 s, so only recent IDs can arrive again.
RETAINED_COMMAND_COUNT = 1000

_SCHEMA = """
CREATE TABLE IF NOT EXISTS executed_commands (position INTEGER PRIMARY KEY, id TEXT UNIQUE);
CREATE TABLE IF NOT EXISTS buffered_reports (
    position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT UNIQUE, event TEXT, payload TEXT
);
"""


@dataclass(frozen=True)
class BufferedReport:
    position: int
    event: str
    payload: object


class AdapterStore:
    """Executed command IDs and unacknowledged reports, in SQLite; in memory without `path`."""

    def __init__(self, path: Path | None = None) -> None:
        self._connection = sqlite3.connect(
            path or ":memory:", isolation_level=None, check_same_thread=False
        )
        self._connection.executescript(_SCHEMA)

    def claim_command(self, command_id: UUID) -> bool:
        """Record `command_id`, and return False if it was already recorded."""
        cursor = self._connection.execute(
            "INSERT OR IGNORE INTO executed_commands (id) VALUES (?)", (str(command_id),)
        )
        self._connection.execute(
            "DELETE FROM executed_commands WHERE position <= "
            "(SELECT max(position) FROM executed_commands) - ?",
            (RETAINED_COMMAND_COUNT,),
        )
        return cursor.rowcount == 1

    def buffer_report(self, report: UsageReport) -> None:
        """Add `report`, replacing an earlier version with the same ID."""
        event = "draw" if isinstance(report, DrawReport) else "heatingRun"
        self._connection.execute(
            "INSERT OR REPLACE INTO buffered_reports (id, event, payload) VALUES (?, ?, ?)",
            (str(report.id), event, report.model_dump_json()),
        )

    def list_buffered_reports(self) -> list[BufferedReport]:
        rows = self._connection.execute(
            "SELECT position, event, payload FROM buffered_reports ORDER BY position"
        )
        return [BufferedReport(position, event, json.loads(text)) for position, event, text in rows]

    def remove_report(self, report: BufferedReport) -> None:
        self._connection.execute(
            "DELETE FROM buffered_reports WHERE position = ?", (report.position,)
        )
