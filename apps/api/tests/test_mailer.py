import socket
import ssl
import traceback

import pytest

from hoofnote.adapters.mailer import SmtpMailer
from hoofnote.errors import ServiceUnavailableError
from tests.smtp_server import run_smtp_server

RECIPIENT = "rider@example.com"


@pytest.fixture
def send_mail(app, monkeypatch):
    def send_to_port(port, **overrides):
        settings = {"server": "127.0.0.1", "port": port, "use_tls": True, "default_sender": "a@example.com"}
        for name, value in {**settings, **overrides}.items():
            monkeypatch.setattr(app.extensions["mail"], name, value)
        with app.app_context():
            SmtpMailer().send_mail(RECIPIENT, "Subject", "Body")

    return send_to_port


@pytest.mark.parametrize(
    ("certificate_host", "is_trusted"),
    [("127.0.0.1", False), ("other.invalid", True)],
    ids=["issuer", "host"],
)
def test_wrong_certificate_is_refused(send_mail, monkeypatch, certificate_host, is_trusted):
    with run_smtp_server(certificate_host) as mailbox, mailbox.authority.cert_pem.tempfile() as path:
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", path)
        with pytest.raises(ServiceUnavailableError) as failure:
            send_mail(mailbox.port)
    assert isinstance(failure.value.__cause__, ssl.SSLCertVerificationError)


@pytest.mark.parametrize("is_implicit_tls", [False, True], ids=["starttls", "tls"])
def test_mail_is_sent_with_the_credentials(send_mail, monkeypatch, is_implicit_tls):
    with (
        run_smtp_server(is_implicit_tls=is_implicit_tls) as mailbox,
        mailbox.authority.cert_pem.tempfile() as path,
    ):
        monkeypatch.setenv("SSL_CERT_FILE", path)
        send_mail(
            mailbox.port,
            use_tls=not is_implicit_tls,
            use_ssl=is_implicit_tls,
            username="user",
            password="secret",
        )
    assert (mailbox.logins, len(mailbox.messages)) == ([("user", "secret")], 1)


def test_silent_server_times_out(send_mail, monkeypatch):
    monkeypatch.setattr("hoofnote.adapters.mailer.SMTP_TIMEOUT_SECONDS", 0.1)
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(ServiceUnavailableError) as failure,
    ):
        send_mail(listener.getsockname()[1])
    assert "timed out" in str(failure.value.__cause__)


def test_error_for_a_refused_recipient_does_not_quote_the_address(send_mail, monkeypatch):
    with run_smtp_server() as mailbox, mailbox.authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        mailbox.unknown_addresses.append(RECIPIENT)
        with pytest.raises(ServiceUnavailableError) as failure:
            send_mail(mailbox.port)
    assert RECIPIENT not in "".join(traceback.format_exception(failure.value))
