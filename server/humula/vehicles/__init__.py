"""Vehicle types and their tariffs."""
