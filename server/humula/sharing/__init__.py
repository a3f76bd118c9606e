"""A revocable link to a page on which anyone can follow a move."""
