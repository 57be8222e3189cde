from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from uuid import uuid4

import pytest
import requests

from dev.processes import wait_until
from tests.accounts import get_error, log_in
from tests.deployment.clients import DeviceSocket, wait_for_reset_code
from tests.files import build_file_path, create_photo, upload_photo
from tests.test_passwords import confirm_reset, request_reset

UNAVAILABLE = (503, "service_unavailable")
COUNT_BLOCKED_QUERIES = "SELECT count(*) FROM pg_locks WHERE relation = 'horses'::regclass AND NOT granted"


def list_ids(account, collection):
    return {record["id"] for record in account.pull()[collection] if not record["deleted"]}


def test_api_killed_mid_write_keeps_acknowledged_writes_and_no_partial_one(deployment, account):
    horse_id = account.create("horses")
    ride_id = account.create("rides", horse_id)
    with deployment.connect_to_database() as connection, ThreadPoolExecutor() as pool:
        # The lock stops the cascade after it has written its tombstones.
        connection.execute("LOCK horses IN SHARE MODE")
        deletion = pool.submit(account.request, "DELETE", f"/horses/{horse_id}")
        wait_until(lambda: connection.execute(COUNT_BLOCKED_QUERIES).fetchone()[0])
        deployment.api.kill()
    deployment.api.start()
    deployment.wait_for_api()

    assert isinstance(deletion.exception(), requests.ConnectionError)
    assert [(ride["id"], ride["deleted"]) for ride in account.pull()["rides"]] == [(ride_id, False)]
    account.request("DELETE", f"/horses/{horse_id}")
    assert list_ids(account, "rides") == set()


def test_write_refused_without_postgresql_succeeds_when_it_returns(deployment, account):
    earlier_id, retried_id = account.create("providers"), str(uuid4())
    with deployment.database_proxy.stop():
        assert get_error(account.put("providers", retried_id)) == UNAVAILABLE
    deployment.wait_for_api()
    assert account.put("providers", retried_id).status_code == 200
    assert list_ids(account, "providers") == {earlier_id, retried_id}


def test_upload_refused_without_storage_succeeds_when_it_returns(deployment, account):
    path = build_file_path()
    with deployment.s3_proxy.stop():
        assert get_error(upload_photo(account, path)) == UNAVAILABLE
        assert account.put("horses", photoUri=path).status_code == 200
    upload_photo(account, path)
    assert account.request("GET", path).status_code == 200


def test_account_deleted_without_storage_loses_its_objects_when_it_returns(deployment, account):
    create_photo(account)
    with deployment.s3_proxy.stop():
        assert account.request("DELETE", "/account").status_code == 204
        wait_until(
            lambda: "purge_removed_files failed. EndpointConnectionError" in deployment.worker.read_log()
        )
    assert wait_until(lambda: deployment.count_objects(account) == 0)


def test_reset_mail_is_retried_until_smtp_returns(deployment, client, account):
    email = account.user["email"]
    with deployment.smtp_proxy.stop():
        request_reset(client, email)
        wait_until(lambda: "send_reset_code failed. ConnectionRefusedError" in deployment.worker.read_log())
    assert confirm_reset(client, email, wait_for_reset_code(deployment, email)).status_code == 200


@pytest.fixture(params=["stop", "freeze"])
def break_redis(request, deployment):
    yield getattr(deployment.redis_proxy, request.param)
    # The workers keep counting in memory until they probe Redis again, which would affect later tests.
    deployment.wait_for_shared_rate_limits()


def test_write_succeeds_without_redis(account, break_redis):
    with break_redis():
        provider_id = account.create("providers")
    assert list_ids(account, "providers") == {provider_id}


def test_login_succeeds_without_redis(client, account, break_redis):
    with break_redis():
        statuses = [log_in(client, account.user["email"], "wrong").status_code]
        statuses.append(log_in(client, account.user["email"]).status_code)
    assert statuses == [401, 200]


def test_reset_refused_without_redis_succeeds_when_it_returns(deployment, client, account, break_redis):
    email = account.user["email"]
    with break_redis():
        assert get_error(request_reset(client, email)) == UNAVAILABLE
    assert request_reset(client, email).status_code == 202
    assert wait_for_reset_code(deployment, email)


def test_live_updates_cross_workers_again_when_redis_returns(deployment, account):
    with deployment.use_api_worker(0):
        socket = DeviceSocket(account)
    with deployment.use_api_worker(1):
        DeviceSocket(account).close()
    with closing(socket):
        with deployment.redis_proxy.stop():
            wait_until(lambda: deployment.count_socket_subscribers() == 0)
        wait_until(lambda: deployment.count_socket_subscribers() == 2)
        with deployment.use_api_worker(1):
            account.create("providers")
        assert socket.receive_revision() == 1


def test_beat_removes_objects_whose_job_was_never_queued(pytestconfig, deployment, account):
    if not pytestconfig.getoption("installation"):
        pytest.skip("Waits a minute for beat, so only `python -m dev.verify_release` runs it.")
    create_photo(account)
    with deployment.redis_proxy.stop():
        assert account.request("DELETE", "/account").status_code == 204
        assert deployment.count_objects(account) == 1
    assert wait_until(lambda: deployment.count_objects(account) == 0, timeout_seconds=180)
    assert "Sending due task purge_removed_files" in deployment.beat.read_log()
