from hoofnote.api import Api
from hoofnote.extensions import socketio
from hoofnote.routes import (
    account,
    assistant,
    auth,
    entitlements,
    files,
    health,
    passwords,
    platform_sign_in,
    records,
    sockets,
    sync,
)
from hoofnote.schemas.records import STORED_SCHEMAS


def register_routes(api: Api) -> None:
    for schema in STORED_SCHEMAS:
        api.spec.components.schema(schema.__name__.removesuffix("Schema"), schema=schema)
    for module in (
        auth,
        platform_sign_in,
        passwords,
        account,
        records,
        sync,
        files,
        entitlements,
        assistant,
        health,
    ):
        api.register_blueprint(module.blueprint)
    socketio.on_event("connect", sockets.accept_connection)
