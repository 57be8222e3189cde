"""Keeps a horse's `photo_uri` and its file in step. Callers hold the user's row lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update

from hoofnote.extensions import db
from hoofnote.models.files import FILE_PATH_PREFIX, StoredFile
from hoofnote.models.records import Horse
from hoofnote.services.file_removal import HAS_CONTENT, IS_HORSE_PHOTO, record_removals
from hoofnote.services.revisions import reserve_revisions


def match_photo(user_id: UUID, photo_uri: str) -> ColumnElement[bool]:
    file_id = UUID(photo_uri.removeprefix(FILE_PATH_PREFIX))
    return (StoredFile.user_id == user_id) & (StoredFile.id == file_id) & (StoredFile.kind == "photo")


def get_photo_uri(user_id: UUID, horse_id: UUID) -> str | None:
    return db.session.scalar(select(Horse.photo_uri).filter_by(user_id=user_id, id=horse_id))


def is_photo_removed(user_id: UUID, photo_uri: str | None) -> bool:
    if photo_uri is None:
        return False
    return bool(db.session.scalar(select(exists().where(match_photo(user_id, photo_uri), ~HAS_CONTENT))))


def release_photo(user_id: UUID, photo_uri: str | None) -> bool:
    """Record the removal of the photo unless a horse still shows it. Return whether a purge is due."""
    return photo_uri is not None and record_removals(match_photo(user_id, photo_uri), ~IS_HORSE_PHOTO) > 0


def restamp_horses(user_id: UUID, file_id: UUID) -> None:
    """Put the horses that show `file_id` into the next sync, for devices that pulled them before it came."""
    query = select(Horse.id).filter_by(user_id=user_id, photo_uri=f"{FILE_PATH_PREFIX}{file_id}")
    for horse_id in db.session.scalars(query).all():
        statement = update(Horse).filter_by(user_id=user_id, id=horse_id)
        db.session.execute(statement.values(revision=reserve_revisions(user_id)))
