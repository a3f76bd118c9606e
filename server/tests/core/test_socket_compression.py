from tests.support.production import run_production_server
from tests.support.raw_socket import open_raw_socket


def test_offer_of_compression_is_declined():
    with run_production_server() as server:
        connection = open_raw_socket(server.url, {"Sec-WebSocket-Extensions": "permessage-deflate"})
        connection.shutdown()

    assert "sec-websocket-extensions" not in connection.getheaders()
