"""Connects Flask-JWT-Extended to sessions and to the contract's error shape."""

from typing import Any

from flask_jwt_extended import get_current_user

from hoofnote.api import render_error
from hoofnote.errors import ApiError
from hoofnote.extensions import jwt
from hoofnote.services.sessions import Caller, load_caller


@jwt.user_lookup_loader
def look_up_caller(_header: dict[str, Any], claims: dict[str, Any]) -> Caller:
    return load_caller(claims)


@jwt.unauthorized_loader
@jwt.invalid_token_loader
@jwt.expired_token_loader
def refuse_token(*_details: Any) -> tuple[dict[str, Any], int]:
    return render_error(ApiError("invalid_token", "The bearer token is missing, malformed or expired."))


def get_caller() -> Caller:
    """Return the authenticated caller of a view decorated with `jwt_required`."""
    caller: Caller = get_current_user()
    return caller
