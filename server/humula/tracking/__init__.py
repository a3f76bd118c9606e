"""Live driver positions, their history, and arrival estimates."""
