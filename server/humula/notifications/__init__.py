"""Text messages about the order changes that the app did not receive."""
