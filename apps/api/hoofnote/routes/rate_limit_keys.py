"""What a rate limit counts by, where that is not the client's address alone."""

from flask import request

from hoofnote.routes.authentication import get_caller
from hoofnote.schemas.fields import MAX_EMAIL_LENGTH


def get_email_key() -> str:
    body = request.get_json(silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return f"email:{email.strip().lower()[:MAX_EMAIL_LENGTH] if isinstance(email, str) else ''}"


def get_address_and_email_key() -> str:
    return f"{request.remote_addr}:{get_email_key()}"


def get_user_key() -> str:
    return str(get_caller().user.id)
