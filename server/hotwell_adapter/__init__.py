"""The adapter's side of the Hotwell protocol."""
