"""Last-write-wins upserts."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import Executable

from hoofnote.errors import ApiError
from hoofnote.extensions import db
from hoofnote.models.user import User
from hoofnote.services.file_removal import request_purge
from hoofnote.services.horse_photos import get_photo_uri, is_photo_removed, release_photo
from hoofnote.services.plans import require_free_slot
from hoofnote.services.record_deletion import build_tombstone_body, insert_tombstones
from hoofnote.services.record_timestamps import check_timestamps
from hoofnote.services.record_types import RecordType
from hoofnote.services.revisions import commit_revision, reserve_revisions


def fetch_record(statement: Executable, parameters: dict[str, Any]) -> dict[str, Any]:
    return dict(db.session.connection().execute(statement, parameters).mappings().one())


def reserve_revision_with_state(
    user: User, record_type: RecordType, parameters: dict[str, Any]
) -> tuple[int, Mapping[Any, Any]]:
    """Lock the user's row, and return the next revision and the record's state under that lock.

    A statement sees nothing that commits while it waits for a lock. One statement therefore does both only
    if the counter still has its value from `user`, which proves that no record has changed since.
    """
    result = db.session.connection().execute(
        record_type.increment_revision_with_state, {**parameters, "expected_revision": user.revision}
    )
    if state := result.mappings().first():
        return user.revision + 1, state
    revision = reserve_revisions(user.id)
    return revision, fetch_record(record_type.select_state, parameters)


def drop_ignored_values(user_id: UUID, values: dict[str, Any], is_parent_deleted: bool) -> dict[str, Any]:
    """An edit made offline may name a horse or a photo that is gone; the stored reference then stays."""
    ignored_names = {"created_at"}
    if is_parent_deleted:
        ignored_names.add("horse_id")
    if is_photo_removed(user_id, values.get("photo_uri")):
        ignored_names.add("photo_uri")
    return {name: value for name, value in values.items() if name not in ignored_names}


def put_record(
    user: User, record_type: RecordType, record_id: UUID, values: dict[str, Any]
) -> dict[str, Any]:
    """Store `values` unless a later write or a delete wins, and return the winner.

    A path that writes nothing does not commit, which releases its reserved revision.
    """
    check_timestamps(values)
    target = {"owner_id": user.id, "record_id": record_id}
    revision, state = reserve_revision_with_state(
        user, record_type, {**target, "parent_id": values.get("horse_id")}
    )
    is_new = state["stored_updated_at"] is None

    if state["is_deleted"]:
        return build_tombstone_body(record_id)
    if not is_new and values["updated_at"] <= state["stored_updated_at"]:
        return fetch_record(record_type.select_one, target)
    if not state["parent_exists"] and not state["is_parent_deleted"]:
        raise ApiError("parent_missing", f"No horse has horseId {values['horse_id']}.")

    previous_photo_uri = get_photo_uri(user.id, record_id) if "photo_uri" in values else None
    if is_new and state["is_parent_deleted"]:
        insert_tombstones(user.id, [(record_type, record_id)], revision)
        record = build_tombstone_body(record_id)
    elif is_new:
        require_free_slot(user, record_type, values["created_at"])
        row = {**values, "user_id": user.id, "id": record_id, "revision": revision}
        record = fetch_record(record_type.insert_one, row)
    else:
        changes = drop_ignored_values(user.id, values, state["is_parent_deleted"])
        record = fetch_record(record_type.update_one, {**target, **changes, "revision": revision})
    is_purge_due = release_photo(user.id, previous_photo_uri)
    commit_revision(user.id, revision)
    if is_purge_due:
        request_purge()
    return record
