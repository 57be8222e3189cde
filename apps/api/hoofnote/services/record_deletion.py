"""Final deletes: a record is replaced by a tombstone without content."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import delete, insert, select

from hoofnote.extensions import db
from hoofnote.models.records import Tombstone
from hoofnote.services.file_removal import request_purge
from hoofnote.services.horse_photos import get_photo_uri, release_photo
from hoofnote.services.record_types import HEALTH_EVENTS, HORSES, RIDES, RecordType
from hoofnote.services.revisions import commit_revision, reserve_revisions

RecordKey = tuple[RecordType, UUID]


def build_tombstone_body(record_id: UUID) -> dict[str, Any]:
    return {"id": record_id, "deleted": True}


def insert_tombstones(user_id: UUID, keys: Sequence[RecordKey], first_revision: int) -> None:
    rows = [
        {"user_id": user_id, "table_name": record_type.table.name, "id": record_id, "revision": revision}
        for revision, (record_type, record_id) in enumerate(keys, start=first_revision)
    ]
    db.session.execute(insert(Tombstone), rows)


def list_children(user_id: UUID, horse_id: UUID) -> list[RecordKey]:
    return [
        (child_type, child_id)
        for child_type in (RIDES, HEALTH_EVENTS)
        for child_id in db.session.scalars(
            select(child_type.table.c.id).filter_by(user_id=user_id, horse_id=horse_id)
        )
    ]


def delete_record(user_id: UUID, record_type: RecordType, record_id: UUID) -> None:
    """An unknown `record_id` also gets a tombstone, so that a delayed PUT cannot revive it."""
    first_revision = reserve_revisions(user_id)
    if db.session.get(Tombstone, (user_id, record_type.table.name, record_id)):
        return
    children = list_children(user_id, record_id) if record_type is HORSES else []
    photo_uri = get_photo_uri(user_id, record_id) if record_type is HORSES else None
    last_revision = reserve_revisions(user_id, len(children))
    # Children take the earlier revisions, so that no sync page leaves one without its horse.
    insert_tombstones(user_id, [*children, (record_type, record_id)], first_revision)
    db.session.execute(delete(record_type.table).filter_by(user_id=user_id, id=record_id))
    is_purge_due = release_photo(user_id, photo_uri)
    commit_revision(user_id, last_revision)
    if is_purge_due:
        request_purge()
