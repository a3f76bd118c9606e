"""Settings, errors, clock and connections that every feature uses."""
