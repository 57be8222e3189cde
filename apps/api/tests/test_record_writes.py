from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

import pytest
from sqlalchemy import text

from dev.processes import wait_until
from hoofnote.extensions import db
from hoofnote.services.record_deletion import delete_record
from hoofnote.services.record_types import HORSES
from hoofnote.services.revisions import lock_user
from tests.accounts import COLLECTIONS, format_instant, get_error

COUNT_BLOCKED_QUERIES = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.mark.parametrize(("path", "collection"), COLLECTIONS.items())
def test_put_returns_the_record_that_sync_serves(account, path, collection):
    record = account.put(path, horse_id=account.create("horses")).json
    assert record in account.pull()[collection]


def test_later_write_wins(account):
    horse_id = account.create("horses", updatedAt=format_instant(minutes=-1))
    assert account.put("horses", horse_id, name="Later").json["name"] == "Later"


def test_earlier_write_returns_the_stored_record(account):
    horse_id = account.create("horses", name="Stored")
    response = account.put("horses", horse_id, name="Earlier", updatedAt=format_instant(minutes=-1))
    assert response.json["name"] == "Stored"


def test_stored_record_wins_a_tie(account):
    updated_at = format_instant()
    horse_id = account.create("horses", name="Stored", updatedAt=updated_at)
    assert account.put("horses", horse_id, name="Tie", updatedAt=updated_at).json["name"] == "Stored"


def test_write_that_waits_for_the_lock_sees_what_committed_meanwhile(app, account):
    user_id, horse_id = UUID(account.user["id"]), account.create("horses")
    with ThreadPoolExecutor() as pool, app.app_context():
        lock_user(user_id)
        write = pool.submit(account.put, "horses", horse_id)
        wait_until(lambda: db.session.scalar(COUNT_BLOCKED_QUERIES))
        delete_record(user_id, HORSES, UUID(horse_id))
    assert write.result().json == {"id": horse_id, "deleted": True}


def test_omitted_field_keeps_its_value(account):
    horse_id = account.create("horses", breed="Connemara")
    assert account.put("horses", horse_id).json["breed"] == "Connemara"


def test_null_clears_a_field(account):
    horse_id = account.create("horses", breed="Connemara")
    assert account.put("horses", horse_id, breed=None).json["breed"] is None


def test_unknown_and_read_only_fields_are_ignored(account):
    record_id = str(uuid4())
    record = account.put("horses", record_id, id=str(uuid4()), deleted=True, nickname="June").json
    assert (record["id"], record["deleted"], "nickname" in record) == (record_id, False, False)


def test_cost_keeps_its_decimals(account):
    assert account.put("health-events", horse_id=account.create("horses"), cost=85.55).json["cost"] == 85.55


def test_timestamp_ahead_of_the_server_is_clock_skew(account):
    response = account.put("horses", updatedAt=format_instant(minutes=6))
    assert get_error(response) == (409, "clock_skew")
    assert response.json["serverTime"] <= format_instant()


def test_timestamp_within_the_skew_limit_is_not_clamped(account):
    updated_at = format_instant(minutes=4)
    assert account.put("horses", updatedAt=updated_at).json["updatedAt"] == updated_at


def test_child_of_an_unknown_horse_is_parent_missing(account):
    assert get_error(account.put("rides", horse_id=str(uuid4()))) == (409, "parent_missing")
