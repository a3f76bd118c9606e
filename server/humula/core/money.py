"""Amounts in messages and command output."""

HALALAS_PER_RIYAL = 100


def format_amount(amount_halalas: int) -> str:
    riyals, halalas = divmod(abs(amount_halalas), HALALAS_PER_RIYAL)
    return f"{'-' if amount_halalas < 0 else ''}{riyals:,}.{halalas:02} SAR"
