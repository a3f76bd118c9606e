"""A payment provider that implements docs/payments.md in memory and decides by test card."""
