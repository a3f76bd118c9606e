"""Compares balances, transactions, orders, invoices and the payment provider."""
