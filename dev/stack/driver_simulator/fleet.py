"""All simulated drivers, and the thread that keeps them going."""

import logging
import time
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Lock, Thread

import httpx

from dev.stack.driver_simulator.account import DriverAccount
from dev.stack.driver_simulator.autopilot import Autopilot
from dev.stack.driver_simulator.connection import CONNECTION_ERRORS, RefusalError
from dev.stack.driver_simulator.driver import SimulatedDriver

TICK_SECONDS = 2
# In manual mode a driver stands still, and repeats their position this often.
HEARTBEAT_SECONDS = 10

logger = logging.getLogger(__name__)


class Fleet:
    def __init__(self, accounts: list[DriverAccount], http: httpx.Client, automatic: bool) -> None:
        self.automatic = automatic
        self.drivers = [SimulatedDriver(account, http) for account in accounts]
        self._autopilots = {driver: Autopilot(driver) for driver in self.drivers}
        self._accept_lock = Lock()

    def start_driving(self) -> None:
        self.set_regular_drivers_online(True)
        Thread(target=self._run_ticks, daemon=True).start()

    def set_regular_drivers_online(self, online: bool) -> None:
        def set_driver_online(driver: SimulatedDriver) -> None:
            with driver.lock:
                if online:
                    driver.go_online()
                else:
                    driver.go_offline()

        drivers = [driver for driver in self.drivers if not driver.account.reserve]
        # Together, their positions wait for one batch of the relay instead of one each.
        with ThreadPoolExecutor(len(drivers)) as executor:
            list(executor.map(set_driver_online, drivers))

    def assign_driver(self, order_id: str, full_name: str | None) -> SimulatedDriver:
        """Offer the order to one idle driver of each vehicle type until one can accept it."""
        with self._accept_lock:
            for driver in self._list_candidates(order_id, full_name):
                with driver.lock:
                    if self._try_accept(driver, order_id):
                        return driver
        message = f"No simulated driver can accept order {order_id}"
        raise RefusalError(409, {"code": "no_driver", "message": message})

    @contextmanager
    def lock_order_driver(self, order_id: str) -> Iterator[SimulatedDriver]:
        """Yield the driver who has the order, or else the last one who had it."""
        drivers = [driver for driver in self.drivers if driver.order.get("id") == order_id]
        if not drivers:
            message = f"No simulated driver has order {order_id}"
            raise RefusalError(404, {"code": "not_found", "message": message})
        driver = max(drivers, key=lambda candidate: candidate.status_changed_at)
        with driver.lock:
            yield driver

    def _list_candidates(self, order_id: str, full_name: str | None) -> list[SimulatedDriver]:
        idle_drivers = [
            driver
            for driver in self.drivers
            if not driver.is_busy
            and driver.order.get("id") != order_id
            and full_name in (None, driver.account.full_name)
        ]
        # An unused reserve driver comes first, so that each test meets the same name and position.
        idle_drivers.sort(key=lambda driver: (not driver.account.reserve, bool(driver.order)))
        first_drivers: dict[str, SimulatedDriver] = {}
        for driver in idle_drivers:
            first_drivers.setdefault(driver.account.vehicle_code, driver)
        return list(first_drivers.values())

    def _try_accept(self, driver: SimulatedDriver, order_id: str) -> bool:
        driver.go_online()
        try:
            driver.accept_order(order_id)
        except RefusalError as error:
            if driver.account.reserve:
                driver.go_offline()
            if error.body["code"] != "offer_unavailable":
                raise
            return False
        return True

    def _run_ticks(self) -> None:
        while True:
            started_at = time.monotonic()
            for driver in self.drivers:
                with driver.lock:
                    self._run_tick(driver)
            time.sleep(max(0, started_at + TICK_SECONDS - time.monotonic()))

    def _run_tick(self, driver: SimulatedDriver) -> None:
        if not driver.online:
            return
        try:
            if self.automatic:
                self._autopilots[driver].run_tick()
            elif (
                not driver.paused and time.monotonic() - driver.position_sent_at > HEARTBEAT_SECONDS
            ):
                driver.send_position()
        except (RefusalError, *CONNECTION_ERRORS) as error:
            # Another driver was first, or the server is restarting. The next tick tries again.
            logger.info("%s: %s", driver.account.full_name, error)
