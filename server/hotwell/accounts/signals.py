from blinker import Signal

user_renamed = Signal("Sent with the User, inside the transaction that sets its display name.")
