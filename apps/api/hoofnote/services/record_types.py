"""What distinguishes the four record types, and the statements built once for each."""

from typing import Any

from sqlalchemy import ColumnElement, Exists, Table, bindparam, exists, false, insert, select, true, update

from hoofnote.models.base import Base
from hoofnote.models.records import HealthEvent, Horse, Provider, Record, Ride, Tombstone
from hoofnote.models.user import User
from hoofnote.schemas.base import convert_to_camel_case

OWNER_ID: ColumnElement[Any] = bindparam("owner_id")
RECORD_ID: ColumnElement[Any] = bindparam("record_id")
PARENT_ID: ColumnElement[Any] = bindparam("parent_id")


def build_tombstone_check(table_name: str, record_id: ColumnElement[Any]) -> Exists:
    return exists().where(
        Tombstone.user_id == OWNER_ID, Tombstone.table_name == table_name, Tombstone.id == record_id
    )


class RecordType:
    def __init__(self, model: type[Record], free_limit: int | None) -> None:
        table: Table = Base.metadata.tables[model.__tablename__]
        self.table = table
        self.free_limit = free_limit
        self.has_horse = "horse_id" in table.c

        # Labelled with their JSON keys, so that a row is a response body without further conversion.
        json_columns = [
            *(
                column.label(convert_to_camel_case(column.name))
                for column in table.c
                if column.name not in ("user_id", "revision")
            ),
            false().label("deleted"),
        ]
        is_target = (table.c.user_id == OWNER_ID) & (table.c.id == RECORD_ID)
        parent_exists = exists().where(Horse.user_id == OWNER_ID, Horse.id == PARENT_ID)

        state_columns = (
            select(table.c.updated_at).where(is_target).scalar_subquery().label("stored_updated_at"),
            build_tombstone_check(table.name, RECORD_ID).label("is_deleted"),
            (parent_exists if self.has_horse else true()).label("parent_exists"),
            build_tombstone_check(Horse.__tablename__, PARENT_ID).label("is_parent_deleted"),
        )
        self.select_state = select(*state_columns)
        self.increment_revision_with_state = (
            update(User)
            .where(User.id == OWNER_ID, User.revision == bindparam("expected_revision"))
            .values(revision=User.revision + 1)
            .returning(*state_columns)
        )
        self.select_one = select(*json_columns).where(is_target)
        self.select_changes = select(*json_columns).where(
            table.c.user_id == OWNER_ID,
            table.c.revision > bindparam("since"),
            table.c.revision <= bindparam("until"),
        )
        self.insert_one = insert(table).returning(*json_columns)
        self.update_one = update(table).where(is_target).returning(*json_columns)


HORSES = RecordType(Horse, free_limit=2)
RIDES = RecordType(Ride, free_limit=15)
HEALTH_EVENTS = RecordType(HealthEvent, free_limit=10)
PROVIDERS = RecordType(Provider, free_limit=None)
RECORD_TYPES = (HORSES, RIDES, HEALTH_EVENTS, PROVIDERS)
