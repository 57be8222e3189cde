"""The development entry point: `python -m dev.serve`."""

import logging
import signal
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import click
from flask import Flask

from dev.application import create_app
from dev.database import create_temporary_database
from dev.prepare import migrate_and_seed
from dev.stand_ins import InProcessJobRunner
from hoofnote.tasks.jobs import INTERVAL_BY_JOB


def run_scheduled_jobs(app: Flask) -> None:
    """A development server is restarted often, so one run at its start stands in for Celery beat."""
    with app.app_context():
        for name in INTERVAL_BY_JOB:
            InProcessJobRunner().enqueue_job(name)


def run_server(app: Flask, host: str, port: int) -> None:
    """`socketio.run` makes the same call, after a warning about production if stdin is not a terminal."""
    # debug=False also overrides FLASK_DEBUG: the debugger would run code for anyone on the network.
    app.run(host, port, debug=False)


@click.command()
@click.option("--port", default=8000)
@click.option(
    "--temporary", is_flag=True, help="For tests: a throwaway database, loopback only, no rate limits."
)
def serve_api(port: int, temporary: bool) -> None:
    if not temporary:
        app = create_app()
        run_scheduled_jobs(app)
        run_server(app, "0.0.0.0", port)
        return
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    # Exit through the `with` block, which drops the database and the files.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with create_temporary_database() as url, TemporaryDirectory() as directory:
        app = create_app(
            Path(directory),
            SQLALCHEMY_DATABASE_URI=url,
            RATELIMIT_ENABLED=False,
            PASSWORD_HASH_METHOD="pbkdf2:sha256:1",
        )
        migrate_and_seed(app)
        run_server(app, "127.0.0.1", port)


if __name__ == "__main__":
    serve_api()
