from uuid import uuid4

import pytest

from dev.identity_issuer import issue_id_token
from hoofnote.extensions import db
from tests.accounts import COLLECTIONS, Account, get_error, sign_up
from tests.database import count_rows
from tests.files import count_objects, create_photo, raise_unavailable, run_job, upload_export
from tests.test_entitlements import redeem_receipt
from tests.test_platform_sign_in import CODE_CHALLENGE, EMAIL, sign_in


def list_filled_tables(app):
    with app.app_context():
        tables = db.metadata.tables
    return {name for name, table in tables.items() if count_rows(app, table)}


@pytest.fixture
def full_account(app, client, external_services):
    account = Account(app, sign_in(client, issue_id_token(EMAIL, CODE_CHALLENGE)).json)
    redeem_receipt(account)
    upload_export(account)
    horse_id = account.create("horses", photoUri=create_photo(account))
    for path in COLLECTIONS:
        account.create(path, horse_id)
    account.request("DELETE", f"/rides/{uuid4()}")
    account.request("POST", "/assistant", json={"message": "How much hay?"})
    client.post("/auth/password-reset", json={"email": EMAIL})
    assert {"files", "platform_identities", "receipts", "reset_codes"} < list_filled_tables(app)
    return account


def test_deleted_account_has_no_row_and_no_file(app, full_account, external_services):
    assert full_account.request("DELETE", "/account").status_code == 204
    assert (list_filled_tables(app), count_objects(external_services)) == ({"sync_epoch"}, 0)


def test_token_of_a_deleted_account_says_so(account):
    account.request("DELETE", "/account")
    assert get_error(account.request("GET", "/sync")) == (401, "account_deleted")


def test_other_accounts_keep_their_files(client, full_account):
    other_account = sign_up(client)
    path = create_photo(other_account)
    full_account.request("DELETE", "/account")
    assert other_account.request("GET", path).status_code == 200


@pytest.mark.parametrize(
    ("service_name", "method_name"),
    [("job_runner", "enqueue_job"), ("file_storage", "delete_object")],
    ids=["never queued", "interrupted"],
)
def test_scheduled_job_finishes_the_removal(app, full_account, external_services, service_name, method_name):
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(getattr(external_services, service_name), method_name, raise_unavailable)
        assert full_account.request("DELETE", "/account").status_code == 204
    assert count_objects(external_services) == 2
    run_job(app, "purge_removed_files")
    assert (list_filled_tables(app), count_objects(external_services)) == ({"sync_epoch"}, 0)
