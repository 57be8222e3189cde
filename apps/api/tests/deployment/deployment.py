"""The production processes of docs/deployment.md, with each outside service behind a FaultProxy."""

import os
import signal
import subprocess
import sys
from contextlib import contextmanager
from itertools import count

import boto3
import psycopg
import redis

from dev.database import create_temporary_database
from dev.processes import Process, build_redis_process, find_free_port, is_port_open, wait_until
from dev.production_setup import (
    build_environment,
    format_database_url,
    get_documented_command,
    run_documented_command,
)
from tests.deployment.clients import ReverseProxy
from tests.deployment.fault_proxy import FaultProxy
from tests.smtp_server import run_smtp_server


class Deployment:
    def __init__(self, exit_stack, installation, directory):
        self.enter_context = exit_stack.enter_context
        self.directory = directory
        self.port = find_free_port()
        self.client_numbers = count(1)
        self.start_outside_services()
        self.environment = self.configure_server(installation)
        self.run_command("python -m flask --app hoofnote.wsgi db upgrade")
        self.api = self.start_process("python -m gunicorn ", "api.log")
        self.worker = self.start_process("python -m celery --app hoofnote.worker worker", "worker.log")
        self.beat = self.start_process("python -m celery --app hoofnote.worker beat", "beat.log")
        self.create_bucket()
        self.wait_for_api()
        wait_until(lambda: "ready." in self.worker.read_log())

    def start_outside_services(self):
        self.database_url = self.enter_context(create_temporary_database())
        redis_port, self.s3_port = find_free_port(), find_free_port()
        self.enter_context(build_redis_process(redis_port, self.directory))
        s3_command = f"'{sys.executable}' -m moto.server --host 127.0.0.1 --port {self.s3_port}"
        self.enter_context(Process(s3_command, {}, self.directory / "s3.log"))
        self.mailbox = self.enter_context(run_smtp_server())
        wait_until(lambda: is_port_open(redis_port))
        self.redis = self.enter_context(redis.Redis("127.0.0.1", redis_port))

        with self.connect_to_database() as connection:
            host, port = connection.info.host, connection.info.port
        database_address = f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)
        self.database_proxy = self.enter_context(FaultProxy(database_address))
        self.redis_proxy = self.enter_context(FaultProxy(("127.0.0.1", redis_port)))
        self.s3_proxy = self.enter_context(FaultProxy(("127.0.0.1", self.s3_port)))
        self.smtp_proxy = self.enter_context(FaultProxy(("127.0.0.1", self.mailbox.port)))

    def configure_server(self, installation):
        authority_path = self.directory / "authority.pem"
        self.mailbox.authority.cert_pem.write_to_path(authority_path)
        database_url = self.database_url.set(host="127.0.0.1", port=self.database_proxy.port, query={})
        ports = (self.redis_proxy.port, self.s3_proxy.port, self.smtp_proxy.port)
        environment = build_environment(installation, self.directory, database_url, *ports)
        return {**environment, "PORT": str(self.port), "SSL_CERT_FILE": str(authority_path)}

    def create_bucket(self):
        wait_until(lambda: is_port_open(self.s3_port))
        endpoint_url = f"http://127.0.0.1:{self.s3_port}"
        keys = {"aws_access_key_id": "test", "aws_secret_access_key": "test"}
        self.s3 = boto3.client("s3", "us-east-1", endpoint_url=endpoint_url, **keys)
        self.s3.create_bucket(Bucket=self.environment["S3_BUCKET"])

    def start_process(self, command_prefix, log_name):
        command = get_documented_command(command_prefix)
        return self.enter_context(Process(command, self.environment, self.directory / log_name))

    def run_command(self, command_prefix):
        run_documented_command(command_prefix, self.environment, self.directory)

    def run_flask(self, *arguments):
        command = ["python", "-m", "flask", "--app", "hoofnote.wsgi", *arguments]
        subprocess.run(command, env=self.environment, cwd=self.directory, check=True)

    def wait_for_api(self):
        wait_until(lambda: is_port_open(self.port) and len(self.api.list_child_ids()) == 2)
        for index in range(2):
            with self.use_api_worker(index):
                wait_until(lambda: self.create_client().get("/healthz").status_code == 200)

    @contextmanager
    def use_api_worker(self, index):
        """Suspend the other gunicorn worker, so that the one at `index` accepts every new connection."""
        other_id = self.api.list_child_ids()[1 - index]
        os.kill(other_id, signal.SIGSTOP)
        try:
            yield
        finally:
            os.kill(other_id, signal.SIGCONT)

    def create_client(self):
        """Each client has its own address, and so its own rate limits."""
        return ReverseProxy(self.port, f"2001:db8::{next(self.client_numbers)}").test_client()

    def connect_to_database(self):
        return psycopg.connect(format_database_url(self.database_url))

    def count_objects(self, account):
        return self.s3.list_objects_v2(Bucket=self.environment["S3_BUCKET"], Prefix=account.user["id"])[
            "KeyCount"
        ]

    def count_socket_subscribers(self):
        return self.redis.pubsub_numsub("socketio")[0][1]

    def wait_for_shared_rate_limits(self):
        def is_counted_in_redis():
            client = self.create_client()
            client.post("/auth/signup", json={})
            return self.redis.keys(f"*/{client.application.client_address}/*")

        for index in range(2):
            with self.use_api_worker(index):
                wait_until(is_counted_in_redis)
