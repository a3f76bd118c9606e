"""The customer's balance: top-ups, payments and refunds."""
