"""The development server: the real application, with simulated heaters and stand-in services."""
