"""Loads an OpenStreetMap extract into PostgreSQL."""
