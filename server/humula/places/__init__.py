"""The service area, place search, reverse geocoding and customers' saved places."""
