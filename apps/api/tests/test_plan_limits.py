from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.accounts import format_instant, get_error


@pytest.fixture
def horse_ids(account):
    return [account.create("horses") for _ in range(2)]


@pytest.mark.parametrize(("path", "free_slot_count"), [("horses", 1), ("rides", 15), ("health-events", 10)])
def test_concurrent_inserts_stop_at_the_free_limit(account, path, free_slot_count):
    horse_id = account.create("horses")
    with ThreadPoolExecutor(8) as executor:
        statuses = list(executor.map(lambda _: account.put(path, horse_id=horse_id).status_code, range(20)))
    assert sorted(statuses) == [200] * free_slot_count + [402] * (20 - free_slot_count)


def test_update_is_allowed_at_the_limit(account, horse_ids):
    assert account.put("horses", horse_ids[0], name="Renamed").json["name"] == "Renamed"


def test_delete_frees_a_slot(account, horse_ids):
    account.request("DELETE", f"/horses/{horse_ids[0]}")
    assert account.put("horses").status_code == 200


def test_archived_horse_counts_toward_the_limit(account, horse_ids):
    account.put("horses", horse_ids[0], archiveReason="sold")
    assert get_error(account.put("horses")) == (402, "plan_limit_reached")


def test_pro_has_no_limit(pro_account):
    assert {pro_account.put("horses").status_code for _ in range(4)} == {200}


@pytest.mark.usefixtures("horse_ids")
@pytest.mark.parametrize(
    ("lapsed_days", "record_age_days", "expected_status"), [(29, 30, 200), (31, 32, 402), (2, 1, 402)]
)
def test_record_made_under_pro_uploads_for_thirty_days(
    account, lapsed_days, record_age_days, expected_status
):
    account.set_pro_expiry(days=-lapsed_days)
    assert (
        account.put("horses", createdAt=format_instant(days=-record_age_days)).status_code == expected_status
    )
