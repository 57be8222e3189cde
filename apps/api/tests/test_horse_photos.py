from datetime import timedelta

import pytest

from hoofnote.extensions import socketio
from hoofnote.models.files import StoredFile
from tests.accounts import format_instant
from tests.database import move_back
from tests.files import build_file_path, count_objects, create_photo, run_job, upload_photo


@pytest.fixture
def photo_uri(account, external_services):
    return create_photo(account)


@pytest.fixture
def horse_id(account, photo_uri):
    return account.create("horses", photoUri=photo_uri)


def test_deleting_the_horse_removes_its_photo(account, horse_id, external_services):
    account.request("DELETE", f"/horses/{horse_id}")
    assert count_objects(external_services) == 0


@pytest.mark.parametrize("new_uri", [None, build_file_path()], ids=["cleared", "replaced"])
def test_changing_the_photo_removes_the_previous_one(account, horse_id, external_services, new_uri):
    account.put("horses", horse_id, photoUri=new_uri)
    assert count_objects(external_services) == 0


@pytest.mark.parametrize("is_photo_sent", [True, False])
def test_other_edit_keeps_the_photo(account, horse_id, photo_uri, is_photo_sent):
    account.put("horses", horse_id, name="Atlas", **({"photoUri": photo_uri} if is_photo_sent else {}))
    assert account.request("GET", photo_uri).status_code == 200


def test_edit_that_loses_keeps_the_photo(account, horse_id, photo_uri):
    account.put("horses", horse_id, photoUri=None, updatedAt=format_instant(hours=-1))
    assert account.request("GET", photo_uri).status_code == 200


def test_photo_stays_while_another_horse_shows_it(account, horse_id, photo_uri):
    account.create("horses", photoUri=photo_uri)
    account.request("DELETE", f"/horses/{horse_id}")
    assert account.request("GET", photo_uri).status_code == 200


def test_offline_edit_naming_a_replaced_photo_keeps_the_new_one(account, horse_id, photo_uri):
    new_uri = create_photo(account)
    account.put("horses", horse_id, photoUri=new_uri)
    horse = account.put("horses", horse_id, name="Atlas", photoUri=photo_uri).json
    assert (horse["name"], horse["photoUri"]) == ("Atlas", new_uri)
    assert account.request("GET", new_uri).status_code == 200


def test_photo_arriving_after_its_horse_puts_the_horse_into_the_next_sync(account):
    photo_uri = build_file_path()
    horse_id = account.create("horses", photoUri=photo_uri)
    cursor = account.pull()["cursor"]
    upload_photo(account, photo_uri)
    assert [horse["id"] for horse in account.pull(since=cursor)["horses"]] == [horse_id]


def test_upload_notifies_the_other_devices(app, account):
    socket = socketio.test_client(app, auth={"token": account.token})
    create_photo(account)
    assert [event["name"] for event in socket.get_received()] == ["revision"]


def test_only_a_photo_without_a_horse_expires(app, account, horse_id, photo_uri):
    unused_uri = create_photo(account)
    move_back(app, StoredFile.created_at, timedelta(days=31))
    run_job(app, "remove_expired_files")
    assert [account.request("GET", uri).status_code for uri in (photo_uri, unused_uri)] == [200, 404]


@pytest.mark.parametrize("value", ["file:///photo.jpg", "https://example.com/photo.jpg", "/files/1"])
def test_photo_uri_must_be_a_file_path(account, value):
    assert list(account.put("horses", photoUri=value).json["fieldErrors"]) == ["photoUri"]
