"""The driver API: availability, offers, assignment and the steps of a delivery."""
