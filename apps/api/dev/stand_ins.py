"""Stand-ins for the file storage, the SMTP server, the store and Celery."""

import re
from collections import deque
from datetime import timedelta
from pathlib import Path

from flask import current_app

from hoofnote.adapters.job_runner import JobName
from hoofnote.adapters.receipt_verifier import Purchase
from hoofnote.tasks.jobs import JOBS

RECEIPT_PATTERN = re.compile(r"dev:[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
DURATION_BY_PRODUCT = {"pro_monthly": timedelta(days=30), "pro_annual": timedelta(days=365)}


class DirectoryFileStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def write_object(self, key: str, content: bytes) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def read_object(self, key: str) -> bytes | None:
        path = self.directory / key
        return path.read_bytes() if path.exists() else None

    def delete_object(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)


class ConsoleMailer:
    """Prints each mail, and keeps the latest ones for tests."""

    def __init__(self) -> None:
        self.messages: deque[dict[str, str]] = deque(maxlen=100)

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.messages.appendleft({"to": recipient, "subject": subject, "body": body})
        print(f"To: {recipient}\nSubject: {subject}\n\n{body}", flush=True)

    def list_messages(self, recipient: str) -> list[dict[str, str]]:
        return [message for message in list(self.messages) if message["to"] == recipient]


class FakeReceiptVerifier:
    """Accepts the `dev:<uuid>` receipts of the app's fake billing."""

    def verify_receipt(self, product_id: str, receipt: str) -> Purchase | None:
        return (
            Purchase(receipt, DURATION_BY_PRODUCT[product_id]) if RECEIPT_PATTERN.fullmatch(receipt) else None
        )


class InProcessJobRunner:
    """Runs a job at once. Its own application context gives it its own database session, as in a worker."""

    def enqueue_job(self, name: JobName, *arguments: str) -> None:
        with current_app.app_context():
            JOBS[name](*arguments)
