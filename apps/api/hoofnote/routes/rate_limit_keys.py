"""What a rate limit counts by, where that is not the client's address alone."""

from flask import request
from werkzeug.exceptions import HTTPException

from hoofnote.api import read_json_body
from hoofnote.routes.authentication import get_caller
from hoofnote.schemas.fields import MAX_EMAIL_LENGTH


def get_email_key() -> str:
    try:
        body = read_json_body()
    except HTTPException:
        # Flask-Limiter treats any exception as a storage outage, and would switch to empty in-memory counts.
        body = None
    email = body.get("email") if isinstance(body, dict) else None
    return f"email:{email.strip().lower()[:MAX_EMAIL_LENGTH] if isinstance(email, str) else ''}"


def get_address_and_email_key() -> str:
    return f"{request.remote_addr}:{get_email_key()}"


def get_user_key() -> str:
    return str(get_caller().user.id)
