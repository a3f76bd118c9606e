"""Development tools. A release works with this directory deleted."""
