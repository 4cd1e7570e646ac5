"""A `HeaterDriver` for ECHONET Lite electric water heaters (class 0x026B)."""
