"""Committed rows with valid defaults."""

from itertools import count

from humula.auth.models import AuthUser
from humula.auth.tokens import issue_token
from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.language import Language
from humula.customers.models import Customer
from humula.drivers.models import Driver
from humula.drivers.positions import Position, save_positions
from humula.drivers.tokens import issue_driver_token
from humula.orders.models import Order, OrderPaymentStatus, PaymentMethod
from humula.orders.status import OrderStatus
from humula.vehicles.models import VehicleCode

OLAYA = {"lat": 24.6951, "lng": 46.6802, "label": "Al Olaya, Riyadh", "note": "Third floor"}
AQIQ = {"lat": 24.7743, "lng": 46.6301, "label": "Al Aqiq, Riyadh", "note": "Villa 12"}

_phone_numbers = count(500_000_001)


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_user():
    return save_row(AuthUser(phone=f"+966{next(_phone_numbers)}"))


def create_customer(**overrides):
    user = create_user()
    values = {"full_name": "Noura Al-Qahtani", "language": Language.EN, "phone": user.phone}
    return save_row(Customer(auth_user_id=user.id, **values | overrides))


def create_token(customer):
    token = issue_token(customer.auth_user_id)
    db.session.commit()
    return token


def create_driver(**overrides):
    values = {
        "full_name": "Khalid Al-Harbi",
        "verified": True,
        "available": True,
        "vehicle_code": VehicleCode.VAN,
        "plate": "4821 DSR",
        "vehicle_model": "Toyota Hiace",
    }
    return save_row(Driver(**values | overrides))


def create_driver_token(driver):
    return issue_driver_token(driver.id)


def save_driver_position(driver, lat, lng):
    """Store a position received now, as the relay does for an idle driver."""
    now = get_current_time()
    position = Position(lat=lat, lng=lng, heading=0, recorded_at=now, device_time=now)
    save_positions({driver.id: position}, {driver.id: driver.vehicle_code})
    return driver


def create_order(customer, **overrides):
    """Insert an order directly, without a payment or timeline behind it."""
    values = {
        **{f"pickup_{name}": value for name, value in OLAYA.items()},
        **{f"dropoff_{name}": value for name, value in AQIQ.items()},
        "status": OrderStatus.SEARCHING,
        "vehicle_code": VehicleCode.VAN,
        "distance_meters": 12_300,
        "duration_seconds": 1_260,
        "distance_estimated": False,
        "polyline": "kgvuCgg||G_nNbxH",
        "billed_km": 13,
        "base_fare_halalas": 5_000,
        "distance_fare_halalas": 6_500,
        "minimum_fare_supplement_halalas": 0,
        "loader_fee_halalas": 0,
        "quoted_halalas": 11_500,
        "vat_halalas": 1_725,
        "total_halalas": 13_225,
        "payment_method": PaymentMethod.WALLET,
        "payment_status": OrderPaymentStatus.HELD,
    }
    return save_row(Order(customer_id=customer.id, **values | overrides))
