from uuid import uuid4

import pytest


def build_tombstone(record_id):
    return {"id": record_id, "deleted": True}


def test_repeated_delete_changes_nothing(account):
    horse_id = account.create("horses")
    account.request("DELETE", f"/horses/{horse_id}")
    cursor = account.pull()["cursor"]
    assert account.request("DELETE", f"/horses/{horse_id}").status_code == 204
    assert account.pull()["cursor"] == cursor


def test_delete_wins_over_a_later_write(account):
    horse_id = account.create("horses")
    account.request("DELETE", f"/horses/{horse_id}")
    assert account.put("horses", horse_id).json == build_tombstone(horse_id)


def test_delete_wins_over_a_delayed_create(account):
    horse_id = str(uuid4())
    assert account.request("DELETE", f"/horses/{horse_id}").status_code == 204
    assert account.put("horses", horse_id).json == build_tombstone(horse_id)


def test_deleting_a_horse_leaves_tombstones_for_its_children(account):
    horse_id = account.create("horses")
    ride_id, event_id = account.create("rides", horse_id), account.create("health-events", horse_id)
    account.request("DELETE", f"/horses/{horse_id}")
    page = account.pull()
    assert page["horses"] + page["rides"] + page["healthEvents"] == [
        build_tombstone(record_id) for record_id in (horse_id, ride_id, event_id)
    ]


@pytest.mark.parametrize("path", ["rides", "health-events"])
def test_new_child_of_a_deleted_horse_is_a_tombstone(account, path):
    horse_id = account.create("horses")
    account.request("DELETE", f"/horses/{horse_id}")
    assert account.put(path, horse_id=horse_id).json["deleted"] is True


def test_move_to_a_deleted_horse_is_ignored_and_other_edits_are_kept(account):
    kept_id, deleted_id = account.create("horses"), account.create("horses")
    ride_id = account.create("rides", kept_id)
    account.request("DELETE", f"/horses/{deleted_id}")
    ride = account.put("rides", ride_id, deleted_id, rating=3).json
    assert (ride["horseId"], ride["rating"]) == (kept_id, 3)


def test_deleting_a_provider_keeps_its_events(account):
    provider_id = account.create("providers")
    event = account.put("health-events", horse_id=account.create("horses"), providerId=provider_id).json
    account.request("DELETE", f"/providers/{provider_id}")
    assert account.pull()["healthEvents"] == [event]
