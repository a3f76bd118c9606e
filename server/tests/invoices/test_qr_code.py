from datetime import datetime

from humula.invoices.qr_code import encode_qr_code


def test_encoding_equals_the_published_vector():
    issued_at = datetime.fromisoformat("2022-04-25T15:30:00Z")

    assert encode_qr_code("Bobs Records", "310122393500003", issued_at, 100_000, 15_000) == (
        "AQxCb2JzIFJlY29yZHMCDzMxMDEyMjM5MzUwMDAwMwMUMjAyMi0wNC0yNVQxNTozMDowMFoEBzEwMDAuMDAF"
        "BjE1MC4wMA=="
    )


def test_length_of_an_arabic_name_counts_bytes():
    issued_at = datetime.fromisoformat("2026-03-15T12:05:00+03:00")

    assert encode_qr_code("شركة نقل", "300000000000003", issued_at, 13_225, 1_725) == (
        "AQ/YtNix2YPYqSDZhtmC2YQCDzMwMDAwMDAwMDAwMDAwMwMUMjAyNi0wMy0xNVQwOTowNTowMFoEBjEzMi4y"
        "NQUFMTcuMjU="
    )
