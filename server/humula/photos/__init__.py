"""Photos of items and of reported problems."""
