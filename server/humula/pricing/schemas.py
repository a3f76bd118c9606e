from humula.core.schemas import Schema


class Price(Schema):
    """The four charges add up to `quoted_halalas`; with VAT they make `total_halalas`."""

    billed_km: int
    base_fare_halalas: int
    distance_fare_halalas: int
    minimum_fare_supplement_halalas: int
    loader_fee_halalas: int
    quoted_halalas: int
    vat_halalas: int
    total_halalas: int
