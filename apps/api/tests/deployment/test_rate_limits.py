import pytest

from tests.accounts import PASSWORD, log_in


@pytest.fixture
def limited_email(deployment, client, account):
    """An email with ten failed logins from `client`, five on each worker."""
    for worker_index in range(2):
        with deployment.use_api_worker(worker_index):
            assert {log_in(client, account.user["email"], "wrong").status_code for _ in range(5)} == {401}
    return account.user["email"]


def test_workers_share_one_count(client, limited_email):
    assert log_in(client, limited_email).status_code == 429


def test_another_client_of_the_same_proxy_is_not_limited(deployment, limited_email):
    assert log_in(deployment.create_client(), limited_email).status_code == 200


def test_client_cannot_choose_its_address(client, limited_email):
    body = {"email": limited_email, "password": PASSWORD}
    assert client.post("/auth/login", json=body, headers={"X-Forwarded-For": "192.0.2.1"}).status_code == 429
