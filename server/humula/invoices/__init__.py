"""Simplified tax invoices, with the ZATCA phase 1 QR code."""
