"""Card and Apple Pay payments at the payment provider, and saved cards."""
