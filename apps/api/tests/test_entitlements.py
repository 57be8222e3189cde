from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.accounts import get_error, sign_up

RECEIPT = f"dev:{uuid4()}"


def redeem_receipt(account, receipt=RECEIPT, product_id="pro_monthly"):
    return account.request("POST", "/entitlements/verify", json={"productId": product_id, "receipt": receipt})


def count_pro_days(user):
    return round((datetime.fromisoformat(user["proExpiresAt"]) - datetime.now(UTC)) / timedelta(days=1))


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=arguments)


@pytest.mark.parametrize(("product_id", "expected_days"), [("pro_monthly", 30), ("pro_annual", 365)])
def test_receipt_grants_pro(account, product_id, expected_days):
    user = redeem_receipt(account, product_id=product_id).json
    assert (user["plan"], count_pro_days(user)) == ("pro", expected_days)


@pytest.mark.parametrize(("remaining_days", "expected_days"), [(10, 40), (-10, 30)])
def test_purchase_adds_to_the_remaining_time(account, remaining_days, expected_days):
    account.set_pro_expiry(days=remaining_days)
    assert count_pro_days(redeem_receipt(account).json) == expected_days


def test_concurrent_replays_add_no_time(account):
    with ThreadPoolExecutor(6) as pool:
        users = list(pool.map(lambda _: redeem_receipt(account).json, range(6)))
    assert {count_pro_days(user) for user in users} == {30}


def test_receipt_belongs_to_one_account(client, account):
    redeem_receipt(account)
    assert get_error(redeem_receipt(sign_up(client))) == (409, "receipt_in_use")


def test_unknown_receipt_is_refused(account):
    assert get_error(redeem_receipt(account, "dev:not-a-uuid")) == (422, "invalid_receipt")


def test_purchase_advances_the_cursor(account):
    cursor = account.pull()["cursor"]
    redeem_receipt(account)
    assert account.pull()["cursor"] != cursor


def test_operator_grants_pro(app, account):
    run_command(app, "grant-pro", account.user["email"].upper(), "--days", "7")
    assert count_pro_days(account.pull()["user"]) == 7


def test_operator_revokes_pro_and_the_cursor_advances(app, pro_account):
    cursor = pro_account.pull()["cursor"]
    run_command(app, "revoke-pro", pro_account.user["email"])
    page = pro_account.pull()
    assert (page["user"]["plan"], page["cursor"] != cursor) == ("free", True)


def test_command_reports_an_unknown_email(app):
    result = run_command(app, "revoke-pro", "nobody@example.com")
    assert (result.exit_code, result.output) == (1, "Error: No account has the email nobody@example.com.\n")
