"""Finds places by a typed name or a pasted location."""
