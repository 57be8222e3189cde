"""Builds the production application from environment variables."""

from collections.abc import Mapping

from flask import Flask

from hoofnote.adapters.external_services import ExternalServices
from hoofnote.adapters.file_storage import S3FileStorage
from hoofnote.adapters.identity_providers import build_apple_provider, build_google_provider
from hoofnote.adapters.job_runner import CeleryJobRunner
from hoofnote.adapters.mailer import SmtpMailer
from hoofnote.adapters.receipt_verifier import RefusingReceiptVerifier
from hoofnote.application import create_app
from hoofnote.config import load_production_config

PROVIDER_BUILDERS = {"APPLE_CLIENT_ID": build_apple_provider, "GOOGLE_CLIENT_ID": build_google_provider}


def build_external_services(environment: Mapping[str, str]) -> ExternalServices:
    return ExternalServices(
        file_storage=S3FileStorage(
            endpoint_url=environment["S3_ENDPOINT_URL"],
            region=environment.get("S3_REGION") or "us-east-1",
            bucket=environment["S3_BUCKET"],
            access_key_id=environment["S3_ACCESS_KEY_ID"],
            secret_access_key=environment["S3_SECRET_ACCESS_KEY"],
        ),
        mailer=SmtpMailer(),
        receipt_verifier=RefusingReceiptVerifier(),
        identity_providers=[
            build_provider(environment[name])
            for name, build_provider in PROVIDER_BUILDERS.items()
            if environment.get(name)
        ],
        job_runner=CeleryJobRunner(environment["REDIS_URL"]),
    )


def create_production_app(environment: Mapping[str, str]) -> Flask:
    config = load_production_config(environment)
    return create_app(config, build_external_services(environment))
