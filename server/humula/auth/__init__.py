"""Sign-in and revocable tokens."""
