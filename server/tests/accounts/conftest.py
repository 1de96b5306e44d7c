from datetime import datetime, timedelta

import pytest

from tests.accounts.support import log_in


@pytest.fixture
def tokens(client, team):
    """The technician's tokens on a second phone."""
    return log_in(client, team.technician.email).json()


@pytest.fixture
def clock(monkeypatch):
    """The clock of tokens and the rate limit. Set offset to move it."""

    class OffsetClock:
        offset = timedelta()

        def now(self, time_zone):
            return datetime.now(time_zone) + self.offset

    clock = OffsetClock()
    monkeypatch.setattr("tussock.accounts.tokens.datetime", clock)
    monkeypatch.setattr("tussock.accounts.rate_limit.datetime", clock)
    return clock
