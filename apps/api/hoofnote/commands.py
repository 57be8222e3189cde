"""Flask commands for the operator."""

import click
from flask import Flask
from flask.cli import with_appcontext

from hoofnote.services.sync_epoch import rotate_epoch


@click.command("rotate-sync-epoch")
@with_appcontext
def rotate_sync_epoch() -> None:
    """Expire every sync cursor. Run after restoring a backup, so that phones upload what it lacks."""
    click.echo(f"The sync epoch is now {rotate_epoch()}.")


def register_commands(app: Flask) -> None:
    app.cli.add_command(rotate_sync_epoch)
