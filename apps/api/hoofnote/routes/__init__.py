from hoofnote.api import Api
from hoofnote.extensions import socketio
from hoofnote.routes import account, assistant, auth, health, records, sockets, sync
from hoofnote.schemas.records import STORED_SCHEMAS


def register_routes(api: Api) -> None:
    for schema in STORED_SCHEMAS:
        api.spec.components.schema(schema.__name__.removesuffix("Schema"), schema=schema)
    for module in (auth, account, records, sync, assistant, health):
        api.register_blueprint(module.blueprint)
    socketio.on_event("connect", sockets.accept_connection)
