"""The commands of docs/deployment.md, and an environment that runs them on this machine."""

import os
import subprocess
from collections.abc import Mapping
from pathlib import Path

from sqlalchemy import URL

API_DIRECTORY = Path(__file__).parents[1]
DEPLOYMENT_PAGE = API_DIRECTORY.parents[1] / "docs" / "deployment.md"
SECRET_KEY = "a-secret-key-for-one-temporary-deployment"


def get_documented_command(prefix: str) -> str:
    return next(line for line in DEPLOYMENT_PAGE.read_text().splitlines() if line.startswith(prefix))


def run_documented_command(prefix: str, environment: Mapping[str, str], directory: Path) -> None:
    subprocess.run(get_documented_command(prefix), shell=True, env=environment, cwd=directory, check=True)


def format_database_url(url: URL) -> str:
    return url.set(drivername="postgresql").render_as_string(hide_password=False)


def build_environment(
    installation: Path, directory: Path, database_url: URL, redis_port: int, s3_port: int, smtp_port: int
) -> dict[str, str]:
    """Of the caller's environment only libpq's variables are kept, so no real service is ever addressed."""
    return {
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        "PATH": f"{installation / 'bin'}:{os.environ['PATH']}",
        "HOME": str(directory),
        "SECRET_KEY": SECRET_KEY,
        "DATABASE_URL": format_database_url(database_url),
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
        "S3_ENDPOINT_URL": f"http://127.0.0.1:{s3_port}",
        "S3_BUCKET": "hoofnote",
        "S3_ACCESS_KEY_ID": "test",
        "S3_SECRET_ACCESS_KEY": "test",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(smtp_port),
        "MAIL_DEFAULT_SENDER": "hoofnote@example.com",
        "TRUSTED_PROXY_COUNT": "1",
    }
