"""Validates and stores horse photos and CSV exports."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import delete, func, select

from hoofnote.adapters.external_services import get_external_services
from hoofnote.errors import ApiError, build_field_error
from hoofnote.extensions import db
from hoofnote.models.files import FileRemoval, StoredFile
from hoofnote.models.user import User
from hoofnote.services.file_removal import HAS_CONTENT, record_removals, request_purge
from hoofnote.services.horse_photos import restamp_horses
from hoofnote.services.photo_encoding import reencode_photo
from hoofnote.services.plans import require_pro
from hoofnote.services.revisions import commit_revision, lock_user, reserve_revisions

PHOTO_MEDIA_TYPES = ("image/jpeg", "image/png", "image/webp")
EXPORT_MEDIA_TYPE = "text/csv"
ABANDONED_UPLOAD_DELAY = timedelta(hours=1)


@dataclass(frozen=True)
class Upload:
    kind: str
    name: str | None
    content: bytes


def validate_upload(user: User, media_type: str, name: str | None, content: bytes) -> Upload:
    if media_type in PHOTO_MEDIA_TYPES:
        return Upload("photo", None, reencode_photo(content))
    if media_type != EXPORT_MEDIA_TYPE:
        media_types = ", ".join((*PHOTO_MEDIA_TYPES, EXPORT_MEDIA_TYPE))
        raise ApiError("unsupported_file", f"Content-Type must be one of: {media_types}.")
    require_pro(user)
    if name is None:
        raise build_field_error("name", "Required for text/csv.")
    try:
        content.decode()
    except UnicodeDecodeError:
        raise ApiError("unsupported_file", "The body is not UTF-8 text.") from None
    return Upload("export", name, content)


def require_storage_space(user_id: UUID, file_id: UUID, upload: Upload) -> None:
    """Each kind has its own quota, so that exports never crowd out photos."""
    file_count, byte_count = db.session.execute(
        select(func.count(), func.coalesce(func.sum(StoredFile.byte_count), 0))
        .where(StoredFile.user_id == user_id, StoredFile.kind == upload.kind)
        .where(StoredFile.id != file_id, HAS_CONTENT)
    ).one()
    max_files, max_bytes = current_app.config["FILE_QUOTA_COUNT"], current_app.config["FILE_QUOTA_BYTES"]
    if file_count >= max_files or byte_count + len(upload.content) > max_bytes:
        message = f"An account may store {max_files} files and {max_bytes} bytes of kind {upload.kind}."
        raise ApiError("storage_limit_reached", message)


def write_content(user_id: UUID, content: bytes) -> str:
    """Store `content` under a new key, whose removal stays scheduled until a file row claims it."""
    key = f"{user_id}/{uuid4()}"
    db.session.add(FileRemoval(storage_key=key, due_at=datetime.now(UTC) + ABANDONED_UPLOAD_DELAY))
    db.session.commit()
    get_external_services().file_storage.write_object(key, content)
    return key


def store_file(user_id: UUID, file_id: UUID, upload: Upload) -> StoredFile:
    # The first check spares the storage a refused upload; the second, under the lock, is exact.
    require_storage_space(user_id, file_id, upload)
    key = write_content(user_id, upload.content)
    lock_user(user_id)
    require_storage_space(user_id, file_id, upload)

    replaced_count = record_removals(StoredFile.user_id == user_id, StoredFile.id == file_id)
    db.session.execute(delete(FileRemoval).filter_by(storage_key=key))
    stored_file = StoredFile(
        user_id=user_id,
        id=file_id,
        kind=upload.kind,
        name=upload.name,
        byte_count=len(upload.content),
        created_at=datetime.now(UTC),
        storage_key=key,
    )
    db.session.merge(stored_file)
    restamp_horses(user_id, file_id)
    commit_revision(user_id, reserve_revisions(user_id))
    if replaced_count:
        request_purge()
    return stored_file
