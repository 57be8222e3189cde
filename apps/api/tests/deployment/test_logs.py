import pytest

from tests.accounts import PASSWORD, get_error
from tests.deployment.clients import DeviceSocket, wait_for_reset_code
from tests.test_passwords import NEW_PASSWORD, confirm_reset, request_reset

NOTES = "Unmistakable private notes"


@pytest.fixture
def failed_write(deployment, account):
    """The response to a write that PostgreSQL refuses with a message that quotes the row."""
    with deployment.connect_to_database() as connection:
        connection.autocommit = True
        connection.execute("ALTER TABLE providers ADD CONSTRAINT fault CHECK (false) NOT VALID")
        response = account.put("providers", notes=NOTES)
        connection.execute("ALTER TABLE providers DROP CONSTRAINT fault")
    assert get_error(response) == (500, "internal_error")
    return response


def test_request_and_its_error_are_logged_with_the_responses_id(deployment, failed_write):
    request_id = failed_write.headers["X-Request-ID"]
    assert f"[{request_id}] Exception on /providers/" in deployment.api.read_log()
    assert f"[{request_id}] PUT /providers/" in deployment.api.read_log()


@pytest.mark.parametrize(("proxy_id", "is_kept"), [("proxy-request-1", True), ("not [an] id", False)])
def test_only_a_well_formed_id_of_the_proxy_is_kept(client, proxy_id, is_kept):
    response = client.get("/healthz", headers={"X-Request-ID": proxy_id})
    assert (response.headers["X-Request-ID"] == proxy_id) is is_kept


def test_logs_hold_no_token_password_code_email_or_notes(deployment, client, account, failed_write):
    email = account.user["email"]
    DeviceSocket(account).close()
    request_reset(client, email)
    code = wait_for_reset_code(deployment, email)
    confirm_reset(client, email, code)
    logs = deployment.api.read_log() + deployment.worker.read_log()
    assert [
        text for text in (account.token, PASSWORD, NEW_PASSWORD, code, email, NOTES) if text in logs
    ] == []
