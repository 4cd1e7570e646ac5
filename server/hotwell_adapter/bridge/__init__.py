"""The `hotwell-bridge` command, which connects an ECHONET Lite heater to the server."""
