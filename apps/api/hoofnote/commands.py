"""Flask commands for the operator."""

from datetime import timedelta

import click
from flask import Flask
from flask.cli import with_appcontext

from hoofnote.models.user import User
from hoofnote.services import entitlements
from hoofnote.services.accounts import find_user
from hoofnote.services.sync_epoch import rotate_epoch


def get_user(email: str) -> User:
    user = find_user(email.strip().lower())
    if user is None:
        raise click.ClickException(f"No account has the email {email}.")
    return user


@click.command("grant-pro")
@click.argument("email")
@click.option("--days", type=click.IntRange(1, 36_500), required=True, help="Added to any remaining time.")
@with_appcontext
def grant_pro(email: str, days: int) -> None:
    """Give the account with EMAIL the pro plan."""
    user = get_user(email)
    entitlements.extend_pro(user, timedelta(days=days))
    click.echo(f"{user.email} has Pro until {user.pro_expires_at:%Y-%m-%d %H:%M} UTC.")


@click.command("revoke-pro")
@click.argument("email")
@with_appcontext
def revoke_pro(email: str) -> None:
    """End the pro plan of the account with EMAIL now."""
    user = get_user(email)
    entitlements.revoke_pro(user)
    click.echo(f"{user.email} has the free plan.")


@click.command("rotate-sync-epoch")
@with_appcontext
def rotate_sync_epoch() -> None:
    """Expire every sync cursor. Run after restoring a backup, so that phones upload what it lacks."""
    click.echo(f"The sync epoch is now {rotate_epoch()}.")


def register_commands(app: Flask) -> None:
    for command in (grant_pro, revoke_pro, rotate_sync_epoch):
        app.cli.add_command(command)
