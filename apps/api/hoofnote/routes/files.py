from collections.abc import Sequence
from io import BytesIO
from typing import Any
from uuid import UUID

from flask import Response, request, send_file

from hoofnote.api import Blueprint, read_body
from hoofnote.extensions import limiter, release_connection
from hoofnote.models.files import StoredFile
from hoofnote.routes.authentication import get_caller, require_session
from hoofnote.routes.rate_limit_keys import get_user_key
from hoofnote.schemas.files import FileListQuerySchema, StoredFileSchema, UploadQuerySchema
from hoofnote.services import file_uploads, files
from hoofnote.services.file_uploads import EXPORT_MEDIA_TYPE, PHOTO_MEDIA_TYPES

MAX_FILE_BYTES = 10 * 1024 * 1024
MEDIA_TYPE_BY_KIND = {"photo": "image/jpeg", "export": EXPORT_MEDIA_TYPE}

blueprint = Blueprint("files", __name__, url_prefix="/files")


def describe_binary_content(*media_types: str) -> dict[str, Any]:
    return {media_type: {"schema": {"type": "string", "format": "binary"}} for media_type in media_types}


@blueprint.get("")
@require_session
@blueprint.arguments(FileListQuerySchema, location="query")
@blueprint.response(200, StoredFileSchema(many=True))
def list_files(query: dict[str, str]) -> Sequence[StoredFile]:
    """List the user's files of one kind, newest first."""
    return files.list_files(get_caller().user.id, query["kind"])


@blueprint.put("/<uuid:id>")
@require_session
@limiter.limit("300 per hour", key_func=get_user_key)
@blueprint.doc(
    requestBody={"required": True, "content": describe_binary_content(*PHOTO_MEDIA_TYPES, EXPORT_MEDIA_TYPE)}
)
@blueprint.arguments(UploadQuerySchema, location="query")
@blueprint.response(200, StoredFileSchema)
def put_file(query: dict[str, str], id: UUID) -> StoredFile:
    """Store a photo, or with the pro plan a CSV export, replacing any file with this id."""
    user = get_caller().user
    release_connection()
    upload = file_uploads.validate_upload(
        user, request.mimetype, query.get("name"), read_body(MAX_FILE_BYTES)
    )
    return file_uploads.store_file(user.id, id, upload)


@blueprint.get("/<uuid:id>")
@require_session
@blueprint.doc(
    responses={200: {"description": "OK", "content": describe_binary_content(*MEDIA_TYPE_BY_KIND.values())}}
)
def get_file(id: UUID) -> Response:
    """Download a photo as JPEG, or an export as it was uploaded."""
    stored_file, content = files.read_file(get_caller().user.id, id)
    response = send_file(
        BytesIO(content),
        MEDIA_TYPE_BY_KIND[stored_file.kind],
        as_attachment=stored_file.name is not None,
        download_name=stored_file.name,
        conditional=False,
    )
    response.cache_control.private = True
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


@blueprint.delete("/<uuid:id>")
@require_session
@blueprint.response(204)
def delete_file(id: UUID) -> None:
    """Delete a file. An unknown id is not an error."""
    files.delete_file(get_caller().user.id, id)
