"""The Humula server."""
