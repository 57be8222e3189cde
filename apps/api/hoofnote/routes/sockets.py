"""Socket.IO connections. A device joins its user's room and receives only revision numbers."""

from flask_socketio import join_room

from hoofnote.errors import ApiError
from hoofnote.services.sessions import load_caller


def accept_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        caller = load_caller(token)
    except ApiError:
        return False
    join_room(str(caller.user.id))
    return True
