"""Ratings of completed orders."""
