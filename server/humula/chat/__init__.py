"""Messages between a customer and the driver of their order."""
