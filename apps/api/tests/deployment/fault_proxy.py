"""A loopback TCP proxy that makes one outside service fail without stopping it."""

import socket
from contextlib import contextmanager, suppress
from threading import Event, Thread

from dev.processes import find_free_port


class FaultProxy:
    def __init__(self, upstream_address):
        """`upstream_address` is (host, port), or the path of a Unix socket."""
        self.upstream_address = upstream_address
        self.port = find_free_port()
        self.sockets = []
        self.is_forwarding = Event()
        self.is_forwarding.set()

    def __enter__(self):
        self.listener = socket.create_server(("127.0.0.1", self.port))
        self.acceptor = Thread(target=self.accept_connections, args=[self.listener], daemon=True)
        self.acceptor.start()
        return self

    def __exit__(self, *_details):
        listener, self.listener = self.listener, None
        # A last connection wakes the acceptor.
        socket.create_connection(("127.0.0.1", self.port)).close()
        self.acceptor.join()
        listener.close()
        while self.sockets:
            with self.sockets.pop() as connection, suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def accept_connections(self, listener):
        while True:
            client, _ = listener.accept()
            if self.listener is None:
                client.close()
                return
            upstream = socket.socket(
                socket.AF_UNIX if isinstance(self.upstream_address, str) else socket.AF_INET
            )
            self.sockets += [client, upstream]
            upstream.connect(self.upstream_address)
            for pair in ((client, upstream), (upstream, client)):
                Thread(target=self.forward_bytes, args=pair, daemon=True).start()

    def forward_bytes(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                self.is_forwarding.wait()
                destination.sendall(data)
        with suppress(OSError):
            destination.shutdown(socket.SHUT_RDWR)

    @contextmanager
    def stop(self):
        """Drop every connection and refuse new ones, like a stopped server."""
        self.__exit__()
        try:
            yield
        finally:
            self.__enter__()

    @contextmanager
    def freeze(self):
        """Accept connections and answer nothing, like an overloaded server."""
        self.is_forwarding.clear()
        try:
            yield
        finally:
            self.is_forwarding.set()
