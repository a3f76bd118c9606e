"""A bare WebSocket, for tests of the handshake and of what the Socket.IO client hides."""

import json
from urllib.parse import urlsplit

import websocket

# Shorter than gunicorn's `graceful_timeout`, after which a shutdown drops every socket anyway.
RECEIVE_TIMEOUT_SECONDS = 8
CONNECT_PACKET = "40"


def open_raw_socket(server_url, headers=None):
    url = f"ws://{urlsplit(server_url).netloc}/socket.io/?EIO=4&transport=websocket"
    connection = websocket.create_connection(url, header=headers, timeout=RECEIVE_TIMEOUT_SECONDS)
    connection.recv()
    return connection


def send_handshake(connection, token, namespace="/"):
    """Return `{sid}`, or the refusal's `{message, data}`."""
    connection.send(f"{CONNECT_PACKET}{namespace},{json.dumps({'token': token})}")
    reply = connection.recv()
    return json.loads(reply[reply.index("{") :])


def read_refusal_code(server_url, token, namespace="/"):
    connection = open_raw_socket(server_url)
    reply = send_handshake(connection, token, namespace)
    connection.shutdown()
    return reply["data"]["code"]
