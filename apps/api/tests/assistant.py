"""Helpers for the assistant's tests, and a local chat-completions server."""

import json
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

ROUTINE_MESSAGE = "How much hay should she get?"
EMERGENCY_MESSAGE = "She keeps rolling and kicking at her belly"
MODEL_REPLY = "Feed plenty of hay."


def ask(account, message=ROUTINE_MESSAGE, horse_id=None):
    return account.request("POST", "/assistant", json={"message": message, "horseId": horse_id})


def get_remaining(account):
    return account.request("GET", "/assistant/usage").json["remaining"]


def exhaust_allowance(account):
    for _ in range(30):
        assert ask(account).status_code == 200


def update_settings(account, **settings):
    assert account.request("PATCH", "/account", json=settings).status_code == 200


def format_day(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).date().isoformat()


class ModelHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(self)
        self.server.respond(self)

    def send_body(self, body, status=200):
        self.send_response(status)
        self.end_headers()
        self.wfile.write(body)

    def send_reply(self, content=MODEL_REPLY):
        completion = {"choices": [{"index": 0, "message": {"role": "assistant", "content": content}}]}
        self.send_body(json.dumps(completion).encode())

    def log_message(self, *_arguments):
        pass


class ModelServer(ThreadingHTTPServer):
    """Records each request, and passes it to `respond`, which a test may replace."""

    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ModelHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.respond = ModelHandler.send_reply

    def stop(self):
        self.shutdown()
        self.server_close()


@contextmanager
def run_model_server():
    server = ModelServer()
    Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
    try:
        yield server
    finally:
        server.stop()
