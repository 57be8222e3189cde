"""Last-write-wins upserts."""

from typing import Any
from uuid import UUID

from sqlalchemy import Executable

from hoofnote.errors import ApiError
from hoofnote.extensions import db
from hoofnote.models.user import User
from hoofnote.services.plans import require_free_slot
from hoofnote.services.record_deletion import build_tombstone_body, insert_tombstones
from hoofnote.services.record_timestamps import check_timestamps
from hoofnote.services.record_types import RecordType
from hoofnote.services.revisions import commit_revision, reserve_revisions


def fetch_record(statement: Executable, parameters: dict[str, Any]) -> dict[str, Any]:
    return dict(db.session.connection().execute(statement, parameters).mappings().one())


def put_record(
    user: User, record_type: RecordType, record_id: UUID, values: dict[str, Any]
) -> dict[str, Any]:
    """Store `values` unless a later write or a delete wins, and return the winner.

    A path that writes nothing does not commit, which releases its reserved revision.
    """
    check_timestamps(values)
    revision = reserve_revisions(user.id)
    target = {"owner_id": user.id, "record_id": record_id}
    state = fetch_record(record_type.select_state, {**target, "parent_id": values.get("horse_id")})
    is_new = state["stored_updated_at"] is None

    if state["is_deleted"]:
        return build_tombstone_body(record_id)
    if not is_new and values["updated_at"] <= state["stored_updated_at"]:
        return fetch_record(record_type.select_one, target)
    if not state["parent_exists"] and not state["is_parent_deleted"]:
        raise ApiError("parent_missing", f"No horse has horseId {values['horse_id']}.")

    if is_new and state["is_parent_deleted"]:
        insert_tombstones(user.id, [(record_type, record_id)], revision)
        record = build_tombstone_body(record_id)
    elif is_new:
        require_free_slot(user, record_type, values["created_at"])
        row = {**values, "user_id": user.id, "id": record_id, "revision": revision}
        record = fetch_record(record_type.insert_one, row)
    else:
        ignored_names = ("created_at", "horse_id") if state["is_parent_deleted"] else ("created_at",)
        changes = {name: value for name, value in values.items() if name not in ignored_names}
        record = fetch_record(record_type.update_one, {**target, **changes, "revision": revision})
    commit_revision(user.id, revision)
    return record
