"""The outside services that an entry point passes to `create_app`."""

from collections.abc import Sequence
from dataclasses import dataclass

from flask import current_app

from hoofnote.adapters.file_storage import FileStorage
from hoofnote.adapters.identity_providers import IdentityProvider
from hoofnote.adapters.job_runner import JobRunner
from hoofnote.adapters.mailer import Mailer
from hoofnote.adapters.receipt_verifier import ReceiptVerifier


@dataclass
class ExternalServices:
    file_storage: FileStorage
    mailer: Mailer
    receipt_verifier: ReceiptVerifier
    identity_providers: Sequence[IdentityProvider]
    job_runner: JobRunner


def get_external_services() -> ExternalServices:
    external_services: ExternalServices = current_app.extensions["external_services"]
    return external_services
