import json
import socket
from urllib.parse import urlsplit

import pytest
import websocket

from tests.support.factories import create_token
from tests.support.production import run_production_server
from tests.support.raw_socket import open_raw_socket, send_handshake


@pytest.fixture
def server():
    with run_production_server() as running_server:
        yield running_server


def open_socket(server, token):
    connection = open_raw_socket(server.url)
    assert "sid" in send_handshake(connection, token)
    return connection


def test_shutdown_closes_sockets_without_ending_their_sessions(server, customer):
    connection = open_socket(server, create_token(customer))

    server.process.terminate()

    opcode, _ = connection.recv_data()
    assert opcode == websocket.ABNF.OPCODE_CLOSE


def test_shutdown_finishes_a_request_in_progress(server, customer):
    token = create_token(customer)
    body = json.dumps({"fullName": "Sara", "language": "en"})
    address = urlsplit(server.url)
    with socket.create_connection((address.hostname, address.port)) as connection:
        connection.sendall(
            f"PUT /me HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {token}\r\n"
            f"Content-Type: application/json\r\nContent-Length: {len(body)}\r\n\r\n".encode()
        )
        shutdown_indicator = open_socket(server, token)
        server.process.terminate()
        shutdown_indicator.recv_data()

        connection.sendall(body.encode())

        assert connection.recv(1024).startswith(b"HTTP/1.1 200")
