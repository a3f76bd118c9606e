"""Simulated drivers. They use only the driver API, as the real driver app does."""
