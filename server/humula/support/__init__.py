"""Support contacts, and reports of a problem with an order."""
