"""Flask extension instances, bound to an application in `create_app`."""

from flask import request
from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from hoofnote.models.base import Base

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
jwt = JWTManager()
limiter = Limiter(get_remote_address)
socketio = SocketIO()


@limiter.request_filter
def is_sync_request() -> bool:
    """Sync has no rate limit, and skips the limiter's lookups and its probes of an unreachable Redis."""
    return request.blueprint in ("records", "sync")


def release_connection() -> None:
    """End the transaction before slow I/O, so that its connection returns to the pool meanwhile."""
    db.session.commit()
