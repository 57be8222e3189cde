"""Reads, lists and deletes a user's files."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from hoofnote.adapters.external_services import get_external_services
from hoofnote.errors import ApiError
from hoofnote.extensions import db, release_connection
from hoofnote.models.files import StoredFile
from hoofnote.services.file_removal import HAS_CONTENT, record_removals, request_purge


def list_files(user_id: UUID, kind: str) -> Sequence[StoredFile]:
    query = select(StoredFile).filter_by(user_id=user_id, kind=kind).where(HAS_CONTENT)
    return db.session.scalars(query.order_by(StoredFile.created_at.desc())).all()


def read_file(user_id: UUID, file_id: UUID) -> tuple[StoredFile, bytes]:
    stored_file = db.session.get(StoredFile, (user_id, file_id))
    release_connection()
    if stored_file and stored_file.storage_key:
        content = get_external_services().file_storage.read_object(stored_file.storage_key)
        if content is not None:
            return stored_file, content
    raise ApiError("not_found", f"No file has id {file_id}.")


def delete_file(user_id: UUID, file_id: UUID) -> None:
    if record_removals(StoredFile.user_id == user_id, StoredFile.id == file_id):
        db.session.commit()
        request_purge()
