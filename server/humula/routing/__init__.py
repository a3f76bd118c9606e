"""Road routes from Valhalla, with a straight-line fallback."""
