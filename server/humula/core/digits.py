"""Digits as people type them."""

_TO_ASCII = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹٫", "01234567890123456789.")


def normalize_digits(text: str) -> str:
    """Convert Arabic-Indic and Persian digits and the Arabic decimal separator to ASCII."""
    return text.translate(_TO_ASCII)
