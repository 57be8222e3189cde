from concurrent.futures import ThreadPoolExecutor, as_completed
from datetime import UTC, datetime, timedelta
from threading import Event

import pytest
from flask_jwt_extended import create_access_token
from sqlalchemy import delete, select, update

from hoofnote.config import MAX_JSON_BYTES
from hoofnote.extensions import db
from hoofnote.models.user import User, UserSession
from hoofnote.services import accounts
from hoofnote.services.sync_epoch import rotate_epoch
from tests.accounts import PASSWORD, Account, get_error, log_in, sign_up


def execute_statement(app, statement):
    with app.app_context():
        db.session.execute(statement)
        db.session.commit()


def test_sign_up_stores_the_locale_settings(client):
    settings = {"timeZone": "Europe/London", "units": "imperial", "currency": "GBP"}
    response = client.post("/auth/signup", json={"email": "a@example.com", "password": PASSWORD, **settings})
    assert response.json["user"].items() >= {**settings, "plan": "free"}.items()


def test_email_is_trimmed_and_case_insensitive(client):
    sign_up(client, " Rider@Example.com ")
    assert log_in(client, "RIDER@example.com").json["user"]["email"] == "rider@example.com"


def test_sign_up_refuses_an_email_in_use(client, account):
    response = client.post(
        "/auth/signup", json={"email": account.user["email"].upper(), "password": PASSWORD}
    )
    assert get_error(response) == (409, "email_in_use")


@pytest.mark.parametrize("password", ["x" * 7, "x" * 129])
def test_sign_up_refuses_a_password_outside_the_length_limits(client, password):
    response = client.post("/auth/signup", json={"email": "a@example.com", "password": password})
    assert list(response.json["fieldErrors"]) == ["password"]


def test_login_answers_a_wrong_password_and_an_unknown_email_alike(client, account):
    wrong_password = log_in(client, account.user["email"], "wrong")
    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert log_in(client, "unknown@example.com").json == wrong_password.json


def test_login_is_rate_limited_after_ten_failures(client, account):
    for _ in range(10):
        assert log_in(client, account.user["email"].upper(), "wrong").status_code == 401
    assert get_error(log_in(client, account.user["email"])) == (429, "rate_limited")


def test_failed_logins_do_not_limit_another_email(client, account):
    for _ in range(11):
        log_in(client, "other@example.com")
    assert log_in(client, account.user["email"]).status_code == 200


def test_successful_logins_are_not_rate_limited(client, account):
    assert {log_in(client, account.user["email"]).status_code for _ in range(12)} == {200}


def test_sign_up_is_rate_limited_after_sixty_requests(client):
    for _ in range(60):
        sign_up(client)
    response = client.post("/auth/signup", json={"email": "a@example.com", "password": PASSWORD})
    assert get_error(response) == (429, "rate_limited")


def test_logout_revokes_only_its_own_session(app, client, account):
    second_device = Account(app, log_in(client, account.user["email"]).json)
    account.request("POST", "/auth/logout")
    assert get_error(account.request("GET", "/account")) == (401, "invalid_token")
    assert second_device.request("GET", "/account").status_code == 200


def test_refresh_extends_the_session_to_ninety_days(app, account):
    execute_statement(app, update(UserSession).values(expires_at=datetime.now(UTC) + timedelta(days=1)))
    account.request("POST", "/auth/refresh")
    with app.app_context():
        assert (db.session.scalar(select(UserSession.expires_at)) - datetime.now(UTC)).days == 89


def test_refresh_keeps_the_previous_token_valid(account):
    assert account.request("POST", "/auth/refresh").json["token"] != account.token
    assert account.request("GET", "/account").status_code == 200


def test_expired_session_is_refused(app, account):
    execute_statement(app, update(UserSession).values(expires_at=datetime.now(UTC) - timedelta(seconds=1)))
    assert get_error(account.request("GET", "/account")) == (401, "invalid_token")


def test_expired_token_is_refused(app, account):
    with app.app_context():
        account.token = create_access_token(account.user["id"], expires_delta=timedelta(seconds=-1))
    assert get_error(account.request("GET", "/account")) == (401, "invalid_token")


def test_token_that_was_accepted_is_refused_once_it_expires(account, time_machine):
    assert account.request("GET", "/account").status_code == 200
    time_machine.move_to(datetime.now(UTC) + timedelta(days=91))
    assert get_error(account.request("GET", "/account")) == (401, "invalid_token")


def test_token_with_the_signature_of_another_is_refused(client, account):
    assert account.request("GET", "/account").status_code == 200
    signed_content, other_signature = (
        account.token.rpartition(".")[0],
        sign_up(client).token.rpartition(".")[2],
    )
    account.token = f"{signed_content}.{other_signature}"
    assert get_error(account.request("GET", "/account")) == (401, "invalid_token")


def test_token_of_a_removed_user_reports_account_deleted(app, account):
    execute_statement(app, delete(User))
    assert get_error(account.request("GET", "/account")) == (401, "account_deleted")


def test_user_missing_from_a_restored_backup_is_not_reported_as_deleted(app, account):
    execute_statement(app, delete(User))
    with app.app_context():
        rotate_epoch()
    assert get_error(account.request("GET", "/account")) == (401, "invalid_token")


def test_forwarded_address_is_ignored_without_a_trusted_proxy(client):
    body = {"email": "rider@example.com", "password": "wrong"}
    headers = [{"X-Forwarded-For": f"192.0.2.{index}"} for index in range(11)]
    statuses = [client.post("/auth/login", json=body, headers=header).status_code for header in headers]
    assert statuses == [401] * 10 + [429]


def test_concurrent_failed_logins_are_limited(app, client, account, monkeypatch):
    is_released = Event()
    monkeypatch.setattr(accounts, "check_password_hash", lambda *_: not is_released.wait(timeout=60))
    monkeypatch.setattr(accounts, "find_user", lambda _email: User(password_hash="hash"))
    with ThreadPoolExecutor(21) as pool:
        logins = [pool.submit(log_in, app.test_client(), account.user["email"], "wrong") for _ in range(21)]
        first_login = next(as_completed(logins))
        is_released.set()
    assert get_error(first_login.result()) == (429, "rate_limited")


def test_oversized_login_does_not_reset_the_failure_count(client, account):
    for _ in range(10):
        log_in(client, account.user["email"], "wrong")
    assert log_in(client, account.user["email"], "x" * MAX_JSON_BYTES).status_code == 413
    assert get_error(log_in(client, account.user["email"])) == (429, "rate_limited")


@pytest.mark.parametrize(
    "statement", [update(User).values(password_hash="another"), delete(User)], ids=["reset", "deleted"]
)
def test_login_is_refused_if_the_account_changes_during_the_password_check(
    app, client, account, monkeypatch, statement
):
    def check_during_change(*_arguments):
        execute_statement(app, statement)
        return True

    monkeypatch.setattr(accounts, "check_password_hash", check_during_change)
    assert get_error(log_in(client, account.user["email"])) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    "header",
    [
        "Bearer",
        "Bearer a b",
        ", ,Bearer",
        "Basic YTpi",
        "Bearer é.é.é",
        "Bearer W10.e30.e30",
        "Bearer e30.W10.e30",
    ],
)
def test_malformed_authorization_header_is_refused(client, header):
    assert get_error(client.get("/account", headers={"Authorization": header})) == (401, "invalid_token")
