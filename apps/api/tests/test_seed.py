from datetime import date

import pytest

from dev.seed import FREE_EMAIL, PASSWORD, PRO_EMAIL, seed_accounts
from tests.accounts import Account, format_instant, log_in


@pytest.fixture
def pull_seeded(app, client):
    with app.app_context():
        seed_accounts()
        seed_accounts()
    return lambda email: Account(app, log_in(client, email, PASSWORD).json).pull(limit=5000)


def test_pro_account_has_three_horses_and_eighteen_months_of_rides(pull_seeded):
    page = pull_seeded(PRO_EMAIL)
    first_ride_date = date.fromisoformat(min(ride["startedAt"] for ride in page["rides"])[:10])
    assert (page["user"]["plan"], len(page["horses"])) == ("pro", 3)
    assert (date.fromisoformat(format_instant()[:10]) - first_ride_date).days > 530


def test_free_account_is_within_its_limits(pull_seeded):
    page = pull_seeded(FREE_EMAIL)
    assert page["user"]["plan"] == "free"
    assert 0 < len(page["rides"]) < 15
