"""Tests of the app, and the fake payment service."""
