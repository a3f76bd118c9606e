import pytest
import websocket
from redis import Redis

from dev.stack.processes import define_redis
from dev.stack.supervisor import Supervisor, is_port_open
from humula.core.socket_manager import SocketManager
from tests.support.factories import create_token
from tests.support.production import find_closed_port, run_production_server
from tests.support.raw_socket import open_raw_socket, send_handshake


class RedisServer:
    def __init__(self, directory, channel):
        self.port = find_closed_port()
        self.channel = channel
        self.url = f"redis://127.0.0.1:{self.port}"
        self.client = Redis.from_url(self.url)
        self.supervisor = Supervisor([define_redis(self.port, directory)])

    def start(self):
        self.supervisor.start_process("redis")
        self.supervisor.wait_until(lambda: is_port_open(self.port), "Redis to listen")

    def restart(self):
        self.supervisor.wait_until(self.client.pubsub_channels, "a subscription")
        self.supervisor.kill_process("redis")
        self.start()


@pytest.fixture(scope="module")
def redis_server(stack):
    server = RedisServer(stack.data_directory, f"{stack.redis_namespace}:socket")
    server.start()
    yield server
    server.supervisor.stop_all_processes()


@pytest.fixture(scope="module")
def server(app, redis_server):
    with run_production_server(REDIS_URL=redis_server.url) as running_server:
        yield running_server


@pytest.fixture
def open_socket(server, customer):
    connections = []

    def connect():
        connections.append(open_raw_socket(server.url))
        assert "sid" in send_handshake(connections[-1], create_token(customer))
        return connections[-1]

    yield connect
    for connection in connections:
        connection.shutdown()


def test_restart_closes_the_sockets_that_may_have_missed_events(open_socket, redis_server):
    connection = open_socket()

    redis_server.restart()

    opcode, _ = connection.recv_data()
    assert opcode == websocket.ABNF.OPCODE_CLOSE


def test_reconnected_socket_receives_events_of_other_processes(open_socket, redis_server, customer):
    first_connection = open_socket()
    redis_server.restart()
    first_connection.recv_data()
    connection = open_socket()

    manager = SocketManager(redis_server.client, redis_server.channel)
    manager.emit_batch("driver:location", "/", [(str(customer.id), {"heading": 90})])

    assert connection.recv() == '42["driver:location",{"heading":90}]'
