"""The Hotwell server."""
