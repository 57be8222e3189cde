"""Socket.IO connections. A device joins its user's room and receives only revision numbers."""

from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import join_room
from jwt import PyJWTError

from hoofnote.errors import ApiError
from hoofnote.services.sessions import load_caller


def accept_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        caller = load_caller(decode_token(token))
    except (ApiError, JWTExtendedException, PyJWTError):
        return False
    join_room(str(caller.user.id))
    return True
