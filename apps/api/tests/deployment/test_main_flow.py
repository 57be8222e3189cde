from contextlib import ExitStack, closing
from uuid import uuid4

import pytest

from dev.processes import wait_until
from tests.accounts import COLLECTIONS, Account, get_error, log_in, sign_up
from tests.deployment.clients import DeviceSocket, wait_for_reset_code
from tests.files import CSV_CONTENT, build_file_path, create_photo, upload_export
from tests.test_entitlements import redeem_receipt
from tests.test_passwords import confirm_reset, request_reset


def test_second_device_gets_the_records_and_the_photo(client, account):
    horse_id = account.create("horses", photoUri=create_photo(account))
    for path in ("rides", "health-events", "providers"):
        account.create(path, horse_id)
    second_device = Account(client.application, log_in(client, account.user["email"]).json)
    page = second_device.pull()
    assert [len(page[collection]) for collection in COLLECTIONS.values()] == [1, 1, 1, 1]
    assert second_device.request("GET", page["horses"][0]["photoUri"]).mimetype == "image/jpeg"


def test_granted_pro_unlocks_exports_and_the_assistant(deployment, account):
    with closing(DeviceSocket(account)) as socket:
        deployment.run_flask("grant-pro", account.user["email"], "--days", "30")
        assert socket.receive_revision() == 1
    path = build_file_path()
    upload_export(account, path)
    assert account.request("GET", path).data == CSV_CONTENT
    assert account.request("POST", "/assistant", json={"message": "How much hay?"}).json["remaining"] == 29


def test_worker_delivers_a_reset_code_that_works(deployment, client, account):
    email = account.user["email"]
    request_reset(client, email)
    assert confirm_reset(client, email, wait_for_reset_code(deployment, email)).status_code == 200


def test_worker_removes_the_objects_of_a_deleted_account(deployment, account):
    create_photo(account)
    assert deployment.count_objects(account) == 1
    account.request("DELETE", "/account")
    assert wait_until(lambda: deployment.count_objects(account) == 0)


def test_object_missing_from_the_bucket_is_not_found(deployment, account):
    path = create_photo(account)
    (stored_object,) = deployment.s3.list_objects_v2(Bucket="hoofnote", Prefix=account.user["id"])["Contents"]
    deployment.s3.delete_object(Bucket="hoofnote", Key=stored_object["Key"])
    assert get_error(account.request("GET", path)) == (404, "not_found")


def test_every_receipt_is_refused(account):
    assert get_error(redeem_receipt(account, f"dev:{uuid4()}")) == (422, "invalid_receipt")


def test_no_identity_provider_is_offered_by_default(client):
    assert client.get("/auth/providers").json == []


@pytest.mark.parametrize("path", ["/dev/mail?to=rider@example.com", "/dev/issuer/authorize"])
def test_development_route_is_absent(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_200_sockets_on_two_workers_receive_their_accounts_updates(deployment, client):
    accounts = [sign_up(client) for _ in range(10)]
    sockets = []
    with ExitStack() as exit_stack:
        for worker_index in range(2):
            with deployment.use_api_worker(worker_index):
                sockets += [
                    exit_stack.enter_context(closing(DeviceSocket(account))) for account in accounts * 10
                ]
        for expected_revision in (1, 2):
            for account in accounts:
                account.create("providers")
            assert [socket.receive_revision() for socket in sockets] == [expected_revision] * 200
