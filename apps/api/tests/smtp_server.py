"""A local SMTP server that requires TLS, with a certificate from a throwaway CA."""

import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.processes import find_free_port


class Mailbox:
    def __init__(self):
        self.port = find_free_port()
        self.authority = trustme.CA()
        self.messages = []
        self.logins = []
        self.unknown_addresses = []

    def accept_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append((credentials.login.decode(), credentials.password.decode()))
        return AuthResult(success=True)

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.unknown_addresses:
            return f"550 {address} is unknown"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_bodies(self, recipient):
        return [message.get_content() for message in self.messages if message["To"] == recipient]


@contextmanager
def run_smtp_server(certificate_host="127.0.0.1", is_implicit_tls=False):
    mailbox = Mailbox()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    mailbox.authority.issue_cert(certificate_host).configure_cert(context)
    tls_options = (
        {"ssl_context": context, "auth_require_tls": False}
        if is_implicit_tls
        else {"tls_context": context, "require_starttls": True}
    )
    controller = Controller(
        mailbox,
        "127.0.0.1",
        mailbox.port,
        authenticator=mailbox.accept_login,
        ready_timeout=60,
        **tls_options,
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
