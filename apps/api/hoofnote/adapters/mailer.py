"""Outgoing mail over SMTP."""

import smtplib
import ssl
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Message

from hoofnote.errors import ServiceUnavailableError

SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Raise ServiceUnavailableError unless the message was accepted."""


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate check that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        mail, context = self.mail, ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if mail.use_ssl
            else smtplib.SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        )
        try:
            if mail.use_tls:
                host.starttls(context=context)
            if mail.username:
                host.login(mail.username, mail.password)
        except OSError:
            host.close()
            raise
        return host


class SmtpMailer:
    """Sends with the application's MAIL_* configuration."""

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        try:
            with VerifiedConnection(current_app.extensions["mail"]) as connection:
                connection.send(Message(subject, [recipient], body))
        except smtplib.SMTPRecipientsRefused:
            # The cause quotes `recipient`, which must not reach the logs.
            raise ServiceUnavailableError("The recipient's mailbox") from None
        except OSError as error:
            raise ServiceUnavailableError("The SMTP server") from error
