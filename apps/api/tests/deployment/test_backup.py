from tests.accounts import get_error


def test_documented_restore_returns_the_backup_and_expires_cursors(deployment, account):
    backed_up_id = account.create("providers")
    cursor = account.pull()["cursor"]
    deployment.run_command("pg_dump ")
    account.create("providers")

    deployment.api.kill()
    deployment.run_command("pg_restore ")
    deployment.run_command("python -m flask --app hoofnote.wsgi rotate-sync-epoch")
    deployment.api.start()
    deployment.wait_for_api()

    assert get_error(account.request("GET", f"/sync?since={cursor}")) == (409, "cursor_expired")
    assert [provider["id"] for provider in account.pull()["providers"]] == [backed_up_id]
