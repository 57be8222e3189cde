"""Clients of the running API."""

import json
import re

import requests
import websocket
from werkzeug import Request, Response
from werkzeug.test import Client

from dev.processes import wait_until


class ReverseProxy:
    """Forwards to gunicorn as a proxy would, so that the helpers for Flask's test client work on it."""

    def __init__(self, port, client_address):
        self.port = port
        self.client_address = client_address

    def test_client(self):
        return Client(self)

    def __call__(self, environ, start_response):
        request = Request(environ)
        addresses = [*request.headers.getlist("X-Forwarded-For"), self.client_address]
        headers = {
            **dict(request.headers),
            "X-Forwarded-For": ", ".join(addresses),
            "X-Forwarded-Proto": "https",
        }
        url = f"http://127.0.0.1:{self.port}{request.full_path}"
        with requests.Session() as session:
            session.trust_env = False
            reply = session.request(
                request.method,
                url,
                headers=headers,
                data=request.get_data(),
                timeout=30,
                allow_redirects=False,
            )
        return Response(reply.content, reply.status_code, dict(reply.headers))(environ, start_response)


class DeviceSocket:
    """A Socket.IO client without a thread, so that hundreds fit into one test."""

    def __init__(self, account):
        url = f"ws://127.0.0.1:{account.app.port}/socket.io/?EIO=4&transport=websocket"
        self.connection = websocket.create_connection(url, timeout=60)
        self.connection.recv()
        self.connection.send("40" + json.dumps({"token": account.token}))
        assert self.connection.recv().startswith("40")

    def receive_revision(self):
        while (packet := self.connection.recv()) == "2":
            self.connection.send("3")
        return json.loads(packet.removeprefix("42"))[1]["revision"]

    def close(self):
        self.connection.shutdown()


def wait_for_reset_code(deployment, email):
    return re.search(r"\d{8}", wait_until(lambda: deployment.mailbox.list_bodies(email))[-1])[0]
