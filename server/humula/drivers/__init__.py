"""Drivers, their tokens and their availability."""
