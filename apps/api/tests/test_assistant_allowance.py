from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from tests.accounts import get_error, sign_up
from tests.assistant import EMERGENCY_MESSAGE, ask, exhaust_allowance, get_remaining, update_settings

pytestmark = pytest.mark.usefixtures("midday_clock")


@pytest.fixture
def set_utc_time(time_machine):
    """Moves the clock to an hour counted from the next midnight UTC, so that tokens stay valid."""
    midnight = (datetime.now(UTC) + timedelta(days=1)).replace(hour=0, minute=0, second=0)
    return lambda hour: time_machine.move_to(midnight + timedelta(hours=hour))


def test_free_account_is_refused(account):
    assert get_error(ask(account)) == (402, "pro_required")


def test_lapsed_account_is_refused(pro_account):
    pro_account.set_pro_expiry(seconds=-1)
    assert get_error(ask(pro_account)) == (402, "pro_required")


def test_each_answer_counts_once(pro_account):
    assert [ask(pro_account).json["remaining"] for _ in range(2)] == [29, 28]
    assert get_remaining(pro_account) == 28


def test_31st_request_is_blocked_and_not_counted(pro_account):
    exhaust_allowance(pro_account)
    assert get_error(ask(pro_account)) == (429, "assistant_limit_reached")
    assert get_remaining(pro_account) == 0


def test_40_concurrent_requests_get_exactly_30_answers(pro_account):
    with ThreadPoolExecutor(40) as executor:
        responses = list(executor.map(lambda _: ask(pro_account), range(40)))
    assert Counter(response.status_code for response in responses) == {200: 30, 429: 10}
    remaining_counts = [response.json["remaining"] for response in responses if response.status_code == 200]
    assert sorted(remaining_counts) == list(range(30))


def test_allowance_is_per_user(client, pro_account):
    ask(pro_account)
    other_account = sign_up(client)
    other_account.set_pro_expiry(days=1)
    assert get_remaining(other_account) == 30


@pytest.mark.parametrize("message", ["", "  ", "a" * 2001, "a\0", None, 7], ids=range(6))
def test_invalid_message_is_refused_and_not_counted(pro_account, message):
    assert get_error(ask(pro_account, message)) == (422, "validation_failed")
    assert get_remaining(pro_account) == 30


def test_emergency_is_answered_past_the_limit(pro_account):
    exhaust_allowance(pro_account)
    answer = ask(pro_account, EMERGENCY_MESSAGE).json
    assert (answer["isEmergency"], answer["remaining"]) == (True, 0)
    assert get_remaining(pro_account) == 0


@pytest.mark.parametrize(("utc_hour", "expected_remaining"), [(14.9, 29), (15.1, 30)])
def test_allowance_resets_at_local_midnight(pro_account, set_utc_time, utc_hour, expected_remaining):
    update_settings(pro_account, timeZone="Asia/Tokyo")
    set_utc_time(10)
    ask(pro_account)
    set_utc_time(utc_hour)
    assert get_remaining(pro_account) == expected_remaining


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_moving_to_another_date_grants_no_second_allowance(pro_account, set_utc_time, time_zone):
    set_utc_time(10.5)
    exhaust_allowance(pro_account)
    update_settings(pro_account, timeZone=time_zone)
    assert get_error(ask(pro_account)) == (429, "assistant_limit_reached")


def test_moving_west_after_midnight_does_not_repeat_the_day(pro_account, set_utc_time):
    set_utc_time(23)
    ask(pro_account)
    set_utc_time(25)
    update_settings(pro_account, timeZone="Pacific/Honolulu")
    assert get_remaining(pro_account) == 29


def test_allowance_resets_once_the_day_ends_in_both_zones(pro_account, set_utc_time):
    set_utc_time(10)
    ask(pro_account)
    update_settings(pro_account, timeZone="Asia/Tokyo")
    set_utc_time(24.1)
    assert get_remaining(pro_account) == 30
