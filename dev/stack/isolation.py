"""Creates the databases, and the temporary stacks on which tests run."""

import socket
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import fields
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from dev.stack.environment import REDIS_URL, Ports, Stack, build_database_url

CREATE_DATABASE = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = make_url(database_url).database or ""
    with _connect_to_server() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(CREATE_DATABASE.format(sql.Identifier(name)))


def delete_redis_keys(namespace: str) -> None:
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{namespace}:*", count=1000):
            redis.delete(key)


@contextmanager
def create_temporary_stack() -> Iterator[Stack]:
    """Yield a stack with an empty database and free ports, and delete its data afterwards."""
    name = f"humula_test_{uuid4().hex[:12]}"
    create_database(build_database_url(name))
    try:
        with TemporaryDirectory(prefix=name) as directory:
            yield Stack(
                database_url=build_database_url(name),
                redis_namespace=name,
                data_directory=Path(directory),
                ports=_assign_free_ports(),
                automatic_drivers=False,
            )
    finally:
        delete_redis_keys(name)
        with _connect_to_server() as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))


def find_free_ports(count: int) -> list[int]:
    with ExitStack() as listeners:
        return [
            listeners.enter_context(socket.create_server(("127.0.0.1", 0))).getsockname()[1]
            for _ in range(count)
        ]


def _connect_to_server() -> psycopg.Connection:
    return psycopg.connect(build_database_url("postgres"), autocommit=True)


def _assign_free_ports() -> Ports:
    names = [field.name for field in fields(Ports)]
    return Ports(**dict(zip(names, find_free_ports(len(names)), strict=True)))
