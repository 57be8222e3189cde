"""File contents, in the operator's S3-compatible storage."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from hoofnote.errors import ServiceUnavailableError

CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=10,
    # The app and the job runner retry on their own schedules.
    retries={"total_max_attempts": 1},
    # Many S3-compatible servers refuse the checksum trailers that boto3 otherwise adds.
    request_checksum_calculation="when_required",
)


class FileStorage(Protocol):
    """Each method raises ServiceUnavailableError when the storage does not answer."""

    def write_object(self, key: str, content: bytes) -> None: ...

    def read_object(self, key: str) -> bytes | None:
        """Return None for an unknown `key`."""

    def delete_object(self, key: str) -> None:
        """Succeed also for an unknown `key`."""


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise ServiceUnavailableError("The file storage") from error


class S3FileStorage:
    def __init__(
        self, endpoint_url: str, region: str, bucket: str, access_key_id: str, secret_access_key: str
    ) -> None:
        self.bucket = bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=region,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            config=CLIENT_CONFIG,
        )

    def write_object(self, key: str, content: bytes) -> None:
        with translate_storage_errors():
            self.client.put_object(Bucket=self.bucket, Key=key, Body=content)

    def read_object(self, key: str) -> bytes | None:
        with translate_storage_errors():
            try:
                return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()
            except self.client.exceptions.NoSuchKey:
                return None

    def delete_object(self, key: str) -> None:
        with translate_storage_errors():
            self.client.delete_object(Bucket=self.bucket, Key=key)
