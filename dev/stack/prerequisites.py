"""Checks what a stack needs before it starts, and names the remedy."""

from dataclasses import asdict

import psycopg
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.stack.environment import DATABASE_URL, REDIS_URL, Ports, build_database_url
from dev.stack.supervisor import is_port_open

CONNECT_TIMEOUT_SECONDS = 3


def check_storage() -> None:
    try:
        psycopg.connect(
            build_database_url("postgres"), connect_timeout=CONNECT_TIMEOUT_SECONDS
        ).close()
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(DATABASE_URL)}: start it, or set"
            f" DATABASE_URL to a role that may create databases.\n({str(error).splitlines()[0]})"
        ) from None
    try:
        with Redis.from_url(REDIS_URL, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError as error:
        raise SystemExit(
            f"Cannot connect to Redis: start redis-server, or set REDIS_URL.\n({error})"
        ) from None


def check_ports(ports: Ports) -> None:
    for name, port in asdict(ports).items():
        if is_port_open(port):
            raise SystemExit(f"Port {port} ({name}) is in use: stop the process that holds it.")
