from datetime import UTC, datetime, timedelta


class FrozenClock:
    """Moves only when a test advances it."""

    def __init__(self):
        self.reset()

    def __call__(self):
        return self.now

    def reset(self):
        self.now = datetime.now(UTC).replace(microsecond=0)

    def advance(self, **duration):
        self.now += timedelta(**duration)
