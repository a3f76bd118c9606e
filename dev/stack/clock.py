"""A clock that runs at normal speed and that the console can move forward."""

from datetime import datetime, timedelta

from redis import Redis

from dev.stack.environment import REDIS_URL
from humula.core.clock import read_system_clock


class SharedClock:
    """The system time plus an offset in Redis, so that all processes of a stack agree."""

    def __init__(self, redis_namespace: str) -> None:
        self._redis = Redis.from_url(REDIS_URL)
        self._offset_key = f"{redis_namespace}:dev:clock_offset_seconds"

    def __call__(self) -> datetime:
        return read_system_clock() + self.get_offset()

    def get_offset(self) -> timedelta:
        return timedelta(seconds=int(self._redis.get(self._offset_key) or 0))

    def advance(self, seconds: int) -> None:
        self._redis.incrby(self._offset_key, seconds)

    def reset(self) -> None:
        self._redis.delete(self._offset_key)
