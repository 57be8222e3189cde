import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from hoofnote.models.credentials import ResetCode
from hoofnote.models.user import UserSession
from tests.accounts import PASSWORD, Account, get_error, log_in
from tests.database import count_rows, move_back
from tests.files import run_job

NEW_PASSWORD = "a different password"
INVALID_CODE = (422, "invalid_reset_code")


def change_password(account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return account.request("PUT", "/account/password", json=body)


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def request_code(client, email):
    assert request_reset(client, email).status_code == 202
    return re.search(r"\d{8}", client.get("/dev/mail", query_string={"to": email}).json[0]["body"])[0]


def confirm_reset(client, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def list_login_statuses(client, email):
    return [log_in(client, email, password).status_code for password in (PASSWORD, NEW_PASSWORD)]


@pytest.fixture
def email(account):
    return account.user["email"]


@pytest.fixture
def code(client, email):
    return request_code(client, email)


def test_change_replaces_the_password(client, account, email):
    assert change_password(account).status_code == 204
    assert list_login_statuses(client, email) == [401, 200]


def test_change_revokes_only_the_other_sessions(app, client, account, email):
    other_device = Account(app, log_in(client, email).json)
    change_password(account)
    assert [device.request("GET", "/account").status_code for device in (account, other_device)] == [200, 401]


def test_wrong_current_password_is_not_a_401(account):
    assert get_error(change_password(account, "mistyped")) == (403, "wrong_password")


def test_change_revokes_a_pending_code(client, account, email, code):
    change_password(account)
    assert get_error(confirm_reset(client, email, code)) == INVALID_CODE


def test_code_typed_with_a_space_replaces_the_password(client, email, code):
    confirm_reset(client, email, f"{code[:4]} {code[4:]}")
    assert list_login_statuses(client, email) == [401, 200]


def test_reset_revokes_every_session_and_starts_one(app, client, account, email, code):
    new_device = Account(app, confirm_reset(client, email, code).json)
    assert [device.request("GET", "/account").status_code for device in (account, new_device)] == [401, 200]


def test_code_works_once_also_for_concurrent_requests(app, email, code):
    with ThreadPoolExecutor(4) as pool:
        statuses = pool.map(lambda _: confirm_reset(app.test_client(), email, code).status_code, range(4))
    assert sorted(statuses) == [200, 422, 422, 422]


def test_code_expires(app, client, email, code):
    move_back(app, ResetCode.expires_at, timedelta(minutes=31))
    assert get_error(confirm_reset(client, email, code)) == INVALID_CODE


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, email, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        confirm_reset(client, email, "0")
    assert confirm_reset(client, email, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, email, code):
    request_code(client, email)
    assert get_error(confirm_reset(client, email, code)) == INVALID_CODE


def test_responses_do_not_reveal_whether_an_email_has_an_account(client, email):
    def list_responses(address):
        responses = [request_reset(client, address) for _ in range(6)] + [confirm_reset(client, address, "0")]
        return [(response.status_code, response.json) for response in responses]

    assert list_responses(email) == list_responses("nobody@example.com")


def test_one_email_gets_at_most_five_codes_an_hour(client, email):
    assert [request_reset(client, email).status_code for _ in range(6)] == [202] * 5 + [429]


@pytest.mark.parametrize(
    ("job_name", "model", "lifetime"),
    [
        ("delete_expired_reset_codes", ResetCode, timedelta(minutes=30)),
        ("delete_expired_sessions", UserSession, timedelta(days=90)),
    ],
)
@pytest.mark.parametrize(("age_ratio", "expected_count"), [(0.9, 1), (1.1, 0)])
def test_cleanup_deletes_only_expired_rows(app, code, job_name, model, lifetime, age_ratio, expected_count):
    move_back(app, model.expires_at, lifetime * age_ratio)
    run_job(app, job_name)
    assert count_rows(app, model) == expected_count
