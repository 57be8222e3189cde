"""Bearer authentication of views."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import g, request

from hoofnote.errors import ApiError
from hoofnote.services.sessions import Caller, load_caller


def require_session(view: Callable[..., Any]) -> Callable[..., Any]:
    """Used instead of `jwt_required`, which parses the token four times in every request."""

    @wraps(view)
    def authenticate_request(*args: Any, **kwargs: Any) -> Any:
        credentials = request.authorization
        if credentials is None or credentials.type != "bearer" or not credentials.token:
            raise ApiError("invalid_token", "The Authorization header has no bearer token.")
        g.caller = load_caller(credentials.token)
        return view(*args, **kwargs)

    return authenticate_request


def get_caller() -> Caller:
    """Return the authenticated caller of a view decorated with `require_session`."""
    caller: Caller = g.caller
    return caller
