"""Removes files in two steps: a transaction records the storage keys, then a job deletes the objects."""

from datetime import UTC, datetime

from flask import current_app
from sqlalchemy import ColumnElement, Text, cast, delete, exists, func, insert, select, update

from hoofnote.adapters.external_services import get_external_services
from hoofnote.errors import ServiceUnavailableError
from hoofnote.extensions import db
from hoofnote.models.files import FILE_PATH_PREFIX, RETENTION_PERIOD, FileRemoval, StoredFile
from hoofnote.models.records import Horse

HAS_CONTENT = StoredFile.storage_key.is_not(None)
FILE_PATH = FILE_PATH_PREFIX + cast(StoredFile.id, Text)
IS_HORSE_PHOTO = exists().where(Horse.user_id == StoredFile.user_id, Horse.photo_uri == FILE_PATH)


def record_removals(*conditions: ColumnElement[bool]) -> int:
    """Mark the files that meet `conditions` as removed and return their count. The caller commits."""
    query = select(StoredFile.storage_key).where(HAS_CONTENT, *conditions).with_for_update()
    keys = db.session.scalars(query).all()
    if keys:
        due_at = datetime.now(UTC)
        db.session.execute(insert(FileRemoval), [{"storage_key": key, "due_at": due_at} for key in keys])
        is_removed = StoredFile.storage_key.in_(keys)
        db.session.execute(update(StoredFile).where(is_removed, *conditions).values(storage_key=None))
    return len(keys)


def request_purge() -> None:
    """Call after the commit. If the job cannot be queued, its next scheduled run does the work."""
    try:
        get_external_services().job_runner.enqueue_job("purge_removed_files")
    except ServiceUnavailableError:
        current_app.logger.warning("purge_removed_files was not queued and is left to its schedule.")


def purge_removed_files() -> None:
    """Delete each due object, then its row, so that an interrupted run loses track of none."""
    storage = get_external_services().file_storage
    due_keys = select(FileRemoval.storage_key).where(FileRemoval.due_at <= datetime.now(UTC))
    for key in db.session.scalars(due_keys).all():
        storage.delete_object(key)
        db.session.execute(delete(FileRemoval).filter_by(storage_key=key))
        db.session.commit()


def remove_expired_files() -> None:
    """Remove exports, and photos that no horse shows, once they are older than RETENTION_PERIOD."""
    is_expired = StoredFile.created_at < func.now() - RETENTION_PERIOD
    is_unused = (StoredFile.kind == "export") | (HAS_CONTENT & ~IS_HORSE_PHOTO)
    keys = db.session.scalars(
        delete(StoredFile).where(is_expired, is_unused).returning(StoredFile.storage_key)
    ).all()
    db.session.add_all(FileRemoval(storage_key=key, due_at=datetime.now(UTC)) for key in keys if key)
    db.session.commit()
    purge_removed_files()
