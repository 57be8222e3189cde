import pytest

from tests.accounts import format_instant


def test_patch_changes_only_the_given_settings(account):
    account.request("PATCH", "/account", json={"reminderHour": 18})
    assert account.request("GET", "/account").json == {**account.user, "reminderHour": 18}


def test_patch_ignores_the_plan(account):
    body = {"plan": "pro", "proExpiresAt": format_instant(days=9)}
    assert account.request("PATCH", "/account", json=body).json == account.user


@pytest.mark.parametrize(
    "body",
    [
        {"reminderHour": 24},
        {"reminderLeadDays": 2},
        {"timeZone": "Mars/Base"},
        {"timeZone": "Factory"},
        {"currency": "usd"},
        {"units": None},
    ],
)
def test_patch_refuses_an_invalid_setting(account, body):
    assert list(account.request("PATCH", "/account", json=body).json["fieldErrors"]) == list(body)
