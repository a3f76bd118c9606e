import pytest

from tests.support.production import find_closed_port, run_production_server

REQUEST_LIMIT = 3
LIMIT_SETTINGS = {
    "ADDRESS_RATE_LIMITS_ENABLED": "true",
    "ADDRESS_REQUESTS_PER_MINUTE": str(REQUEST_LIMIT),
}


@pytest.fixture(scope="module")
def server(app):
    """Behind one proxy."""
    with run_production_server(**LIMIT_SETTINGS, TRUSTED_PROXY_COUNT="1") as running_server:
        yield running_server


@pytest.fixture(scope="module")
def server_without_redis(app):
    """Behind no proxy."""
    redis_url = f"redis://127.0.0.1:{find_closed_port()}"
    with run_production_server(**LIMIT_SETTINGS, REDIS_URL=redis_url) as running_server:
        yield running_server


@pytest.fixture
def exhausted_server(server_without_redis):
    """Its count is in the process, so it may be left from an earlier test."""
    for _ in range(REQUEST_LIMIT):
        send_request(server_without_redis, "203.0.113.1")
    return server_without_redis


def send_request(server, forwarded_for, path="/me"):
    return server.http.get(path, headers={"X-Forwarded-For": forwarded_for})


def exhaust_limit(server, forwarded_for):
    for _ in range(REQUEST_LIMIT):
        assert send_request(server, forwarded_for).status_code == 401


def test_request_over_the_limit_is_refused_with_a_retry_time(server):
    exhaust_limit(server, "203.0.113.1")

    response = send_request(server, "203.0.113.1")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 61


def test_clients_behind_the_proxy_have_separate_limits(server):
    exhaust_limit(server, "203.0.113.1")

    assert send_request(server, "203.0.113.2").status_code == 401


def test_address_that_the_client_prepends_is_ignored(server):
    exhaust_limit(server, "203.0.113.1")

    assert send_request(server, "198.51.100.7, 203.0.113.1").status_code == 429


def test_addresses_of_one_ipv6_network_share_a_limit(server):
    exhaust_limit(server, "2001:db8::1")

    assert send_request(server, "2001:db8::2").status_code == 429


def test_probes_are_not_limited(server):
    exhaust_limit(server, "203.0.113.1")

    assert send_request(server, "203.0.113.1", "/health/ready").status_code == 200


def test_limit_applies_without_redis(exhausted_server):
    assert send_request(exhausted_server, "203.0.113.1").status_code == 429


def test_forwarded_address_is_ignored_without_a_proxy(exhausted_server):

    assert send_request(exhausted_server, "203.0.113.2").status_code == 429


def test_server_without_redis_is_not_ready(server_without_redis):
    assert server_without_redis.http.get("/health/ready").status_code == 503
