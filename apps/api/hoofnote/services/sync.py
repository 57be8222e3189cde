"""Pages of changes, ordered by the user's revision counter."""

import re
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select, union_all

from hoofnote.errors import ApiError, build_field_error
from hoofnote.extensions import db, release_connection
from hoofnote.models.base import Base
from hoofnote.models.records import Tombstone
from hoofnote.services.record_deletion import build_tombstone_body
from hoofnote.services.record_types import OWNER_ID, RECORD_TYPES
from hoofnote.services.sessions import Caller

CURSOR_PATTERN = re.compile(r"([0-9a-f]{32})\.([0-9]{1,18})")
REVISION_TABLES = [
    *(record_type.table for record_type in RECORD_TYPES),
    Base.metadata.tables[Tombstone.__tablename__],
]

SELECT_PAGE_END = (
    union_all(
        *(
            select(table.c.revision)
            .where(table.c.user_id == OWNER_ID, table.c.revision > bindparam("since"))
            .order_by(table.c.revision)
            .limit(bindparam("page_size"))
            for table in REVISION_TABLES
        )
    )
    .order_by("revision")
    .offset(bindparam("last_index"))
    .limit(1)
)
SELECT_TOMBSTONES = select(Tombstone.table_name, Tombstone.id).where(
    Tombstone.user_id == OWNER_ID,
    Tombstone.revision > bindparam("since"),
    Tombstone.revision <= bindparam("until"),
)


def parse_cursor(cursor: str, epoch: UUID, head: int) -> int:
    if not cursor:
        return 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise build_field_error("since", "Not a cursor issued by this server.")
    if match[1] != epoch.hex or int(match[2]) > head:
        raise ApiError("cursor_expired", "since predates a database restore; upload all records again.")
    return int(match[2])


def find_page_end(user_id: UUID, since: int, head: int, limit: int) -> int:
    if head - since <= limit:
        return head
    parameters = {"owner_id": user_id, "since": since, "page_size": limit, "last_index": limit - 1}
    revision: int | None = db.session.connection().execute(SELECT_PAGE_END, parameters).scalar()
    return head if revision is None else min(revision, head)


def read_changes(user_id: UUID, since: int, until: int) -> dict[str, list[dict[str, Any]]]:
    changes: dict[str, list[dict[str, Any]]] = {record_type.table.name: [] for record_type in RECORD_TYPES}
    if since == until:
        return changes
    connection = db.session.connection()
    parameters = {"owner_id": user_id, "since": since, "until": until}
    for record_type in RECORD_TYPES:
        result = connection.execute(record_type.select_changes, parameters)
        keys = [str(key) for key in result.keys()]  # noqa: SIM118
        changes[record_type.table.name] = [dict(zip(keys, row, strict=True)) for row in result.all()]
    for table_name, record_id in connection.execute(SELECT_TOMBSTONES, parameters):
        changes[table_name].append(build_tombstone_body(record_id))
    return changes


def read_page(caller: Caller, cursor: str, limit: int) -> dict[str, Any]:
    # The counter was read before any record, so a write that commits meanwhile falls into a later page.
    head = caller.user.revision
    since = parse_cursor(cursor, caller.epoch, head)
    until = find_page_end(caller.user.id, since, head, limit)
    changes = read_changes(caller.user.id, since, until)
    # A commit, unlike the rollback at the request's end, lets psycopg keep its prepared statements.
    release_connection()
    return {
        **changes,
        "user": caller.user,
        "cursor": f"{caller.epoch.hex}.{until}",
        "has_more": until < head,
        "progress": until / head if head else 1,
        "server_time": datetime.now(UTC),
    }
