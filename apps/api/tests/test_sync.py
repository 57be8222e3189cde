from concurrent.futures import ThreadPoolExecutor

import pytest

from hoofnote.extensions import socketio
from tests.accounts import COLLECTIONS, get_error, sign_up


def list_ids(page):
    return [record["id"] for collection in COLLECTIONS.values() for record in page[collection]]


def pull_all_pages(account, since="", limit=1000):
    pages = [account.pull(since=since, limit=limit)]
    while pages[-1]["hasMore"]:
        pages.append(account.pull(since=pages[-1]["cursor"], limit=limit))
    return pages


def test_cursor_returns_only_later_changes(account):
    account.create("horses")
    cursor = account.pull()["cursor"]
    provider_id = account.create("providers")
    assert list_ids(account.pull(since=cursor)) == [provider_id]


def test_pages_split_a_cascade(account):
    horse_id = account.create("horses")
    ride_ids = [account.create("rides", horse_id) for _ in range(4)]
    account.request("DELETE", f"/horses/{horse_id}")
    pages = pull_all_pages(account, limit=2)
    assert [len(list_ids(page)) for page in pages] == [2, 2, 1]
    assert {record_id for page in pages for record_id in list_ids(page)} == {horse_id, *ride_ids}


def test_progress_rises_to_one(account):
    for _ in range(4):
        account.create("providers")
    assert [page["progress"] for page in pull_all_pages(account, limit=2)] == [0.5, 1]


def test_pulls_during_concurrent_writes_miss_nothing(account):
    pages = [account.pull()]
    with ThreadPoolExecutor(6) as executor:
        writes = [executor.submit(account.create, "providers") for _ in range(120)]
        while not all(write.done() for write in writes):
            pages.append(account.pull(since=pages[-1]["cursor"], limit=7))
    pages += pull_all_pages(account, pages[-1]["cursor"])
    pulled_ids = [record_id for page in pages for record_id in list_ids(page)]
    assert sorted(pulled_ids) == sorted(write.result() for write in writes)


@pytest.mark.parametrize("query", [{"since": "yesterday"}, {"limit": 0}, {"limit": 5001}])
def test_invalid_query_is_refused(account, query):
    assert list(account.pull(**query)["fieldErrors"]) == list(query)


def test_rotating_the_epoch_expires_cursors(app, account):
    cursor = account.pull()["cursor"]
    app.test_cli_runner().invoke(args=["rotate-sync-epoch"])
    assert get_error(account.request("GET", f"/sync?since={cursor}")) == (409, "cursor_expired")


def test_write_sends_only_the_revision_to_the_users_sockets(app, account):
    socket = socketio.test_client(app, auth={"token": account.token})
    account.create("horses")
    assert [(event["name"], event["args"]) for event in socket.get_received()] == [
        ("revision", [{"revision": 1}])
    ]


def test_write_sends_nothing_to_another_users_sockets(app, client, account):
    socket = socketio.test_client(app, auth={"token": sign_up(client).token})
    account.create("horses")
    assert socket.get_received() == []


@pytest.mark.parametrize("auth", [None, {}, {"token": 5}, {"token": "invalid"}, {"token": ""}])
def test_socket_without_a_valid_token_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()
