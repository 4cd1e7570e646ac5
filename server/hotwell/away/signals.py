from blinker import Signal

away_changed = Signal(
    "Sent with the Heater, under its lock, after a user saves or cancels an away period."
)
